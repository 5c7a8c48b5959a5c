import type { ReactNode } from 'react';

import { Chip } from '@/components/chip';
import { useDatePicker } from '@/components/form/use-date-picker';
import { useTranslation } from '@/locales/use-translation';

interface DateChipProps {
  label: string;
  value: string;
  minDate?: string;
  maxDate?: string;
  onChange(date: string): void;
}

export function DateChip({ label, onChange, ...dates }: DateChipProps): ReactNode {
  const { t, formatDate } = useTranslation();
  const { picker, openPicker } = useDatePicker({ title: label, ...dates, onSelect: onChange });
  return (
    <>
      <Chip label={t('audit.entry.value', { label, value: formatDate(dates.value) })} onPress={openPicker} />
      {picker}
    </>
  );
}
