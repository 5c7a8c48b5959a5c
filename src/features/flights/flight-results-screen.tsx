import { type ReactNode, useState } from 'react';

import { CardList } from '@/components/card-list';
import { Chip, ChipBar } from '@/components/chip';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { DateStrip } from '@/features/offers/date-strip';
import { FilterButton, NoMatchState } from '@/features/offers/filter-sheet';
import { countActiveFilters } from '@/features/offers/filter-values';
import { useOffers } from '@/features/offers/queries';
import { getBookableDates } from '@/features/offers/search-dates';
import { SearchNotices } from '@/features/offers/search-notices';
import { useRouteTitle } from '@/features/offers/use-route-title';
import { useSelectOffer } from '@/features/offers/use-select-offer';
import { addDays } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';
import type { FlightQuery, ScreenProps } from '@/navigation/routes';

import {
  EMPTY_FLIGHT_FILTERS,
  filterFlights,
  FLIGHT_SORTS,
  type FlightSort,
  sortFlights,
} from './filter-flights';
import { FlightCard } from './flight-card';
import { FlightFilterSheet, FlightFlagChips } from './flight-filter-sheet';

export function FlightResultsScreen({ navigation, route }: ScreenProps<'FlightResults'>): ReactNode {
  const { t } = useTranslation();
  const { query, changeOrderId } = route.params;
  const search = useOffers({ type: 'flight', ...query });
  const selectOffer = useSelectOffer({ changeOrderId });
  const routeTitle = useRouteTitle(query);
  const [sort, setSort] = useState<FlightSort>('price');
  const [filters, setFilters] = useState(EMPTY_FLIGHT_FILTERS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const allViews = search.data?.offers ?? [];
  const views = sortFlights(filterFlights(allViews, filters), sort);
  const bounds = getBookableDates();
  const updateQuery = (changes: Partial<FlightQuery>): void =>
    navigation.setParams({ query: { ...query, ...changes } });

  const summaryParts = [
    changeOrderId && routeTitle,
    t(`travel.cabins.${query.cabin}`),
    !changeOrderId && allViews.length > 0 && t('flights.count', { count: views.length }),
  ];
  const header = (
    <Header
      title={changeOrderId ? t('flights.changeTitle') : (routeTitle ?? t('flights.title'))}
      subtitle={summaryParts.filter(Boolean).join(' · ')}
      actions={
        <FilterButton activeCount={countActiveFilters(filters)} onPress={() => setIsSheetOpen(true)} />
      }
    >
      <DateStrip
        value={query.departure_date}
        bounds={bounds}
        onChange={(date) => updateQuery({ departure_date: date })}
      />
    </Header>
  );

  const nextDate = addDays(query.departure_date, 1);
  const nextDayAction = {
    title: t('flights.empty.action'),
    onPress: () => updateQuery({ departure_date: nextDate }),
  };
  const emptyState =
    allViews.length > 0 ? (
      <NoMatchState title={t('flights.filters.empty')} onReset={() => setFilters(EMPTY_FLIGHT_FILTERS)} />
    ) : (
      <EmptyState
        icon="flight"
        title={t('flights.empty.title')}
        message={t('flights.empty.message')}
        action={nextDate <= bounds.maxDate ? nextDayAction : undefined}
      />
    );
  const tripPrefill = {
    origin_city_id: query.origin_city_id,
    destination_city_ids: [query.destination_city_id],
    start_date: query.departure_date,
    end_date: query.departure_date,
  };

  return (
    <Screen isBooking header={header}>
      <ChipBar>
        {FLIGHT_SORTS.map((option) => (
          <Chip
            key={option}
            label={t(`flights.sorts.${option}`)}
            isSelected={option === sort}
            onPress={() => setSort(option)}
          />
        ))}
        <FlightFlagChips filters={filters} onChange={setFilters} />
      </ChipBar>
      <QueryContent query={search}>
        {(response) => (
          <CardList
            // A new key resets the scroll offset.
            key={JSON.stringify([query, sort, filters])}
            items={views}
            renderItem={(view) => <FlightCard view={view} onSelect={selectOffer} />}
            header={<SearchNotices response={response} tripPrefill={tripPrefill} onRetry={search.refetch} />}
            empty={emptyState}
            onRefresh={search.refetch}
          />
        )}
      </QueryContent>
      {isSheetOpen && (
        <FlightFilterSheet
          views={allViews}
          filters={filters}
          cabin={query.cabin}
          onApply={(newFilters, cabin) => {
            setFilters(newFilters);
            updateQuery({ cabin });
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
