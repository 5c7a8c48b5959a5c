import { type ReactNode, useState } from 'react';

import type { Cabin } from '@/api/schema';
import { ChipGroup } from '@/components/chip';
import { ChoiceGrid } from '@/features/offers/choice-grid';
import { DepartureTimeGroup, EntityGroup } from '@/features/offers/filter-groups';
import { FilterSheet } from '@/features/offers/filter-sheet';
import { FlagChips } from '@/features/offers/flag-chips';
import { CABINS } from '@/features/policy/describe-policy';
import { useTranslation } from '@/locales/use-translation';

import {
  EMPTY_FLIGHT_FILTERS,
  filterFlights,
  FLIGHT_FLAGS,
  type FlightFilters,
  type FlightOffer,
  groupByFlight,
} from './filter-flights';

export function CabinChoice(props: { value: Cabin; onChange(cabin: Cabin): void }): ReactNode {
  const { t } = useTranslation();
  const options = CABINS.map((cabin) => ({ value: cabin, label: t(`travel.cabins.${cabin}`) }));
  return <ChoiceGrid label={t('flights.cabin')} options={options} columnCount={2} {...props} />;
}

interface FlightFilterSheetProps {
  /** The unfiltered results, which supply the options. */
  views: FlightOffer[];
  filters: FlightFilters;
  cabin: Cabin;
  onApply(filters: FlightFilters, cabin: Cabin): void;
  onClose(): void;
}

export function FlightFilterSheet({
  views,
  onApply,
  onClose,
  ...applied
}: FlightFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(applied.filters);
  const [cabin, setCabin] = useState(applied.cabin);
  const flights = views.map(({ offer }) => offer.details);

  // Another cabin needs another search, whose result count is unknown.
  const applyTitle =
    cabin === applied.cabin
      ? t('flights.filters.apply', { count: groupByFlight(filterFlights(views, filters)).length })
      : t('flights.filters.applyCabin');
  return (
    <FilterSheet
      applyTitle={applyTitle}
      onApply={() => onApply(filters, cabin)}
      onReset={() => setFilters(EMPTY_FLIGHT_FILTERS)}
      onClose={onClose}
    >
      <ChipGroup>
        <FlagChips flags={FLIGHT_FLAGS} filters={filters} onFiltersChange={setFilters} />
      </ChipGroup>
      <CabinChoice value={cabin} onChange={setCabin} />
      <DepartureTimeGroup
        selection={filters.departurePeriods}
        onChange={(departurePeriods) => setFilters({ ...filters, departurePeriods })}
      />
      <EntityGroup
        label={t('flights.filters.airline')}
        entities={flights.map((flight) => flight.carrier)}
        selection={filters.carrierIds}
        onChange={(carrierIds) => setFilters({ ...filters, carrierIds })}
      />
      <EntityGroup
        label={t('flights.filters.departureAirport')}
        entities={flights.map((flight) => flight.departure.airport)}
        selection={filters.departureAirportIds}
        onChange={(departureAirportIds) => setFilters({ ...filters, departureAirportIds })}
      />
      <EntityGroup
        label={t('flights.filters.arrivalAirport')}
        entities={flights.map((flight) => flight.arrival.airport)}
        selection={filters.arrivalAirportIds}
        onChange={(arrivalAirportIds) => setFilters({ ...filters, arrivalAirportIds })}
      />
    </FilterSheet>
  );
}
