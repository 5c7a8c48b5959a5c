import {
  type InfiniteData,
  type QueryClient,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api } from '@/api/client';
import { RESOURCES_BY_TOPIC } from '@/api/query-client';
import type {
  BudgetEstimate,
  EstimateForm,
  Home,
  TripChangeForm,
  TripDetail,
  TripForm,
  TripProposal,
  TripView,
} from '@/api/schema';
import { flattenPages, type Page } from '@/api/use-paged-query';
import { useCreateOnce } from '@/components/form/use-create-once';
import { listUpcomingTrips, useTrips } from '@/features/offers/trip-queries';

const PREFETCHED_TRIP_COUNT = 5;
const ESTIMATE_STALE_TIME_MS = 5 * 60_000;

function fetchTrip(tripId: string): Promise<TripDetail> {
  return api.get('/trips/{trip_id}', { path: { trip_id: tripId } });
}

function getTripQueryOptions(tripId: string): UseQueryOptions<TripDetail> {
  return {
    queryKey: ['trips', 'detail', tripId],
    queryFn: () => fetchTrip(tripId),
  };
}

export function useTrip(tripId: string): UseQueryResult<TripDetail> {
  return useQuery(getTripQueryOptions(tripId));
}

/** Keeps the itineraries of the next approved trips current in the offline cache, opened or not. */
export function usePrefetchItineraries(): void {
  const nextTrips = listUpcomingTrips(useTrips(null).data ?? []).slice(0, PREFETCHED_TRIP_COUNT);
  useQueries({
    queries: nextTrips.map((trip) => ({ ...getTripQueryOptions(trip.id), notifyOnChangeProps: [] })),
  });
}

/** Returns the newest copy of a trip in the cached lists and Home, with the time at which it was fetched. */
export function findCachedTrip(
  queryClient: QueryClient,
  tripId: string,
): { trip: TripView; updatedAt: number } | undefined {
  const lists = queryClient
    .getQueriesData<InfiniteData<Page<TripView>>>({ queryKey: ['trips', 'list'] })
    .map(([queryKey, data]) => ({ queryKey, trips: data && flattenPages(data) }));
  const home = {
    queryKey: ['home'] as const,
    trips: queryClient.getQueryData<Home>(['home'])?.upcoming_trips,
  };
  return [...lists, home]
    .flatMap(({ queryKey, trips }) => {
      const trip = trips?.find(({ id }) => id === tripId);
      return trip ? [{ trip, updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0 }] : [];
    })
    .sort((a, b) => b.updatedAt - a.updatedAt)[0];
}

function useTripMutation<Variables>(
  mutationFn: UseMutationOptions<TripDetail, Error, Variables>['mutationFn'],
): UseMutationResult<TripDetail, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (trip) => queryClient.setQueryData(['trips', 'detail', trip.id], trip),
    meta: { invalidates: [...RESOURCES_BY_TOPIC.trips, 'approvals'] },
  });
}

function updateTrip(tripId: string, body: TripForm): Promise<TripDetail> {
  return api.put('/trips/{trip_id}', { path: { trip_id: tripId }, body });
}

/** Creates a trip if `tripId` is undefined. */
export function useSaveTrip(tripId: string | undefined): UseMutationResult<TripDetail, Error, TripForm> {
  const createTrip = useCreateOnce({
    create: (body: TripForm, header) => api.post('/trips', { header, body }),
    fetch: fetchTrip,
    update: ({ id, status }, body) => (status === 'draft' ? updateTrip(id, body) : undefined),
  });
  return useTripMutation<TripForm>((body) => (tripId ? updateTrip(tripId, body) : createTrip(body)));
}

export function useCancelTrip(tripId: string): UseMutationResult<TripDetail, Error, void> {
  return useTripMutation<void>(() => api.post('/trips/{trip_id}/cancel', { path: { trip_id: tripId } }));
}

export function useChangeTrip(tripId: string): UseMutationResult<TripDetail, Error, TripChangeForm> {
  return useTripMutation<TripChangeForm>((body) =>
    api.put('/trips/{trip_id}/change', { path: { trip_id: tripId }, body }),
  );
}

export function useWithdrawTripChange(tripId: string): UseMutationResult<TripDetail, Error, void> {
  return useTripMutation<void>(() => api.delete('/trips/{trip_id}/change', { path: { trip_id: tripId } }));
}

/** Sends no request until `body` has a route. */
export function useBudgetEstimate(body: EstimateForm): UseQueryResult<BudgetEstimate> {
  return useQuery({
    queryKey: ['offers', 'estimate', body],
    queryFn: () => api.post('/trips/estimate', { body }),
    enabled: body.origin_city_id !== '' && body.destination_city_ids.length > 0,
    staleTime: ESTIMATE_STALE_TIME_MS,
  });
}

/** Each visit searches anew. A refetch during the visit would discard the user's swaps. */
export function useTripProposal(tripId: string): UseQueryResult<TripProposal> {
  return useQuery({
    queryKey: ['offers', 'proposal', tripId],
    queryFn: () => api.get('/trips/{trip_id}/proposal', { path: { trip_id: tripId } }),
    staleTime: Infinity,
    gcTime: 0,
  });
}
