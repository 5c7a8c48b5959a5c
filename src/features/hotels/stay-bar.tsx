import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDatePicker } from '@/components/form/use-date-picker';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { BAR_LABEL_PROPS } from '@/components/text-scale';
import { Touchable } from '@/components/touchable';
import type { DateBounds } from '@/features/offers/search-dates';
import { useTranslation } from '@/locales/use-translation';

import { countNights, getCheckInBounds, getCheckOutBounds, moveStay, type Stay } from './stay-dates';

interface StayDateButtonProps {
  label: string;
  value: string;
  bounds: DateBounds;
  onChange(date: string): void;
}

function StayDateButton({ label, value, bounds, onChange }: StayDateButtonProps): ReactNode {
  const { t, formatDateWithWeekday, formatPattern } = useTranslation();
  const { picker, openPicker } = useDatePicker({ title: label, value, ...bounds, onSelect: onChange });
  const shortDate = t('common.formats.dateWithWeekday', {
    date: formatPattern(value, t('common.formats.date')),
    weekday: formatPattern(value, 'ddd'),
  });
  return (
    <>
      <Touchable
        aria-label={`${label}: ${formatDateWithWeekday(value)}`}
        onPress={openPicker}
        className="min-h-11 flex-1 justify-center rounded-field bg-on-header/15 px-2 py-1"
      >
        <View className="flex-row items-center">
          <Text {...BAR_LABEL_PROPS} className="shrink text-caption text-on-header/75">
            {label}
          </Text>
          <Icon name="arrow-drop-down" size={16} color="on-header" />
        </View>
        <Text {...BAR_LABEL_PROPS} className="font-semibold text-on-header">
          {shortDate}
        </Text>
      </Touchable>
      {picker}
    </>
  );
}

/** Shows and changes the dates of a stay. Goes inside a `Header`. */
export function StayBar({ stay, onChange }: { stay: Stay; onChange(stay: Stay): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="-mt-1 flex-row items-center gap-1.5">
      <StayDateButton
        label={t('travel.facts.checkIn')}
        value={stay.check_in_date}
        bounds={getCheckInBounds()}
        onChange={(date) => onChange(moveStay(stay, date))}
      />
      <Text {...BAR_LABEL_PROPS} className="font-semibold text-caption text-on-header">
        {t('travel.nights', { count: countNights(stay) })}
      </Text>
      <StayDateButton
        label={t('travel.facts.checkOut')}
        value={stay.check_out_date}
        bounds={getCheckOutBounds(stay)}
        onChange={(date) => onChange({ check_in_date: stay.check_in_date, check_out_date: date })}
      />
    </View>
  );
}
