import type { ReactNode } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';

import type { Cabin } from '@/api/schema';
import { Header } from '@/components/header';
import { ScrollContent } from '@/components/scroll-content';
import { createFirstLegAction, useBooking } from '@/features/offers/booking';
import { BookingScreen } from '@/features/offers/booking-screen';
import { MAX_RECENT_SEARCH_COUNT, RecentSearches } from '@/features/offers/recent-searches';
import { listRouteCityIds } from '@/features/offers/route-query';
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

import { CabinChoice } from './flight-filter-sheet';

type FlightSearch = RouteSearch & { cabin: Cabin };
type FlightSearchValues = RouteSearchValues & { cabin: Cabin };

const recentSearches = createRecentStore<FlightSearch>(
  'recent-flight-searches',
  MAX_RECENT_SEARCH_COUNT,
  (search) => listRouteCityIds(search).join(' '),
);

function getFormValues(search?: Partial<FlightSearch>): FlightSearchValues {
  return { ...getRouteSearchValues(search), cabin: search?.cabin ?? 'economy' };
}

export function FlightSearchScreen({ navigation, route }: ScreenProps<'FlightSearch'>): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const booking = useBooking();
  const searches = recentSearches.useItems().map(renewSearchDates);
  const form = useForm({ defaultValues: getFormValues(route.params?.prefill ?? searches[0]) });

  function openResults(values: FlightSearchValues): void {
    const { cabin, kind } = values;
    form.reset(values);
    recentSearches.addItem({ ...getRouteSearch(values), cabin });
    const queries = listLegQueries(values).map((query) => ({ ...query, cabin }));
    navigation.dispatch(createFirstLegAction(booking, 'flight', queries, kind === 'roundTrip'));
  }

  return (
    <BookingScreen header={<Header title={t('flights.title')} subtitle={t('flights.subtitle')} />}>
      <ScrollContent>
        <FormProvider {...form}>
          <SearchForm submitTitle={t('flights.submit')} onSubmit={form.handleSubmit(openResults)}>
            <RouteSearchFields type="flight" />
            <TravellersField />
            <Controller
              control={form.control}
              name="cabin"
              render={({ field: { value, onChange } }) => <CabinChoice value={value} onChange={onChange} />}
            />
          </SearchForm>
        </FormProvider>
        <LegShortcuts
          type="flight"
          onSelect={(query) => openResults(getFormValues({ ...query, cabin: form.getValues('cabin') }))}
        />
        <RecentSearches<FlightSearch>
          searches={searches}
          getCityIds={listRouteCityIds}
          describeSearch={(search) =>
            `${formatSearchDates(translator, search)} · ${t(`travel.cabins.${search.cabin}`)}`
          }
          onSelect={(search) => openResults(getFormValues(search))}
        />
      </ScrollContent>
    </BookingScreen>
  );
}
