import { type ReactNode, useState } from 'react';

import type { AuditCategory, Person } from '@/api/schema';
import { Button } from '@/components/button';
import { Chip, ChipBar } from '@/components/chip';
import { DateRangeFields } from '@/components/form/date-range-fields';
import { OptionSheet } from '@/components/option-sheet';
import { ColleaguePicker } from '@/features/employees/colleague-picker';
import { useTranslation } from '@/locales/use-translation';

import { applyPeriod, type AuditFilter, CATEGORY_ICONS, PERIODS } from './audit-filter';

const CATEGORIES = Object.keys(CATEGORY_ICONS) as AuditCategory[];

interface FilterBarProps {
  filter: AuditFilter;
  onChange(filter: AuditFilter): void;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'category' | 'employee' | 'period' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { category, employee, period, dates } = filter;
  const getCategoryLabel = (value?: AuditCategory): string =>
    t(value ? `audit.categories.${value}` : 'audit.filters.allCategories');

  function selectEmployee(person?: Person): void {
    closeSheet();
    onChange({ ...filter, employee: person });
  }

  return (
    <>
      <ChipBar>
        <Chip
          icon="filter-list"
          label={getCategoryLabel(category)}
          isSelected={Boolean(category)}
          onPress={() => setOpenSheet('category')}
        />
        <Chip
          icon="person"
          label={employee?.name ?? t('audit.filters.anyone')}
          isSelected={Boolean(employee)}
          onPress={() => setOpenSheet('employee')}
        />
        <Chip
          icon="event"
          label={t(`audit.filters.periods.${period}`)}
          isSelected={Boolean(dates)}
          onPress={() => setOpenSheet('period')}
        />
      </ChipBar>
      {period === 'custom' && dates && (
        <DateRangeFields value={dates} onChange={(newDates) => onChange({ ...filter, dates: newDates })} />
      )}
      {openSheet === 'category' && (
        <OptionSheet
          title={t('audit.filters.category')}
          options={[undefined, ...CATEGORIES].map((value) => ({ value, label: getCategoryLabel(value) }))}
          value={category}
          onChange={(value) => onChange({ ...filter, category: value })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'employee' && (
        <ColleaguePicker
          title={t('audit.filters.employee')}
          includesLeavers
          control="radio"
          selectedIds={employee ? [employee.id] : []}
          footer={
            employee && (
              <Button variant="outline" title={t('audit.filters.anyone')} onPress={() => selectEmployee()} />
            )
          }
          onPressColleague={selectEmployee}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'period' && (
        <OptionSheet
          title={t('audit.filters.period')}
          options={PERIODS.map((value) => ({ value, label: t(`audit.filters.periods.${value}`) }))}
          value={period}
          onChange={(value) => onChange(applyPeriod(filter, value))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
