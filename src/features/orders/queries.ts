import {
  type QueryClient,
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getErrorBody } from '@/api/api-error';
import { api } from '@/api/client';
import { RESOURCES_BY_TOPIC } from '@/api/query-client';
import type {
  AlternativeQuote,
  ChangeConflict,
  ChangeForm,
  ChangeQuoteView,
  OrderDetail,
  RefundConflict,
  RefundForm,
  RefundQuoteView,
} from '@/api/schema';
import { useIdempotencyHeader } from '@/api/use-idempotency-header';
import { useProfile } from '@/session/profile-context';

import { isRideActive } from './ride-state';

export const ORDER_POLL_INTERVAL_MS = 15_000;

/** An active ride updates even without the event stream. Only its traveller receives an order's events. */
function needsPolling(order: OrderDetail, userId: string): boolean {
  return isRideActive(order) || (order.status === 'processing' && order.traveller.id !== userId);
}

export const ORDER_MUTATION_META = { invalidates: [...RESOURCES_BY_TOPIC.orders, 'approvals'] } as const;

/** A quote is a POST. It is fetched once for each view of it, and again only by `refetch`. */
const QUOTE_OPTIONS = {
  staleTime: Infinity,
  gcTime: 0,
  refetchOnWindowFocus: false,
  refetchOnReconnect: false,
} as const;

const getOrderKey = (orderId: string): QueryKey => ['orders', 'detail', orderId];
const getRefundQuoteKey = (orderId: string): QueryKey => ['quotes', 'refund', orderId];
const getChangeQuoteKey = (orderId: string, offerId: string): QueryKey => [
  'quotes',
  'change',
  orderId,
  offerId,
];

export function cacheOrder(queryClient: QueryClient, order: OrderDetail): void {
  queryClient.setQueryData(getOrderKey(order.id), order);
}

export function useOrder(orderId: string): UseQueryResult<OrderDetail> {
  const userId = useProfile().id;
  return useQuery({
    queryKey: getOrderKey(orderId),
    queryFn: () => api.get('/orders/{order_id}', { path: { order_id: orderId } }),
    refetchInterval: ({ state }) =>
      state.data && needsPolling(state.data, userId) ? ORDER_POLL_INTERVAL_MS : false,
  });
}

export function useWithdrawOrder(orderId: string): UseMutationResult<OrderDetail, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post('/orders/{order_id}/withdraw', { path: { order_id: orderId } }),
    onSuccess: (order) => cacheOrder(queryClient, order),
    meta: ORDER_MUTATION_META,
  });
}

/**
 * Cancels a train waitlist, or a ride without a driver. A `waitlist_confirmed` error sets the data of
 * `useRefundQuote`. After success, `is_cancelling_waitlist` means that the supplier has not answered.
 */
export function useCancelWaitlist(orderId: string): UseMutationResult<OrderDetail, Error, void> {
  const queryClient = useQueryClient();
  const header = useIdempotencyHeader();
  return useMutation({
    mutationFn: () => api.post('/orders/{order_id}/cancel-waitlist', { path: { order_id: orderId }, header }),
    onSuccess: (order) => cacheOrder(queryClient, order),
    onError(error) {
      const quote = getErrorBody<RefundConflict>(error, 'waitlist_confirmed')?.quote;
      if (quote) queryClient.setQueryData(getRefundQuoteKey(orderId), quote);
    },
    meta: ORDER_MUTATION_META,
  });
}

export function useRefundQuote(orderId: string, isEnabled = true): UseQueryResult<RefundQuoteView> {
  return useQuery({
    enabled: isEnabled,
    queryKey: getRefundQuoteKey(orderId),
    queryFn: () => api.post('/orders/{order_id}/refund-quote', { path: { order_id: orderId } }),
    ...QUOTE_OPTIONS,
  });
}

/**
 * A `quote_expired` error replaces the data of `useRefundQuote` with the fresh quote. Success means that the
 * request was accepted: the result's `amendment.status` is `completed`, `processing` or `failed`.
 */
export function useRefundOrder(orderId: string): UseMutationResult<OrderDetail, Error, RefundForm> {
  const queryClient = useQueryClient();
  const header = useIdempotencyHeader();
  return useMutation({
    mutationFn: (body) =>
      api.post('/orders/{order_id}/refund', { path: { order_id: orderId }, header, body }),
    onSuccess: (order) => cacheOrder(queryClient, order),
    onError(error) {
      const quote = getErrorBody<RefundConflict>(error, 'quote_expired')?.quote;
      if (quote) queryClient.setQueryData(getRefundQuoteKey(orderId), quote);
    },
    meta: ORDER_MUTATION_META,
  });
}

export function useChangeQuote(orderId: string, offerId: string): UseQueryResult<ChangeQuoteView> {
  return useQuery({
    queryKey: getChangeQuoteKey(orderId, offerId),
    queryFn: () =>
      api.post('/orders/{order_id}/change-quote', {
        path: { order_id: orderId },
        body: { offer_id: offerId },
      }),
    ...QUOTE_OPTIONS,
  });
}

/** A `quote_expired` error replaces the data of `useChangeQuote` with the fresh quote. */
export function useChangeOrder(
  orderId: string,
  offerId: string,
): UseMutationResult<OrderDetail, Error, ChangeForm> {
  const queryClient = useQueryClient();
  const header = useIdempotencyHeader();
  return useMutation({
    mutationFn: (body) =>
      api.post('/orders/{order_id}/change', { path: { order_id: orderId }, header, body }),
    onSuccess: (order) => cacheOrder(queryClient, order),
    async onError(error) {
      const queryKey = getChangeQuoteKey(orderId, offerId);
      const quote = getErrorBody<ChangeConflict>(error, 'quote_expired')?.quote;
      if (quote) queryClient.setQueryData(queryKey, quote);
      // The policy or the budget changed after the quote, whose verdict lacks the new violation.
      if (getErrorBody(error, 'reason_required')) await queryClient.invalidateQueries({ queryKey });
    },
    meta: ORDER_MUTATION_META,
  });
}

export function useQuoteAlternative(orderId: string): UseMutationResult<AlternativeQuote, Error, void> {
  return useMutation({
    mutationFn: () => api.post('/orders/{order_id}/alternative-quote', { path: { order_id: orderId } }),
  });
}
