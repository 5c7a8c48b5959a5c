import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findRecord } from '@/api/api-error';
import { api } from '@/api/client';
import type {
  CustomReport,
  ReportDefinition,
  ReportFilterOptions,
  ReportInsights,
  ReportOrder,
  ReportOverview,
  SavedReportForm,
  SavedReportView,
} from '@/api/schema';
import { type PagedQuery, usePagedQuery } from '@/api/use-paged-query';
import { useCreateOnce } from '@/components/form/use-create-once';

import type { ReportPeriod } from './definition';
import type { ReportRowQuery } from './routes';

export function useReportOverview(query: ReportPeriod): UseQueryResult<ReportOverview> {
  return useQuery({
    queryKey: ['reports', 'overview', query],
    queryFn: () => api.get('/reports/overview', { query }),
  });
}

export function useReportInsights(query: ReportPeriod): UseQueryResult<ReportInsights> {
  return useQuery({
    queryKey: ['reports', 'insights', query],
    queryFn: () => api.get('/reports/insights', { query }),
  });
}

export function useCustomReport(query: ReportDefinition): UseQueryResult<CustomReport> {
  return useQuery({
    queryKey: ['reports', 'custom', query],
    queryFn: () => api.get('/reports/custom', { query }),
  });
}

export function useReportOrders(query: ReportRowQuery): PagedQuery<ReportOrder & { id: string }> {
  return usePagedQuery(['reports', 'orders', query], async (cursor) => {
    const page = await api.get('/reports/orders', { query: { ...query, cursor } });
    return { ...page, items: page.items.map((item) => ({ ...item, id: item.order.id })) };
  });
}

export function useFilterOptions(): UseQueryResult<ReportFilterOptions> {
  return useQuery({
    queryKey: ['reports', 'filter-options'],
    queryFn: () => api.get('/reports/filter-options'),
  });
}

export function useSavedReports(): UseQueryResult<SavedReportView[]> {
  return useQuery({ queryKey: ['report-views'], queryFn: () => api.get('/reports/views') });
}

function updateSavedReport({ id }: SavedReportView, body: SavedReportForm): Promise<SavedReportView> {
  return api.put('/reports/views/{view_id}', { path: { view_id: id }, body });
}

/** Replaces `view` if the name is unchanged, and otherwise creates another view. */
export function useSaveReport(
  view: SavedReportView | undefined,
  onSuccess: (view: SavedReportView) => void,
): UseMutationResult<SavedReportView, Error, SavedReportForm> {
  const createView = useCreateOnce({
    create: (body: SavedReportForm, header) => api.post('/reports/views', { header, body }),
    fetch: async (viewId) => findRecord(await api.get('/reports/views'), viewId),
    update: updateSavedReport,
  });
  return useMutation({
    mutationFn: (body) =>
      view?.name === body.name.trim() ? updateSavedReport(view, body) : createView(body),
    onSuccess,
    meta: { invalidates: ['report-views'] },
  });
}

export function useDeleteSavedReport(viewId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.delete('/reports/views/{view_id}', { path: { view_id: viewId } }),
    meta: { invalidates: ['report-views'] },
  });
}
