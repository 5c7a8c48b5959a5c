import {
  type DayPeriod,
  getDayPeriod,
  groupOffers,
  matchesSelection,
  sortOffers,
} from '@/features/offers/filter-values';
import type { Flag } from '@/features/offers/flag-chips';
import type { OfferOf } from '@/features/offers/queries';

export type FlightOffer = OfferOf<'flight'>;

/** One flight, with its fares in ascending order of price. */
export interface Flight {
  id: string;
  views: FlightOffer[];
}

export const FLIGHT_SORTS = ['price', 'departure', 'duration'] as const;

export type FlightSort = (typeof FLIGHT_SORTS)[number];

export type FlightFilters = {
  isInPolicy: boolean;
  isNonstop: boolean;
  departurePeriods: DayPeriod[];
  carrierIds: string[];
  departureAirportIds: string[];
  arrivalAirportIds: string[];
};

export const EMPTY_FLIGHT_FILTERS: FlightFilters = {
  isInPolicy: false,
  isNonstop: false,
  departurePeriods: [],
  carrierIds: [],
  departureAirportIds: [],
  arrivalAirportIds: [],
};

export const FLIGHT_FLAGS: Flag<FlightFilters>[] = [
  { name: 'isInPolicy', labelKey: 'offers.inPolicyOnly' },
  { name: 'isNonstop', labelKey: 'travel.nonstop' },
];

const SORT_KEYS: Record<FlightSort, (view: FlightOffer) => number> = {
  price: ({ offer }) => offer.price_fen,
  departure: ({ offer }) => Date.parse(offer.details.departure.local_time),
  duration: ({ offer }) => offer.details.duration_minutes,
};

export function filterFlights(views: FlightOffer[], filters: FlightFilters): FlightOffer[] {
  return views.filter(
    ({ verdict, offer: { details } }) =>
      (!filters.isInPolicy || verdict.in_policy) &&
      (!filters.isNonstop || details.stops.length === 0) &&
      matchesSelection(filters.departurePeriods, getDayPeriod(details.departure.local_time)) &&
      matchesSelection(filters.carrierIds, details.carrier.id) &&
      matchesSelection(filters.departureAirportIds, details.departure.airport.id) &&
      matchesSelection(filters.arrivalAirportIds, details.arrival.airport.id),
  );
}

export function sortFlights(views: FlightOffer[], sort: FlightSort): FlightOffer[] {
  return sortOffers(views, SORT_KEYS[sort]);
}

/** `views` must come from `sortFlights`, whose order the flights keep. */
export function groupByFlight(views: FlightOffer[]): Flight[] {
  return groupOffers(views, ({ offer: { details } }) =>
    [details.flight_number, details.departure.local_time, details.arrival.airport.id].join(' '),
  );
}
