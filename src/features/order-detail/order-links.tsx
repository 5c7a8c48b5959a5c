import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { OrderView } from '@/api/schema';
import { ListRow, RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { DetailsCard } from '@/features/offers/details-card';
import type { PartialOrder } from '@/features/orders/cached-order';
import { OrderStatusPill } from '@/features/orders/order-status';
import { useTranslation } from '@/locales/use-translation';

/** The other leg of a transfer. */
export function LinkedOrderSection({ order }: { order: OrderView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('orders.connection.title')}>
      <DetailsCard
        details={order.offer.details}
        trailing={<OrderStatusPill order={order} />}
        // `navigate` would replace the params of the current screen, which has the same name.
        onPress={() => navigation.dispatch(StackActions.push('OrderDetail', { orderId: order.id }))}
      />
    </Section>
  );
}

export function TripLink({ order }: { order: PartialOrder }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tripId = order.trip_id;
  if (!tripId) return null;
  return (
    <RowGroup>
      <ListRow
        icon="luggage"
        title={order.trip?.purpose ?? t('orders.detail.openTrip')}
        subtitle={order.trip ? t('orders.detail.trip') : undefined}
        onPress={() => navigation.navigate('TripDetail', { tripId })}
      />
    </RowGroup>
  );
}
