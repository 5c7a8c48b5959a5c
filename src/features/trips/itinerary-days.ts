import type { CitySummary, ItineraryDay, OrderView, TripDetail } from '@/api/schema';
import { getStartTime } from '@/features/offers/describe-details';
import { BOOKED_STATUSES } from '@/features/orders/order-status';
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

/** Where the traveller's last flight or train arrived before `now`, or else the first destination. */
export function findCurrentCity(
  trip: Pick<TripDetail, 'orders' | 'destinations'>,
  travellerId: string,
  now: number,
): CitySummary | undefined {
  const arrivals = trip.orders
    .filter(({ traveller, status }) => traveller.id === travellerId && BOOKED_STATUSES.includes(status))
    .flatMap(({ offer: { details } }) => ('arrival' in details ? [details.arrival] : []))
    .filter((arrival) => Date.parse(arrival.local_time) <= now)
    .sort((left, right) => Date.parse(left.local_time) - Date.parse(right.local_time));
  return arrivals.at(-1)?.city ?? trip.destinations[0];
}
