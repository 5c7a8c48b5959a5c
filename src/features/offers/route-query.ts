/** What flight and train searches share: two endpoints and a date. */
import { useCities } from '@/features/cities/queries';
import { useTranslation } from '@/locales/use-translation';
import type { TrainQuery, TripPrefill } from '@/navigation/routes';

import { getInitialDate } from './search-dates';

/** A flight's query has no stations. */
export type RouteQuery = TrainQuery;

/** `cityId` is empty until the user chooses. Without `stationId`, the whole city is searched. */
export interface RouteEndpoint {
  cityId: string;
  stationId?: string;
}

export interface RouteFormValues {
  origin: RouteEndpoint;
  destination: RouteEndpoint;
  departureDate: string;
}

export function getRouteFormValues(query: Partial<RouteQuery> = {}): RouteFormValues {
  return {
    origin: { cityId: query.origin_city_id ?? '', stationId: query.origin_station_id },
    destination: { cityId: query.destination_city_id ?? '', stationId: query.destination_station_id },
    departureDate: getInitialDate(query.departure_date),
  };
}

export function buildRouteQuery({ origin, destination, departureDate }: RouteFormValues): RouteQuery {
  return {
    origin_city_id: origin.cityId,
    origin_station_id: origin.stationId,
    destination_city_id: destination.cityId,
    destination_station_id: destination.stationId,
    departure_date: departureDate,
  };
}

export function listRouteCityIds(query: RouteQuery): string[] {
  return [query.origin_city_id, query.destination_city_id];
}

export function getRouteTripPrefill(query: RouteQuery): TripPrefill {
  return {
    origin_city_id: query.origin_city_id,
    destination_city_ids: [query.destination_city_id],
    start_date: query.departure_date,
    end_date: query.departure_date,
  };
}

/** Returns a formatter that gives "Beijing South → Shanghai", or undefined until the cities have loaded. */
export function useFormatRoute(): (query: RouteQuery) => string | undefined {
  const { localize } = useTranslation();
  const cities = useCities().data;

  function getEndpointName(cityId: string, stationId: string | undefined): string | undefined {
    const city = cities?.find(({ id }) => id === cityId);
    return city && localize((city.stations.find(({ id }) => id === stationId) ?? city).name);
  }

  return (query) => {
    const origin = getEndpointName(query.origin_city_id, query.origin_station_id);
    const destination = getEndpointName(query.destination_city_id, query.destination_station_id);
    return origin && destination && `${origin} → ${destination}`;
  };
}
