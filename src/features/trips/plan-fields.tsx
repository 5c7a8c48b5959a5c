import { type ReactNode, useState } from 'react';
import { useController, type UseFormReturn, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { DateField } from '@/components/form/date-field';
import { FieldError } from '@/components/form/field';
import { QueryErrorBanner } from '@/components/query-error-banner';
import { Text } from '@/components/text';
import { CityField } from '@/features/cities/city-field';
import { CityPicker } from '@/features/cities/city-picker';
import { useCities } from '@/features/cities/queries';
import { useTranslation } from '@/locales/use-translation';

import {
  addDestination,
  movePlan,
  pickPlan,
  type PlanValues,
  removeDestination,
  setEndDate,
  setOnwardDate,
  setStartDate,
} from './plan-values';
import { SelectionField } from './selection-field';
import type { TripFormValues } from './trip-form-values';

const DATE_FIELD_CLASSES = 'min-w-36 flex-1';

export function useWatchedPlan({ control }: UseFormReturn<TripFormValues>): PlanValues {
  return useWatch({ control, compute: pickPlan });
}

interface PlanFieldsProps {
  form: UseFormReturn<TripFormValues>;
  /** A new start date then always moves the whole trip. */
  keepsDuration?: boolean;
}

/** A trip's cities, and the date of each leg. */
export function PlanFields({ form, keepsDuration }: PlanFieldsProps): ReactNode {
  const { t, localize } = useTranslation();
  const { control } = form;
  const citiesQuery = useCities();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const rules = { required: t('common.errors.required') };
  const origin = useController({ control, name: 'origin_city_id', rules });
  const destinations = useController({ control, name: 'destination_city_ids', rules });
  const start = useController({ control, name: 'start_date' });
  const onward = useController({ control, name: 'onward_dates' });
  const end = useController({ control, name: 'end_date' });
  const plan = useWatchedPlan(form);

  function setPlan(newPlan: PlanValues): void {
    destinations.field.onChange(newPlan.destination_city_ids);
    start.field.onChange(newPlan.start_date);
    onward.field.onChange(newPlan.onward_dates);
    end.field.onChange(newPlan.end_date);
  }

  function getCityName(cityId: string | undefined): string {
    const city = citiesQuery.data?.find(({ id }) => id === cityId);
    return city ? localize(city.name) : '';
  }

  // The form holds only the ids of its cities.
  if (!citiesQuery.data && plan.destination_city_ids.length > 0) {
    if (citiesQuery.isPaused) return <Text className="text-muted">{t('common.offline.message')}</Text>;
    if (citiesQuery.isError) return <QueryErrorBanner query={citiesQuery} />;
    return <Text className="text-muted">{t('common.loading')}</Text>;
  }

  return (
    <>
      <CityField
        label={t('trips.fields.origin')}
        value={plan.origin_city_id}
        error={origin.fieldState.error?.message}
        onChange={(cityId) => origin.field.onChange(cityId)}
      />
      <SelectionField
        label={t('trips.fields.destinations')}
        error={destinations.fieldState.error?.message}
        names={plan.destination_city_ids.map(getCityName)}
        addLabel={t('trips.form.addDestination')}
        onAdd={() => setIsPickerOpen(true)}
        onRemove={(index) => setPlan(removeDestination(plan, index))}
      />
      <View className="flex-row flex-wrap gap-3">
        <DateField
          className={DATE_FIELD_CLASSES}
          label={t('trips.fields.startDate')}
          value={plan.start_date}
          error={start.fieldState.error?.message}
          onChange={(date) => setPlan((keepsDuration ? movePlan : setStartDate)(plan, date))}
        />
        {plan.onward_dates.map((onwardDate, index) => (
          <DateField
            key={index}
            className={DATE_FIELD_CLASSES}
            label={t('trips.fields.onwardDate', { city: getCityName(plan.destination_city_ids[index + 1]) })}
            value={onwardDate}
            minDate={plan.onward_dates[index - 1] ?? plan.start_date}
            onChange={(date) => setPlan(setOnwardDate(plan, index, date))}
          />
        ))}
        <DateField
          className={DATE_FIELD_CLASSES}
          label={t('trips.fields.endDate')}
          value={plan.end_date}
          minDate={plan.start_date}
          error={end.fieldState.error?.message}
          onChange={(date) => setPlan(setEndDate(plan, date))}
        />
      </View>
      {onward.fieldState.error && <FieldError error={onward.fieldState.error.message} />}
      {isPickerOpen && (
        <CityPicker
          title={t('trips.form.addDestination')}
          filter={(city) => city.id !== plan.destination_city_ids.at(-1)}
          onSelect={(city) => setPlan(addDestination(plan, city.id))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
