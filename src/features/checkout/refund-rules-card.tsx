import { type ReactNode, useState } from 'react';

import type { FeeTier } from '@/api/schema';
import { Card } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

/** Lists the fee tiers that have not ended. */
export function RefundRulesCard({ tiers }: { tiers: FeeTier[] }): ReactNode {
  const { t, formatLocalTime } = useTranslation();
  const [now] = useState(Date.now);
  const openTiers = tiers.filter((tier) => Date.parse(tier.until) >= now);
  return (
    <Card title={t('checkout.refundRules.title')}>
      {openTiers.map(({ until, fee_fen }) => (
        <DetailRow
          key={until}
          label={t('checkout.refundRules.until', { time: formatLocalTime(until) })}
          value={fee_fen ? formatMoney(fee_fen) : t('checkout.free')}
          tone={fee_fen ? undefined : 'success'}
        />
      ))}
      {openTiers.length > 0 ? (
        <>
          <DetailRow label={t('checkout.refundRules.after')} value={t('checkout.refundRules.noRefund')} />
          <Text className="text-caption text-muted">{t('checkout.refundRules.localTime')}</Text>
        </>
      ) : (
        <Text className="text-muted">{t('checkout.refundRules.notRefundable')}</Text>
      )}
    </Card>
  );
}
