import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api } from '@/api/client';
import { RESOURCES_BY_TOPIC } from '@/api/query-client';
import type { ApprovalKind, ApprovalStep, ChainForm, ChainPreviewForm, ChainView } from '@/api/schema';

export function useChains(): UseQueryResult<ChainView[]> {
  return useQuery({
    queryKey: ['admin', 'approval-chains'],
    queryFn: () => api.get('/admin/approval-chains'),
  });
}

export function useUpdateChain(kind: ApprovalKind): UseMutationResult<ChainView, Error, ChainForm> {
  return useMutation({
    mutationFn: (body) => api.put('/admin/approval-chains/{kind}', { path: { kind }, body }),
    meta: { invalidates: RESOURCES_BY_TOPIC.policy },
  });
}

/** The request is a POST, but writes nothing. */
export function useChainPreview(body: ChainPreviewForm): UseQueryResult<ApprovalStep[]> {
  return useQuery({
    queryKey: ['admin', 'approval-chains', 'preview', body],
    queryFn: () => api.post('/admin/approval-chains/preview', { body }),
    placeholderData: keepPreviousData,
  });
}
