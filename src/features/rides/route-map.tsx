import type { ReactNode } from 'react';

import { type MapMarker, useDevice } from '@/device/device';
import { useCity } from '@/features/cities/queries';
import { useTranslation } from '@/locales/use-translation';

import type { StopName, Stops } from './ride-query';

const STOP_NAMES: StopName[] = ['pickup', 'dropOff'];

interface RouteMapProps {
  stops: Stops;
  /** The map shows this city's centre while there is no stop. */
  cityId: string;
  onSelectStop?(name: StopName): void;
  onUnavailable(): void;
}

/** Fills its parent, with a pin for each chosen stop. */
export function RouteMap({ stops, cityId, onSelectStop, onUnavailable }: RouteMapProps): ReactNode {
  const { t, localize } = useTranslation();
  const { Map: DeviceMap } = useDevice();
  const city = useCity(cityId);
  if (!DeviceMap || !city) return null;

  const markers = STOP_NAMES.flatMap((id): MapMarker[] => {
    const place = stops[id];
    if (!place) return [];
    const label = t(`rides.${id}`);
    const accessibilityLabel = t('rides.marker', { label, place: localize(place.name) });
    return [{ id, coordinates: place.coordinates, label, accessibilityLabel, isSelected: id === 'dropOff' }];
  });
  return (
    <DeviceMap
      // The map frames its markers only when it mounts.
      key={JSON.stringify([cityId, markers.map((marker) => marker.coordinates)])}
      markers={markers}
      centre={city.coordinates}
      isInMainland={city.tier !== 'outside_mainland'}
      onSelectMarker={(id) => onSelectStop?.(id as StopName)}
      onUnavailable={onUnavailable}
    />
  );
}
