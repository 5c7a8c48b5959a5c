import type { ReactNode } from 'react';

import { AmountCard } from '@/components/amount-card';
import { getStartTime } from '@/features/offers/describe-details';
import { TRAVEL_ICONS } from '@/features/offers/travel-types';
import { useTranslation } from '@/locales/use-translation';

import { isWholeOrder, type ListedOrder } from './listed-order';
import { getAmountCaption, getDisplayedAmountFen } from './order-card';
import { OrderStatusPill } from './order-status';

/** The compact form of `OrderCard`. */
export function OrderRow({ order, onPress }: { order: ListedOrder; onPress(): void }): ReactNode {
  const { t, localize, formatLocalTime } = useTranslation();
  const startTime = isWholeOrder(order) ? getStartTime(order.offer.details) : order.local_start_time;
  return (
    <AmountCard
      icon={TRAVEL_ICONS[order.type]}
      title={localize(order.title)}
      amountFen={getDisplayedAmountFen(order)}
      captions={[[formatLocalTime(startTime), t(getAmountCaption(order))], [order.reference]]}
      pill={<OrderStatusPill order={order} />}
      onPress={onPress}
    />
  );
}
