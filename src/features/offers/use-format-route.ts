import { useCities } from '@/features/cities/queries';
import { useTranslation } from '@/locales/use-translation';

import type { RouteQuery } from './route-query';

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
