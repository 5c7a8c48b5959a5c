import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { DateField } from '@/components/form/date-field';
import { addDays, countDays } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';

import type { TripFormValues } from './trip-form-values';

export function TripDatesField({ control }: { control: Control<TripFormValues> }): ReactNode {
  const { t } = useTranslation();
  const start = useController({ control, name: 'start_date' });
  const end = useController({ control, name: 'end_date' });

  /** A `date` after the end date moves the whole trip and keeps its duration. */
  function changeStartDate(date: string): void {
    if (date > end.field.value)
      end.field.onChange(addDays(date, countDays(start.field.value, end.field.value)));
    start.field.onChange(date);
  }

  return (
    <View className="flex-row flex-wrap gap-3">
      <DateField
        className="min-w-36 flex-1"
        label={t('trips.fields.startDate')}
        value={start.field.value}
        error={start.fieldState.error?.message}
        onChange={changeStartDate}
      />
      <DateField
        className="min-w-36 flex-1"
        label={t('trips.fields.endDate')}
        value={end.field.value}
        minDate={start.field.value}
        error={end.fieldState.error?.message}
        onChange={end.field.onChange}
      />
    </View>
  );
}
