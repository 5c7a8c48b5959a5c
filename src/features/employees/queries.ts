import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import { RESOURCES_BY_TOPIC } from '@/api/query-client';
import type {
  DeactivationPreview,
  EmployeeStatus,
  EmployeeView,
  JoinRequestView,
  NewEmployeeForm,
} from '@/api/schema';
import { useIdempotencyHeader } from '@/api/use-idempotency-header';
import { type PagedQuery, usePagedQuery } from '@/api/use-paged-query';

export type JoinDecision = 'confirm' | 'decline';

export const EMPLOYEE_MUTATION_META = {
  invalidates: ['admin', 'colleagues', ...RESOURCES_BY_TOPIC.profile, ...RESOURCES_BY_TOPIC.approvals],
} as const;

export function useEmployees(search: string, status?: EmployeeStatus): PagedQuery<EmployeeView> {
  return usePagedQuery(['admin', 'employees', search, status], (cursor) =>
    api.get('/admin/employees', { query: { search, status, cursor } }),
  );
}

/** Not cached between visits, so that the editor never starts from stale values. */
export function useEmployee(employeeId: string): UseQueryResult<EmployeeView> {
  return useQuery({
    queryKey: ['admin', 'employee', employeeId],
    queryFn: () => api.get('/admin/employees/{employee_id}', { path: { employee_id: employeeId } }),
    gcTime: 0,
  });
}

/** Without `employeeId`, invites `email`. An existing employee's address cannot change. */
export function useSaveEmployee(
  employeeId?: string,
): UseMutationResult<EmployeeView, Error, NewEmployeeForm> {
  const header = useIdempotencyHeader();
  return useMutation({
    mutationFn: ({ email, ...body }) =>
      employeeId
        ? api.put('/admin/employees/{employee_id}', { path: { employee_id: employeeId }, body })
        : api.post('/admin/employees', { header, body: { ...body, email } }),
    meta: EMPLOYEE_MUTATION_META,
  });
}

export function useResendInvitation(employeeId: string): UseMutationResult<void, Error, void> {
  const path = { employee_id: employeeId };
  return useMutation({
    mutationFn: () => api.post('/admin/employees/{employee_id}/resend-invitation', { path }),
    meta: { invalidates: ['admin'] },
  });
}

export function useDeactivationPreview(employeeId: string): UseQueryResult<DeactivationPreview> {
  const path = { employee_id: employeeId };
  return useQuery({
    queryKey: ['admin', 'deactivation-preview', employeeId],
    queryFn: () => api.get('/admin/employees/{employee_id}/deactivation-preview', { path }),
    gcTime: 0,
  });
}

export function useDeactivateEmployee(employeeId: string): UseMutationResult<EmployeeView, Error, void> {
  const path = { employee_id: employeeId };
  return useMutation({
    mutationFn: () => api.post('/admin/employees/{employee_id}/deactivate', { path }),
    meta: EMPLOYEE_MUTATION_META,
  });
}

export function useReactivateEmployee(employeeId: string): UseMutationResult<EmployeeView, Error, void> {
  const path = { employee_id: employeeId };
  return useMutation({
    mutationFn: () => api.post('/admin/employees/{employee_id}/reactivate', { path }),
    meta: EMPLOYEE_MUTATION_META,
  });
}

export function useJoinRequests(): PagedQuery<JoinRequestView> {
  return usePagedQuery(['admin', 'join-requests'], (cursor) =>
    api.get('/admin/join-requests', { query: { cursor } }),
  );
}

export function useDecideJoinRequest(requestId: string): UseMutationResult<void, Error, JoinDecision> {
  const path = { join_request_id: requestId };
  return useMutation({
    mutationFn: (decision) =>
      decision === 'confirm'
        ? api.post('/admin/join-requests/{join_request_id}/confirm', { path })
        : api.delete('/admin/join-requests/{join_request_id}', { path }),
    meta: { invalidates: ['admin', 'colleagues'] },
  });
}
