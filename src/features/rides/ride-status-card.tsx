import { type ReactNode, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { CarDetails, Location, OrderView, RideStatus } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { Timeline, type TimelineStep } from '@/components/timeline';
import { useDevice } from '@/device/device';
import { getRideStep, RIDE_STEPS, type RideStep } from '@/features/orders/ride-state';
import { formatClockTime } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { type Translator, useTranslation } from '@/locales/use-translation';
import { useColors } from '@/theme/use-colors';

import { DriverPanel } from './driver-panel';
import { RouteMap } from './route-map';

function listTimelineSteps(
  { t, localize, formatDuration }: Translator,
  ride: CarDetails,
  status: RideStatus | null | undefined,
  currentStep: RideStep,
): TimelineStep[] {
  const describeStop = ({ name }: Location, localTime?: string | null): string =>
    localTime
      ? t('orders.ride.expectedAt', { place: localize(name), time: formatClockTime(localTime) })
      : localize(name);
  const captions: Partial<Record<RideStep, string>> = {
    driver_arrived: describeStop(ride.pickup, status?.estimated_pickup_time),
    in_progress: formatDuration(ride.duration_minutes),
    completed: describeStop(ride.drop_off, status?.estimated_drop_off_time),
  };
  const currentIndex = RIDE_STEPS.findIndex((step) => step === currentStep);
  return RIDE_STEPS.map((step, index) => ({
    id: step,
    title: t(`orders.ride.steps.${step}`),
    caption: captions[step],
    tone: step === currentStep && step !== 'completed' ? 'primary' : 'success',
    isUpcoming: index > Math.max(0, currentIndex),
  }));
}

function describeStep(
  { t, formatLocalTime }: Translator,
  ride: CarDetails,
  status: RideStatus | null | undefined,
  step: RideStep,
): string | undefined {
  const pickupTime = status?.estimated_pickup_time ?? ride.pickup_time;
  const dropOffTime = status?.estimated_drop_off_time;
  if (step === 'matching') return t('orders.ride.matchingHint');
  if (step === 'scheduled' && pickupTime) {
    const parameters = { time: formatLocalTime(pickupTime), number: ride.flight_number ?? '' };
    return t(ride.flight_number ? 'rides.status.followsFlight' : 'rides.status.scheduled', parameters);
  }
  if (step === 'driver_en_route' && pickupTime)
    return t('rides.status.pickup', { time: formatClockTime(pickupTime) });
  if (step === 'in_progress' && dropOffTime)
    return t('rides.status.arrival', { time: formatClockTime(dropOffTime) });
  return undefined;
}

interface RideStatusCardProps {
  order: OrderView;
  /** When `order` was fetched. Set only while it cannot be refreshed. */
  staleSince?: number;
}

/** Renders nothing unless `order` is a ride that is scheduled, is being matched or has a driver. */
export function RideStatusCard({ order, staleSince }: RideStatusCardProps): ReactNode {
  const translator = useTranslation();
  const { t, formatInstant } = translator;
  const colors = useColors();
  const [isMapUnavailable, setIsMapUnavailable] = useState(false);
  const hasMap = useDevice().Map !== null && !isMapUnavailable;
  const { details, price_fen: quoteFen } = order.offer;
  const step = getRideStep(order);
  if (!step || details.type !== 'car') return null;
  const status = order.booking?.ride_status;
  const hint = describeStep(translator, details, status, step);
  const finalFareFen = status?.final_fare_fen ?? quoteFen;
  return (
    <Card>
      {hasMap && (
        <View className="-mx-4 -mt-4 h-48 bg-border">
          <RouteMap
            stops={{ pickup: details.pickup, dropOff: details.drop_off }}
            cityId={details.pickup.city.id}
            onUnavailable={() => setIsMapUnavailable(true)}
          />
        </View>
      )}
      {staleSince !== undefined && step !== 'completed' && (
        <Banner
          tone="muted"
          icon="history"
          message={t('orders.ride.lastKnown', { time: formatInstant(staleSince) })}
        />
      )}
      <View aria-live="polite" className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text role="heading" className="font-bold text-figure">
            {t(`orders.ride.states.${step}`)}
          </Text>
          {hint ? <Text className="text-muted">{hint}</Text> : null}
        </View>
        {step === 'matching' && staleSince === undefined && (
          <ActivityIndicator aria-hidden color={colors.primary} />
        )}
      </View>
      {finalFareFen !== quoteFen && (
        <Banner
          tone="primary"
          icon="receipt-long"
          title={t('orders.ride.finalFare', { fare: formatMoney(finalFareFen) })}
          message={t('orders.ride.fareDifference', { quote: formatMoney(quoteFen) })}
        />
      )}
      <DriverPanel order={order} />
      <Timeline steps={listTimelineSteps(translator, details, status, step)} />
    </Card>
  );
}
