import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { OrderView } from '@/api/schema';
import { ListRow, RowGroup } from '@/components/list-row';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

import { useOrderRating, useRateOrder } from './ratings/queries';
import { RatingCard } from './ratings/rating-card';

/** The rating of a finished order, and the traveller's link to a new ticket about the order. */
export function OrderFeedback({ order }: { order: OrderView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnOrder = useProfile().id === order.traveller.id;
  const orderRating = useOrderRating(order).data;
  const rateOrder = useRateOrder(order.id);
  return (
    <>
      {orderRating && (
        <RatingCard
          subject="order"
          rating={orderRating.rating}
          canRate={orderRating.can_rate}
          mutation={rateOrder}
        />
      )}
      {isOwnOrder && (
        <RowGroup>
          <ListRow
            icon="support-agent"
            title={t('support.order.help')}
            subtitle={t('support.order.helpNote')}
            onPress={() => navigation.navigate('TicketForm', { orderId: order.id })}
          />
        </RowGroup>
      )}
    </>
  );
}
