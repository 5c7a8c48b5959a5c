import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import type { AgreementView, Supplier } from '@/api/schema';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { showFieldErrors } from '@/components/form/field-errors';
import { FormTextField } from '@/components/form/form-text-field';
import { SaveBar } from '@/components/form/save-bar';
import { ScrollContent } from '@/components/scroll-content';
import { useConfirmation } from '@/components/use-confirmation';
import { useTranslation } from '@/locales/use-translation';

import { createAgreementForm, useDeleteAgreement, useSaveAgreement } from './queries';
import { SupplierField } from './supplier-field';
import { ValidityCard } from './validity-card';

interface DeleteAgreementButtonProps {
  agreement: AgreementView;
  onDeleted(): void;
}

function DeleteAgreementButton({ agreement, onDeleted }: DeleteAgreementButtonProps): ReactNode {
  const { t, localize } = useTranslation();
  const { openSheet, sheetProps } = useConfirmation(useDeleteAgreement(agreement.id), undefined, onDeleted);
  return (
    <>
      <Button
        variant="destructiveOutline"
        icon="delete-outline"
        title={t('admin.agreements.delete')}
        onPress={openSheet}
      />
      {sheetProps && (
        <ConfirmSheet
          isDestructive
          title={t('admin.agreements.deleteTitle')}
          message={t('admin.agreements.deleteMessage', { supplier: localize(agreement.supplier.name) })}
          confirmTitle={t('common.delete')}
          {...sheetProps}
        />
      )}
    </>
  );
}

interface AgreementFieldsProps {
  /** Undefined for a new agreement. */
  agreement?: AgreementView;
  suppliers: Supplier[];
}

export function AgreementFields({ agreement, suppliers }: AgreementFieldsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: createAgreementForm(agreement),
  });
  const saveAgreement = useSaveAgreement(agreement);
  const returnToList = (): void => navigation.dispatch(StackActions.popTo('Agreements'));
  const submitForm = handleSubmit((values) =>
    saveAgreement.mutate(values, {
      onSuccess: returnToList,
      onError: (error) => showFieldErrors(error, setError),
    }),
  );
  return (
    <>
      <ScrollContent>
        <Card className="gap-4">
          <SupplierField control={control} suppliers={suppliers} />
          <FormTextField
            control={control}
            name="code"
            isRequired
            label={t('admin.agreements.code')}
            hint={t('admin.agreements.codeHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Card>
        <ValidityCard control={control} />
        {agreement && <DeleteAgreementButton agreement={agreement} onDeleted={returnToList} />}
      </ScrollContent>
      <SaveBar mutation={saveAgreement} hasChanges={formState.isDirty} onSave={submitForm} />
    </>
  );
}
