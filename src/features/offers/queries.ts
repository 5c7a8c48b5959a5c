import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { OfferView, operations, SearchResponse, TravelType } from '@/api/schema';

import { useBooking, useOtherTravellers } from './booking';
import type { Details } from './travel-types';

export const OFFER_STALE_TIME_MS = 5 * 60_000;

export type SearchParameters = operations['search_offers']['parameters']['query'];

export type OfferOf<Type extends TravelType> = OfferView & {
  offer: { details: Extract<Details, { type: Type }> };
};

export interface SearchResponseOf<Type extends TravelType> extends SearchResponse {
  offers: OfferOf<Type>[];
}

/** Sends no request while `parameters` is undefined. */
export function useOffers<Type extends TravelType>(
  parameters: (SearchParameters & { type: Type }) | undefined,
): UseQueryResult<SearchResponseOf<Type>> {
  const travellers = useOtherTravellers();
  const { changeOrderId, sharesRoom, itinerary } = useBooking();
  const query = parameters && {
    ...parameters,
    traveller_ids: changeOrderId ? undefined : travellers?.map(({ id }) => id),
    shares_room: sharesRoom,
    changed_order_id: changeOrderId,
    previous_offer_id: itinerary?.chosenItems.at(-1)?.offer_id,
  };
  return useQuery({
    queryKey: ['offers', query],
    // A search returns offers of the requested type only.
    queryFn: query ? () => api.get('/offers', { query }) as Promise<SearchResponseOf<Type>> : skipToken,
    staleTime: OFFER_STALE_TIME_MS,
  });
}
