import type { ReactNode } from 'react';
import { type Control, useController, useFieldArray, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { DateField } from '@/components/form/date-field';
import { FormMoneyField } from '@/components/form/form-text-field';
import { SwitchRow } from '@/components/form/switch-row';
import { CityField } from '@/features/cities/city-field';
import { getToday } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';

import type { PolicyFormValues } from './form-values';

interface CityCapProps {
  control: Control<PolicyFormValues>;
  name: `hotel_city_caps.${number}`;
  onRemove(): void;
}

function CityCap({ control, name, onRemove }: CityCapProps): ReactNode {
  const { t } = useTranslation();
  const city = useController({
    control,
    name: `${name}.city_id`,
    rules: { required: t('common.errors.required') },
  });
  const start = useController({ control, name: `${name}.start_date` }).field;
  const end = useController({ control, name: `${name}.end_date` }).field;

  function changeDates(startDate: string | null, endDate: string | null): void {
    start.onChange(startDate);
    end.onChange(endDate);
  }

  const { value: startDate } = start;
  const { value: endDate } = end;
  return (
    <View className="gap-3 border-t border-border pt-3">
      <CityField
        label={t('policies.cityCap.city')}
        value={city.field.value}
        error={city.fieldState.error?.message}
        onChange={(cityId) => city.field.onChange(cityId)}
      />
      <FormMoneyField
        control={control}
        name={`${name}.max_per_night_fen`}
        label={t('policies.cityCap.amount')}
      />
      <SwitchRow
        label={t('policies.cityCap.isDated')}
        description={t('policies.cityCap.isDatedHint')}
        value={Boolean(startDate)}
        onChange={(isDated) => (isDated ? changeDates(getToday(), getToday()) : changeDates(null, null))}
      />
      {startDate && endDate && (
        <>
          <DateField
            label={t('policies.cityCap.firstNight')}
            value={startDate}
            onChange={(date) => changeDates(date, date > endDate ? date : endDate)}
          />
          <DateField
            label={t('policies.cityCap.lastNight')}
            value={endDate}
            minDate={startDate}
            onChange={(date) => changeDates(startDate, date)}
          />
        </>
      )}
      <Button
        variant="link"
        size="small"
        icon="close"
        className="self-start px-0"
        title={t('policies.cityCap.remove')}
        onPress={onRemove}
      />
    </View>
  );
}

export function CityCapFields({ control }: { control: Control<PolicyFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'hotel_city_caps' });
  const error = useFormState({ control }).errors.hotel_city_caps?.message;
  return (
    <>
      {fields.map(({ id }, index) => (
        <CityCap
          key={id}
          control={control}
          name={`hotel_city_caps.${index}`}
          onRemove={() => remove(index)}
        />
      ))}
      {error && <Banner tone="error" message={error} />}
      <Button
        variant="outline"
        size="small"
        icon="add"
        title={t('policies.cityCap.add')}
        onPress={() =>
          append(
            { city_id: '', max_per_night_fen: '', start_date: null, end_date: null },
            { shouldFocus: false },
          )
        }
      />
    </>
  );
}
