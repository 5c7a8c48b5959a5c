import { type ReactNode, useState } from 'react';

import type { Cabin } from '@/api/schema';
import { QueryContent } from '@/components/query-content';
import { useSelectOffer } from '@/features/offers/booking';
import { BookingScreen } from '@/features/offers/booking-screen';
import { DatePrice } from '@/features/offers/date-strip';
import { NoMatchState } from '@/features/offers/filter-sheet';
import { ResultsChipBar } from '@/features/offers/flag-chips';
import { NoDeparturesState } from '@/features/offers/no-departures-state';
import { OfferList } from '@/features/offers/offer-list';
import { useOffers } from '@/features/offers/queries';
import { getRouteTripPrefill } from '@/features/offers/route-query';
import { RouteResultsHeader } from '@/features/offers/route-results-header';
import { useTranslation } from '@/locales/use-translation';
import type { FlightQuery, ScreenProps } from '@/navigation/routes';

import {
  EMPTY_FLIGHT_FILTERS,
  filterFlights,
  FLIGHT_FLAGS,
  FLIGHT_SORTS,
  type FlightFilters,
  type FlightSort,
  groupByFlight,
  sortFlights,
} from './filter-flights';
import { FlightFilterSheet } from './flight-filter-sheet';
import { FlightRow } from './flight-row';
import { LowestFare } from './lowest-fare';

export function FlightResultsScreen({ navigation, route }: ScreenProps<'FlightResults'>): ReactNode {
  const { t } = useTranslation();
  const { query } = route.params;
  const search = useOffers({ type: 'flight', ...query });
  const selectOffer = useSelectOffer();
  const [sort, setSort] = useState<FlightSort>('price');
  const [filters, setFilters] = useState(EMPTY_FLIGHT_FILTERS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const allViews = search.data?.offers ?? [];
  const flights = groupByFlight(sortFlights(filterFlights(allViews, filters), sort));
  const updateQuery = (changes: Partial<FlightQuery>): void =>
    navigation.setParams({ query: { ...query, ...changes } });

  function applyFilters(newFilters: FlightFilters, cabin: Cabin): void {
    setFilters(newFilters);
    updateQuery({ cabin });
  }

  function renderPrice(date: string, isVisible: boolean): ReactNode {
    if (date === query.departure_date) {
      return <DatePrice isSelected priceFen={search.data && (allViews[0]?.offer.price_fen ?? null)} />;
    }
    // The other days wait for the list, so that their requests never delay it.
    return (
      <LowestFare query={{ ...query, departure_date: date }} isEnabled={isVisible && search.isSuccess} />
    );
  }

  const cabinName = t(`travel.cabins.${query.cabin}`);
  const header = (
    <RouteResultsHeader
      query={query}
      textGroup="flights"
      summary={
        allViews.length > 0 ? `${cabinName} · ${t('flights.count', { count: flights.length })}` : cabinName
      }
      filters={filters}
      renderPrice={renderPrice}
      onChangeQuery={updateQuery}
      onOpenFilters={() => setIsSheetOpen(true)}
    />
  );
  const emptyState =
    allViews.length > 0 ? (
      <NoMatchState title={t('flights.filters.empty')} onReset={() => setFilters(EMPTY_FLIGHT_FILTERS)} />
    ) : (
      <NoDeparturesState type="flight" date={query.departure_date} onChangeQuery={updateQuery} />
    );

  return (
    <BookingScreen header={header}>
      <ResultsChipBar
        sorts={FLIGHT_SORTS}
        sort={sort}
        onSortChange={setSort}
        flags={FLIGHT_FLAGS}
        filters={filters}
        onFiltersChange={setFilters}
      />
      <QueryContent query={search}>
        {(response) => (
          <OfferList
            response={response}
            criteria={[query, sort, filters]}
            items={flights}
            renderItem={(flight) => <FlightRow flight={flight} onSelect={selectOffer} />}
            empty={emptyState}
            tripPrefill={getRouteTripPrefill(query)}
            onRefetch={search.refetch}
          />
        )}
      </QueryContent>
      {isSheetOpen && (
        <FlightFilterSheet
          views={allViews}
          filters={filters}
          cabin={query.cabin}
          onApply={applyFilters}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </BookingScreen>
  );
}
