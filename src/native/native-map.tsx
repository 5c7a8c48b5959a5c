import gcoord from 'gcoord';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import type { Coordinates } from '@/api/schema';
import { MapPin } from '@/components/map-pin';
import type { MapProps } from '@/device/device';
import { getRegion } from '@/device/map-region';

const LOAD_TIMEOUT_MS = 8000;

/** Maps of the mainland use GCJ-02, which is about 500 m from the WGS-84 that the API sends. */
export function convertToGcj02({ longitude, latitude }: Coordinates): Coordinates {
  const converted = gcoord.transform<[number, number]>([longitude, latitude], gcoord.WGS84, gcoord.GCJ02);
  return { longitude: converted[0], latitude: converted[1] };
}

export function NativeMap({
  markers,
  isInMainland,
  onSelectMarker,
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

  const projectedMarkers = markers.map((marker) =>
    isInMainland ? { ...marker, coordinates: convertToGcj02(marker.coordinates) } : marker,
  );
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={getRegion(projectedMarkers.map((marker) => marker.coordinates))}
      toolbarEnabled={false}
      // A rotated or tilted map reports its bounding box, which does not give its scale.
      rotateEnabled={false}
      pitchEnabled={false}
      onRegionChangeComplete={onChangeRegion}
      onMapReady={() => setIsReady(true)}
    >
      {projectedMarkers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={marker.coordinates}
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
