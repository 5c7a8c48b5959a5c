import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { DateField } from '@/components/form/date-field';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { MAX_RECENT_SEARCH_COUNT, RecentSearches } from '@/features/offers/recent-searches';
import { getBookableDates, getInitialDate } from '@/features/offers/search-dates';
import { SearchForm } from '@/features/offers/search-form';
import { createRecentStore } from '@/lib/create-recent-store';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps, TrainQuery } from '@/navigation/routes';

import { StationFields, type TrainFormValues } from './station-fields';
import { useFormatRoute } from './use-format-route';

const recentSearches = createRecentStore<TrainQuery>(
  'recent-train-searches',
  MAX_RECENT_SEARCH_COUNT,
  (query) => `${query.origin_city_id} ${query.destination_city_id}`,
);

function getFormValues(query: Partial<TrainQuery> = {}): TrainFormValues {
  return {
    origin: { cityId: query.origin_city_id ?? '', stationId: query.origin_station_id },
    destination: { cityId: query.destination_city_id ?? '', stationId: query.destination_station_id },
    departure_date: getInitialDate(query.departure_date),
  };
}

function buildQuery({ origin, destination, departure_date }: TrainFormValues): TrainQuery {
  return {
    origin_city_id: origin.cityId,
    origin_station_id: origin.stationId,
    destination_city_id: destination.cityId,
    destination_station_id: destination.stationId,
    departure_date,
  };
}

export function TrainSearchScreen({ navigation, route }: ScreenProps<'TrainSearch'>): ReactNode {
  const { t, formatDateWithWeekday } = useTranslation();
  const formatRoute = useFormatRoute();
  const searches = recentSearches
    .useItems()
    .map((search) => ({ ...search, departure_date: getInitialDate(search.departure_date) }));
  const form = useForm({ defaultValues: getFormValues(route.params?.prefill ?? searches[0]) });

  function openResults(query: TrainQuery): void {
    form.reset(getFormValues(query));
    recentSearches.addItem(query);
    navigation.navigate('TrainResults', { query });
  }

  return (
    <Screen isBooking header={<Header title={t('trains.title')} subtitle={t('trains.subtitle')} />}>
      <ScrollContent>
        <SearchForm
          submitTitle={t('trains.submit')}
          onSubmit={form.handleSubmit((values) => openResults(buildQuery(values)))}
        >
          <StationFields control={form.control} />
          <Controller
            control={form.control}
            name="departure_date"
            render={({ field: { value, onChange } }) => (
              <DateField
                variant="search"
                label={t('offers.date')}
                {...getBookableDates()}
                value={value}
                onChange={onChange}
              />
            )}
          />
        </SearchForm>
        <RecentSearches
          searches={searches}
          getCityIds={(search) => [search.origin_city_id, search.destination_city_id]}
          describeSearch={(search) => {
            const hasStation = search.origin_station_id ?? search.destination_station_id;
            return [formatDateWithWeekday(search.departure_date), hasStation && formatRoute(search)]
              .filter(Boolean)
              .join(' · ');
          }}
          onSelect={openResults}
        />
      </ScrollContent>
    </Screen>
  );
}
