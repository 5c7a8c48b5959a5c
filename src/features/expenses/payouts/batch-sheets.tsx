import { type ReactNode, useState } from 'react';

import { getFieldErrors } from '@/api/api-error';
import type { PaymentBatchDetail, PaymentRowView } from '@/api/schema';
import { Card } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { DetailRow } from '@/components/detail-row';
import { getFormError } from '@/components/form/field-errors';
import { TextField } from '@/components/form/text-field';
import { showToast } from '@/components/toast';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { useCancelBatch, useRecordBatchPayment } from './batch-queries';

export interface BatchSheetProps {
  batch: PaymentBatchDetail;
  onClose(): void;
}

export function calculatePaidFen(batch: PaymentBatchDetail, failedRows: PaymentRowView[]): number {
  return failedRows.reduce((totalFen, row) => totalFen - row.amount_fen, batch.total_fen);
}

export function BatchPaymentSheet({
  batch,
  failedRows,
  onClose,
}: BatchSheetProps & { failedRows: PaymentRowView[] }): ReactNode {
  const { t } = useTranslation();
  const payment = useRecordBatchPayment(batch.id);
  const [reference, setReference] = useState('');
  function recordPayment(): void {
    const onSuccess = (): void => {
      showToast(t('expenses.payment.done'));
      onClose();
    };
    payment.mutate(
      { payment_reference: reference, failed_row_ids: failedRows.map(({ id }) => id) },
      { onSuccess },
    );
  }
  return (
    <ConfirmSheet
      title={t('expenses.payment.action')}
      message={t('payments.batch.paymentMessage')}
      confirmTitle={t('payments.batch.confirmPayment')}
      mutation={{ isPending: payment.isPending, error: getFormError(payment.error) }}
      onConfirm={recordPayment}
      hasChanges={reference !== ''}
      onClose={onClose}
    >
      <Card className="gap-2 bg-background p-3">
        <DetailRow
          label={t('payments.batch.succeeded')}
          value={t('payments.personCount', { count: batch.row_count - failedRows.length })}
        />
        {failedRows.length > 0 && (
          <DetailRow
            tone="error"
            label={t('payments.batch.failed')}
            value={t('payments.personCount', { count: failedRows.length })}
          />
        )}
        <DetailRow
          isTotal
          label={t('payments.batch.paidTotal')}
          value={formatMoney(calculatePaidFen(batch, failedRows))}
        />
      </Card>
      <TextField
        label={t('expenses.payment.referenceField')}
        error={getFieldErrors(payment.error).payment_reference}
        autoCorrect={false}
        value={reference}
        onChangeText={setReference}
      />
    </ConfirmSheet>
  );
}

export function BatchCancellationSheet({ batch, onClose }: BatchSheetProps): ReactNode {
  const { t } = useTranslation();
  const cancellation = useCancelBatch(batch.id);
  return (
    <ConfirmSheet
      isDestructive
      title={t('payments.batch.cancelTitle')}
      message={t('payments.batch.cancelMessage')}
      confirmTitle={t('payments.batch.cancel')}
      cancelTitle={t('payments.batch.keep')}
      mutation={cancellation}
      onConfirm={() => cancellation.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
