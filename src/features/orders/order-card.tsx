import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OrderView } from '@/api/schema';
import { Card, Divider } from '@/components/card';
import { FactRow } from '@/components/detail-row';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { summarizeDetails } from '@/features/offers/describe-details';
import { DetailsHeading } from '@/features/offers/details-card';
import { formatMoney } from '@/lib/money';
import { type TranslationKey, useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';

import { DelayNotice } from './delay-notice';
import type { ListedOrder } from './listed-order';
import { ACTIVE_STATUSES, OrderStatusPill } from './order-status';

/** The net cost once the supplier has confirmed, and the price before that. */
export function getDisplayedAmountFen(order: ListedOrder): number {
  return order.confirmed_at ? order.net_cost_fen : order.price_fen;
}

export function getAmountCaption(order: ListedOrder): TranslationKey {
  if (order.status === 'refunded') return 'orders.costAfterRefund';
  if (order.confirmed_at) return 'common.paidByCompany';
  const hasEnded = !ACTIVE_STATUSES.includes(order.status);
  return hasEnded ? 'travel.facts.notCharged' : 'travel.facts.notChargedYet';
}

export function OrderCard({
  order,
  showsTraveller,
  children,
}: {
  order: OrderView;
  showsTraveller?: boolean;
  /** Shown below the amount. */
  children?: ReactNode;
}): ReactNode {
  const translator = useTranslation();
  const navigation = useNavigation();
  const { details } = order.offer;
  return (
    <Card onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}>
      {(showsTraveller || order.guest_name) && (
        <View className="-mx-4 -mt-4 flex-row items-center gap-1.5 bg-primary/10 px-4 py-2">
          <Icon name="person" size={16} color="primary" />
          <Text className="flex-1 font-semibold text-primary">
            {order.guest_name
              ? translator.t('travellers.guests.of', { guest: order.guest_name, host: order.traveller.name })
              : order.traveller.name}
          </Text>
        </View>
      )}
      <DetailsHeading details={details} trailing={<OrderStatusPill order={order} />} />
      <FactRow facts={summarizeDetails(translator, details).facts} />
      <DelayNotice order={order} />
      <Divider className="-mx-4" />
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Text
            isTabular
            className={mergeClasses(
              'font-bold text-header',
              order.confirmed_at ? 'text-primary' : 'text-muted',
            )}
          >
            {formatMoney(getDisplayedAmountFen(order))}
          </Text>
          <Text className="grow text-caption text-muted">{translator.t(getAmountCaption(order))}</Text>
          <Text className="text-caption text-muted">{order.reference}</Text>
        </View>
        <Icon name="chevron-right" />
      </View>
      {children}
    </Card>
  );
}
