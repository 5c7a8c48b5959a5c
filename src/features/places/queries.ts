import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api } from '@/api/client';
import type { Location } from '@/api/schema';
import { type LocationFailure, useDevice } from '@/device/device';

import type { ChosenPlace } from './chosen-place';

/** The places of `cityId` rank first, and are the whole result for an empty `text`. */
export function usePlaces(text: string, cityId: string | undefined): UseQueryResult<Location[]> {
  return useQuery({
    queryKey: ['places', text, cityId],
    queryFn: () => api.get('/places', { query: { text, city_id: cityId } }),
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
}

type CurrentPlaceResult = LocationFailure | { status: 'found'; choice: ChosenPlace };

/** A mutation, because it can prompt for the permission and so must run only on a press. */
export function useFindCurrentPlace(): UseMutationResult<CurrentPlaceResult, Error, void> {
  const device = useDevice();
  return useMutation({
    async mutationFn(): Promise<CurrentPlaceResult> {
      const result = await device.getCurrentLocation();
      if (result.status !== 'found') return result;
      const { place } = await api.get('/places/nearest', { query: result.coordinates });
      return { status: 'found', choice: { place, currentCoordinates: result.coordinates } };
    },
  });
}
