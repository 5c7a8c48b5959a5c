import type { ReactNode } from 'react';
import { View } from 'react-native';

import { api } from '@/api/client';
import type { BankLayout, PaymentBatchDetail } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { ShareButton } from '@/components/share-button';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { BatchStatusPill } from './batch-list';

const LAYOUTS: BankLayout[] = ['cmb', 'icbc', 'generic'];

function BankFileCard({ batchId }: { batchId: string }): ReactNode {
  const { t } = useTranslation();
  const path = { payment_batch_id: batchId };
  return (
    <Card title={t('payments.batch.fileTitle')}>
      <Text className="-mt-2 text-caption text-muted">{t('payments.batch.fileNote')}</Text>
      <View className="flex-row flex-wrap items-end gap-2">
        {LAYOUTS.map((layout) => (
          <ShareButton
            key={layout}
            size="small"
            className="grow"
            title={t(`payments.layouts.${layout}`)}
            downloadFile={() =>
              api.download('/admin/payment-batches/{payment_batch_id}/file', { path, query: { layout } })
            }
          />
        ))}
      </View>
    </Card>
  );
}

export function BatchSummary({ batch }: { batch: PaymentBatchDetail }): ReactNode {
  const { t, formatInstant } = useTranslation();
  return (
    <>
      <Card>
        <View accessible className="gap-0.5">
          <View className="flex-row items-start justify-between gap-3">
            <Text className="flex-1 text-muted">{batch.payer_name}</Text>
            <BatchStatusPill status={batch.status} />
          </View>
          <Text isTabular numberOfLines={1} adjustsFontSizeToFit className="font-bold text-hero text-primary">
            {formatMoney(batch.status === 'paid' ? batch.paid_fen : batch.total_fen)}
          </Text>
          <Text className="text-caption text-muted">
            {[
              t('expenses.payouts.claimCount', { count: batch.claim_count }),
              t('payments.personCount', { count: batch.row_count }),
              batch.creator_name,
              formatInstant(batch.closed_at ?? batch.created_at),
            ].join(' · ')}
          </Text>
        </View>
        {batch.failed_row_count > 0 && (
          <DetailRow
            tone="error"
            label={t('payments.batch.failed')}
            value={`${t('payments.personCount', { count: batch.failed_row_count })} · ${formatMoney(batch.total_fen - batch.paid_fen)}`}
          />
        )}
        {batch.payment_reference ? (
          <DetailRow label={t('expenses.payment.reference')} value={batch.payment_reference} />
        ) : null}
      </Card>
      {batch.changed_account_count > 0 && (
        <Banner
          tone="warning"
          title={t('payments.changedCount', { count: batch.changed_account_count })}
          message={t('payments.batch.changedMessage')}
        />
      )}
      {batch.status === 'open' && <BankFileCard batchId={batch.id} />}
    </>
  );
}
