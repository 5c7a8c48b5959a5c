import type { Location, PlaceReference } from '@/api/schema';

/** The fields by which the API finds `place` again. */
export function getPlaceReference({
  id,
  kind,
  address,
  coordinates,
  is_approximate,
}: Location): PlaceReference {
  if (kind !== 'address') return { place_id: id };
  return is_approximate ? { place_id: id, address } : { ...coordinates, address };
}

/** Unlike a place's `id`, this distinguishes the addresses of one district. */
export function getPlaceKey(place: Location): string {
  return JSON.stringify(getPlaceReference(place));
}
