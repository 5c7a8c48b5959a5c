import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { showToast } from '@/components/toast';
import { useTranslation } from '@/locales/use-translation';

import { useDeleteClaim, useWithdrawClaim } from '../queries';

interface ClaimSheetProps {
  claimId: string;
  onClose(): void;
}

export function WithdrawalSheet({ claimId, onClose }: ClaimSheetProps): ReactNode {
  const { t } = useTranslation();
  const withdrawal = useWithdrawClaim(claimId);
  function withdrawClaim(): void {
    withdrawal.mutate(undefined, {
      onSuccess: () => {
        showToast(t('expenses.withdrawal.done'));
        onClose();
      },
    });
  }
  return (
    <ConfirmSheet
      title={t('expenses.withdrawal.title')}
      message={t('expenses.withdrawal.message')}
      confirmTitle={t('expenses.withdrawal.confirm')}
      mutation={withdrawal}
      onConfirm={withdrawClaim}
      onClose={onClose}
    />
  );
}

export function DeletionSheet({
  claimId,
  onClose,
  onDeleted,
}: ClaimSheetProps & { onDeleted(): void }): ReactNode {
  const { t } = useTranslation();
  const deletion = useDeleteClaim(claimId);
  function deleteClaim(): void {
    deletion.mutate(undefined, {
      onSuccess: () => {
        showToast(t('expenses.deletion.done'));
        onClose();
        onDeleted();
      },
    });
  }
  return (
    <ConfirmSheet
      isDestructive
      title={t('expenses.deletion.title')}
      message={t('expenses.deletion.message')}
      confirmTitle={t('common.delete')}
      mutation={deletion}
      onConfirm={deleteClaim}
      onClose={onClose}
    />
  );
}
