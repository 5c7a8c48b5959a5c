import {
  keepPreviousData,
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api } from '@/api/client';
import type { Coordinates, Location, PersonalPlaces, PlaceLabel } from '@/api/schema';
import { type LocationFailure, useDevice } from '@/device/device';
import { useOtherTravellers } from '@/features/offers/booking';
import { useTranslation } from '@/locales/use-translation';

import { getPlaceReference } from './place-reference';

const PERSONAL_PLACES_KEY = ['personal-places'] as const;

interface PlaceResults {
  places: Location[];
  /** The text itself, as an approximate address. Undefined for an empty text. */
  address?: Location;
}

/** The places of `cityId` rank first, and are the whole result for an empty `text`. */
export function usePlaceSearch(text: string, cityId: string): UseQueryResult<PlaceResults> {
  return useQuery({
    queryKey: ['places', text, cityId],
    async queryFn() {
      const [places, address] = await Promise.all([
        api.get('/places', { query: { text, city_id: cityId } }),
        text ? api.get('/places/match', { query: { address: text, city_id: cityId } }) : undefined,
      ]);
      return { places, address };
    },
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
}

async function fetchPoint(coordinates: Coordinates, address?: string): Promise<Location> {
  return (await api.get('/places/nearest', { query: { ...coordinates, address } })).point;
}

export function useConfirmPin(): UseMutationResult<Location, Error, { pin: Coordinates; address: string }> {
  return useMutation({ mutationFn: ({ pin, address }) => fetchPoint(pin, address) });
}

type CurrentPlaceResult = LocationFailure | { status: 'found'; place: Location };

/** A mutation, because it can prompt for the permission and so must not be refetched. */
export function useFindCurrentPlace(): UseMutationResult<CurrentPlaceResult, Error, void> {
  const device = useDevice();
  return useMutation({
    async mutationFn(): Promise<CurrentPlaceResult> {
      const result = await device.getCurrentLocation();
      return result.status === 'found'
        ? { status: 'found', place: await fetchPoint(result.coordinates) }
        : result;
    },
  });
}

/** Undefined until loaded, and in a booking for someone else. */
export function usePersonalPlaces(): PersonalPlaces | undefined {
  const isOwnBooking = useOtherTravellers() === undefined;
  // A booked hotel's address includes its name in the request's language.
  const { language } = useTranslation();
  const { data } = useQuery({
    queryKey: [...PERSONAL_PLACES_KEY, language],
    queryFn: isOwnBooking ? () => api.get('/me/places') : skipToken,
  });
  return isOwnBooking ? data : undefined;
}

/** A null `place` deletes the saved place. */
export function useSavePlace(): UseMutationResult<
  unknown,
  Error,
  { label: PlaceLabel; place: Location | null }
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ label, place }) =>
      place
        ? api.put('/me/places/{label}', { path: { label }, body: getPlaceReference(place) })
        : api.delete('/me/places/{label}', { path: { label } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PERSONAL_PLACES_KEY }),
  });
}
