import type { ReactNode } from 'react';

import { AmountCard } from '@/components/amount-card';
import { TRAVEL_ICONS } from '@/features/offers/travel-types';
import { useTranslation } from '@/locales/use-translation';

import { getListedStartTime, type ListedOrder } from './listed-order';
import { getAmountCaption, getDisplayedAmountFen } from './order-card';
import { OrderStatusPill } from './order-status';

/** The compact form of `OrderCard`. */
export function OrderRow({ order, onPress }: { order: ListedOrder; onPress(): void }): ReactNode {
  const { t, localize, formatLocalTime } = useTranslation();
  return (
    <AmountCard
      icon={TRAVEL_ICONS[order.type]}
      title={localize(order.title)}
      amountFen={getDisplayedAmountFen(order)}
      captions={[[formatLocalTime(getListedStartTime(order)), t(getAmountCaption(order))], [order.reference]]}
      pill={<OrderStatusPill order={order} />}
      onPress={onPress}
    />
  );
}
