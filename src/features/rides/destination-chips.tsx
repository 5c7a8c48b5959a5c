import type { ReactNode } from 'react';

import type { Location } from '@/api/schema';
import { Chip, ChipGroup } from '@/components/chip';
import { getPlaceIcon, LABEL_ICONS, PLACE_LABELS, recentPlaces } from '@/features/places/known-places';
import { getPlaceKey } from '@/features/places/place-reference';
import { usePersonalPlaces } from '@/features/places/queries';
import { useTranslation } from '@/locales/use-translation';

const MAX_CHIP_COUNT = 4;

interface DestinationChipsProps {
  cityId: string;
  pickup: Location | undefined;
  allowsAddress: boolean;
  onSelect(place: Location): void;
}

/** The saved, booked and recent places in the city of the ride, one tap away. */
export function DestinationChips({
  cityId,
  pickup,
  allowsAddress,
  onSelect,
}: DestinationChipsProps): ReactNode {
  const { t, localize } = useTranslation();
  const personal = usePersonalPlaces();
  const candidates = [
    ...PLACE_LABELS.flatMap((label) => {
      const place = personal?.[label];
      return place ? [{ place, label: t(`places.labels.${label}`), icon: LABEL_ICONS[label] }] : [];
    }),
    ...(personal?.booked ?? []).map(({ location: place, type }) => ({
      place,
      label: localize(place.name),
      icon: getPlaceIcon(place, type),
    })),
    ...recentPlaces
      .useItems()
      .map((place) => ({ place, label: localize(place.name), icon: 'history' as const })),
  ];
  const keys = candidates.map(({ place }) => getPlaceKey(place));
  const chips = candidates.filter(
    ({ place }, index) =>
      place.city.id === cityId &&
      (allowsAddress || place.kind !== 'address') &&
      keys.indexOf(getPlaceKey(place)) === index &&
      (!pickup || getPlaceKey(place) !== getPlaceKey(pickup)),
  );
  if (chips.length === 0) return null;
  return (
    <ChipGroup>
      {chips.slice(0, MAX_CHIP_COUNT).map(({ place, label, icon }) => (
        <Chip key={getPlaceKey(place)} label={label} icon={icon} onPress={() => onSelect(place)} />
      ))}
    </ChipGroup>
  );
}
