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

  function selectTime(time: string): void {
    onSelect(time);
    onClose();
  }

  return (
    <Sheet title={t('meals.time')} onClose={onClose}>
      {PERIODS.map(({ period, startHour }) => (
        <ChoiceGrid
          key={period}
          label={t(`meals.periods.${period}`)}
          options={listHalfHours(startHour).map((time) => ({ value: time, label: time }))}
          columnCount={4}
          value={value}
          onChange={selectTime}
        />
      ))}
    </Sheet>
  );
}
