import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import type { DayCounting } from '@/api/schema';
import { FormMoneyField, FormTextField } from '@/components/form/form-text-field';
import { SelectField } from '@/components/form/select-field';
import { SwitchRow } from '@/components/form/switch-row';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

import { CITY_TIERS } from '../describe-policy';
import { PolicyCard } from '../policy-card';
import { DEDUCTION_KEYS } from './allowance-values';
import type { PolicyFormValues } from './form-values';

const DAY_COUNTINGS: DayCounting[] = ['whole_days', 'noon_cutoff'];

function PerDiemFields({ control }: { control: Control<PolicyFormValues> }): ReactNode {
  const { t } = useTranslation();
  const dayCounting = useController({ control, name: 'per_diem.day_counting' }).field;
  return (
    <>
      {CITY_TIERS.map((tier) => (
        <FormMoneyField
          key={tier}
          control={control}
          name={`per_diem.daily_fen.${tier}`}
          label={t('expenses.allowances.dailyRate', { tier: t(`profile.policy.tiers.${tier}`) })}
        />
      ))}
      <SelectField
        label={t('expenses.allowances.dayCounting')}
        hint={t(`expenses.allowances.dayCountingHints.${dayCounting.value}`)}
        options={DAY_COUNTINGS.map((value) => ({ value, label: t(`expenses.perDiem.dayCounting.${value}`) }))}
        value={dayCounting.value}
        onChange={dayCounting.onChange}
      />
      <Text className="font-medium">{t('expenses.allowances.deductions')}</Text>
      <View className="-mt-1 flex-row flex-wrap gap-2">
        {DEDUCTION_KEYS.map((key) => (
          <FormTextField
            key={key}
            className="grow basis-24"
            control={control}
            name={`per_diem.${key}`}
            label={t(`expenses.allowances.${key}`)}
            suffix="%"
            inputMode="numeric"
            validate={(text) => (/^\d+$/.test(text.trim()) ? undefined : t('admin.policy.wholeNumber'))}
          />
        ))}
      </View>
    </>
  );
}

export function AllowanceFields({ control }: { control: Control<PolicyFormValues> }): ReactNode {
  const { t } = useTranslation();
  const isPaid = useController({ control, name: 'per_diem.isPaid' }).field;
  return (
    <PolicyCard topic="allowances" note={t('expenses.allowances.note')}>
      <SwitchRow
        label={t('expenses.allowances.payPerDiem')}
        description={t('expenses.allowances.payPerDiemHint')}
        value={isPaid.value}
        onChange={isPaid.onChange}
      />
      {isPaid.value && <PerDiemFields control={control} />}
      <FormMoneyField
        control={control}
        name="mileage_fen_per_km"
        isRequired={false}
        label={t('expenses.allowances.mileageRate')}
        placeholder={t('expenses.allowances.notPaid')}
      />
    </PolicyCard>
  );
}
