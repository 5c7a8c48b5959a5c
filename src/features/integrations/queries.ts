import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api } from '@/api/client';
import { mergeChanges } from '@/api/merge-changes';
import { RESOURCES_BY_TOPIC } from '@/api/query-client';
import { saveAtRevision } from '@/api/save-at-revision';
import type {
  DeliveryStatus,
  DeliveryView,
  IntegrationCatalog,
  IntegrationForm,
  IntegrationSystem,
  IntegrationView,
} from '@/api/schema';
import { useIdempotencyHeader } from '@/api/use-idempotency-header';
import { type PagedQuery, usePagedQuery } from '@/api/use-paged-query';

const CATALOG_KEY = ['integrations', 'catalog'] as const;
const INTEGRATION_META = { invalidates: RESOURCES_BY_TOPIC.integrations };

export function useIntegrationCatalog(): UseQueryResult<IntegrationCatalog> {
  return useQuery({ queryKey: CATALOG_KEY, queryFn: () => api.get('/admin/integrations') });
}

/** Returns null if `system` is not connected. */
export function findIntegration(
  catalog: IntegrationCatalog,
  system: IntegrationSystem,
): IntegrationView | null {
  return catalog.systems.find((view) => view.system === system)?.integration ?? null;
}

function createIntegrationForm({ format, events, language }: IntegrationView): IntegrationForm {
  return { format, events, language };
}

/** The form must start from `initial`. */
export function useSaveIntegration(
  system: IntegrationSystem,
  initial: IntegrationView | null,
): UseMutationResult<IntegrationCatalog, Error, IntegrationForm> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (edited) =>
      saveAtRevision(async (query) => {
        const current = initial && findIntegration(await api.get('/admin/integrations'), system);
        const body = current
          ? mergeChanges(createIntegrationForm(initial), edited, createIntegrationForm(current))
          : edited;
        return api.put('/admin/integrations/{system}', { path: { system }, query, body });
      }),
    onSuccess: (catalog) => void queryClient.setQueryData(CATALOG_KEY, catalog),
    meta: INTEGRATION_META,
  });
}

export function useDeleteIntegration(system: IntegrationSystem): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.delete('/admin/integrations/{system}', { path: { system } }),
    meta: INTEGRATION_META,
  });
}

export function useDeliveries(system: IntegrationSystem, status?: DeliveryStatus): PagedQuery<DeliveryView> {
  return usePagedQuery(['integrations', 'deliveries', system, status], (cursor) =>
    api.get('/admin/integrations/{system}/deliveries', { path: { system }, query: { status, cursor } }),
  );
}

export function useSendTest(system: IntegrationSystem): UseMutationResult<DeliveryView, Error, void> {
  const header = useIdempotencyHeader();
  return useMutation({
    mutationFn: () => api.post('/admin/integrations/{system}/test', { path: { system }, header }),
    meta: INTEGRATION_META,
  });
}

export function useRedeliverEvent(deliveryId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () =>
      api.post('/admin/webhook-deliveries/{delivery_id}/redeliver', { path: { delivery_id: deliveryId } }),
    meta: INTEGRATION_META,
  });
}

export function useResolveFailures(
  system: IntegrationSystem,
  action: 'redeliver' | 'dismiss',
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.post(`/admin/integrations/{system}/failures/${action}`, { path: { system } }),
    meta: INTEGRATION_META,
  });
}
