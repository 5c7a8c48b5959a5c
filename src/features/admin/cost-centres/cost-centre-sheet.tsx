import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import type { CostCentreForm, CostCentreView } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { getFormError, showFieldErrors } from '@/components/form/field-errors';
import { FormTextField } from '@/components/form/form-text-field';
import { SwitchRow } from '@/components/form/switch-row';
import { Sheet } from '@/components/sheet';
import { useTranslation } from '@/locales/use-translation';

import { useSaveCostCentre } from './queries';

interface CostCentreSheetProps {
  /** Undefined for a new cost centre. */
  costCentre?: CostCentreView;
  onClose(): void;
}

export function CostCentreSheet({ costCentre, onClose }: CostCentreSheetProps): ReactNode {
  const { t } = useTranslation();
  const { name = '', code = '', is_active = true } = costCentre ?? {};
  const { control, handleSubmit, setError } = useForm<Required<CostCentreForm>>({
    defaultValues: { name, code, is_active },
  });
  const isActive = useController({ control, name: 'is_active' }).field;
  const saveCostCentre = useSaveCostCentre(costCentre?.id);
  const submit = handleSubmit((values) =>
    saveCostCentre.mutate(values, {
      onSuccess: onClose,
      onError: (error) => showFieldErrors(error, setError),
    }),
  );
  const footer = (
    <>
      <ErrorBanner error={getFormError(saveCostCentre.error)} onRetry={submit} />
      <Button title={t('common.save')} isLoading={saveCostCentre.isPending} onPress={submit} />
    </>
  );
  return (
    <Sheet
      title={t(costCentre ? 'admin.costCentres.edit' : 'admin.costCentres.add')}
      footer={footer}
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
