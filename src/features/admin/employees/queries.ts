import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import { RESOURCES_BY_TOPIC } from '@/api/query-client';
import type { EmployeeForm, EmployeeView, JoinRequestView } from '@/api/schema';
import { type PagedQuery, usePagedQuery } from '@/api/use-paged-query';

export type JoinDecision = 'confirm' | 'decline';

export function useEmployees(search: string): PagedQuery<EmployeeView> {
  return usePagedQuery(['admin', 'employees', search], (cursor) =>
    api.get('/admin/employees', { query: { search, cursor } }),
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

export function useUpdateEmployee(employeeId: string): UseMutationResult<EmployeeView, Error, EmployeeForm> {
  return useMutation({
    mutationFn: (body) =>
      api.put('/admin/employees/{employee_id}', { path: { employee_id: employeeId }, body }),
    meta: {
      invalidates: ['admin', 'colleagues', ...RESOURCES_BY_TOPIC.profile, ...RESOURCES_BY_TOPIC.approvals],
    },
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
