import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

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
  useFormatRoute,
} from '@/features/offers/route-query';
import { SearchForm } from '@/features/offers/search-form';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps, TrainQuery } from '@/navigation/routes';
import { createRecentStore } from '@/session/create-recent-store';

const recentSearches = createRecentStore<TrainQuery>(
  'recent-train-searches',
  MAX_RECENT_SEARCH_COUNT,
  (query) => listRouteCityIds(query).join(' '),
);

export function TrainSearchScreen({ navigation, route }: ScreenProps<'TrainSearch'>): ReactNode {
  const { t, formatDateWithWeekday } = useTranslation();
  const booking = useBooking();
  const formatRoute = useFormatRoute();
  const searches = recentSearches.useItems().map(renewDepartureDate);
  const form = useForm({ defaultValues: getRouteFormValues(route.params?.prefill ?? searches[0]) });

  function openResults(query: TrainQuery): void {
    form.reset(getRouteFormValues(query));
    recentSearches.addItem(query);
    navigation.navigate('TrainResults', { booking, query });
  }

  function describeSearch(search: TrainQuery): string {
    const hasStation = search.origin_station_id ?? search.destination_station_id;
    return [formatDateWithWeekday(search.departure_date), hasStation && formatRoute(search)]
      .filter(Boolean)
      .join(' · ');
  }

  const submitForm = form.handleSubmit((values) => openResults(buildRouteQuery(values)));
  return (
    <BookingScreen header={<Header title={t('trains.title')} subtitle={t('trains.subtitle')} />}>
      <ScrollContent>
        <FormProvider {...form}>
          <SearchForm submitTitle={t('trains.submit')} onSubmit={submitForm}>
            <RouteFields type="train" />
          </SearchForm>
        </FormProvider>
        <RecentSearches
          searches={searches}
          getCityIds={listRouteCityIds}
          describeSearch={describeSearch}
          onSelect={openResults}
        />
      </ScrollContent>
    </BookingScreen>
  );
}
