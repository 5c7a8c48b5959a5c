import { type ReactNode, useState } from 'react';

import type { NamedEntity } from '@/api/schema';
import { ChipGroup } from '@/components/chip';
import { DepartureTimeGroup, EntityGroup } from '@/features/offers/filter-groups';
import { FilterSheet } from '@/features/offers/filter-sheet';
import { FlagChips } from '@/features/offers/flag-chips';
import { useTranslation } from '@/locales/use-translation';

import {
  EMPTY_TRAIN_FILTERS,
  filterResults,
  groupByTrain,
  TRAIN_FLAGS,
  type TrainFilters,
  type TrainResults,
} from './filter-trains';

/** The stations at which the journeys of `results` start or end. Transfer stations are left out. */
function listStations({ views, transfers }: TrainResults, endpoint: 'departure' | 'arrival'): NamedEntity[] {
  const outerLegs = transfers.map(({ legs }) => (endpoint === 'departure' ? legs[0] : legs[1]));
  return [...views, ...outerLegs].map(({ offer }) => offer.details[endpoint].station);
}

interface TrainFilterSheetProps {
  /** The unfiltered results, which supply the options. */
  results: TrainResults;
  filters: TrainFilters;
  onApply(filters: TrainFilters): void;
  onClose(): void;
}

export function TrainFilterSheet({
  results,
  onApply,
  onClose,
  ...applied
}: TrainFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(applied.filters);
  const { views, transfers } = filterResults(results, filters);
  return (
    <FilterSheet
      applyTitle={t('trains.filters.apply', { count: groupByTrain(views).length + transfers.length })}
      onApply={() => onApply(filters)}
      onReset={() => setFilters(EMPTY_TRAIN_FILTERS)}
      onClose={onClose}
    >
      <ChipGroup>
        <FlagChips flags={TRAIN_FLAGS} filters={filters} onFiltersChange={setFilters} />
      </ChipGroup>
      <DepartureTimeGroup
        selection={filters.departurePeriods}
        onChange={(departurePeriods) => setFilters({ ...filters, departurePeriods })}
      />
      <EntityGroup
        label={t('trains.filters.departureStation')}
        entities={listStations(results, 'departure')}
        selection={filters.departureStationIds}
        onChange={(departureStationIds) => setFilters({ ...filters, departureStationIds })}
      />
      <EntityGroup
        label={t('trains.filters.arrivalStation')}
        entities={listStations(results, 'arrival')}
        selection={filters.arrivalStationIds}
        onChange={(arrivalStationIds) => setFilters({ ...filters, arrivalStationIds })}
      />
    </FilterSheet>
  );
}
