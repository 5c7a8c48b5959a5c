import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OrphanedOrder } from '@/api/schema';
import { Banner } from '@/components/banner';
import { PagedList } from '@/components/card-list';
import { DetailRow } from '@/components/detail-row';
import { Header } from '@/components/header';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { OrderCard } from '@/features/orders/order-card';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { useOrphanedOrders } from './queries';

function OrphanedOrderCard({ order }: { order: OrphanedOrder }): ReactNode {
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

export function OrphanedOrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useOrphanedOrders();
  return (
    <Screen header={<Header title={t('admin.orphanedOrders.title')} />}>
      <PagedList
        query={query}
        header={query.data?.length ? <Banner tone="primary" message={t('orphanedOrders.note')} /> : undefined}
        empty={
          <EmptyState
            icon="savings"
            tone="success"
            title={t('orphanedOrders.emptyTitle')}
            message={t('orphanedOrders.emptyMessage')}
          />
        }
        renderItem={(order) => <OrphanedOrderCard order={order} />}
      />
    </Screen>
  );
}
