import { type ReactNode, useState } from 'react';

import type { AgreementView } from '@/api/schema';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { useTranslation } from '@/locales/use-translation';

import { useDeleteAgreement } from './queries';

interface DeleteAgreementButtonProps {
  agreement: AgreementView;
  onDeleted(): void;
}

export function DeleteAgreementButton({ agreement, onDeleted }: DeleteAgreementButtonProps): ReactNode {
  const { t, localize } = useTranslation();
  const deleteAgreement = useDeleteAgreement(agreement.id);
  const [isConfirming, setIsConfirming] = useState(false);
  function closeSheet(): void {
    deleteAgreement.reset();
    setIsConfirming(false);
  }
  function handleDeleted(): void {
    closeSheet();
    onDeleted();
  }
  return (
    <>
      <Button
        variant="destructiveOutline"
        icon="delete-outline"
        title={t('admin.agreements.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('admin.agreements.deleteTitle')}
          message={t('admin.agreements.deleteMessage', { supplier: localize(agreement.supplier.name) })}
          confirmTitle={t('common.delete')}
          mutation={deleteAgreement}
          onConfirm={() => deleteAgreement.mutate(undefined, { onSuccess: handleDeleted })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
