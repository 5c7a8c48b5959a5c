/** The searches that start from an order. */
import { StackActions, type StackActionType } from '@react-navigation/native';

import type { FlightDetails, HotelDetails, OrderView } from '@/api/schema';
import type { Details } from '@/features/offers/travel-types';
import { addDays, getLocalDate, getToday } from '@/lib/dates';
import type { FlightQuery, HotelQuery, MainParamList } from '@/navigation/routes';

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

/** The reverse route, on the day after the arrival. */
export function getReturnQuery({ departure, arrival, cabin }: FlightDetails): FlightQuery {
  return {
    origin_city_id: arrival.city.id,
    destination_city_id: departure.city.id,
    departure_date: clampToToday(addDays(getLocalDate(arrival.local_time), 1)),
    cabin,
  };
}

/** Opens the search form with the query that found `details`. */
export function createSearchAction(details: Details): StackActionType {
  switch (details.type) {
    case 'flight':
      return createPushAction('FlightSearch', { prefill: getFlightQuery(details) });
    case 'hotel':
      return createPushAction('HotelSearch', { prefill: getHotelQuery(details) });
  }
}

/** Opens the results from which the user chooses what `order` changes to. */
export function createChangeAction({ id: changeOrderId, offer: { details } }: OrderView): StackActionType {
  switch (details.type) {
    case 'flight':
      return createPushAction('FlightResults', { changeOrderId, query: getFlightQuery(details) });
    case 'hotel':
      return createPushAction('HotelResults', { changeOrderId, query: getHotelQuery(details) });
  }
}
