import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OrderView } from '@/api/schema';
import { Text } from '@/components/text';
import { BOOKED_STATUSES } from '@/features/orders/order-status';
import { listCredentials } from '@/features/orders/ticket/describe-ticket';
import { TicketFields } from '@/features/orders/ticket/ticket-frame';
import { DriverPanel } from '@/features/rides/driver-panel';
import { formatMoney } from '@/lib/money';
import { type Translator, useTranslation } from '@/locales/use-translation';

/** How a seat or a voucher is used. Undefined for other bookings. */
export function describeCredentialUse({ t }: Translator, order: OrderView): string | undefined {
  if (order.booking?.seat) return t('checkout.train.boarding');
  if (!order.booking?.voucher_code) return undefined;
  const excessFen = order.verdict.traveller_paid_fen;
  return t(excessFen ? 'orders.meal.excessHint' : 'orders.meal.voucherHint', {
    amount: formatMoney(order.price_fen),
    excess: formatMoney(excessFen),
  });
}

/** The seat, voucher or driver of a booking. Renders nothing unless `order` is booked. */
export function BookingCredentials({ order }: { order: OrderView }): ReactNode {
  const translator = useTranslation();
  if (!order.booking || !BOOKED_STATUSES.includes(order.status)) return null;
  const credentials = listCredentials(translator, order.booking);
  if (credentials.length === 0) return <DriverPanel order={order} />;
  return (
    <View className="gap-2 rounded-field bg-primary/10 p-3">
      <TicketFields fields={credentials} />
      <Text className="text-caption">{describeCredentialUse(translator, order)}</Text>
    </View>
  );
}
