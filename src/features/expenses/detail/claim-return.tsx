import { type ReactNode, useState } from 'react';

import { getFieldErrors } from '@/api/api-error';
import type { ClaimDetail, ClaimSummary } from '@/api/schema';
import { Banner } from '@/components/banner';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { getFormError } from '@/components/form/field-errors';
import { TextField } from '@/components/form/text-field';
import { showToast } from '@/components/toast';
import { useTranslation } from '@/locales/use-translation';

import { useReturnClaim } from '../queries';

/** True from finance's return until the claimant submits again. The claim's approval no longer applies. */
export function isReturned({ return_note: note }: ClaimSummary): boolean {
  return Boolean(note && !note.is_resubmitted);
}

export function ReturnBanner({ claim }: { claim: ClaimDetail }): ReactNode {
  const { t } = useTranslation();
  const note = claim.return_note;
  if (!note || claim.status === 'paid') return null;
  return (
    <Banner
      tone={note.is_resubmitted ? 'muted' : 'warning'}
      icon="keyboard-return"
      title={t(note.is_resubmitted ? 'expenses.return.earlier' : 'expenses.return.returnedBy', {
        name: note.reviewer_name,
      })}
      message={note.comment}
    />
  );
}

export function ReturnSheet({ claim, onClose }: { claim: ClaimDetail; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const claimReturn = useReturnClaim(claim.id);
  const [comment, setComment] = useState('');
  function returnClaim(): void {
    claimReturn.mutate(
      { comment },
      {
        onSuccess() {
          showToast(t('expenses.return.done'));
          onClose();
        },
      },
    );
  }
  return (
    <ConfirmSheet
      isDestructive
      title={t('expenses.return.action')}
      message={t('expenses.return.message', { name: claim.claimant.name })}
      confirmTitle={t('expenses.return.confirm')}
      mutation={{ isPending: claimReturn.isPending, error: getFormError(claimReturn.error) }}
      hasChanges={comment !== ''}
      onConfirm={returnClaim}
      onClose={onClose}
    >
      <TextField
        multiline
        label={t('expenses.return.reason')}
        error={getFieldErrors(claimReturn.error).comment}
        value={comment}
        onChangeText={setComment}
      />
    </ConfirmSheet>
  );
}
