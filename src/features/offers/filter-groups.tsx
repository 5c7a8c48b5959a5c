/** The `FilterGroup`s that several travel types share. */
import type { ReactNode } from 'react';

import type { NamedEntity } from '@/api/schema';
import { useTranslation } from '@/locales/use-translation';

import { FilterGroup } from './filter-sheet';
import { DAY_PERIODS, type DayPeriod } from './filter-values';

interface SelectionProps<Value> {
  selection: Value[];
  onChange(selection: Value[]): void;
}

export function DepartureTimeGroup(props: SelectionProps<DayPeriod>): ReactNode {
  const { t } = useTranslation();
  const options = DAY_PERIODS.map((period) => ({ value: period, label: t(`offers.periods.${period}`) }));
  return <FilterGroup label={t('offers.filters.departureTime')} options={options} {...props} />;
}

interface EntityGroupProps extends SelectionProps<string> {
  label: string;
  /** May hold duplicates. */
  entities: NamedEntity[];
}

/** The options are in ascending order of id, so that they keep their order between searches. */
export function EntityGroup({ entities, ...props }: EntityGroupProps): ReactNode {
  const { localize } = useTranslation();
  const options = [...new Map(entities.map(({ id, name }) => [id, localize(name)]))]
    .map(([value, label]) => ({ value, label }))
    .sort((a, b) => (a.value < b.value ? -1 : 1));
  return <FilterGroup options={options} {...props} />;
}
