import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { api } from '@/api/client';
import { mergeChanges } from '@/api/merge-changes';
import { saveAtRevision } from '@/api/save-at-revision';
import type {
  BatchTicketView,
  BillDetail,
  BillingSettings,
  BillingSettingsForm,
  BillLineView,
  BillSummary,
  InvoiceIssueForm,
  TicketBatchView,
  TrackingForm,
} from '@/api/schema';
import { type PagedQuery, usePagedQuery } from '@/api/use-paged-query';

import type { BillLineFilter } from './routes';

const BILLING_META = { invalidates: ['bills', 'finance-overview', 'account'] } as const;

export function useBills(): UseQueryResult<BillSummary[]> {
  return useQuery({ queryKey: ['bills', 'list'], queryFn: () => api.get('/bills') });
}

export function useBill(month: string): UseQueryResult<BillDetail> {
  return useQuery({
    queryKey: ['bills', 'detail', month],
    queryFn: () => api.get('/bills/{month}', { path: { month } }),
  });
}

export function useBillLines(month: string, filter: BillLineFilter = {}): PagedQuery<BillLineView> {
  return usePagedQuery(['bills', 'lines', month, filter], (cursor) =>
    api.get('/bills/{month}/lines', { path: { month }, query: { ...filter, cursor } }),
  );
}

export function useMarkInvoiceIssued(month: string): UseMutationResult<BillDetail, Error, InvoiceIssueForm> {
  return useMutation({
    mutationFn: (body) => api.put('/bills/{month}/issue', { path: { month }, body }),
    meta: BILLING_META,
  });
}

export function useBillingSettings(): UseQueryResult<BillingSettings> {
  return useQuery({
    queryKey: ['bills', 'settings'],
    queryFn: () => api.get('/admin/billing-settings'),
    // The form reads its default values once, so it must not start from a stale response.
    gcTime: 0,
  });
}

export function createSettingsForm({
  settlement_day,
  legal_name,
  credit_code,
  mailing_address,
}: BillingSettings): BillingSettingsForm {
  return { settlement_day, legal_name, credit_code, mailing_address };
}

/** The form must start from `settings`, and reset to the result of each save. */
export function useUpdateBillingSettings(
  settings: BillingSettings,
): UseMutationResult<BillingSettings, Error, BillingSettingsForm> {
  const [initial, setInitial] = useState(settings);
  return useMutation({
    mutationFn: (edited) =>
      saveAtRevision(async (query) => {
        const current = await api.get('/admin/billing-settings');
        const body = mergeChanges(createSettingsForm(initial), edited, createSettingsForm(current));
        return api.put('/admin/billing-settings', { query, body });
      }),
    onSuccess: (saved) => setInitial(saved),
    meta: BILLING_META,
  });
}

export function useTicketBatches(): PagedQuery<TicketBatchView> {
  return usePagedQuery(['bills', 'batches'], (cursor) =>
    api.get('/admin/ticket-batches', { query: { cursor } }),
  );
}

export function useTicketBatch(batchId: string): UseQueryResult<TicketBatchView> {
  return useQuery({
    queryKey: ['bills', 'batch', batchId],
    queryFn: () => api.get('/admin/ticket-batches/{batch_id}', { path: { batch_id: batchId } }),
  });
}

export function useBatchTickets(batchId: string): PagedQuery<BatchTicketView> {
  return usePagedQuery(['bills', 'batch-tickets', batchId], (cursor) =>
    api.get('/admin/ticket-batches/{batch_id}/tickets', { path: { batch_id: batchId }, query: { cursor } }),
  );
}

export function useRecordTracking(batchId: string): UseMutationResult<TicketBatchView, Error, TrackingForm> {
  return useMutation({
    mutationFn: (body) =>
      api.put('/admin/ticket-batches/{batch_id}/tracking', { path: { batch_id: batchId }, body }),
    meta: BILLING_META,
  });
}

export function useRecordReceipt(batchId: string): UseMutationResult<TicketBatchView, Error, void> {
  return useMutation({
    mutationFn: () => api.post('/admin/ticket-batches/{batch_id}/receipt', { path: { batch_id: batchId } }),
    meta: BILLING_META,
  });
}
