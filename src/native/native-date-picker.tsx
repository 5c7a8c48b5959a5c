import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import type { DatePickerProps } from '@/device/device';
import { toCalendarDate } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';
import { useColors } from '@/theme/use-colors';

/**
 * The pickers take instants. Local noon keeps the calendar date across daylight saving changes. They display a
 * `value` outside the bounds as the nearest bound without reporting a change, so it is clamped here.
 */
function getInitialInstant({ value, minDate = value, maxDate }: DatePickerProps): Date {
  const date = value < minDate ? minDate : value;
  return dayjs(maxDate && date > maxDate ? maxDate : date)
    .hour(12)
    .toDate();
}

function getBounds({ minDate, maxDate }: DatePickerProps): { minimumDate?: Date; maximumDate?: Date } {
  return {
    minimumDate: minDate ? dayjs(minDate).startOf('day').toDate() : undefined,
    maximumDate: maxDate ? dayjs(maxDate).endOf('day').toDate() : undefined,
  };
}

export function IosDatePicker(props: DatePickerProps): ReactNode {
  const { t, language } = useTranslation();
  const colors = useColors();
  // iOS also reports a change of month or year, so a separate button confirms.
  const [selected, setSelected] = useState(() => getInitialInstant(props));
  return (
    <Sheet
      title={props.title}
      onClose={props.onClose}
      footer={<Button title={t('common.done')} onPress={() => props.onSelect(toCalendarDate(selected))} />}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        locale={language === 'zh' ? 'zh-Hans' : 'en'}
        accentColor={colors.primary}
        style={{ alignSelf: 'center' }}
        value={selected}
        onValueChange={(_event, date) => setSelected(date)}
        {...getBounds(props)}
      />
    </Sheet>
  );
}

export function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  // The dialog keeps its callbacks while it is open, so they must read the current props.
  const selectDate = useEffectEvent((date: Date) => props.onSelect(toCalendarDate(date)));
  const closePicker = useEffectEvent(() => props.onClose());
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialInstant(props),
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => closePicker(),
      onError: () => closePicker(),
      ...getBounds(props),
    });
  });
  useEffect(() => {
    openDialog();
    // `dismiss` rejects if the activity is destroyed, which has closed the dialog already.
    return () => void DateTimePickerAndroid.dismiss('date').catch(() => {});
  }, []);
  return null;
}
