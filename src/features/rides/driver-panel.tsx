import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OrderView } from '@/api/schema';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { isRideActive } from '@/features/orders/ride-state';
import { CallButton } from '@/features/places/call-button';
import { useTranslation } from '@/locales/use-translation';

import { CarDrawing } from './car-drawing';

/** What the traveller looks for at the kerb. Renders nothing unless `order` is a ride with a driver. */
export function DriverPanel({ order }: { order: OrderView }): ReactNode {
  const { t, localize } = useTranslation();
  const { details } = order.offer;
  const driver = order.booking?.ride_status?.driver;
  if (!driver || details.type !== 'car') return null;
  return (
    <View className="gap-3 rounded-field bg-primary/10 p-3">
      <Text
        aria-label={t('orders.ride.plate', { plate: driver.plate })}
        className="font-bold text-display text-primary"
      >
        {driver.plate}
      </Text>
      <View className="-mt-3 flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text>{localize(driver.vehicle)}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text className="shrink text-muted">{localize(driver.name)}</Text>
            <View className="flex-row items-center gap-1">
              <Icon name="star" size={14} color="accent-text" />
              <Text className="font-semibold text-accent-text">{driver.rating.toFixed(1)}</Text>
            </View>
          </View>
        </View>
        <CarDrawing isOutline vehicleClass={details.vehicle_class} width={84} />
      </View>
      {isRideActive(order) && driver.phone ? (
        <CallButton phone={driver.phone} title={t('rides.callDriver')} />
      ) : null}
    </View>
  );
}
