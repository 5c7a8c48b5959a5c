import { type ReactNode, useState } from 'react';

import { useDevice } from '@/device/device';
import { useTranslation } from '@/locales/use-translation';

import { PickerField, type PickerFieldProps } from './picker-field';

interface DateFieldProps extends Omit<PickerFieldProps, 'text' | 'onPress'> {
  value: string;
  minDate?: string;
  maxDate?: string;
  onChange(date: string): void;
}

export function DateField({ value, minDate, maxDate, onChange, ...field }: DateFieldProps): ReactNode {
  const { formatDateWithWeekday } = useTranslation();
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
        text={formatDateWithWeekday(value)}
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
