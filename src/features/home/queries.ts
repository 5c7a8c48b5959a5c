import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { DisruptionView, Home, Replacements } from '@/api/schema';
import { ORDER_POLL_INTERVAL_MS } from '@/features/orders/queries';

const REPLACEMENT_STALE_TIME_MS = 5 * 60_000;

export function useHome(): UseQueryResult<Home> {
  return useQuery({
    queryKey: ['home'],
    queryFn: () => api.get('/home'),
    // A live ride updates even without the event stream.
    refetchInterval: ({ state }) => (state.data?.live_ride ? ORDER_POLL_INTERVAL_MS : false),
  });
}

/** A longer delay gives a new key, because it rules out more departures. */
export function useReplacements({ order, delayed_order }: DisruptionView): UseQueryResult<Replacements> {
  return useQuery({
    queryKey: ['offers', 'replacements', order.id, delayed_order?.booking?.flight_status?.delay_minutes],
    queryFn: () => api.get('/orders/{order_id}/replacements', { path: { order_id: order.id } }),
    staleTime: REPLACEMENT_STALE_TIME_MS,
  });
}

export function useDismissDisruption(orderId: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.post('/orders/{order_id}/dismiss-disruption', { path: { order_id: orderId } }),
    meta: { invalidates: ['home'] },
  });
}
