import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import type { City } from '@/api/schema';
import { SearchBox } from '@/components/form/search-box';
import { QueryContent } from '@/components/query-content';
import { ScrollReset } from '@/components/scroll-reset';
import { Sheet } from '@/components/sheet';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';

import { CityRow, type CitySelection, NearestAirportRow } from './city-row';
import { CityShortcuts, recentCityIds } from './city-shortcuts';
import { useCities } from './queries';
import { searchCities, sortCities } from './search-cities';

interface CitySearchProps extends CitySelection {
  /** Restricts the list, for example to cities that have a station. */
  filter?(city: City): boolean;
  /** Lists a city without an airport only as a search result, which then chooses the nearest airport's city. */
  needsAirport?: boolean;
}

/** Holds the typed text, so that a keystroke does not render the sheet. */
export function CitySearch({ filter, needsAirport, ...selection }: CitySearchProps): ReactNode {
  const { t, language } = useTranslation();
  const query = useCities();
  const [text, setText] = useState('');
  const cities = useMemo(
    () => sortCities(query.data?.filter((city) => filter?.(city) ?? true) ?? [], language),
    [query.data, filter, language],
  );
  const listedCities = useMemo(
    () => cities.filter((city) => !needsAirport || city.airports.length > 0),
    [cities, needsAirport],
  );
  const isSearching = text.trim() !== '';
  const header = (
    <>
      <ScrollReset resetKey={text} />
      {!isSearching && <CityShortcuts cities={listedCities} onSelect={selection.onSelect} />}
    </>
  );
  return (
    <>
      <View className="px-4 pb-2">
        <SearchBox
          autoFocus
          placeholder={t(selection.showsStations ? 'cities.searchStations' : 'cities.search')}
          value={text}
          onChangeText={setText}
        />
      </View>
      <QueryContent query={query}>
        {() => (
          <FlashList
            data={isSearching ? searchCities(cities, text) : listedCities}
            keyExtractor={(city) => city.id}
            renderItem={({ item }) =>
              needsAirport && item.nearest_airport ? (
                <NearestAirportRow city={item} airport={item.nearest_airport} onSelect={selection.onSelect} />
              ) : (
                <CityRow city={item} {...selection} />
              )
            }
            ListHeaderComponent={header}
            ListEmptyComponent={
              <EmptyState icon="search-off" title={t('cities.empty')} message={t('cities.emptyHint')} />
            }
            contentContainerStyle={{ paddingHorizontal: 16 }}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
          />
        )}
      </QueryContent>
    </>
  );
}

export interface CityPickerProps extends CitySearchProps {
  title: string;
  onClose(): void;
}

/** Choosing a city closes the picker. */
export function CityPicker({ title, onSelect, onClose, ...searchProps }: CityPickerProps): ReactNode {
  const selectCity = useCallback(
    (city: City, stationId?: string) => {
      recentCityIds.addItem(city.id);
      onSelect(city, stationId);
      onClose();
    },
    [onSelect, onClose],
  );
  return (
    <Sheet isFullHeight title={title} onClose={onClose}>
      <CitySearch {...searchProps} onSelect={selectCity} />
    </Sheet>
  );
}
