import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type {
  OrderRating,
  OrderView,
  RatingDetail,
  RatingForm,
  RatingSummary,
  SupplierRatingSummary,
  TravelType,
} from '@/api/schema';
import { type PagedQuery, usePagedQuery } from '@/api/use-paged-query';

/** The key includes what `can_rate` depends on, so that a ride can be rated as soon as it ends. */
export function useOrderRating({ id, status, booking }: OrderView): UseQueryResult<OrderRating> {
  return useQuery({
    queryKey: ['support', 'rating', id, status, booking?.ride_status?.state],
    queryFn: () => api.get('/orders/{order_id}/rating', { path: { order_id: id } }),
  });
}

export function useRateOrder(orderId: string): UseMutationResult<OrderRating, Error, RatingForm> {
  return useMutation({
    mutationFn: (body) => api.put('/orders/{order_id}/rating', { path: { order_id: orderId }, body }),
    meta: { invalidates: ['support'] },
  });
}

export function useSupplierRatings(): UseQueryResult<SupplierRatingSummary[]> {
  return useQuery({
    queryKey: ['support', 'supplier-ratings'],
    queryFn: () => api.get('/admin/ratings/suppliers'),
  });
}

export function useTicketRatingSummary(): UseQueryResult<RatingSummary> {
  return useQuery({
    queryKey: ['support', 'ticket-ratings'],
    queryFn: () => api.get('/admin/ratings/tickets'),
  });
}

export function useRatings(
  supplierId: string,
  travelType: TravelType,
  requiresComment: boolean,
): PagedQuery<RatingDetail> {
  const filter = { supplier_id: supplierId, travel_type: travelType, requires_comment: requiresComment };
  return usePagedQuery(['support', 'ratings', filter], (cursor) =>
    api.get('/admin/ratings', { query: { ...filter, cursor } }),
  );
}
