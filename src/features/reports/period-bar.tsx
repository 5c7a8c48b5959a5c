import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getFieldErrors } from '@/api/api-error';
import type { Period } from '@/api/schema';
import { Chip, ChipBar } from '@/components/chip';
import { DateField } from '@/components/form/date-field';
import { getToday, toCalendarDate } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';

import { DEFAULT_PERIOD, type ReportPeriod } from './definition';

const PERIODS: Period[] = [
  'last_6_months',
  'this_month',
  'last_month',
  'this_quarter',
  'this_year',
  'last_12_months',
  'custom',
];

interface PeriodBarProps {
  value: ReportPeriod;
  /** The report on screen, whose dates a custom period starts with. */
  report?: { start_date: string; end_date: string };
  /** The report query's error, which can name a date field. */
  error: unknown;
  onChange(value: ReportPeriod): void;
}

export function PeriodBar({ value, report, error, onChange }: PeriodBarProps): ReactNode {
  const { t } = useTranslation();
  const { period = DEFAULT_PERIOD } = value;
  const startDate = value.start_date ?? report?.start_date ?? toCalendarDate(dayjs().startOf('month'));
  const endDate = value.end_date ?? report?.end_date ?? getToday();
  const fieldErrors = getFieldErrors(error);
  const changeDates = (start_date: string, end_date: string): void =>
    onChange({ period: 'custom', start_date, end_date });

  function selectPeriod(newPeriod: Period): void {
    if (newPeriod === 'custom') changeDates(startDate, endDate);
    else onChange({ period: newPeriod, start_date: null, end_date: null });
  }

  return (
    <>
      <ChipBar>
        {PERIODS.map((option) => (
          <Chip
            key={option}
            icon={option === 'custom' ? 'date-range' : undefined}
            label={t(`reports.periods.${option}`)}
            isSelected={option === period}
            onPress={() => selectPeriod(option)}
          />
        ))}
      </ChipBar>
      {period === 'custom' && (
        <View className="flex-row gap-3 border-b border-border bg-surface px-4 pb-3 pt-2">
          <DateField
            showsYear
            className="flex-1"
            label={t('reports.startDate')}
            value={startDate}
            error={fieldErrors.start_date}
            onChange={(date) => changeDates(date, date > endDate ? date : endDate)}
          />
          <DateField
            showsYear
            className="flex-1"
            label={t('reports.endDate')}
            value={endDate}
            minDate={startDate}
            error={fieldErrors.end_date}
            onChange={(date) => changeDates(startDate, date)}
          />
        </View>
      )}
    </>
  );
}
