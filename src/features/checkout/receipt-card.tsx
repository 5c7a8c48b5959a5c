import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { OrderView } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Card, Divider } from '@/components/card';
import { DetailRow, FactRow } from '@/components/detail-row';
import { summarizeDetails } from '@/features/offers/describe-details';
import { DetailsHeading } from '@/features/offers/details-card';
import { BookingCredentials } from '@/features/order-detail/booking-credentials';
import { describeOrderStatus, getPassenger } from '@/features/orders/describe-order';
import { getAmountCaption, getDisplayedAmountFen } from '@/features/orders/order-card';
import { getStatusLabel, ORDER_STATUS_TONES } from '@/features/orders/order-status';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

interface ReceiptCardProps extends PropsWithChildren {
  order: OrderView;
  /** Adds the passenger and the reason for a failure, which the heading of a single order states. */
  isOneOfSeveral?: boolean;
}

export function ReceiptCard({ order, isOneOfSeveral, children }: ReceiptCardProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { details } = order.offer;
  return (
    <Card>
      <DetailsHeading details={details} />
      <FactRow facts={summarizeDetails(translator, details).facts} />
      <BookingCredentials order={order} />
      {isOneOfSeveral && order.status === 'failed' && (
        <Banner tone="error" message={describeOrderStatus(translator, order, true).message} />
      )}
      <View className="gap-2 rounded-field bg-background p-3">
        {isOneOfSeveral && (
          <DetailRow label={t('orders.detail.traveller')} value={getPassenger(order).name} />
        )}
        <DetailRow
          label={t('checkout.confirmation.status')}
          value={t(getStatusLabel(order))}
          tone={ORDER_STATUS_TONES[order.status]}
        />
        <DetailRow label={t('checkout.confirmation.reference')} value={order.reference} />
        {order.booking && order.confirmed_at && (
          <DetailRow
            label={t('orders.detail.confirmationNumber')}
            value={order.booking.confirmation_number}
          />
        )}
      </View>
      <Divider className="-mx-4" />
      <DetailRow
        isTotal
        tone={order.confirmed_at ? undefined : 'muted'}
        label={t(getAmountCaption(order))}
        value={formatMoney(getDisplayedAmountFen(order))}
      />
      {children}
    </Card>
  );
}
