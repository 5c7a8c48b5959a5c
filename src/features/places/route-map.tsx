import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { type MapMarker, useDevice } from '@/device/device';
import { useCity } from '@/features/cities/queries';
import { useTranslation } from '@/locales/use-translation';

import { type ChosenPlace, describePlace } from './chosen-place';

interface RouteMapProps {
  pickup: ChosenPlace | undefined;
  dropOff: ChosenPlace | undefined;
}

/** Renders nothing before a point is chosen, or if the phone has no working map. */
export function RouteMap({ pickup, dropOff }: RouteMapProps): ReactNode {
  const translator = useTranslation();
  const { Map: DeviceMap } = useDevice();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const city = useCity((pickup ?? dropOff)?.place.city.id);
  if (!DeviceMap || isUnavailable || !city) return null;

  function createMarkers(id: 'pickup' | 'dropOff', choice: ChosenPlace | undefined): MapMarker[] {
    if (!choice) return [];
    const label = translator.t(`rides.${id}`);
    const accessibilityLabel = translator.t('rides.marker', {
      label,
      place: describePlace(translator, choice),
    });
    const coordinates = choice.currentCoordinates ?? choice.place.coordinates;
    return [{ id, coordinates, label, accessibilityLabel, isSelected: id === 'dropOff' }];
  }

  const markers = [...createMarkers('pickup', pickup), ...createMarkers('dropOff', dropOff)];
  return (
    <View className="h-36 overflow-hidden rounded-field">
      <DeviceMap
        // The map frames its markers only when it mounts.
        key={JSON.stringify(markers.map((marker) => marker.coordinates))}
        markers={markers}
        isInMainland={city.tier !== 'outside_mainland'}
        onUnavailable={() => setIsUnavailable(true)}
      />
    </View>
  );
}
