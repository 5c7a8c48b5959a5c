import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import type { Coordinates } from '@/api/schema';
import { MapPin } from '@/components/map-pin';
import type { MapProps } from '@/device/device';
import { getRegion, listFramedPoints } from '@/device/map-region';

import { convertToGcj02, convertToWgs84 } from './map-coordinates';

const LOAD_TIMEOUT_MS = 8000;

export function NativeMap({
  markers,
  centre,
  isInMainland,
  onSelectMarker,
  onMoveMarker,
  onChangeRegion,
  onUnavailable,
}: MapProps): ReactNode {
  const [isReady, setIsReady] = useState(false);
  const reportUnavailable = useEffectEvent(onUnavailable);
  useEffect(() => {
    if (isReady) return;
    const timer = setTimeout(() => reportUnavailable(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  const convertToMap = (point: Coordinates): Coordinates => (isInMainland ? convertToGcj02(point) : point);
  const moveMarker = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: Coordinates } }): void =>
    onMoveMarker?.(isInMainland ? convertToWgs84(coordinate) : coordinate);
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={getRegion(listFramedPoints(markers, centre).map(convertToMap))}
      toolbarEnabled={false}
      // A rotated or tilted map reports its bounding box, which does not give its scale.
      rotateEnabled={false}
      pitchEnabled={false}
      onRegionChangeComplete={onChangeRegion}
      onPress={moveMarker}
      onPoiClick={moveMarker}
      onMapReady={() => setIsReady(true)}
    >
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={convertToMap(marker.coordinates)}
          draggable={onMoveMarker !== undefined}
          onDragEnd={moveMarker}
          accessibilityLabel={marker.accessibilityLabel}
          zIndex={marker.isSelected ? 1 : 0}
          onPress={() => onSelectMarker?.(marker.id)}
        >
          <MapPin label={marker.label} isSelected={marker.isSelected} />
        </Marker>
      ))}
    </MapView>
  );
}
