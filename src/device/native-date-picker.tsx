import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { toCalendarDate } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';
import { useColors } from '@/theme/use-colors';

import type { DatePickerProps } from './device';

/** The pickers take instants. Local noon keeps the calendar date across daylight saving changes. */
function toLocalNoon(date: string): Date {
  return dayjs(date).hour(12).toDate();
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
  const [selected, setSelected] = useState(toLocalNoon(props.value));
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
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(props.value),
      onValueChange: (_event, date) => props.onSelect(toCalendarDate(date)),
      onDismiss: props.onClose,
      ...getBounds(props),
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}
