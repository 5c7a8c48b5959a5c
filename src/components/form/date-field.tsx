import { type ReactNode, useState } from 'react';

import { useDevice } from '@/device/device';
import { useTranslation } from '@/locales/use-translation';

import { PickerField, type PickerFieldProps } from './picker-field';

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
  const { DatePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  function selectDate(date: string): void {
    setIsOpen(false);
    onChange(date);
  }
  return (
    <>
      <PickerField
        icon="event"
        {...field}
        text={
          showsYear ? formatPattern(value, t('common.formats.dateWithYear')) : formatDateWithWeekday(value)
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={field.label}
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={selectDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
