import type { OfferView } from '@/api/schema';

/** In ascending order of `getKey`. The price breaks ties. */
export function sortOffers<View extends OfferView>(views: View[], getKey: (view: View) => number): View[] {
  return [...views].sort((a, b) => getKey(a) - getKey(b) || a.offer.price_fen - b.offer.price_fen);
}
