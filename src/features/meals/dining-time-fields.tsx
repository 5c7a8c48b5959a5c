import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { DateField } from '@/components/form/date-field';
import { PickerField } from '@/components/form/picker-field';
import { SegmentedControl } from '@/components/segmented-control';
import { getBookableDates, getInitialDate } from '@/features/offers/search-dates';
import { useTranslation } from '@/locales/use-translation';

import { TimeSheet } from './time-sheet';

const DEFAULT_TIME = '12:00';

/** Local to the restaurant. */
export interface DiningTime {
  dining_date: string;
  dining_time: string;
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
        <TimeSheet
          value={laterValue.dining_time}
          onSelect={(time) => onChange({ ...laterValue, dining_time: time })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
