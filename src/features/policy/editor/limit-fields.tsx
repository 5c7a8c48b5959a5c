import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { FormMoneyField, FormTextField } from '@/components/form/form-text-field';
import { SelectField } from '@/components/form/select-field';
import { useTranslation } from '@/locales/use-translation';

import { CABINS, CITY_TIERS, SEAT_CLASSES } from '../describe-policy';
import { PolicyCard } from '../policy-card';
import { CityCapFields } from './city-cap-fields';
import { FieldGrid } from './field-grid';
import type { PolicyFormValues } from './form-values';

export function LimitFields({ control }: { control: Control<PolicyFormValues> }): ReactNode {
  const { t } = useTranslation();
  const cabin = useController({ control, name: 'flight_max_cabin' }).field;
  const seatClass = useController({ control, name: 'train_max_seat' }).field;
  const validateCount = (text: string): string | undefined =>
    /^\d*$/.test(text.trim()) ? undefined : t('admin.policy.wholeNumber');
  return (
    <>
      <PolicyCard topic="flights" note={t('profile.policy.flightsNote')}>
        <SelectField
          label={t('profile.policy.cabin')}
          options={CABINS.map((value) => ({ value, label: t(`travel.cabins.${value}`) }))}
          value={cabin.value}
          onChange={cabin.onChange}
        />
        <FieldGrid>
          <FormMoneyField
            control={control}
            name="flight_max_domestic_price_fen"
            label={t('profile.policy.domestic')}
          />
          <FormMoneyField
            control={control}
            name="flight_max_international_price_fen"
            label={t('profile.policy.international')}
          />
        </FieldGrid>
        <FormTextField
          control={control}
          name="flight_min_advance_days"
          label={t('policies.advance.field')}
          placeholder={t('policies.noRule')}
          inputMode="numeric"
          validate={validateCount}
        />
        <FormMoneyField
          control={control}
          name="flight_max_above_lowest_fen"
          isRequired={false}
          label={t('policies.lowestFare.field')}
          placeholder={t('policies.noRule')}
          hint={t('policies.lowestFare.hint')}
        />
      </PolicyCard>
      <PolicyCard topic="hotels" note={t('profile.policy.hotelsNote')}>
        <FieldGrid>
          {CITY_TIERS.map((tier) => (
            <FormMoneyField
              key={tier}
              control={control}
              name={`hotel_max_per_night_fen.${tier}`}
              label={t(`profile.policy.tiers.${tier}`)}
              hint={t(`profile.policy.tierCities.${tier}`)}
            />
          ))}
        </FieldGrid>
        <CityCapFields control={control} />
      </PolicyCard>
      <PolicyCard topic="trains">
        <SelectField
          label={t('profile.policy.seat')}
          options={SEAT_CLASSES.map((value) => ({ value, label: t(`travel.seatClasses.${value}`) }))}
          value={seatClass.value}
          onChange={seatClass.onChange}
        />
      </PolicyCard>
      <PolicyCard topic="cars">
        <FormMoneyField control={control} name="car_max_per_ride_fen" label={t('profile.policy.ride')} />
      </PolicyCard>
      <PolicyCard topic="meals">
        <FormMoneyField control={control} name="meal_max_per_person_fen" label={t('profile.policy.meal')} />
        <FormTextField
          control={control}
          name="meal_max_diner_count"
          isRequired
          label={t('profile.policy.diners')}
          inputMode="numeric"
          validate={validateCount}
        />
      </PolicyCard>
    </>
  );
}
