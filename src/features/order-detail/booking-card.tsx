import type { ReactNode } from 'react';

import { Card } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import type { PartialOrder } from '@/features/orders/cached-order';
import { ACTIVE_STATUSES } from '@/features/orders/order-status';
import { useTranslation } from '@/locales/use-translation';

export function BookingCard({ order }: { order: PartialOrder }): ReactNode {
  const { t, localize } = useTranslation();
  const { seat_preference: seatPreference, driver_note: driverNote } = order.options;
  return (
    <Card title={t('orders.detail.booking')}>
      {order.guest_name ? (
        <DetailRow label={t('travellers.guests.host')} value={order.traveller.name} />
      ) : null}
      {order.roommate_name ? (
        <DetailRow label={t('checkout.sharedRoom.with')} value={order.roommate_name} />
      ) : null}
      {seatPreference && (
        <DetailRow
          label={t('orders.train.seatPreference')}
          value={t(`travel.seatPreferences.${seatPreference}`)}
        />
      )}
      {order.mail_to_company && ACTIVE_STATUSES.includes(order.status) && (
        <DetailRow label={t('orders.train.paperTicket')} value={t('orders.train.inBatch')} />
      )}
      {driverNote ? <DetailRow label={t('orders.ride.note')} value={driverNote} /> : null}
      <DetailRow label={t('orders.detail.supplier')} value={localize(order.offer.supplier.name)} />
      {order.cost_centre_name ? (
        <DetailRow label={t('orders.detail.costCentre')} value={order.cost_centre_name} />
      ) : null}
    </Card>
  );
}
