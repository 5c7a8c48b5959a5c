import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { OrderView } from '@/api/schema';
import { ListRow, RowGroup } from '@/components/list-row';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

import { useOrderRating } from './ratings/queries';
import { RatingCard } from './ratings/rating-card';

/** The rating of a finished order, and the traveller's link to a new ticket about the order. */
export function OrderFeedback({ order }: { order: OrderView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnOrder = useProfile().id === order.traveller.id;
  const orderRating = useOrderRating(order).data;
  return (
    <>
      {orderRating && <RatingCard orderId={order.id} orderRating={orderRating} />}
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
