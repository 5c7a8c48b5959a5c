import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api } from '@/api/client';
import type {
  BatchPaymentForm,
  ClaimSelection,
  PaymentBatchDetail,
  PaymentBatchForm,
  PaymentBatchPreview,
  PaymentBatchView,
  PaymentRowView,
} from '@/api/schema';
import { useIdempotencyHeader } from '@/api/use-idempotency-header';
import { type PagedQuery, usePagedQuery } from '@/api/use-paged-query';
import { useCreateOnce } from '@/components/form/use-create-once';

import { EXPENSES_META } from '../queries';

export function usePaymentBatches(): PagedQuery<PaymentBatchView> {
  return usePagedQuery(['expenses', 'batches'], (cursor) =>
    api.get('/admin/payment-batches', { query: { cursor } }),
  );
}

export function useBatchPreview(selection: ClaimSelection): UseQueryResult<PaymentBatchPreview> {
  return useQuery({
    queryKey: ['expenses', 'batch-preview', selection],
    queryFn: () => api.post('/admin/payment-batches/preview', { body: selection }),
    placeholderData: keepPreviousData,
  });
}

function fetchBatch(batchId: string): Promise<PaymentBatchDetail> {
  return api.get('/admin/payment-batches/{payment_batch_id}', { path: { payment_batch_id: batchId } });
}

export function usePaymentBatch(batchId: string): UseQueryResult<PaymentBatchDetail> {
  return useQuery({ queryKey: ['expenses', 'batch', batchId], queryFn: () => fetchBatch(batchId) });
}

export function usePaymentRows(batchId: string, search: string): PagedQuery<PaymentRowView> {
  return usePagedQuery(['expenses', 'batch-rows', batchId, search], (cursor) =>
    api.get('/admin/payment-batches/{payment_batch_id}/rows', {
      path: { payment_batch_id: batchId },
      query: { cursor, search },
    }),
  );
}

export function useCreateBatch(): UseMutationResult<PaymentBatchDetail, Error, PaymentBatchForm> {
  const mutationFn = useCreateOnce({
    create: (body: PaymentBatchForm, header) => api.post('/admin/payment-batches', { header, body }),
    fetch: fetchBatch,
  });
  return useMutation({ mutationFn, meta: EXPENSES_META });
}

export function useRecordBatchPayment(
  batchId: string,
): UseMutationResult<PaymentBatchDetail, Error, BatchPaymentForm> {
  const header = useIdempotencyHeader();
  const path = { payment_batch_id: batchId };
  return useMutation({
    mutationFn: (body) =>
      api.post('/admin/payment-batches/{payment_batch_id}/payment', { path, header, body }),
    meta: EXPENSES_META,
  });
}

export function useCancelBatch(batchId: string): UseMutationResult<PaymentBatchDetail, Error, void> {
  const path = { payment_batch_id: batchId };
  return useMutation({
    mutationFn: () => api.post('/admin/payment-batches/{payment_batch_id}/cancel', { path }),
    meta: EXPENSES_META,
  });
}
