import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Location } from '@/api/schema';
import { Chip, ChipGroup } from '@/components/chip';
import { SearchBox } from '@/components/form/search-box';
import { QueryContent } from '@/components/query-content';
import { ScrollContent } from '@/components/scroll-content';
import { Sheet } from '@/components/sheet';
import { EmptyState } from '@/components/states';
import { useCities } from '@/features/cities/queries';
import { useDebouncedValue } from '@/lib/use-debounced-value';
import { useTranslation } from '@/locales/use-translation';
import { createRecentStore } from '@/session/create-recent-store';

import type { ChosenPlace } from './chosen-place';
import { CurrentLocationButton } from './current-location-button';
import { PlaceList } from './place-list';
import { usePlaces } from './queries';

const recentPlaces = createRecentStore<Location>('recent-places', 3, (place) => place.id);

export interface PlacePickerProps {
  title: string;
  /** The city whose places are listed before the user types. */
  cityId: string | undefined;
  allowsCurrentLocation?: boolean;
  onSelect(choice: ChosenPlace): void;
  onClose(): void;
}

/** Choosing a place closes the picker. */
export function PlacePicker({
  title,
  cityId,
  allowsCurrentLocation,
  onSelect,
  onClose,
}: PlacePickerProps): ReactNode {
  const { t, localize } = useTranslation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = usePlaces(searchText, cityId);
  const recentItems = recentPlaces.useItems();
  const cities = useCities().data ?? [];
  const city = cities.find(({ id }) => id === cityId);
  const popularCities = cities.filter(({ is_popular, tier }) => is_popular && tier !== 'outside_mainland');

  function selectChoice(choice: ChosenPlace): void {
    onSelect(choice);
    onClose();
  }

  function selectPlace(place: Location): void {
    recentPlaces.addItem(place);
    selectChoice({ place });
  }

  function renderPlaces(places: Location[]): ReactNode {
    if (searchText && places.length > 0) return <PlaceList places={places} onSelect={selectPlace} />;
    if (searchText && !query.isPlaceholderData) {
      return <EmptyState icon="search-off" title={t('places.empty')} message={t('places.emptyHint')} />;
    }
    return (
      <>
        <PlaceList title={t('places.recent')} places={recentItems} onSelect={selectPlace} />
        {city ? (
          <PlaceList
            title={t('places.inCity', { city: localize(city.name) })}
            places={places}
            onSelect={selectPlace}
          />
        ) : (
          <ChipGroup label={t('places.popularCities')}>
            {popularCities.map(({ id, name }) => (
              <Chip key={id} label={localize(name)} onPress={() => setText(localize(name))} />
            ))}
          </ChipGroup>
        )}
      </>
    );
  }

  return (
    <Sheet isFullHeight title={title} onClose={onClose}>
      <View className="gap-3 px-4 pb-2">
        <SearchBox autoFocus placeholder={t('places.search')} value={text} onChangeText={setText} />
        {allowsCurrentLocation && !text && <CurrentLocationButton onSelect={selectChoice} />}
      </View>
      <QueryContent query={query}>
        {(places) => <ScrollContent className="pt-2">{renderPlaces(places)}</ScrollContent>}
      </QueryContent>
    </Sheet>
  );
}
