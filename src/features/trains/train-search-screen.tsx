import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { Header } from '@/components/header';
import { ScrollContent } from '@/components/scroll-content';
import { createFirstLegAction, useBooking } from '@/features/offers/booking';
import { BookingScreen } from '@/features/offers/booking-screen';
import { MAX_RECENT_SEARCH_COUNT, RecentSearches } from '@/features/offers/recent-searches';
import { listRouteCityIds, useFormatRoute } from '@/features/offers/route-query';
import {
  formatSearchDates,
  getRouteSearch,
  getRouteSearchValues,
  listLegQueries,
  renewSearchDates,
  type RouteSearch,
  type RouteSearchValues,
} from '@/features/offers/route-search';
import { RouteSearchFields } from '@/features/offers/route-search-fields';
import { SearchForm } from '@/features/offers/search-form';
import { LegShortcuts } from '@/features/offers/trip-shortcuts';
import { TravellersField } from '@/features/travellers/travellers-field';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';
import { createRecentStore } from '@/session/create-recent-store';

const recentSearches = createRecentStore<RouteSearch>(
  'recent-train-searches',
  MAX_RECENT_SEARCH_COUNT,
  (query) => listRouteCityIds(query).join(' '),
);

export function TrainSearchScreen({ navigation, route }: ScreenProps<'TrainSearch'>): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const booking = useBooking();
  const formatRoute = useFormatRoute();
  const searches = recentSearches.useItems().map(renewSearchDates);
  const form = useForm({ defaultValues: getRouteSearchValues(route.params?.prefill ?? searches[0]) });

  function openResults(values: RouteSearchValues): void {
    form.reset(values);
    recentSearches.addItem(getRouteSearch(values));
    navigation.dispatch(
      createFirstLegAction(booking, 'train', listLegQueries(values), values.kind === 'roundTrip'),
    );
  }

  function describeSearch(search: RouteSearch): string {
    const hasStation = search.origin_station_id ?? search.destination_station_id;
    return [formatSearchDates(translator, search), hasStation && formatRoute(search)]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <BookingScreen header={<Header title={t('trains.title')} subtitle={t('trains.subtitle')} />}>
      <ScrollContent>
        <FormProvider {...form}>
          <SearchForm submitTitle={t('trains.submit')} onSubmit={form.handleSubmit(openResults)}>
            <RouteSearchFields type="train" />
            <TravellersField />
          </SearchForm>
        </FormProvider>
        <LegShortcuts type="train" onSelect={(query) => openResults(getRouteSearchValues(query))} />
        <RecentSearches
          searches={searches}
          getCityIds={listRouteCityIds}
          describeSearch={describeSearch}
          onSelect={(search) => openResults(getRouteSearchValues(search))}
        />
      </ScrollContent>
    </BookingScreen>
  );
}
