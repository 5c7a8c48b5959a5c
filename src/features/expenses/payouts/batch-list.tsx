import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { PaymentBatchStatus } from '@/api/schema';
import { AmountCard } from '@/components/amount-card';
import { PagedList } from '@/components/card-list';
import { Pill } from '@/components/pill';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';

import { usePaymentBatches } from './batch-queries';

const TONE_BY_STATUS = { open: 'warning', paid: 'success', cancelled: 'muted' } as const;

export function BatchStatusPill({ status }: { status: PaymentBatchStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill tone={TONE_BY_STATUS[status]} label={t(`payments.statuses.${status}`)} />;
}

export function BatchList(): ReactNode {
  const { t, formatInstant } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      query={usePaymentBatches()}
      empty={
        <EmptyState
          icon="account-balance"
          title={t('payments.emptyTitle')}
          message={t('payments.emptyMessage')}
        />
      }
      renderItem={(batch) => (
        <AmountCard
          icon="account-balance"
          title={batch.reference}
          amountFen={batch.status === 'paid' ? batch.paid_fen : batch.total_fen}
          captions={[
            [batch.payer_name],
            [
              t('payments.personCount', { count: batch.row_count }),
              batch.failed_row_count > 0
                ? t('payments.failedCount', { count: batch.failed_row_count })
                : null,
              formatInstant(batch.created_at),
            ],
          ]}
          pill={<BatchStatusPill status={batch.status} />}
          onPress={() => navigation.navigate('PaymentBatch', { batchId: batch.id })}
        />
      )}
    />
  );
}
