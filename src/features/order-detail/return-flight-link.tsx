import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { FlightDetails, OrderView, RouteGap } from '@/api/schema';
import { ListRow, RowGroup } from '@/components/list-row';
import { getPassenger } from '@/features/orders/describe-order';
import { ACTIVE_STATUSES } from '@/features/orders/order-status';
import { getReturnRoute } from '@/features/orders/search-routes';
import { useTrip } from '@/features/trips/queries';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

type Cabin = FlightDetails['cabin'];

function ReturnRow({
  route,
  cabin,
}: {
  route: Pick<RouteGap, 'origin' | 'destination' | 'date'>;
  cabin: Cabin;
}): ReactNode {
  const { t, localize } = useTranslation();
  const navigation = useNavigation();
  const { origin, destination, date } = route;
  const prefill = {
    origin_city_id: origin.id,
    destination_city_id: destination.id,
    departure_date: date,
    cabin,
  };
  return (
    <RowGroup>
      <ListRow
        icon="flight-land"
        title={t('orders.detail.bookReturn')}
        subtitle={`${localize(origin.name)} → ${localize(destination.name)}`}
        onPress={() => navigation.navigate('FlightSearch', { prefill })}
      />
    </RowGroup>
  );
}

/** Renders nothing once the trip's return is booked. */
function TripReturnRow({ tripId, cabin }: { tripId: string; cabin: Cabin }): ReactNode {
  const gaps = useTrip(tripId).data?.days.flatMap((day) => day.gaps);
  const returnGap = gaps?.find((gap): gap is RouteGap => gap.kind === 'return');
  return returnGap ? <ReturnRow route={returnGap} cabin={cabin} /> : null;
}

/** Renders nothing unless `order` is the user's own flight, booked or still open. */
export function ReturnFlightLink({ order }: { order: OrderView }): ReactNode {
  const isOwnOrder = useProfile().id === getPassenger(order).id;
  const { details } = order.offer;
  const isActive = ACTIVE_STATUSES.includes(order.status);
  if (details.type !== 'flight' || !isOwnOrder || !isActive) return null;
  if (order.trip_id) return <TripReturnRow tripId={order.trip_id} cabin={details.cabin} />;
  return <ReturnRow route={getReturnRoute(details)} cabin={details.cabin} />;
}
