/** The values of the flight and train search forms, and the legs that they describe. */
import { addDays } from '@/lib/dates';
import { getFirst } from '@/lib/lists';
import type { Translator } from '@/locales/use-translation';

import { buildRouteQuery, getRouteFormValues, type RouteFormValues, type RouteQuery } from './route-query';

export type JourneyKind = 'oneWay' | 'roundTrip' | 'multiCity';

/** A one-way search, or with `return_date` a round trip. */
export interface RouteSearch extends RouteQuery {
  return_date?: string;
}

export interface RouteSearchValues {
  kind: JourneyKind;
  /** Only a multi-city search reads more than the first. */
  legs: RouteFormValues[];
  returnDate: string;
}

const DEFAULT_STAY_DAYS = 2;

export function getRouteSearchValues(search: Partial<RouteSearch> = {}): RouteSearchValues {
  const leg = getRouteFormValues(search);
  const { return_date: returnDate } = search;
  return {
    kind: returnDate ? 'roundTrip' : 'oneWay',
    legs: [leg],
    returnDate:
      returnDate && returnDate >= leg.departureDate
        ? returnDate
        : addDays(leg.departureDate, DEFAULT_STAY_DAYS),
  };
}

/** The leg that starts where `previous` ends. */
export function createNextLeg(previous: RouteFormValues): RouteFormValues {
  return {
    origin: previous.destination,
    destination: { cityId: '' },
    departureDate: addDays(previous.departureDate, DEFAULT_STAY_DAYS),
  };
}

/** A date that precedes the previous leg's moves to the default stay after it, here and on screen. */
export function getLegDates(dates: string[]): string[] {
  const legDates: string[] = [];
  for (const date of dates) {
    const previousDate = legDates.at(-1) ?? date;
    legDates.push(date < previousDate ? addDays(previousDate, DEFAULT_STAY_DAYS) : date);
  }
  return legDates;
}

export function listLegQueries({ kind, legs, returnDate }: RouteSearchValues): RouteQuery[] {
  const first = getFirst(legs);
  const returnLeg = { origin: first.destination, destination: first.origin, departureDate: returnDate };
  const searchedLegs = { oneWay: [first], roundTrip: [first, returnLeg], multiCity: legs }[kind];
  const dates = getLegDates(searchedLegs.map((leg) => leg.departureDate));
  return searchedLegs.map((leg, index) =>
    buildRouteQuery({ ...leg, departureDate: dates[index] ?? leg.departureDate }),
  );
}

/** What the recent searches keep of `values`. Of a multi-city search, that is its first leg. */
export function getRouteSearch(values: RouteSearchValues): RouteSearch {
  const queries = listLegQueries(values);
  return {
    ...getFirst(queries),
    return_date: values.kind === 'roundTrip' ? queries[1]?.departure_date : undefined,
  };
}

/** Moves the dates of a recent search that have passed. */
export function renewSearchDates<Search extends RouteSearch>(search: Search): Search {
  return { ...search, ...getRouteSearch(getRouteSearchValues(search)) };
}

export function formatSearchDates(
  translator: Translator,
  { departure_date, return_date }: RouteSearch,
): string {
  if (!return_date) return translator.formatDateWithWeekday(departure_date);
  return `${translator.t('routeSearch.kinds.roundTrip')} · ${translator.formatDateRange(departure_date, return_date)}`;
}
