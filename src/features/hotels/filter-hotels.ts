import type { Hotel, Room, SearchResponse } from '@/api/schema';
import { groupOffers, matchesSelection, sortOffers } from '@/features/offers/filter-values';
import type { Flag } from '@/features/offers/flag-chips';
import type { OfferOf } from '@/features/offers/queries';
import { getFirst } from '@/lib/lists';

import { getCancellationTerms } from './cancellation-terms';

export type HotelOffer = OfferOf<'hotel'>;

export const HOTEL_SORTS = ['price', 'distance', 'rating', 'stars'] as const;
export const HOTEL_KINDS = ['chain', 'independent'] as const;

type HotelDistances = SearchResponse['distance_metres_by_hotel_id'];
export type HotelSort = (typeof HOTEL_SORTS)[number];
type HotelKind = (typeof HOTEL_KINDS)[number];

export type HotelFilters = {
  isInPolicy: boolean;
  hasBreakfast: boolean;
  hasFreeCancellation: boolean;
  districtIds: string[];
  starCounts: number[];
  kinds: HotelKind[];
};

export const EMPTY_HOTEL_FILTERS: HotelFilters = {
  isInPolicy: false,
  hasBreakfast: false,
  hasFreeCancellation: false,
  districtIds: [],
  starCounts: [],
  kinds: [],
};

export const HOTEL_FLAGS: Flag<HotelFilters>[] = [
  { name: 'isInPolicy', labelKey: 'offers.inPolicyOnly' },
  { name: 'hasBreakfast', labelKey: 'hotels.breakfast' },
  { name: 'hasFreeCancellation', labelKey: 'hotels.benefits.freeCancellation' },
];

export interface RoomRates {
  room: Room;
  views: HotelOffer[];
}

const SORT_KEYS: Record<HotelSort, (view: HotelOffer, distances: HotelDistances) => number> = {
  price: ({ offer }) => offer.price_fen,
  distance: ({ offer }, distances) => distances[offer.details.hotel.id] ?? Infinity,
  rating: ({ offer }) => -offer.details.hotel.guest_rating,
  stars: ({ offer }) => -offer.details.hotel.star_count,
};

function getHotelKind(hotel: Hotel): HotelKind {
  return hotel.chain ? 'chain' : 'independent';
}

function matchesFilters({ verdict, offer }: HotelOffer, filters: HotelFilters): boolean {
  const { details } = offer;
  return (
    (!filters.isInPolicy || verdict.in_policy) &&
    (!filters.hasBreakfast || details.has_breakfast) &&
    (!filters.hasFreeCancellation || getCancellationTerms(offer, Date.now()).kind === 'free') &&
    matchesSelection(filters.districtIds, details.hotel.district.id) &&
    matchesSelection(filters.starCounts, details.hotel.star_count) &&
    matchesSelection(filters.kinds, getHotelKind(details.hotel))
  );
}

/** Returns each hotel's cheapest offer that matches `filters`. A hotel's offers must be in ascending order of price. */
export function listCheapestOffers(views: HotelOffer[], filters: HotelFilters): HotelOffer[] {
  const viewsByHotelId = new Map<string, HotelOffer>();
  for (const view of views) {
    const hotelId = view.offer.details.hotel.id;
    if (!viewsByHotelId.has(hotelId) && matchesFilters(view, filters)) viewsByHotelId.set(hotelId, view);
  }
  return [...viewsByHotelId.values()];
}

export function sortHotels(
  views: HotelOffer[],
  sort: HotelSort,
  distances: HotelDistances = {},
): HotelOffer[] {
  return sortOffers(views, (view) => SORT_KEYS[sort](view, distances));
}

/** Groups the offers of `hotelId` by room. Rooms and rates keep the order of `views`. */
export function groupRatesByRoom(views: HotelOffer[], hotelId: string): RoomRates[] {
  const hotelViews = views.filter(({ offer }) => offer.details.hotel.id === hotelId);
  return groupOffers(hotelViews, ({ offer }) => offer.details.room.id).map((group) => ({
    room: getFirst(group.views).offer.details.room,
    views: group.views,
  }));
}
