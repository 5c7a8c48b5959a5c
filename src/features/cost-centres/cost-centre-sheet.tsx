import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import type { CostCentreForm, CostCentreUsageView } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { getFormError, showFieldErrors } from '@/components/form/field-errors';
import { FormMoneyField, FormTextField, readFen } from '@/components/form/form-text-field';
import { SwitchRow } from '@/components/form/switch-row';
import { Sheet } from '@/components/sheet';
import { formatYuanInput } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { useSaveCostCentre } from './queries';

/** `monthly_budget_fen` holds the typed text, in yuan. */
type CostCentreValues = Required<Omit<CostCentreForm, 'monthly_budget_fen'>> & { monthly_budget_fen: string };

interface CostCentreSheetProps {
  /** Undefined for a new cost centre. */
  costCentre?: CostCentreUsageView;
  onClose(): void;
}

export function CostCentreSheet({ costCentre, onClose }: CostCentreSheetProps): ReactNode {
  const { t } = useTranslation();
  const { name = '', code = '', is_active = true, budget } = costCentre ?? {};
  const { control, formState, handleSubmit, setError } = useForm<CostCentreValues>({
    defaultValues: {
      name,
      code,
      is_active,
      monthly_budget_fen: budget ? formatYuanInput(budget.amount_fen) : '',
    },
  });
  const isActive = useController({ control, name: 'is_active' }).field;
  const saveCostCentre = useSaveCostCentre(costCentre);
  const submitForm = handleSubmit(({ monthly_budget_fen: budgetText, ...values }) =>
    saveCostCentre.mutate(
      { ...values, monthly_budget_fen: budgetText.trim() ? readFen(budgetText) : null },
      {
        onSuccess: onClose,
        onError: (error) => showFieldErrors(error, setError),
      },
    ),
  );
  const footer = (
    <>
      <ErrorBanner error={getFormError(saveCostCentre.error)} onRetry={submitForm} />
      <Button title={t('common.save')} isLoading={saveCostCentre.isPending} onPress={submitForm} />
    </>
  );
  return (
    <Sheet
      title={t(costCentre ? 'admin.costCentres.edit' : 'admin.costCentres.add')}
      footer={footer}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" isRequired label={t('admin.costCentres.name')} />
      <FormTextField
        control={control}
        name="code"
        isRequired
        label={t('admin.costCentres.code')}
        hint={t('admin.costCentres.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormMoneyField
        control={control}
        name="monthly_budget_fen"
        isRequired={false}
        label={t('admin.costCentres.budgetLabel')}
        hint={t('admin.costCentres.budgetHint')}
      />
      {costCentre && (
        <SwitchRow
          label={t('admin.costCentres.active')}
          description={t('admin.costCentres.activeNote')}
          value={isActive.value}
          onChange={isActive.onChange}
        />
      )}
    </Sheet>
  );
}
