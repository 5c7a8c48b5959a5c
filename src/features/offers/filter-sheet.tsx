import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Chip, ChipGroup } from '@/components/chip';
import { HeaderButton } from '@/components/header';
import type { Option } from '@/components/option-sheet';
import { Sheet } from '@/components/sheet';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';

import { toggleValue } from './filter-values';

interface FilterSheetProps extends PropsWithChildren {
  applyTitle: string;
  onApply(): void;
  onReset(): void;
  onClose(): void;
}

/** Applying closes the sheet. */
export function FilterSheet({
  applyTitle,
  onApply,
  onReset,
  onClose,
  children,
}: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  function applyFilters(): void {
    onApply();
    onClose();
  }
  const footer = (
    <View className="flex-row gap-3">
      <Button title={t('offers.filters.reset')} variant="outline" onPress={onReset} />
      <Button title={applyTitle} className="flex-1" onPress={applyFilters} />
    </View>
  );
  return (
    <Sheet title={t('offers.filters.title')} footer={footer} onClose={onClose}>
      {children}
    </Sheet>
  );
}

interface FilterGroupProps<Value> {
  label: string;
  options: Option<Value>[];
  selection: Value[];
  onChange(selection: Value[]): void;
}

/** A multiple choice. Hidden if it could neither narrow nor widen the results. */
export function FilterGroup<Value>({
  label,
  options,
  selection,
  onChange,
}: FilterGroupProps<Value>): ReactNode {
  if (options.length < 2 && selection.length === 0) return null;
  return (
    <ChipGroup label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={selection.includes(option.value)}
          onPress={() => onChange(toggleValue(selection, option.value))}
        />
      ))}
    </ChipGroup>
  );
}

/** The header button that opens a `FilterSheet`. */
export function FilterButton({ activeCount, onPress }: { activeCount: number; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const label = t(activeCount ? 'offers.filters.titleWithCount' : 'offers.filters.title', {
    count: activeCount,
  });
  return <HeaderButton icon="tune" label={label} badgeCount={activeCount} onPress={onPress} />;
}

export function NoMatchState({ title, onReset }: { title: string; onReset(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="filter-alt-off"
      title={title}
      message={t('offers.filters.emptyHint')}
      action={{ title: t('offers.filters.clear'), variant: 'outline', onPress: onReset }}
    />
  );
}
