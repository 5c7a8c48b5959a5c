import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { MapPin } from '@/components/map-pin';
import { Touchable } from '@/components/touchable';
import type { MapProps } from '@/device/device';
import { getRegion, listFramedPoints } from '@/device/map-region';

import { MapBackground } from './map-background';
import { createProjection, type Size } from './street-drawing';

const MARKER_SIZE = { width: 200, height: 60 };
/** Applies until the first layout, and throughout a test. */
const DEFAULT_SIZE = { width: 390, height: 300 };

const styles = StyleSheet.create({
  marker: {
    ...MARKER_SIZE,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginLeft: -MARKER_SIZE.width / 2,
    marginTop: -MARKER_SIZE.height,
    // The box is larger than its pin, and must not take the presses of a neighbouring pin.
    pointerEvents: 'box-none',
  },
});

/** Stands in for the native map, without tiles, panning or zooming. */
export function SchematicMap({ markers, centre, onSelectMarker, onMoveMarker }: MapProps): ReactNode {
  const [region] = useState(() => getRegion(listFramedPoints(markers, centre)));
  const [size, setSize] = useState<Size>(DEFAULT_SIZE);
  const [dragPosition, setDragPosition] = useState<{ x: number; y: number }>();
  const projection = createProjection(region, size);

  function trackDrag({ nativeEvent }: GestureResponderEvent): void {
    setDragPosition({ x: nativeEvent.locationX, y: nativeEvent.locationY });
  }

  function finishDrag({ nativeEvent }: GestureResponderEvent): void {
    setDragPosition(undefined);
    onMoveMarker?.(projection.convertToCoordinates(nativeEvent.locationX, nativeEvent.locationY));
  }

  return (
    <View
      testID="map"
      className="absolute inset-0 overflow-hidden bg-border"
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      <MapBackground region={region} size={size} />
      {markers.map(({ id, coordinates, label, accessibilityLabel, isSelected }) => {
        const { x, y } = dragPosition ?? projection.convertToPixels(coordinates);
        return (
          <View key={id} style={[styles.marker, { left: x, top: y, zIndex: isSelected ? 1 : 0 }]}>
            <Touchable aria-label={accessibilityLabel} onPress={() => onSelectMarker?.(id)}>
              <MapPin label={label} isSelected={isSelected} />
            </Touchable>
          </View>
        );
      })}
      {onMoveMarker && (
        <View
          testID="map-surface"
          className="absolute inset-0 z-10"
          onStartShouldSetResponder={() => true}
          onResponderMove={trackDrag}
          onResponderRelease={finishDrag}
          onResponderTerminate={() => setDragPosition(undefined)}
        />
      )}
    </View>
  );
}
