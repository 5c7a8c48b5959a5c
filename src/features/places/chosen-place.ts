import type { Coordinates, Location } from '@/api/schema';
import type { Translator } from '@/locales/use-translation';

export interface ChosenPlace {
  place: Location;
  /** The phone's position, if the user chose it. `place` is then the nearest bundled place. */
  currentCoordinates?: Coordinates;
}

/** The parameters of GET /offers that locate a pickup or the centre of a restaurant search. */
export function getSearchPoint({
  place,
  currentCoordinates,
}: ChosenPlace): Coordinates | { place_id: string } {
  return currentCoordinates ?? { place_id: place.id };
}

export function describePlace(
  { t, localize }: Translator,
  { place, currentCoordinates }: ChosenPlace,
): string {
  const name = localize(place.name);
  return currentCoordinates ? t('places.currentLocation', { place: name }) : name;
}
