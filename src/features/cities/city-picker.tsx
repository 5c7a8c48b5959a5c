import { FlashList } from '@shopify/flash-list';
import { memo, type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

import type { City } from '@/api/schema';
import { Chip, ChipGroup } from '@/components/chip';
import { SearchBox } from '@/components/form/search-box';
import { Pill } from '@/components/pill';
import { QueryContent } from '@/components/query-content';
import { Sheet } from '@/components/sheet';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createRecentStore } from '@/lib/create-recent-store';
import { useTranslation } from '@/locales/use-translation';

import { useCities } from './queries';
import { searchCities } from './search-cities';

const recentCityIds = createRecentStore<string>('recent-cities', 6, (cityId) => cityId);

interface CitySelection {
  /** Offers each station of a city that has several, instead of showing airport codes. */
  showsStations?: boolean;
  onSelect(city: City, stationId?: string): void;
}

const CityRow = memo(function CityRow({
  city,
  showsStations,
  onSelect,
}: CitySelection & { city: City }): ReactNode {
  const { t, language, localize } = useTranslation();
  const otherName = city.name[language === 'en' ? 'zh' : 'en'];
  const hasStationChoice = showsStations && city.stations.length > 1;
  return (
    <View className="border-b border-border">
      <Touchable onPress={() => onSelect(city)} className="min-h-14 flex-row items-center gap-1.5 py-2">
        <View className="flex-1">
          <Text className="font-medium text-row">{localize(city.name)}</Text>
          <Text className="text-caption text-muted">
            {otherName} · {localize(city.region)}
          </Text>
        </View>
        {!showsStations && city.airports.map((airport) => <Pill key={airport.id} label={airport.id} />)}
        {hasStationChoice && <Pill label={t('cities.allStations')} />}
      </Touchable>
      {hasStationChoice && (
        <View className="-mt-1 pb-2">
          <ChipGroup>
            {city.stations.map(({ id, name }) => (
              <Chip
                key={id}
                label={t('cities.station', { name: localize(name) })}
                onPress={() => onSelect(city, id)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </View>
  );
});

function CityShortcuts({ cities, onSelect }: CitySelection & { cities: City[] }): ReactNode {
  const { t, localize } = useTranslation();
  const popularCities = cities.filter((city) => city.is_popular);
  const groups = [
    {
      label: t('cities.recent'),
      cities: recentCityIds.useItems().flatMap((id) => cities.filter((city) => city.id === id)),
    },
    {
      label: t('cities.popularMainland'),
      cities: popularCities.filter((city) => city.tier !== 'outside_mainland'),
    },
    {
      label: t('cities.popularOutside'),
      cities: popularCities.filter((city) => city.tier === 'outside_mainland'),
    },
  ].filter((group) => group.cities.length > 0);
  return (
    <View className="gap-4 pt-2">
      {groups.map((group) => (
        <ChipGroup key={group.label} label={group.label}>
          {group.cities.map((city) => (
            <Chip key={city.id} label={localize(city.name)} onPress={() => onSelect(city)} />
          ))}
        </ChipGroup>
      ))}
      <Text className="font-medium text-muted">{t('cities.all')}</Text>
    </View>
  );
}

export interface CityPickerProps extends CitySelection {
  title: string;
  /** Restricts the list, for example to cities that have an airport. */
  filter?(city: City): boolean;
  onClose(): void;
}

/** Choosing a city closes the picker. */
export function CityPicker({ title, filter, showsStations, onSelect, onClose }: CityPickerProps): ReactNode {
  const { t, language } = useTranslation();
  const query = useCities();
  const [text, setText] = useState('');
  const selectCity = useCallback(
    (city: City, stationId?: string) => {
      recentCityIds.addItem(city.id);
      onSelect(city, stationId);
      onClose();
    },
    [onSelect, onClose],
  );

  function renderCities(allCities: City[]): ReactNode {
    const getSortKey = (city: City): string => (language === 'zh' ? city.pinyin : city.name.en.toLowerCase());
    const cities = allCities
      .filter(filter ?? (() => true))
      .sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1));
    const isSearching = text.trim() !== '';
    return (
      <FlashList
        data={isSearching ? searchCities(cities, text) : cities}
        keyExtractor={(city) => city.id}
        renderItem={({ item }) => <CityRow city={item} showsStations={showsStations} onSelect={selectCity} />}
        ListHeaderComponent={isSearching ? null : <CityShortcuts cities={cities} onSelect={selectCity} />}
        ListEmptyComponent={
          <EmptyState icon="search-off" title={t('cities.empty')} message={t('cities.emptyHint')} />
        }
        contentContainerStyle={{ paddingHorizontal: 16 }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    );
  }

  return (
    <Sheet isFullHeight title={title} onClose={onClose}>
      <View className="px-4 pb-2">
        <SearchBox
          autoFocus
          placeholder={t(showsStations ? 'cities.searchStations' : 'cities.search')}
          value={text}
          onChangeText={setText}
        />
      </View>
      <QueryContent query={query}>{renderCities}</QueryContent>
    </Sheet>
  );
}
