import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OrphanedOrder } from '@/api/schema';
import { DetailRow } from '@/components/detail-row';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { OrderCard } from '@/features/orders/order-card';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

export function OrphanedOrderCard({ order }: { order: OrphanedOrder }): ReactNode {
  const { t, formatLocalTime } = useTranslation();
  const tier = order.fee_tier;
  return (
    <OrderCard order={order} showsTraveller>
      <View className="-mx-4 -mb-4 gap-1.5 border-t border-border px-4 py-3">
        <View className="flex-row">
          <Pill tone="warning" label={t(`orphanedOrders.reasons.${order.orphan_reason}`)} />
        </View>
        <DetailRow
          isTotal
          label={t('orphanedOrders.refundValue')}
          value={tier ? formatMoney(order.refund_fen) : t('orphanedOrders.noRefund')}
          tone={tier ? 'success' : 'muted'}
        />
        {tier && order.type !== 'car' && (
          <Text className="text-caption text-muted">
            {t(tier.fee_fen ? 'orphanedOrders.terms' : 'orphanedOrders.freeTerms', {
              fee: formatMoney(tier.fee_fen),
              time: formatLocalTime(tier.until),
            })}
          </Text>
        )}
      </View>
    </OrderCard>
  );
}
