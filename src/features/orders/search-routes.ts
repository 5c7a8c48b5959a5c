/** The searches that start from an order. */
import { StackActions, type StackActionType } from '@react-navigation/native';

import type { FlightDetails, HotelDetails, OrderView, RouteGap, TrainDetails } from '@/api/schema';
import { addDays, getLocalDate, getToday } from '@/lib/dates';
import type { FlightQuery, HotelQuery, MainParamList, TrainQuery } from '@/navigation/routes';

import type { PartialOrder } from './cached-order';
import { getPassenger } from './describe-order';
import { ACTIVE_STATUSES } from './order-status';

function createPushAction<Name extends keyof MainParamList>(
  name: Name,
  params: MainParamList[Name],
): StackActionType {
  return StackActions.push(name, params);
}

function clampToToday(date: string): string {
  return date < getToday() ? getToday() : date;
}

function getFlightQuery({ departure, arrival, cabin }: FlightDetails): FlightQuery {
  return {
    origin_city_id: departure.city.id,
    destination_city_id: arrival.city.id,
    departure_date: getLocalDate(departure.local_time),
    cabin,
  };
}

function getHotelQuery({ hotel, check_in_time, check_out_time }: HotelDetails): HotelQuery {
  return {
    city_id: hotel.city.id,
    check_in_date: getLocalDate(check_in_time),
    check_out_date: getLocalDate(check_out_time),
  };
}

function getTrainQuery({ departure, arrival }: TrainDetails): TrainQuery {
  return {
    origin_city_id: departure.city.id,
    destination_city_id: arrival.city.id,
    departure_date: clampToToday(getLocalDate(departure.local_time)),
  };
}

/** The query from the first departure to the last arrival, unless `linkedOrder` is still active. */
function getJourneyQuery(train: TrainDetails, linkedOrder: OrderView | null | undefined): TrainQuery {
  const linkedTrain = linkedOrder?.offer.details;
  if (!linkedOrder || linkedTrain?.type !== 'train' || ACTIVE_STATUSES.includes(linkedOrder.status)) {
    return getTrainQuery(train);
  }
  const isFirstLeg = train.arrival.city.id === linkedTrain.departure.city.id;
  const [first, last] = isFirstLeg ? [train, linkedTrain] : [linkedTrain, train];
  return getTrainQuery({ ...first, arrival: last.arrival });
}

/** The reverse route, on the day after the arrival. */
export function getReturnRoute({
  departure,
  arrival,
}: FlightDetails): Pick<RouteGap, 'origin' | 'destination' | 'date'> {
  return {
    origin: arrival.city,
    destination: departure.city,
    date: clampToToday(addDays(getLocalDate(arrival.local_time), 1)),
  };
}

/** Opens the search form with the query that found `order`, or both legs of its transfer. */
export function createSearchAction(order: PartialOrder): StackActionType {
  const { details } = order.offer;
  const booking = { travellers: [getPassenger(order)] };
  switch (details.type) {
    case 'flight':
      return createPushAction('FlightSearch', { booking, prefill: getFlightQuery(details) });
    case 'hotel':
      return createPushAction('HotelSearch', { booking, prefill: getHotelQuery(details) });
    case 'train':
      return createPushAction('TrainSearch', {
        booking,
        prefill: getJourneyQuery(details, order.linked_order),
      });
    case 'car':
      return createPushAction('RideSearch', { booking, cityId: details.pickup.city.id });
    case 'meal':
      return createPushAction('MealSearch', { booking, cityId: details.restaurant.city.id });
  }
}

/** Opens the results of the query that found `order`. A ride or meal has none, so it opens the search. */
function createResultsAction(order: OrderView, changeOrderId?: string): StackActionType {
  const { details } = order.offer;
  const booking = { travellers: [getPassenger(order)], changeOrderId };
  switch (details.type) {
    case 'flight':
      return createPushAction('FlightResults', { booking, query: getFlightQuery(details) });
    case 'hotel':
      return createPushAction('HotelResults', { booking, query: getHotelQuery(details) });
    case 'train':
      return createPushAction('TrainResults', { booking, query: getTrainQuery(details) });
    case 'car':
    case 'meal':
      return createSearchAction(order);
  }
}

/** Opens the offers that could replace `failedOrder`. */
export function createReplacementAction(failedOrder: OrderView): StackActionType {
  return createResultsAction(failedOrder);
}

/** Opens the results from which the user chooses what `order` changes to. */
export function createChangeAction(order: OrderView): StackActionType {
  return createResultsAction(order, order.id);
}
