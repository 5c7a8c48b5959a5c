import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { BankAccountForm, OwnBankAccount } from '@/api/schema';

import { EXPENSES_META } from '../queries';

export function useBankAccount(): UseQueryResult<OwnBankAccount> {
  return useQuery({ queryKey: ['expenses', 'bank-account'], queryFn: () => api.get('/me/bank-account') });
}

export function useSaveBankAccount(): UseMutationResult<OwnBankAccount, Error, BankAccountForm> {
  return useMutation({
    mutationFn: (body) => api.put('/me/bank-account', { body }),
    meta: EXPENSES_META,
  });
}
