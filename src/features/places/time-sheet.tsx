import type { ReactNode } from 'react';

import { Sheet } from '@/components/sheet';
import { ChoiceGrid } from '@/features/offers/choice-grid';
import type { DayPeriod } from '@/features/offers/filter-values';
import { useTranslation } from '@/locales/use-translation';

const HOURS_PER_PERIOD = 6;
const PERIODS: { period: DayPeriod; startHour: number }[] = [
  { period: 'morning', startHour: 6 },
  { period: 'afternoon', startHour: 12 },
  { period: 'evening', startHour: 18 },
  { period: 'night', startHour: 0 },
];

function listTimes(startHour: number, stepMinutes: number): string[] {
  const formatPart = (value: number): string => String(value).padStart(2, '0');
  return Array.from({ length: (HOURS_PER_PERIOD * 60) / stepMinutes }, (_, index) => {
    const minutes = index * stepMinutes;
    return `${formatPart(startHour + Math.floor(minutes / 60))}:${formatPart(minutes % 60)}`;
  });
}

interface TimeSheetProps {
  /** HH:mm. */
  value: string;
  stepMinutes: number;
  onSelect(time: string): void;
  onClose(): void;
}

/** A grid of times. Choosing closes the sheet. */
export function TimeSheet({ value, stepMinutes, onSelect, onClose }: TimeSheetProps): ReactNode {
  const { t } = useTranslation();

  function selectTime(time: string): void {
    onSelect(time);
    onClose();
  }

  return (
    <Sheet title={t('places.schedule.time')} onClose={onClose}>
      {PERIODS.map(({ period, startHour }) => (
        <ChoiceGrid
          key={period}
          label={t(`places.schedule.periods.${period}`)}
          options={listTimes(startHour, stepMinutes).map((time) => ({ value: time, label: time }))}
          columnCount={4}
          value={value}
          onChange={selectTime}
        />
      ))}
    </Sheet>
  );
}
