import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { DayPeriod } from '@/features/offers/filter-values';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';

const HOURS_PER_PERIOD = 6;
const PERIODS: { period: DayPeriod; startHour: number }[] = [
  { period: 'morning', startHour: 6 },
  { period: 'afternoon', startHour: 12 },
  { period: 'evening', startHour: 18 },
  { period: 'night', startHour: 0 },
];

function listHalfHours(startHour: number): string[] {
  return Array.from({ length: HOURS_PER_PERIOD }, (_, index) =>
    String(startHour + index).padStart(2, '0'),
  ).flatMap((hour) => [`${hour}:00`, `${hour}:30`]);
}

interface TimeSheetProps {
  /** HH:mm. */
  value: string;
  onSelect(time: string): void;
  onClose(): void;
}

/** A grid of half hours. Choosing closes the sheet. */
export function TimeSheet({ value, onSelect, onClose }: TimeSheetProps): ReactNode {
  const { t } = useTranslation();

  function renderTime(time: string): ReactNode {
    const isSelected = time === value;
    function selectTime(): void {
      onSelect(time);
      onClose();
    }
    return (
      <View key={time} className="w-1/4 p-1">
        <Touchable
          role="radio"
          aria-checked={isSelected}
          onPress={selectTime}
          className={mergeClasses(
            'min-h-11 items-center justify-center rounded-field border',
            isSelected ? 'border-primary bg-primary' : 'border-border bg-background',
          )}
        >
          <Text isTabular className={mergeClasses('font-medium', isSelected && 'text-on-primary')}>
            {time}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <Sheet title={t('meals.time')} onClose={onClose}>
      {PERIODS.map(({ period, startHour }) => (
        <View key={period} className="gap-1">
          <Text className="font-medium text-muted">{t(`meals.periods.${period}`)}</Text>
          <View className="-mx-1 flex-row flex-wrap">{listHalfHours(startHour).map(renderTime)}</View>
        </View>
      ))}
    </Sheet>
  );
}
