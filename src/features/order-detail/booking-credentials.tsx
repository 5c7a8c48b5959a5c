import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Driver, OrderView, TrainSeat } from '@/api/schema';
import { Icon, IconSquare } from '@/components/icon';
import { Text } from '@/components/text';
import { BOOKED_STATUSES } from '@/features/orders/order-status';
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

function DriverPanel({ driver }: { driver: Driver }): ReactNode {
  const { t, localize } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 rounded-field bg-primary/10 p-3">
      <IconSquare name="directions-car" size="card" />
      <View className="flex-1 gap-0.5">
        <Text
          aria-label={t('orders.ride.plate', { plate: driver.plate })}
          className="font-bold text-display text-primary"
        >
          {driver.plate}
        </Text>
        <Text>{localize(driver.vehicle)}</Text>
        <View className="flex-row items-center gap-1">
          <Text className="shrink pr-1 text-muted">{localize(driver.name)}</Text>
          <Icon name="star" size={14} color="accent-text" />
          <Text className="font-semibold text-accent-text">{driver.rating.toFixed(1)}</Text>
        </View>
      </View>
    </View>
  );
}

/** The seat, voucher or driver of a booking. Renders nothing unless `order` is booked. */
export function BookingCredentials({ order }: { order: OrderView }): ReactNode {
  const { booking } = order;
  if (!booking || !BOOKED_STATUSES.includes(order.status)) return null;
  if (booking.seat) return <SeatPanel seat={booking.seat} />;
  if (booking.voucher_code) return <VoucherPanel code={booking.voucher_code} order={order} />;
  return booking.ride_status?.driver && <DriverPanel driver={booking.ride_status.driver} />;
}
