import { type ReactNode, useEffect, useRef } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { FactRow } from '@/components/detail-row';
import { FormMoneyField } from '@/components/form/form-text-field';
import { Text } from '@/components/text';
import { formatMoney, formatYuanInput, parseYuan } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { useWatchedPlan } from './plan-fields';
import { useBudgetEstimate } from './queries';
import type { TripFormValues } from './trip-form-values';

/** The budget follows the estimate until it holds another amount. */
export function BudgetField({ form }: { form: UseFormReturn<TripFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setValue, clearErrors } = form;
  const [budgetText, travellerIds] = useWatch({ control, name: ['budget_fen', 'traveller_ids'] });
  const query = useBudgetEstimate({
    ...useWatchedPlan(form),
    traveller_count: Math.max(1, travellerIds.length),
  });
  const estimate = query.data;
  const estimateText = estimate && formatYuanInput(estimate.total_fen);
  const filledText = useRef('');

  useEffect(() => {
    if (estimateText === undefined || !['', filledText.current].includes(getValues('budget_fen'))) return;
    filledText.current = estimateText;
    setValue('budget_fen', estimateText);
    clearErrors('budget_fen');
  }, [estimateText, getValues, setValue, clearErrors]);

  function applyEstimate(text: string): void {
    filledText.current = text;
    setValue('budget_fen', text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <View className="gap-2">
      <FormMoneyField
        control={control}
        name="budget_fen"
        label={t('trips.fields.budget')}
        hint={t(query.isLoading ? 'trips.estimate.loading' : 'trips.form.budgetHint')}
      />
      {estimate && (
        <View className="gap-2 rounded-field bg-background p-3">
          <FactRow
            facts={[
              { label: t('trips.estimate.transport'), value: formatMoney(estimate.transport_fen) },
              { label: t('trips.estimate.hotel'), value: formatMoney(estimate.hotel_fen) },
              { label: t('trips.estimate.daily'), value: formatMoney(estimate.daily_expenses_fen) },
            ]}
          />
          <Text className="text-caption text-muted">
            {t(estimate.has_live_fares ? 'trips.estimate.fromFares' : 'trips.estimate.fromLimits')}
          </Text>
          {parseYuan(budgetText) !== estimate.total_fen && (
            <Button
              variant="outline"
              size="small"
              title={t('trips.estimate.apply', { amount: formatMoney(estimate.total_fen) })}
              onPress={() => applyEstimate(formatYuanInput(estimate.total_fen))}
            />
          )}
        </View>
      )}
    </View>
  );
}
