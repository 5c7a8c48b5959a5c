import type { ReactNode } from 'react';

import type { AgreementView } from '@/api/schema';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { useConfirmation } from '@/components/use-confirmation';
import { useTranslation } from '@/locales/use-translation';

import { useDeleteAgreement } from './queries';

interface DeleteAgreementButtonProps {
  agreement: AgreementView;
  onDeleted(): void;
}

export function DeleteAgreementButton({ agreement, onDeleted }: DeleteAgreementButtonProps): ReactNode {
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
