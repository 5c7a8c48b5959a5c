import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChipBar } from '@/components/chip';
import { useTranslation } from '@/locales/use-translation';

import { FlagChips, type FlagChipsProps } from './flag-chips';

type SortName = 'price' | 'departure' | 'duration' | 'rating' | 'stars';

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
