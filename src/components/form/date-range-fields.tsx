import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getFieldErrors } from '@/api/api-error';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';

import { useIsNarrow } from '../text-scale';
import { DateField } from './date-field';

interface DateRangeFieldsProps {
  value: { start_date?: string | null; end_date?: string | null };
  /** The query's error, which can name a date field. */
  error?: unknown;
  onChange(dates: { start_date: string; end_date: string }): void;
}

/** Renders nothing for a relative period. */
export function DateRangeFields({ value, error, onChange }: DateRangeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { start_date: startDate, end_date: endDate } = value;
  if (!startDate || !endDate) return null;
  const fieldErrors = getFieldErrors(error);
  const changeDates = (start_date: string, end_date: string): void => onChange({ start_date, end_date });
  return (
    <View
      className={mergeClasses('gap-3 border-b border-border bg-surface px-4 py-3', !isNarrow && 'flex-row')}
    >
      <DateField
        showsYear
        variant="search"
        icon={undefined}
        className={isNarrow ? undefined : 'flex-1'}
        label={t('reports.startDate')}
        value={startDate}
        error={fieldErrors.start_date}
        onChange={(date) => changeDates(date, date > endDate ? date : endDate)}
      />
      <DateField
        showsYear
        variant="search"
        icon={undefined}
        className={isNarrow ? undefined : 'flex-1'}
        label={t('reports.endDate')}
        value={endDate}
        minDate={startDate}
        error={fieldErrors.end_date}
        onChange={(date) => changeDates(startDate, date)}
      />
    </View>
  );
}
