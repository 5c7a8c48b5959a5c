import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { Account, CodeForm, JoinForm, NewCompanyForm, VerificationForm } from '@/api/schema';
import { endSession, startSession } from '@/session/session';

const JOIN_POLL_INTERVAL_MS = 10_000;

export function useAccount(): UseQueryResult<Account> {
  return useQuery({
    queryKey: ['account'],
    queryFn: () => api.get('/me'),
    // There is no event stream before an admin has confirmed the join.
    refetchInterval: (query) => (query.state.data?.requested_company_name ? JOIN_POLL_INTERVAL_MS : false),
  });
}

export function useRequestCode(): UseMutationResult<void, Error, CodeForm> {
  return useMutation({ mutationFn: (body) => api.post('/auth/code', { body }) });
}

export function useVerifyCode(): UseMutationResult<void, Error, VerificationForm> {
  return useMutation({ mutationFn: async (body) => startSession(await api.post('/auth/verify', { body })) });
}

/** Ends the session before the server answers, so that nothing is refetched with the revoked token. */
export function useSignOut(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => Promise.allSettled([api.post('/auth/sign-out'), endSession('signedOut')]),
  });
}

export function useCreateCompany(): UseMutationResult<void, Error, NewCompanyForm> {
  return useMutation({
    mutationFn: (body) => api.post('/companies', { body }),
    meta: { invalidates: ['account'] },
  });
}

export function useJoinCompany(): UseMutationResult<void, Error, JoinForm> {
  return useMutation({
    mutationFn: (body) => api.post('/companies/join', { body }),
    meta: { invalidates: ['account'] },
  });
}

export function useAcceptInvitation(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (invitationId) =>
      api.post('/me/invitations/{invitation_id}/accept', { path: { invitation_id: invitationId } }),
    meta: { invalidates: ['account'] },
  });
}

export function useWithdrawJoinRequest(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => api.delete('/companies/join'), meta: { invalidates: ['account'] } });
}
