import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Location, PlaceLabel } from '@/api/schema';
import { useTranslation } from '@/locales/use-translation';

import { getPlaceIcon, LABEL_ICONS, PLACE_LABELS, recentPlaces } from './known-places';
import { getPlaceKey } from './place-reference';
import { PickerRow, PlaceGroup, PlaceRow } from './place-row';
import { usePersonalPlaces } from './queries';

interface PlaceSuggestionsProps {
  allowsAddress: boolean;
  onSelect(place: Location): void;
  /** Home and office are omitted without it. */
  onEditSaved?(label: PlaceLabel): void;
}

/** The user's saved, booked and recent places. */
export function PlaceSuggestions({ allowsAddress, onSelect, onEditSaved }: PlaceSuggestionsProps): ReactNode {
  const { t, localize } = useTranslation();
  const personal = usePersonalPlaces();
  const isAllowed = (place: Location): boolean => allowsAddress || place.kind !== 'address';
  const booked = personal?.booked.filter(({ location }) => isAllowed(location)) ?? [];
  const bookedKeys = booked.map(({ location }) => getPlaceKey(location));
  const recent = recentPlaces
    .useItems()
    .filter((place) => isAllowed(place) && !bookedKeys.includes(getPlaceKey(place)));

  function renderSavedPlace(label: PlaceLabel): ReactNode {
    const place = personal?.[label];
    const editPlace = (): void => onEditSaved?.(label);
    return (
      <PickerRow
        key={label}
        icon={LABEL_ICONS[label]}
        title={t(`places.labels.${label}`)}
        caption={place ? `${localize(place.name)} · ${localize(place.city.name)}` : t('places.saved.add')}
        action={
          place ? { icon: 'edit', label: t(`places.saved.edit.${label}`), onPress: editPlace } : undefined
        }
        onPress={place ? () => onSelect(place) : editPlace}
      />
    );
  }

  return (
    <>
      {personal && allowsAddress && onEditSaved && <View>{PLACE_LABELS.map(renderSavedPlace)}</View>}
      {booked.length > 0 && (
        <PlaceGroup title={t('places.booked')}>
          {booked.map(({ location, type }) => (
            <PlaceRow
              key={getPlaceKey(location)}
              place={location}
              icon={getPlaceIcon(location, type)}
              onSelect={onSelect}
            />
          ))}
        </PlaceGroup>
      )}
      {recent.length > 0 && (
        <PlaceGroup title={t('places.recent')}>
          {recent.map((place) => (
            <PlaceRow key={getPlaceKey(place)} place={place} icon="history" onSelect={onSelect} />
          ))}
        </PlaceGroup>
      )}
    </>
  );
}
