import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChipBar } from '@/components/chip';
import { type TranslationKey, useTranslation } from '@/locales/use-translation';

/** A boolean filter and the label of its chip. */
export type Flag<Filters> = { name: keyof Filters & string; labelKey: TranslationKey };

export interface FlagChipsProps<Filters> {
  flags: Flag<Filters>[];
  filters: Filters;
  onFiltersChange(filters: Filters): void;
}

/** The boolean filters, which the chip bar and the filter sheet both show. */
export function FlagChips<Filters>({ flags, filters, onFiltersChange }: FlagChipsProps<Filters>): ReactNode {
  const { t } = useTranslation();
  return flags.map(({ name, labelKey }) => (
    <Chip
      key={name}
      label={t(labelKey)}
      isSelected={filters[name] === true}
      onPress={() => onFiltersChange({ ...filters, [name]: !filters[name] })}
    />
  ));
}

type SortName = 'price' | 'departure' | 'duration' | 'distance' | 'rating' | 'stars';

interface ResultsChipBarProps<Sort, Filters> extends FlagChipsProps<Filters> {
  sorts: readonly Sort[];
  sort: Sort;
  onSortChange(sort: NoInfer<Sort>): void;
}

/** The sort orders of a result list, then its boolean filters. */
export function ResultsChipBar<Sort extends SortName, Filters>({
  sorts,
  sort,
  onSortChange,
  ...flagProps
}: ResultsChipBarProps<Sort, Filters>): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipBar>
      {sorts.map((option) => (
        <Chip
          key={option}
          label={t(`offers.sorts.${option}`)}
          isSelected={option === sort}
          onPress={() => onSortChange(option)}
        />
      ))}
      <View className="h-5 w-px bg-input-border/50" />
      <FlagChips {...flagProps} />
    </ChipBar>
  );
}
