import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { FactRow } from '@/components/detail-row';
import { ScrollContent } from '@/components/scroll-content';
import { Text } from '@/components/text';
import { TRAVEL_ICONS } from '@/features/offers/travel-types';
import { getListedStartTime, type ListedOrder } from '@/features/orders/listed-order';
import { getAmountCaption, getDisplayedAmountFen } from '@/features/orders/order-card';
import { ACTIVE_STATUSES, OrderStatusPill } from '@/features/orders/order-status';
import { TicketFrame } from '@/features/orders/ticket/ticket-frame';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

/** Offline without the whole order: its entry in a cached list. */
export function CachedSummary({ order }: { order: ListedOrder }): ReactNode {
  const { t, localize, formatLocalTime } = useTranslation();
  const facts = [
    { label: t('travel.facts.date'), value: formatLocalTime(getListedStartTime(order)) },
    { label: t(getAmountCaption(order)), value: formatMoney(getDisplayedAmountFen(order)) },
  ];
  return (
    <ScrollContent>
      <TicketFrame
        icon={TRAVEL_ICONS[order.type]}
        heading={t(`travel.types.${order.type}`)}
        isVoid={!ACTIVE_STATUSES.includes(order.status)}
      >
        <View className="flex-row flex-wrap items-start gap-x-3 gap-y-1">
          <Text className="shrink grow basis-48 font-bold text-figure">{localize(order.title)}</Text>
          <OrderStatusPill order={order} />
        </View>
        <FactRow facts={facts} />
      </TicketFrame>
      <Banner tone="muted" icon="cloud-off" message={t('orders.detail.summaryOnly')} />
    </ScrollContent>
  );
}
