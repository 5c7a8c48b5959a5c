import { type ReactNode, useState } from 'react';

import { Chip, ChipGroup } from '@/components/chip';
import type { Option } from '@/components/option-sheet';
import { FilterGroup, FilterSheet } from '@/features/offers/filter-sheet';
import { DAY_PERIODS, listDistinctEntities } from '@/features/offers/filter-values';
import { useTranslation } from '@/locales/use-translation';

import {
  EMPTY_TRAIN_FILTERS,
  filterResults,
  groupByTrain,
  type TrainFilters,
  type TrainResults,
} from './filter-trains';

const FLAG_LABELS = [
  ['isHighSpeed', 'trains.filters.highSpeed'],
  ['hasSeats', 'trains.filters.hasSeats'],
  ['isInPolicy', 'offers.inPolicyOnly'],
] as const;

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
  const { t, localize } = useTranslation();
  const [filters, setFilters] = useState(applied.filters);
  const updateFilters = (changes: Partial<TrainFilters>): void => setFilters({ ...filters, ...changes });
  const { views, transfers } = filterResults(results, filters);

  function listStations(endpoint: 'departure' | 'arrival'): Option<string>[] {
    const outerLegs = results.transfers.map(({ legs }) => (endpoint === 'departure' ? legs[0] : legs[1]));
    const stations = [...results.views, ...outerLegs].map(({ offer }) => offer.details[endpoint].station);
    return listDistinctEntities(stations).map(({ id, name }) => ({ value: id, label: localize(name) }));
  }

  return (
    <FilterSheet
      applyTitle={t('trains.filters.apply', { count: groupByTrain(views).length + transfers.length })}
      onApply={() => onApply(filters)}
      onReset={() => setFilters(EMPTY_TRAIN_FILTERS)}
      onClose={onClose}
    >
      <ChipGroup>
        <TrainFlagChips filters={filters} onChange={setFilters} />
      </ChipGroup>
      <FilterGroup
        label={t('offers.filters.departureTime')}
        options={DAY_PERIODS.map((period) => ({ value: period, label: t(`offers.periods.${period}`) }))}
        selection={filters.departurePeriods}
        onChange={(departurePeriods) => updateFilters({ departurePeriods })}
      />
      <FilterGroup
        label={t('trains.filters.departureStation')}
        options={listStations('departure')}
        selection={filters.departureStationIds}
        onChange={(departureStationIds) => updateFilters({ departureStationIds })}
      />
      <FilterGroup
        label={t('trains.filters.arrivalStation')}
        options={listStations('arrival')}
        selection={filters.arrivalStationIds}
        onChange={(arrivalStationIds) => updateFilters({ arrivalStationIds })}
      />
    </FilterSheet>
  );
}

interface TrainFlagChipsProps {
  filters: TrainFilters;
  onChange(filters: TrainFilters): void;
}

/** The boolean filters, which the chip bar and the sheet both show. */
export function TrainFlagChips({ filters, onChange }: TrainFlagChipsProps): ReactNode {
  const { t } = useTranslation();
  return FLAG_LABELS.map(([flag, labelKey]) => (
    <Chip
      key={flag}
      label={t(labelKey)}
      isSelected={filters[flag]}
      onPress={() => onChange({ ...filters, [flag]: !filters[flag] })}
    />
  ));
}
