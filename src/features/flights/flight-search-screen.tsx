import type { ReactNode } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';

import { DateField } from '@/components/form/date-field';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { MAX_RECENT_SEARCH_COUNT, RecentSearches } from '@/features/offers/recent-searches';
import { RouteFields } from '@/features/offers/route-fields';
import { getBookableDates, getInitialDate } from '@/features/offers/search-dates';
import { SearchForm } from '@/features/offers/search-form';
import { createRecentStore } from '@/lib/create-recent-store';
import { useTranslation } from '@/locales/use-translation';
import type { FlightQuery, ScreenProps } from '@/navigation/routes';

import { CabinChips } from './cabin-chips';

const recentSearches = createRecentStore<FlightQuery>(
  'recent-flight-searches',
  MAX_RECENT_SEARCH_COUNT,
  (query) => `${query.origin_city_id} ${query.destination_city_id}`,
);

function getFormValues(query: Partial<FlightQuery> = {}): FlightQuery {
  return {
    origin_city_id: query.origin_city_id ?? '',
    destination_city_id: query.destination_city_id ?? '',
    departure_date: getInitialDate(query.departure_date),
    cabin: query.cabin ?? 'economy',
  };
}

export function FlightSearchScreen({ navigation, route }: ScreenProps<'FlightSearch'>): ReactNode {
  const { t, formatDateWithWeekday } = useTranslation();
  const searches = recentSearches.useItems().map((search) => getFormValues(search));
  const form = useForm<FlightQuery>({ defaultValues: getFormValues(route.params?.prefill ?? searches[0]) });

  function openResults(query: FlightQuery): void {
    form.reset(query);
    recentSearches.addItem(query);
    navigation.navigate('FlightResults', { query });
  }

  return (
    <Screen isBooking header={<Header title={t('flights.title')} subtitle={t('flights.subtitle')} />}>
      <ScrollContent>
        <FormProvider {...form}>
          <SearchForm submitTitle={t('flights.submit')} onSubmit={form.handleSubmit(openResults)}>
            <RouteFields
              originIcon="flight-takeoff"
              destinationIcon="flight-land"
              filter={(city) => city.airports.length > 0}
              getCode={(city) => city.airports.map((airport) => airport.id).join(' · ')}
            />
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
            <Controller
              control={form.control}
              name="cabin"
              render={({ field: { value, onChange } }) => <CabinChips value={value} onChange={onChange} />}
            />
          </SearchForm>
        </FormProvider>
        <RecentSearches
          searches={searches}
          getCityIds={(search) => [search.origin_city_id, search.destination_city_id]}
          describeSearch={(search) =>
            `${formatDateWithWeekday(search.departure_date)} · ${t(`travel.cabins.${search.cabin}`)}`
          }
          onSelect={openResults}
        />
      </ScrollContent>
    </Screen>
  );
}
