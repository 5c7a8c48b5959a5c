import { type ReactNode, useState } from 'react';

import { Chip } from '@/components/chip';
import { useDevice } from '@/device/device';
import { useTranslation } from '@/locales/use-translation';

interface DateChipProps {
  label: string;
  value: string;
  minDate?: string;
  maxDate?: string;
  onChange(date: string): void;
}

export function DateChip({ label, onChange, ...picker }: DateChipProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const { DatePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  function selectDate(date: string): void {
    setIsOpen(false);
    onChange(date);
  }
  return (
    <>
      <Chip
        label={t('audit.entry.value', { label, value: formatDate(picker.value) })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker {...picker} title={label} onSelect={selectDate} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
