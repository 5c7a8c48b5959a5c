import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import type { FlightDetails, OrderView } from '@/api/schema';
import { ListRow, RowGroup } from '@/components/list-row';
import { BOOKED_STATUSES } from '@/features/orders/order-status';
import { usePersonalPlaces } from '@/features/places/queries';
import { countDays, getLocalDate, getToday } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

import { useRideFeatures } from './queries';
import { MAX_DAYS_AHEAD } from './ride-query';

function PickupRow({ flight }: { flight: FlightDetails }): ReactNode {
  const { t, localize } = useTranslation();
  const navigation = useNavigation();
  const tracksFlights = useRideFeatures().includes('flight_tracking');
  const personal = usePersonalPlaces();
  const booked = personal?.booked ?? [];
  const { airport, city, local_time: arrivalTime } = flight.arrival;
  const pickup = booked.find(
    ({ location }) => location.kind === 'airport' && location.id === airport.id,
  )?.location;
  const dropOff = booked.find(
    ({ type, location }) => type === 'hotel' && location.city.id === city.id,
  )?.location;
  // A flight number recurs daily.
  const existingRide = personal?.airport_pickups.find(
    (ride) =>
      ride.flight_number === flight.flight_number && dayjs(ride.pickup_time).diff(arrivalTime, 'day') === 0,
  );
  if (existingRide) {
    return (
      <RowGroup>
        <ListRow
          icon="local-taxi"
          tone="success"
          title={t('rides.airportPickup.view')}
          onPress={() => navigation.navigate('OrderDetail', { orderId: existingRide.order_id })}
        />
      </RowGroup>
    );
  }
  if (!tracksFlights || !pickup) return null;
  const params = { pickup, dropOff, flight: { number: flight.flight_number, arrivalTime } };
  return (
    <RowGroup>
      <ListRow
        icon="local-taxi"
        title={t('rides.airportPickup.book')}
        subtitle={t('rides.airportPickup.summary', { airport: localize(pickup.name) })}
        onPress={() => navigation.navigate('RideSearch', params)}
      />
    </RowGroup>
  );
}

/** Renders nothing unless `order` is the user's own booked flight, and lands soon enough to schedule a ride. */
export function AirportPickupLink({ order }: { order: OrderView }): ReactNode {
  const isOwnOrder = useProfile().id === order.traveller.id;
  const { details } = order.offer;
  if (details.type !== 'flight' || !isOwnOrder || !BOOKED_STATUSES.includes(order.status)) return null;
  const isTooFarAhead = countDays(getToday(), getLocalDate(details.arrival.local_time)) > MAX_DAYS_AHEAD;
  const hasLanded = order.booking?.flight_status?.state === 'landed';
  return isTooFarAhead || hasLanded ? null : <PickupRow flight={details} />;
}
