import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OrderView, TrainSeat } from '@/api/schema';
import { Text } from '@/components/text';
import { BOOKED_STATUSES } from '@/features/orders/order-status';
import { DriverPanel } from '@/features/rides/driver-panel';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

function SeatPanel({ seat }: { seat: TrainSeat }): ReactNode {
  const { t } = useTranslation();
  const fields = [
    { label: t('orders.train.carriage'), value: seat.carriage },
    { label: t('orders.train.seat'), value: seat.number },
  ];
  return (
    <View className="gap-2 rounded-field bg-primary/10 p-3">
      <View className="flex-row gap-3">
        {fields.map(({ label, value }) => (
          <View key={label} accessible className="flex-1 items-center">
            <Text className="text-caption text-muted">{label}</Text>
            <Text isTabular className="font-bold text-display text-primary">
              {value}
            </Text>
          </View>
        ))}
      </View>
      <Text className="text-center text-caption">{t('checkout.train.boarding')}</Text>
    </View>
  );
}

function VoucherPanel({ code, order }: { code: string; order: OrderView }): ReactNode {
  const { t } = useTranslation();
  const excessFen = order.verdict.traveller_paid_fen;
  return (
    <View className="items-center gap-1 rounded-field bg-primary/10 p-3">
      <Text className="text-caption text-muted">{t('orders.meal.voucher')}</Text>
      <Text selectable isTabular className="font-bold text-hero text-primary">
        {code}
      </Text>
      <Text className="text-center text-caption">
        {t(excessFen ? 'orders.meal.excessHint' : 'orders.meal.voucherHint', {
          amount: formatMoney(order.price_fen),
          excess: formatMoney(excessFen),
        })}
      </Text>
    </View>
  );
}

/** The seat, voucher or driver of a booking. Renders nothing unless `order` is booked. */
export function BookingCredentials({ order }: { order: OrderView }): ReactNode {
  const { booking } = order;
  if (!booking || !BOOKED_STATUSES.includes(order.status)) return null;
  if (booking.seat) return <SeatPanel seat={booking.seat} />;
  if (booking.voucher_code) return <VoucherPanel code={booking.voucher_code} order={order} />;
  return <DriverPanel order={order} />;
}
