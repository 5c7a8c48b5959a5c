import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { HotelActions } from '@/features/hotels/hotel-actions';
import { Inclusions } from '@/features/offers/inclusions';
import type { PartialOrder } from '@/features/orders/cached-order';
import { getPassenger } from '@/features/orders/describe-order';
import { BOOKED_STATUSES } from '@/features/orders/order-status';
import { OrderTicket } from '@/features/orders/ticket/order-ticket';
import { useTranslation } from '@/locales/use-translation';

import { describeCredentialUse } from './booking-credentials';

function PassengerRow({ order }: { order: PartialOrder }): ReactNode {
  const { t } = useTranslation();
  const { document } = order;
  return (
    <View accessible className="flex-row items-center gap-2.5 rounded-field bg-background p-3">
      <Icon name={document ? 'badge' : 'person'} />
      <View className="flex-1">
        <Text className="font-bold text-button">{getPassenger(order).name}</Text>
        {document && (
          <Text isTabular className="text-muted">
            {`${t(`travel.documentTypes.${document.type}`)} ${document.masked_number.replaceAll(' ', '\u00a0')} · ${document.masked_legal_name}`}
          </Text>
        )}
      </View>
    </View>
  );
}

/** A ride's status and driver are in its `RideStatusCard` instead. */
export function TicketCard({ order }: { order: PartialOrder }): ReactNode {
  const translator = useTranslation();
  const { details } = order.offer;
  const hint = BOOKED_STATUSES.includes(order.status) && describeCredentialUse(translator, order);
  return (
    <OrderTicket order={order}>
      {hint ? <Text className="text-caption text-muted">{hint}</Text> : null}
      <PassengerRow order={order} />
      {details.type !== 'meal' && <Inclusions offer={order.offer} />}
      {details.type === 'hotel' && <HotelActions hotel={details.hotel} />}
    </OrderTicket>
  );
}
