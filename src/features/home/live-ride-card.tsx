import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OrderView } from '@/api/schema';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { getStatusLabel } from '@/features/orders/order-status';
import { getRideStep } from '@/features/orders/ride-state';
import { DriverPanel } from '@/features/rides/driver-panel';
import { formatClockTime } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';

export function LiveRideCard({ order }: { order: OrderView }): ReactNode {
  const { t, localize } = useTranslation();
  const navigation = useNavigation();
  const { details } = order.offer;
  if (details.type !== 'car') return null;
  const status = order.booking?.ride_status;
  const hasBoarded = getRideStep(order) === 'in_progress';
  const place = localize((hasBoarded ? details.drop_off : details.pickup).name);
  const time = hasBoarded ? status?.estimated_drop_off_time : status?.estimated_pickup_time;
  return (
    <Card className="gap-0 border-primary p-0">
      <ListRow
        icon="local-taxi"
        title={t(getStatusLabel(order))}
        subtitle={time ? t('orders.ride.expectedAt', { place, time: formatClockTime(time) }) : place}
        onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      />
      {status?.driver && (
        <View className="px-4 pb-4">
          <DriverPanel order={order} />
        </View>
      )}
    </Card>
  );
}
