import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { api } from '@/api/client';
import { mergeChanges } from '@/api/merge-changes';
import { RESOURCES_BY_TOPIC } from '@/api/query-client';
import { saveAtRevision } from '@/api/save-at-revision';
import type {
  DeactivationPreview,
  EmployeeStatus,
  EmployeeView,
  JoinRequestView,
  NewEmployeeForm,
  RevisionView,
} from '@/api/schema';
import { type PagedQuery, usePagedQuery } from '@/api/use-paged-query';
import { useCreateOnce } from '@/components/form/use-create-once';

export type JoinDecision = 'confirm' | 'decline';

export const EMPLOYEE_MUTATION_META = {
  invalidates: ['admin', 'colleagues', ...RESOURCES_BY_TOPIC.profile, ...RESOURCES_BY_TOPIC.approvals],
} as const;

export function useEmployees(search: string, status?: EmployeeStatus): PagedQuery<EmployeeView> {
  return usePagedQuery(['admin', 'employees', search, status], (cursor) =>
    api.get('/admin/employees', { query: { search, status, cursor } }),
  );
}

function fetchEmployee(employeeId: string): Promise<EmployeeView> {
  return api.get('/admin/employees/{employee_id}', { path: { employee_id: employeeId } });
}

/** Not cached between visits, so that the editor never starts from stale values. */
export function useEmployee(employeeId: string): UseQueryResult<EmployeeView> {
  return useQuery({
    queryKey: ['admin', 'employee', employeeId],
    queryFn: () => fetchEmployee(employeeId),
    gcTime: 0,
  });
}

export type EmployeeValues = Required<NewEmployeeForm>;

export function createEmployeeForm(employee?: EmployeeView): EmployeeValues {
  return {
    email: employee?.email ?? '',
    name: employee?.name ?? '',
    employee_number: employee?.employee_number ?? '',
    mobile: employee?.mobile ?? '',
    role: employee?.role ?? 'traveller',
    approver_id: employee?.approver?.id ?? null,
    department: employee?.department ?? '',
    grade_id: employee?.grade?.id ?? null,
    legal_entity_id: employee?.legal_entity?.id ?? null,
    cost_centre_id: employee?.cost_centre?.id ?? null,
  };
}

/** An existing employee's address cannot change. */
function updateEmployee(
  { id }: EmployeeView,
  { email, ...body }: NewEmployeeForm,
  query?: RevisionView,
): Promise<EmployeeView> {
  return api.put('/admin/employees/{employee_id}', { path: { employee_id: id }, query, body });
}

/** Without `employee`, invites `email`. */
export function useSaveEmployee(
  employee?: EmployeeView,
): UseMutationResult<EmployeeView, Error, EmployeeValues> {
  const [initialBody] = useState(createEmployeeForm(employee));
  const createEmployee = useCreateOnce({
    create: (body: NewEmployeeForm, header) => api.post('/admin/employees', { header, body }),
    fetch: fetchEmployee,
    update: (saved, body) =>
      saved.email === body.email.trim().toLowerCase() ? updateEmployee(saved, body) : undefined,
  });
  return useMutation({
    async mutationFn(body) {
      if (!employee) return createEmployee(body);
      return saveAtRevision(async (query) => {
        const current = await fetchEmployee(employee.id);
        return updateEmployee(current, mergeChanges(initialBody, body, createEmployeeForm(current)), query);
      });
    },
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
