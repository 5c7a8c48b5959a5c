import type { ReactNode } from 'react';

import { useTranslation } from '@/locales/use-translation';

import { PickerField, type PickerFieldProps } from './picker-field';
import { useDatePicker } from './use-date-picker';

interface DateFieldProps extends Omit<PickerFieldProps, 'text' | 'onPress'> {
  value: string;
  minDate?: string;
  maxDate?: string;
  /** Shows the year, even the current one, instead of the weekday. */
  showsYear?: boolean;
  onChange(date: string): void;
}

export function DateField({
  value,
  minDate,
  maxDate,
  showsYear,
  onChange,
  ...field
}: DateFieldProps): ReactNode {
  const { t, formatDateWithWeekday, formatPattern } = useTranslation();
  const { picker, openPicker } = useDatePicker({
    title: field.label,
    value,
    minDate,
    maxDate,
    onSelect: onChange,
  });
  return (
    <>
      <PickerField
        icon="event"
        {...field}
        text={
          showsYear ? formatPattern(value, t('common.formats.dateWithYear')) : formatDateWithWeekday(value)
        }
        onPress={openPicker}
      />
      {picker}
    </>
  );
}
