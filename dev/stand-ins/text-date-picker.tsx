import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { TextField } from '@/components/form/text-field';
import { Sheet } from '@/components/sheet';
import type { DatePickerProps } from '@/device/device';
import { useTranslation } from '@/locales/use-translation';

/** Stands in for the system date picker: the date is typed. */
export function TextDatePicker({
  title,
  value,
  minDate,
  maxDate,
  onSelect,
  onClose,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const [date, setDate] = useState(value);
  const isValid = /^\d{4}-\d\d-\d\d$/.test(date) && date >= (minDate ?? date) && date <= (maxDate ?? date);
  const footer = <Button title={t('common.done')} isDisabled={!isValid} onPress={() => onSelect(date)} />;
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <TextField label="YYYY-MM-DD" value={date} onChangeText={setDate} />
    </Sheet>
  );
}
