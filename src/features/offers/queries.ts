import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { OfferView, operations, SearchResponse, TravelType } from '@/api/schema';

import type { Details } from './travel-types';

const OFFER_STALE_TIME_MS = 5 * 60_000;

type SearchParameters = operations['search_offers']['parameters']['query'];

export type OfferOf<Type extends TravelType> = OfferView & {
  offer: { details: Extract<Details, { type: Type }> };
};

export interface SearchResponseOf<Type extends TravelType> extends SearchResponse {
  offers: OfferOf<Type>[];
}

export function useOffers<Type extends TravelType>(
  query: SearchParameters & { type: Type },
): UseQueryResult<SearchResponseOf<Type>> {
  return useQuery({
    queryKey: ['offers', query],
    // A search returns offers of the requested type only.
    queryFn: () => api.get('/offers', { query }) as Promise<SearchResponseOf<Type>>,
    staleTime: OFFER_STALE_TIME_MS,
  });
}
