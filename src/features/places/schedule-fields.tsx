import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { DateField } from '@/components/form/date-field';
import { PickerField } from '@/components/form/picker-field';
import { SegmentedControl } from '@/components/segmented-control';
import { useIsNarrow } from '@/components/text-scale';
import type { DateBounds } from '@/features/offers/search-dates';
import { useTranslation } from '@/locales/use-translation';

import { TimeSheet } from './time-sheet';

/** Local to the place. `time` is HH:mm. */
export interface Schedule {
  date: string;
  time: string;
}

interface ScheduleFieldsProps {
  /** Undefined for now. */
  value: Schedule | undefined;
  /** The value when Later is chosen. */
  getInitialValue(): Schedule;
  bounds: DateBounds;
  stepMinutes: number;
  errors: Partial<Schedule>;
  onChange(value: Schedule | undefined): void;
}

/** Now or Later, with a date and a time. */
export function ScheduleFields({ value, errors, onChange, ...props }: ScheduleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasIcons = !useIsNarrow();
  return (
    <>
      <SegmentedControl
        options={[
          { value: false, label: t('places.schedule.now') },
          { value: true, label: t('places.schedule.later') },
        ]}
        value={value !== undefined}
        onChange={(isLater) => onChange(isLater ? (value ?? props.getInitialValue()) : undefined)}
      />
      {value && (
        <View className="flex-row gap-2">
          <DateField
            variant="search"
            className="flex-[3]"
            icon={hasIcons ? 'event' : undefined}
            label={t('places.schedule.date')}
            {...props.bounds}
            value={value.date}
            error={errors.date}
            onChange={(date) => onChange({ ...value, date })}
          />
          <PickerField
            variant="search"
            className="flex-[2]"
            icon={hasIcons ? 'schedule' : undefined}
            label={t('places.schedule.time')}
            text={value.time}
            error={errors.time}
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      )}
      {value && isSheetOpen && (
        <TimeSheet
          value={value.time}
          stepMinutes={props.stepMinutes}
          onSelect={(time) => onChange({ ...value, time })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
