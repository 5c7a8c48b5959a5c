import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { BankFileCard, type BankFileCardProps } from './bank-file-card';
import { BatchStatusPill } from './batch-list';

export function BatchSummary({ batch, onEditAccount }: BankFileCardProps): ReactNode {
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
      {batch.status === 'open' && <BankFileCard batch={batch} onEditAccount={onEditAccount} />}
    </>
  );
}
