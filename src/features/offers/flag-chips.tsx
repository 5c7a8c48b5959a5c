import type { ReactNode } from 'react';

import { Chip } from '@/components/chip';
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
