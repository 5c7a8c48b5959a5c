import type { ReactNode } from 'react';

import { Card } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import type { PartialOrder } from '@/features/orders/cached-order';
import { useTranslation } from '@/locales/use-translation';

export function BookingCard({ order }: { order: PartialOrder }): ReactNode {
  const { t, localize } = useTranslation();
  const { details } = order.offer;
  const { seat_preference: seatPreference, driver_note: driverNote } = order.options;
  return (
    <Card title={t('orders.detail.booking')}>
      {details.type === 'hotel' && (
        <DetailRow label={t('orders.detail.address')} value={localize(details.hotel.address)} />
      )}
      {order.guest_name ? <DetailRow label={t('travellers.guests.label')} value={order.guest_name} /> : null}
      <DetailRow
        label={t(order.guest_name ? 'travellers.guests.host' : 'orders.detail.traveller')}
        value={order.traveller.name}
      />
      {order.roommate_name ? (
        <DetailRow label={t('checkout.sharedRoom.with')} value={order.roommate_name} />
      ) : null}
      {seatPreference && (
        <DetailRow
          label={t('orders.train.seatPreference')}
          value={t(`travel.seatPreferences.${seatPreference}`)}
        />
      )}
      {order.mail_to_company && (
        <DetailRow label={t('orders.train.paperTicket')} value={t('orders.train.mailed')} />
      )}
      {driverNote ? <DetailRow label={t('orders.ride.note')} value={driverNote} /> : null}
      <DetailRow label={t('orders.detail.supplier')} value={localize(order.offer.supplier.name)} />
      {order.cost_centre_name ? (
        <DetailRow label={t('orders.detail.costCentre')} value={order.cost_centre_name} />
      ) : null}
    </Card>
  );
}
