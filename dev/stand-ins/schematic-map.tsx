import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapPin } from '@/components/map-pin';
import { Touchable } from '@/components/touchable';
import type { MapProps } from '@/device/device';
import { getRegion } from '@/device/map-region';

const MARKER_WIDTH = 140;

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    alignItems: 'center',
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    marginTop: -16,
    // The box is wider than its pin, and must not take the presses of a neighbouring pin.
    pointerEvents: 'box-none',
  },
});

/** Stands in for the native map: markers at their relative positions, without map tiles. */
export function SchematicMap({ markers, onSelectMarker }: MapProps): ReactNode {
  const region = getRegion(markers.map((marker) => marker.coordinates));
  return (
    <View className="absolute inset-0 overflow-hidden bg-primary/10">
      {markers.map(({ id, coordinates, label, accessibilityLabel, isSelected }) => (
        <View
          key={id}
          style={[
            styles.marker,
            {
              left: `${50 + (100 * (coordinates.longitude - region.longitude)) / region.longitudeDelta}%`,
              top: `${50 - (100 * (coordinates.latitude - region.latitude)) / region.latitudeDelta}%`,
              zIndex: isSelected ? 1 : 0,
            },
          ]}
        >
          <Touchable aria-label={accessibilityLabel} onPress={() => onSelectMarker?.(id)}>
            <MapPin label={label} isSelected={isSelected} />
          </Touchable>
        </View>
      ))}
    </View>
  );
}
