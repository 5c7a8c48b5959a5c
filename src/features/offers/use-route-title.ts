import { useCity } from '@/features/cities/queries';
import { useTranslation } from '@/locales/use-translation';
import type { FlightQuery } from '@/navigation/routes';

export type Route = Pick<FlightQuery, 'origin_city_id' | 'destination_city_id'>;

/** "Beijing → Shanghai". Undefined until the cities have loaded. */
export function useRouteTitle(route: Route): string | undefined {
  const { localize } = useTranslation();
  const [origin, destination] = [useCity(route.origin_city_id), useCity(route.destination_city_id)];
  return origin && destination && `${localize(origin.name)} → ${localize(destination.name)}`;
}
