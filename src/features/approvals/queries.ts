import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api } from '@/api/client';
import { RESOURCES_BY_TOPIC } from '@/api/query-client';
import type { ApprovalDetail, ApprovalView, DecisionForm, InboxFilter } from '@/api/schema';
import { type PagedQuery, usePagedQuery } from '@/api/use-paged-query';
import { playSuccessHaptic } from '@/lib/haptics';

import { getBookingOutcome } from './booking-outcome';

const OUTCOME_POLL_INTERVAL_MS = 5000;

export type DecisionMutation = UseMutationResult<ApprovalDetail, Error, DecisionForm>;

export function useApprovals(status: InboxFilter): PagedQuery<ApprovalView> {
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
    meta: { invalidates: RESOURCES_BY_TOPIC.approvals },
  });
}
