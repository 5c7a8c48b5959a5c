import type { Location, PlaceLabel, TravelType } from '@/api/schema';
import type { IconName } from '@/components/icon';
import { createRecentStore } from '@/session/create-recent-store';

import { getPlaceKey } from './place-reference';
import { usePersonalPlaces } from './queries';

const MAX_RECENT_PLACE_COUNT = 5;
const FALLBACK_CITY_ID = 'shanghai';

export const PLACE_LABELS: PlaceLabel[] = ['home', 'office'];
export const LABEL_ICONS: Record<PlaceLabel, IconName> = { home: 'home', office: 'work' };

export const recentPlaces = createRecentStore<Location>('recent-places', MAX_RECENT_PLACE_COUNT, getPlaceKey);

export function getPlaceIcon({ kind }: Location, orderType?: TravelType): IconName {
  if (orderType === 'hotel') return 'hotel';
  return ({ airport: 'flight', station: 'train', district: 'location-city', address: 'place' } as const)[
    kind
  ];
}

/** The city where the user probably is, for a search that has no place yet. */
export function useLikelyCityId(): string {
  const personal = usePersonalPlaces();
  const [recentPlace] = recentPlaces.useItems();
  const currentHotel = personal?.booked.find((place) => place.is_current)?.location;
  return (currentHotel ?? recentPlace ?? personal?.office ?? personal?.home)?.city.id ?? FALLBACK_CITY_ID;
}
