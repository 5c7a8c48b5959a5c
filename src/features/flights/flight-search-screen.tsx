import type { ReactNode } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';

import type { Cabin } from '@/api/schema';
import { Header } from '@/components/header';
import { ScrollContent } from '@/components/scroll-content';
import { useBooking } from '@/features/offers/booking';
import { BookingScreen } from '@/features/offers/booking-screen';
import { MAX_RECENT_SEARCH_COUNT, RecentSearches } from '@/features/offers/recent-searches';
import { RouteFields } from '@/features/offers/route-fields';
import {
  buildRouteQuery,
  getRouteFormValues,
  listRouteCityIds,
  renewDepartureDate,
  type RouteFormValues,
} from '@/features/offers/route-query';
import { SearchForm } from '@/features/offers/search-form';
import { useTranslation } from '@/locales/use-translation';
import type { FlightQuery, ScreenProps } from '@/navigation/routes';
import { createRecentStore } from '@/session/create-recent-store';

import { CabinChoice } from './flight-filter-sheet';

const recentSearches = createRecentStore<FlightQuery>(
  'recent-flight-searches',
  MAX_RECENT_SEARCH_COUNT,
  (query) => listRouteCityIds(query).join(' '),
);

function getFormValues(query?: Partial<FlightQuery>): RouteFormValues & { cabin: Cabin } {
  return { ...getRouteFormValues(query), cabin: query?.cabin ?? 'economy' };
}

export function FlightSearchScreen({ navigation, route }: ScreenProps<'FlightSearch'>): ReactNode {
  const { t, formatDateWithWeekday } = useTranslation();
  const booking = useBooking();
  const searches = recentSearches.useItems().map(renewDepartureDate);
  const form = useForm({ defaultValues: getFormValues(route.params?.prefill ?? searches[0]) });

  function openResults(query: FlightQuery): void {
    form.reset(getFormValues(query));
    recentSearches.addItem(query);
    navigation.navigate('FlightResults', { booking, query });
  }

  const submitForm = form.handleSubmit((values) =>
    openResults({ ...buildRouteQuery(values), cabin: values.cabin }),
  );
  return (
    <BookingScreen header={<Header title={t('flights.title')} subtitle={t('flights.subtitle')} />}>
      <ScrollContent>
        <FormProvider {...form}>
          <SearchForm submitTitle={t('flights.submit')} onSubmit={submitForm}>
            <RouteFields type="flight" />
            <Controller
              control={form.control}
              name="cabin"
              render={({ field: { value, onChange } }) => <CabinChoice value={value} onChange={onChange} />}
            />
          </SearchForm>
        </FormProvider>
        <RecentSearches
          searches={searches}
          getCityIds={listRouteCityIds}
          describeSearch={(search) =>
            `${formatDateWithWeekday(search.departure_date)} · ${t(`travel.cabins.${search.cabin}`)}`
          }
          onSelect={openResults}
        />
      </ScrollContent>
    </BookingScreen>
  );
}
