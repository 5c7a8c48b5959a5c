import type { CitySummary, HotelDetails, ItineraryDay, OrderView, TripDetail } from '@/api/schema';
import { getStartTime } from '@/features/offers/describe-details';
import { ACTIVE_STATUSES, BOOKED_STATUSES } from '@/features/orders/order-status';
import { getLocalDate } from '@/lib/dates';

const getStartTimestamp = (order: OrderView): number => Date.parse(getStartTime(order.offer.details));

/** The days of a trip whose detail is not cached. Gaps and continuing stays come only from the server. */
export function groupOrdersByDay(orders: OrderView[]): ItineraryDay[] {
  const ordersByDate = new Map<string, OrderView[]>();
  for (const order of [...orders].sort((left, right) => getStartTimestamp(left) - getStartTimestamp(right))) {
    const date = getLocalDate(getStartTime(order.offer.details));
    ordersByDate.set(date, [...(ordersByDate.get(date) ?? []), order]);
  }
  return [...ordersByDate].map(([date, dayOrders]) => ({
    date,
    orders: dayOrders,
    continuing_stays: [],
    gaps: [],
  }));
}

/** True if `order` is a flight or train that takes the traveller of `stay` to its hotel's city. */
function leadsToStay({ traveller, offer: { details } }: OrderView, stay: OrderView): boolean {
  const stayDetails = stay.offer.details;
  return (
    stayDetails.type === 'hotel' &&
    'arrival' in details &&
    traveller.id === stay.traveller.id &&
    details.arrival.city.id === stayDetails.hotel.city.id
  );
}

/** True if `order` is the traveller's ride to the hotel of `stay`, or into its city from an airport or station. */
function isRideToStay({ traveller, offer: { details } }: OrderView, stay: OrderView): boolean {
  const stayDetails = stay.offer.details;
  if (stayDetails.type !== 'hotel' || details.type !== 'car' || traveller.id !== stay.traveller.id)
    return false;
  const { pickup, drop_off: dropOff } = details;
  const { city, district, coordinates } = stayDetails.hotel;
  return (
    dropOff.city.id === city.id &&
    (['airport', 'station'].includes(pickup.kind) ||
      dropOff.id === district.id ||
      (dropOff.coordinates.latitude === coordinates.latitude &&
        dropOff.coordinates.longitude === coordinates.longitude))
  );
}

/** Sorts a day's orders by start time, except that a check-in follows its journey and ride, and inactive orders go last. */
export function sortDayOrders(orders: OrderView[]): OrderView[] {
  const activeOrders = orders.filter(({ status }) => ACTIVE_STATUSES.includes(status));
  const inactiveOrders = orders.filter((order) => !activeOrders.includes(order));
  function getSortKey(order: OrderView): number {
    const firstRide = activeOrders.find((ride) => isRideToStay(ride, order));
    const journeys = activeOrders.filter((journey) => journey === firstRide || leadsToStay(journey, order));
    return Math.max(getStartTimestamp(order), ...journeys.map((journey) => getStartTimestamp(journey) + 1));
  }
  return [
    ...[...activeOrders].sort((left, right) => getSortKey(left) - getSortKey(right)),
    ...inactiveOrders,
  ];
}

/** Where the traveller's last flight or train arrived before `now`, or else the first destination. */
export function findCurrentCity(
  trip: Pick<TripDetail, 'orders' | 'destinations'>,
  travellerId: string,
  now: number,
): CitySummary | undefined {
  const arrivals = listBookedOrders(trip, travellerId)
    .flatMap(({ offer: { details } }) => ('arrival' in details ? [details.arrival] : []))
    .filter((arrival) => Date.parse(arrival.local_time) <= now)
    .sort((left, right) => Date.parse(left.local_time) - Date.parse(right.local_time));
  return arrivals.at(-1)?.city ?? trip.destinations[0];
}

function listBookedOrders(trip: Pick<TripDetail, 'orders'>, travellerId: string): OrderView[] {
  return trip.orders.filter(
    ({ traveller, status }) => traveller.id === travellerId && BOOKED_STATUSES.includes(status),
  );
}

/** The traveller's stays, by check-in date. */
export function listStays(trip: TripDetail, travellerId: string): HotelDetails[] {
  return listBookedOrders(trip, travellerId).flatMap(({ offer: { details } }) =>
    details.type === 'hotel' ? [details] : [],
  );
}

/** The traveller's last ticket, if it is still ahead and takes them home before the trip's last day. */
export function findOutdatedReturn(trip: TripDetail, travellerId: string): OrderView | undefined {
  const order = listBookedOrders(trip, travellerId)
    .filter(({ offer }) => 'arrival' in offer.details)
    .at(-1);
  const details = order?.offer.details;
  if (!order || !details || !('arrival' in details)) return undefined;
  const isEarly = getLocalDate(details.departure.local_time) < trip.end_date;
  return details.arrival.city.id === trip.origin.id && isEarly && getStartTimestamp(order) > Date.now()
    ? order
    : undefined;
}
