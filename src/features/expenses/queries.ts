import {
  skipToken,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api } from '@/api/client';
import { RESOURCES_BY_TOPIC } from '@/api/query-client';
import type {
  ClaimDetail,
  ClaimForm,
  ClaimOptions,
  ClaimPaymentForm,
  ClaimReturnForm,
  ClaimStatus,
  ClaimSummary,
  OrderView,
  PayoutQueue,
  PayoutStatus,
  PayoutView,
  PerDiemDay,
  TripView,
} from '@/api/schema';
import { useIdempotencyHeader } from '@/api/use-idempotency-header';
import { type Page, type PagedQuery, usePagedQuery } from '@/api/use-paged-query';
import { useCreateOnce } from '@/components/form/use-create-once';

const MAX_PAGE_SIZE = 100;
const OPTIONS_STALE_TIME_MS = 60_000;

export const EXPENSES_META = { invalidates: RESOURCES_BY_TOPIC.expenses };

/** A null `status` lists all claims. */
export function useClaims(status: ClaimStatus | null): PagedQuery<ClaimSummary> {
  return usePagedQuery(['expenses', 'list', status], (cursor) =>
    api.get('/expenses', { query: { cursor, status: status && [status] } }),
  );
}

function fetchClaim(claimId: string): Promise<ClaimDetail> {
  return api.get('/expenses/{claim_id}', { path: { claim_id: claimId } });
}

export function useClaim(claimId: string): UseQueryResult<ClaimDetail> {
  return useQuery({
    queryKey: ['expenses', 'detail', claimId],
    queryFn: () => fetchClaim(claimId),
  });
}

/**
 * Not refetched while the form is open: a save whose response was lost would remove its orders from the list,
 * and the retry would then send a different body under the same idempotency key.
 */
export function useClaimableOrders(tripId: string | null): UseQueryResult<Page<OrderView>> {
  return useQuery({
    queryKey: ['expenses', 'claimable-orders', tripId],
    queryFn: () =>
      api.get('/expenses/claimable-orders', { query: { trip_id: tripId, limit: MAX_PAGE_SIZE } }),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Not refetched, for the same reason as the orders. The days of `claimId` count as unclaimed. */
export function usePerDiemDays(
  tripId: string | null,
  claimId: string | undefined,
): UseQueryResult<PerDiemDay[]> {
  return useQuery({
    queryKey: ['expenses', 'per-diem', tripId, claimId],
    queryFn: tripId
      ? () => api.get('/expenses/per-diem', { query: { trip_id: tripId, claim_id: claimId } })
      : skipToken,
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useClaimOptions(): UseQueryResult<ClaimOptions> {
  return useQuery({
    queryKey: ['expenses', 'options'],
    queryFn: () => api.get('/expense-options'),
    // Each item of a form reads the options when it mounts.
    staleTime: OPTIONS_STALE_TIME_MS,
  });
}

/** A cancelled trip can still have costs. */
export function useClaimableTrips(): UseQueryResult<Page<TripView>> {
  return useQuery({
    queryKey: ['expenses', 'claimable-trips'],
    queryFn: () => api.get('/trips', { query: { status: ['approved', 'cancelled'], limit: MAX_PAGE_SIZE } }),
  });
}

function useClaimMutation<Variables>(
  mutationFn: UseMutationOptions<ClaimDetail, Error, Variables>['mutationFn'],
): UseMutationResult<ClaimDetail, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (claim) => queryClient.setQueryData(['expenses', 'detail', claim.id], claim),
    meta: EXPENSES_META,
  });
}

function updateClaim(claimId: string, body: ClaimForm): Promise<ClaimDetail> {
  return api.put('/expenses/{claim_id}', { path: { claim_id: claimId }, body });
}

/** Creates a claim if `claimId` is undefined. */
export function useSaveClaim(claimId: string | undefined): UseMutationResult<ClaimDetail, Error, ClaimForm> {
  const createClaim = useCreateOnce({
    create: (body: ClaimForm, header) => api.post('/expenses', { header, body }),
    fetch: fetchClaim,
    update: ({ id, status }, body) => (status === 'draft' ? updateClaim(id, body) : undefined),
  });
  return useClaimMutation<ClaimForm>((body) => (claimId ? updateClaim(claimId, body) : createClaim(body)));
}

export function useWithdrawClaim(claimId: string): UseMutationResult<ClaimDetail, Error, void> {
  return useClaimMutation<void>(() =>
    api.post('/expenses/{claim_id}/withdraw', { path: { claim_id: claimId } }),
  );
}

export function useDeleteClaim(claimId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.delete('/expenses/{claim_id}', { path: { claim_id: claimId } }),
    meta: EXPENSES_META,
  });
}

export function usePayouts(status: PayoutStatus): PagedQuery<PayoutView> {
  return usePagedQuery(['expenses', 'payouts', status], (cursor) =>
    api.get('/admin/expenses', { query: { cursor, status } }),
  );
}

export function usePayoutTotals(status: PayoutStatus): UseQueryResult<PayoutQueue> {
  return useQuery({
    queryKey: ['expenses', 'payout-totals', status],
    queryFn: () => api.get('/admin/expenses', { query: { status, limit: 1 } }),
  });
}

export function useRecordPayment(claimId: string): UseMutationResult<ClaimDetail, Error, ClaimPaymentForm> {
  const header = useIdempotencyHeader();
  return useClaimMutation<ClaimPaymentForm>((body) =>
    api.post('/admin/expenses/{claim_id}/payment', { path: { claim_id: claimId }, header, body }),
  );
}

export function useReturnClaim(claimId: string): UseMutationResult<ClaimDetail, Error, ClaimReturnForm> {
  const header = useIdempotencyHeader();
  return useClaimMutation<ClaimReturnForm>((body) =>
    api.post('/admin/expenses/{claim_id}/return', { path: { claim_id: claimId }, header, body }),
  );
}
