import type { Location } from '@/api/schema';
import type { SearchParameters } from '@/features/offers/queries';
import { getPlaceReference } from '@/features/places/place-reference';
import type { Translator } from '@/locales/use-translation';
import type { HotelQuery } from '@/navigation/routes';

/** What narrows a city's hotels: a place to be near, or part of a name. */
export interface HotelFocus {
  place?: Location;
  name?: string;
}

export function buildHotelParameters(
  query: HotelQuery,
  focus?: HotelFocus,
): SearchParameters & { type: 'hotel' } {
  return {
    type: 'hotel',
    ...query,
    ...(focus?.place && getPlaceReference(focus.place)),
    hotel_name: focus?.name,
  };
}

export function describeFocus({ t, localize }: Translator, focus?: HotelFocus): string | undefined {
  if (focus?.place) return localize(focus.place.name);
  return focus?.name && t('hotels.focus.quotedName', { name: focus.name });
}
