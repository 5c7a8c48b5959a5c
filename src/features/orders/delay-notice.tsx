import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FlightStatus, OrderView } from '@/api/schema';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

import { BOOKED_STATUSES } from './order-status';

/** The supplier's status of a flight whose ticket is valid. */
export function getFlightStatus({ status, booking }: OrderView): FlightStatus | undefined {
  return (BOOKED_STATUSES.includes(status) && booking?.flight_status) || undefined;
}

/** Renders nothing unless `order` is a delayed flight that has not landed. */
export function DelayNotice({ order }: { order: OrderView }): ReactNode {
  const { t, formatDuration, formatLocalTime } = useTranslation();
  const status = getFlightStatus(order);
  if (!status?.delay_minutes || status.state === 'landed') return null;
  return (
    <View className="flex-row items-center gap-2 rounded-field bg-warning/10 px-3 py-2">
      <Icon name="schedule" size={18} color="warning" />
      <Text className="flex-1 font-semibold text-warning">
        {t(
          status.state === 'departed' ? 'orders.flightStatus.arrivesLate' : 'orders.flightStatus.departsLate',
          {
            duration: formatDuration(status.delay_minutes),
            departure: formatLocalTime(status.estimated_departure_time),
            arrival: formatLocalTime(status.estimated_arrival_time),
          },
        )}
      </Text>
    </View>
  );
}
