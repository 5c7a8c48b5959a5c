import type { ReactNode } from 'react';

import type { LedgerEntryView } from '@/api/schema';
import { Card, Divider } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import type { PartialOrder } from '@/features/orders/cached-order';
import { getAmountCaption } from '@/features/orders/order-card';
import { ACTIVE_STATUSES } from '@/features/orders/order-status';
import { formatMoney } from '@/lib/money';
import { type TranslationKey, useTranslation } from '@/locales/use-translation';

function getEntryLabel({ kind, amount_fen }: LedgerEntryView): TranslationKey {
  return kind === 'points_redemption' && amount_fen > 0
    ? 'orders.ledger.pointsReturned'
    : `orders.ledger.${kind}`;
}

export function CostCard({ order }: { order: PartialOrder }): ReactNode {
  const { t, formatNumber } = useTranslation();
  const entries = order.ledger_entries ?? [];
  return (
    <Card title={t('orders.detail.cost')}>
      {entries.length === 0 && (
        <DetailRow label={t('orders.detail.price')} value={formatMoney(order.price_fen)} />
      )}
      {entries.map((entry) => (
        <DetailRow key={entry.id} label={t(getEntryLabel(entry))} value={formatMoney(entry.amount_fen)} />
      ))}
      <Divider />
      {order.confirmed_at ? (
        <DetailRow isTotal label={t('orders.detail.netCost')} value={formatMoney(order.net_cost_fen)} />
      ) : (
        <DetailRow label={t('orders.detail.netCost')} value={t(getAmountCaption(order))} />
      )}
      {order.verdict.traveller_paid_fen > 0 && ACTIVE_STATUSES.includes(order.status) && (
        <DetailRow
          label={t('orders.detail.travellerPaid')}
          value={formatMoney(order.verdict.traveller_paid_fen)}
        />
      )}
      {order.points_spent > 0 && (
        <DetailRow
          tone="accent"
          label={t('orders.detail.pointsSpent')}
          value={formatNumber(order.points_spent)}
        />
      )}
      {order.points_earned > 0 && (
        <DetailRow
          tone="accent"
          label={t('orders.detail.pointsEarned')}
          value={`+${formatNumber(order.points_earned)}`}
        />
      )}
    </Card>
  );
}
