import type { ReactNode } from 'react';

import { ListRow, RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { useCities } from '@/features/cities/queries';
import { useTranslation } from '@/locales/use-translation';

export const MAX_RECENT_SEARCH_COUNT = 4;

interface RecentSearchesProps<Search> {
  searches: Search[];
  /** One city, or the cities of a route in order. */
  getCityIds(search: Search): string[];
  describeSearch(search: Search): string;
  onSelect(search: Search): void;
}

export function RecentSearches<Search>({
  searches,
  getCityIds,
  describeSearch,
  onSelect,
}: RecentSearchesProps<Search>): ReactNode {
  const { t, localize } = useTranslation();
  const cities = useCities().data;
  if (!cities || searches.length === 0) return null;
  const formatTitle = (search: Search): string =>
    getCityIds(search)
      .flatMap((cityId) => cities.filter((city) => city.id === cityId))
      .map((city) => localize(city.name))
      .join(' → ');
  return (
    <Section title={t('offers.recentSearches')}>
      <RowGroup>
        {searches.map((search, index) => (
          <ListRow
            key={index}
            icon="history"
            tone="muted"
            title={formatTitle(search)}
            subtitle={describeSearch(search)}
            onPress={() => onSelect(search)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
