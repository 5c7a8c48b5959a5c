import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { BookableTravellers, GuestChanges, GuestForm, GuestView, Person } from '@/api/schema';
import { useCreateOnce } from '@/components/form/use-create-once';

const MUTATION_META = { invalidates: ['travellers', 'checkout'] } as const;

export function useBookableTravellers(): UseQueryResult<BookableTravellers> {
  return useQuery({ queryKey: ['travellers', 'bookable'], queryFn: () => api.get('/travellers') });
}

function updateGuest(guestId: string, body: GuestChanges): Promise<GuestView> {
  return api.patch('/guests/{guest_id}', { path: { guest_id: guestId }, body });
}

export function useCreateGuest(): UseMutationResult<GuestView, Error, GuestForm> {
  return useMutation({
    mutationFn: useCreateOnce({
      create: (body: GuestForm, header) => api.post('/guests', { header, body }),
      // A change without fields returns the guest as stored.
      fetch: (guestId) => updateGuest(guestId, {}),
      update: (saved, body) => updateGuest(saved.id, body),
    }),
    meta: MUTATION_META,
  });
}

export function useUpdateGuest(): UseMutationResult<GuestView, Error, GuestChanges & { id: string }> {
  return useMutation({ mutationFn: ({ id, ...body }) => updateGuest(id, body), meta: MUTATION_META });
}

export function useRemoveGuest(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (guestId) => api.delete('/guests/{guest_id}', { path: { guest_id: guestId } }),
    meta: MUTATION_META,
  });
}

export function useArrangers(employeeId: string): UseQueryResult<Person[]> {
  return useQuery({
    queryKey: ['travellers', 'arrangers', employeeId],
    queryFn: () => api.get('/employees/{employee_id}/arrangers', { path: { employee_id: employeeId } }),
  });
}

export function useSetArranger(
  employeeId: string,
): UseMutationResult<unknown, Error, { arrangerId: string; isGranted: boolean }> {
  return useMutation({
    mutationFn({ arrangerId, isGranted }) {
      const options = { path: { employee_id: employeeId, arranger_id: arrangerId } };
      const path = '/employees/{employee_id}/arrangers/{arranger_id}';
      return isGranted ? api.put(path, options) : api.delete(path, options);
    },
    meta: MUTATION_META,
  });
}
