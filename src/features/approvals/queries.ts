import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api } from '@/api/client';
import { RESOURCES_BY_TOPIC } from '@/api/query-client';
import type {
  ApprovalDetail,
  BatchResult,
  DecisionForm,
  ForwardingForm,
  InboxFilter,
  InboxItem,
} from '@/api/schema';
import { type PagedQuery, usePagedQuery } from '@/api/use-paged-query';
import { playSuccessHaptic } from '@/lib/haptics';

import { getBookingOutcome } from './booking-outcome';

const OUTCOME_POLL_INTERVAL_MS = 5000;
export const APPROVALS_META = { invalidates: RESOURCES_BY_TOPIC.approvals };

export type DecisionMutation = UseMutationResult<ApprovalDetail, Error, DecisionForm>;

export function useApprovals(status: InboxFilter): PagedQuery<InboxItem> {
  return usePagedQuery(['approvals', 'list', status], (cursor) =>
    api.get('/approvals', { query: { status, cursor } }),
  );
}

export function useApproval(approvalId: string): UseQueryResult<ApprovalDetail> {
  return useQuery({
    queryKey: ['approvals', 'detail', approvalId],
    queryFn: () => api.get('/approvals/{approval_id}', { path: { approval_id: approvalId } }),
    // The supplier's result is an event for the traveller, not for the decider.
    refetchInterval: ({ state }) =>
      state.data && getBookingOutcome(state.data) === 'processing' ? OUTCOME_POLL_INTERVAL_MS : false,
  });
}

export function useDecideApproval(approvalId: string): DecisionMutation {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      api.post('/approvals/{approval_id}/decision', { path: { approval_id: approvalId }, body }),
    onSuccess: (approval) => {
      playSuccessHaptic();
      queryClient.setQueryData(['approvals', 'detail', approvalId], approval);
    },
    meta: APPROVALS_META,
  });
}

export function useForwardApproval(approvalId: string): UseMutationResult<void, Error, ForwardingForm> {
  return useMutation({
    mutationFn: (body) =>
      api.post('/approvals/{approval_id}/forward', { path: { approval_id: approvalId }, body }),
    meta: APPROVALS_META,
  });
}

export function useApproveBatch(): UseMutationResult<BatchResult, Error, string[]> {
  return useMutation({
    mutationFn: (approvalIds) => api.post('/approvals/batch', { body: { approval_ids: approvalIds } }),
    meta: APPROVALS_META,
  });
}
