import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { City } from '@/api/schema';
import { Chip, ChipGroup } from '@/components/chip';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';
import { createRecentStore } from '@/session/create-recent-store';

const MAX_RECENT_CITY_COUNT = 6;

export const recentCityIds = createRecentStore<string>(
  'recent-cities',
  MAX_RECENT_CITY_COUNT,
  (cityId) => cityId,
);

/** The recent and popular cities among `cities`, above the full list. */
export function CityShortcuts({
  cities,
  onSelect,
}: {
  cities: City[];
  onSelect(city: City): void;
}): ReactNode {
  const { t, localize } = useTranslation();
  const popularCities = cities
    .filter((city) => city.is_popular)
    .sort((a, b) => Number(b.tier === 'tier_1') - Number(a.tier === 'tier_1'));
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
