import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/chip';
import { DateField } from '@/components/form/date-field';
import { PickerField } from '@/components/form/picker-field';
import { SegmentedControl } from '@/components/segmented-control';
import { Sheet } from '@/components/sheet';
import type { DayPeriod } from '@/features/offers/filter-values';
import { getBookableDates, getInitialDate } from '@/features/offers/search-dates';
import { useTranslation } from '@/locales/use-translation';

const DEFAULT_TIME = '12:00';
const HOURS_PER_PERIOD = 6;
const PERIODS: { period: DayPeriod; startHour: number }[] = [
  { period: 'morning', startHour: 6 },
  { period: 'afternoon', startHour: 12 },
  { period: 'evening', startHour: 18 },
  { period: 'night', startHour: 0 },
];

/** Local to the restaurant. */
export interface DiningTime {
  dining_date: string;
  dining_time: string;
}

function listHalfHours(startHour: number): string[] {
  return Array.from({ length: HOURS_PER_PERIOD }, (_, index) =>
    String(startHour + index).padStart(2, '0'),
  ).flatMap((hour) => [`${hour}:00`, `${hour}:30`]);
}

interface DiningTimeFieldsProps {
  /** Undefined for an immediate meal. */
  value: DiningTime | undefined;
  errors: Partial<DiningTime>;
  onChange(value: DiningTime | undefined): void;
}

export function DiningTimeFields({ value, errors, onChange }: DiningTimeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const laterValue = value ?? { dining_date: getInitialDate(undefined), dining_time: DEFAULT_TIME };

  function selectTime(time: string): void {
    setIsSheetOpen(false);
    onChange({ ...laterValue, dining_time: time });
  }

  return (
    <>
      <SegmentedControl
        options={[
          { value: false, label: t('meals.now') },
          { value: true, label: t('meals.later') },
        ]}
        value={value !== undefined}
        onChange={(isLater) => onChange(isLater ? laterValue : undefined)}
      />
      {value && (
        <View className="flex-row gap-2">
          <DateField
            variant="search"
            className="flex-[4]"
            label={t('meals.date')}
            {...getBookableDates()}
            value={value.dining_date}
            error={errors.dining_date}
            onChange={(date) => onChange({ ...value, dining_date: date })}
          />
          <PickerField
            variant="search"
            className="flex-[3]"
            icon="schedule"
            label={t('meals.time')}
            text={value.dining_time}
            error={errors.dining_time}
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      )}
      {isSheetOpen && (
        <Sheet title={t('meals.time')} onClose={() => setIsSheetOpen(false)}>
          {PERIODS.map(({ period, startHour }) => (
            <ChipGroup key={period} label={t(`offers.periods.${period}`)}>
              {listHalfHours(startHour).map((time) => (
                <Chip
                  key={time}
                  label={time}
                  isSelected={time === value?.dining_time}
                  onPress={() => selectTime(time)}
                />
              ))}
            </ChipGroup>
          ))}
        </Sheet>
      )}
    </>
  );
}
