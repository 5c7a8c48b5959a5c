import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import { RESOURCES_BY_TOPIC } from '@/api/query-client';
import type {
  MappingEntry,
  MappingEntryForm,
  MonthEnd,
  VoucherExportForm,
  VoucherExportView,
} from '@/api/schema';

const meta = { invalidates: RESOURCES_BY_TOPIC.expenses };

/** A null `month` gives the latest month that has ended. */
export function useMonthEnd(month: string | null): UseQueryResult<MonthEnd> {
  return useQuery({
    queryKey: ['month-end', month],
    queryFn: () => api.get('/admin/month-end', { query: { month } }),
  });
}

/** Safe to repeat: the server returns the recorded export if there is nothing new. */
export function useCreateExport(): UseMutationResult<VoucherExportView, Error, VoucherExportForm> {
  return useMutation({ mutationFn: (body) => api.post('/admin/voucher-exports', { body }), meta });
}

export function useVoidExport(exportId: string): UseMutationResult<VoucherExportView, Error, void> {
  return useMutation({
    mutationFn: () => api.post('/admin/voucher-exports/{export_id}/void', { path: { export_id: exportId } }),
    meta,
  });
}

export function useAccountMapping(): UseQueryResult<MappingEntry[]> {
  return useQuery({ queryKey: ['account-mapping'], queryFn: () => api.get('/admin/account-mapping', {}) });
}

export function useSaveMappingEntry(): UseMutationResult<MappingEntry[], Error, MappingEntryForm> {
  return useMutation({
    mutationFn: (body) => api.put('/admin/account-mapping', { body }),
    meta: { invalidates: ['account-mapping'] },
  });
}
