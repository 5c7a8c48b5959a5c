import { type ReactNode, useState } from 'react';

import type { Cabin, FlightDetails, NamedEntity } from '@/api/schema';
import { Chip, ChipGroup } from '@/components/chip';
import type { Option } from '@/components/option-sheet';
import { FilterGroup, FilterSheet } from '@/features/offers/filter-sheet';
import { DAY_PERIODS, listDistinctEntities } from '@/features/offers/filter-values';
import { useTranslation } from '@/locales/use-translation';

import { CabinChips } from './cabin-chips';
import { EMPTY_FLIGHT_FILTERS, filterFlights, type FlightFilters, type FlightOffer } from './filter-flights';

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
  const { t, localize } = useTranslation();
  const [filters, setFilters] = useState(applied.filters);
  const [cabin, setCabin] = useState(applied.cabin);
  const updateFilters = (changes: Partial<FlightFilters>): void => setFilters({ ...filters, ...changes });

  function listOptions(getEntity: (flight: FlightDetails) => NamedEntity): Option<string>[] {
    const entities = listDistinctEntities(views.map(({ offer }) => getEntity(offer.details)));
    return entities.map(({ id, name }) => ({ value: id, label: localize(name) }));
  }

  // Another cabin needs another search, whose result count is unknown.
  const applyTitle =
    cabin === applied.cabin
      ? t('flights.filters.apply', { count: filterFlights(views, filters).length })
      : t('flights.filters.applyCabin');
  return (
    <FilterSheet
      applyTitle={applyTitle}
      onApply={() => onApply(filters, cabin)}
      onReset={() => setFilters(EMPTY_FLIGHT_FILTERS)}
      onClose={onClose}
    >
      <ChipGroup>
        <FlightFlagChips filters={filters} onChange={setFilters} />
      </ChipGroup>
      <FilterGroup
        label={t('offers.filters.departureTime')}
        options={DAY_PERIODS.map((period) => ({ value: period, label: t(`offers.periods.${period}`) }))}
        selection={filters.departurePeriods}
        onChange={(departurePeriods) => updateFilters({ departurePeriods })}
      />
      <FilterGroup
        label={t('flights.filters.airline')}
        options={listOptions((flight) => flight.carrier)}
        selection={filters.carrierIds}
        onChange={(carrierIds) => updateFilters({ carrierIds })}
      />
      <FilterGroup
        label={t('flights.filters.departureAirport')}
        options={listOptions((flight) => flight.departure.airport)}
        selection={filters.departureAirportIds}
        onChange={(departureAirportIds) => updateFilters({ departureAirportIds })}
      />
      <FilterGroup
        label={t('flights.filters.arrivalAirport')}
        options={listOptions((flight) => flight.arrival.airport)}
        selection={filters.arrivalAirportIds}
        onChange={(arrivalAirportIds) => updateFilters({ arrivalAirportIds })}
      />
      <CabinChips value={cabin} onChange={setCabin} />
    </FilterSheet>
  );
}

interface FlightFlagChipsProps {
  filters: FlightFilters;
  onChange(filters: FlightFilters): void;
}

/** The boolean filters, which the chip bar and the sheet both show. */
export function FlightFlagChips({ filters, onChange }: FlightFlagChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Chip
        label={t('offers.inPolicyOnly')}
        isSelected={filters.isInPolicy}
        onPress={() => onChange({ ...filters, isInPolicy: !filters.isInPolicy })}
      />
      <Chip
        label={t('travel.nonstop')}
        isSelected={filters.isNonstop}
        onPress={() => onChange({ ...filters, isNonstop: !filters.isNonstop })}
      />
    </>
  );
}
