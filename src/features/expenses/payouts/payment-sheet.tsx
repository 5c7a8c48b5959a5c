import { type ReactNode, useState } from 'react';

import { getFieldErrors } from '@/api/api-error';
import type { ClaimView } from '@/api/schema';
import { Card } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { DetailRow } from '@/components/detail-row';
import { getFormError } from '@/components/form/field-errors';
import { TextField } from '@/components/form/text-field';
import { showToast } from '@/components/toast';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { useRecordPayment } from '../queries';

export function PaymentSheet({ claim, onClose }: { claim: ClaimView; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const payment = useRecordPayment(claim.id);
  const [reference, setReference] = useState('');
  function recordPayment(): void {
    payment.mutate(
      { payment_reference: reference },
      {
        onSuccess: () => {
          showToast(t('expenses.payment.done'));
          onClose();
        },
      },
    );
  }
  return (
    <ConfirmSheet
      title={t('expenses.payment.action')}
      message={t('expenses.payment.message')}
      confirmTitle={t('expenses.payment.confirm')}
      mutation={{ isPending: payment.isPending, error: getFormError(payment.error) }}
      onConfirm={recordPayment}
      hasChanges={reference !== ''}
      onClose={onClose}
    >
      <Card className="gap-2 bg-background p-3">
        <DetailRow label={t('expenses.payment.payee')} value={claim.claimant.name} />
        <DetailRow label={t('expenses.detail.reference')} value={claim.reference} />
        <DetailRow isTotal label={t('expenses.reimbursable')} value={formatMoney(claim.reimbursable_fen)} />
      </Card>
      <TextField
        label={t('expenses.payment.referenceField')}
        hint={t('expenses.payment.referenceHint')}
        error={getFieldErrors(payment.error).payment_reference}
        autoCorrect={false}
        value={reference}
        onChangeText={setReference}
      />
    </ConfirmSheet>
  );
}
