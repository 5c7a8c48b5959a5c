import { skipToken, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { api } from '@/api/client';
import type { LocatedTraveller } from '@/api/schema';
import { Card } from '@/components/card';
import { CardList } from '@/components/card-list';
import { DateField } from '@/components/form/date-field';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { ShareButton } from '@/components/share-button';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { CityField } from '@/features/cities/city-field';
import { getToday } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';

import { LocatedTravellerCard } from './located-traveller-card';

export function LocatorScreen(): ReactNode {
  const { t } = useTranslation();
  const [cityId, setCityId] = useState<string>();
  const [date, setDate] = useState(getToday);
  const parameters = cityId ? { city_id: cityId, date } : undefined;
  // Every request is audited, so only the admin's own action sends one.
  const query = useQuery({
    queryKey: ['traveller-locations', parameters],
    queryFn: parameters ? () => api.get('/admin/traveller-locations', { query: parameters }) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });

  const filters = (
    <Card>
      <CityField
        variant="search"
        icon="location-city"
        label={t('locator.city')}
        value={cityId}
        onChange={(id) => setCityId(id)}
      />
      <DateField variant="search" label={t('travel.facts.date')} value={date} onChange={setDate} />
    </Card>
  );

  function renderList(travellers: LocatedTraveller[]): ReactNode {
    const header = (
      <View className="gap-3">
        {filters}
        {parameters && travellers.length > 0 && (
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text className="font-bold text-title">
              {t('trips.travellerCount', { count: travellers.length })}
            </Text>
            <ShareButton
              size="small"
              title={t('locator.export')}
              downloadFile={() => api.download('/admin/traveller-locations.csv', { query: parameters })}
            />
          </View>
        )}
      </View>
    );
    return (
      <CardList
        items={travellers.map((located) => ({ id: located.traveller.id, located }))}
        renderItem={({ located }) => <LocatedTravellerCard located={located} />}
        header={header}
        empty={<EmptyState icon="person-off" title={t('locator.empty')} message={t('locator.emptyHint')} />}
        onRefresh={query.refetch}
      />
    );
  }

  return (
    <Screen header={<Header title={t('admin.locator.title')} />}>
      {parameters ? (
        <QueryContent query={query} header={filters}>
          {renderList}
        </QueryContent>
      ) : (
        <ScrollContent>
          {filters}
          <EmptyState icon="travel-explore" title={t('locator.prompt')} message={t('locator.promptHint')} />
        </ScrollContent>
      )}
    </Screen>
  );
}
