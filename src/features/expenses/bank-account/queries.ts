import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import { RESOURCES_BY_TOPIC } from '@/api/query-client';
import type { BankAccountForm, OwnBankAccount } from '@/api/schema';

export function useBankAccount(): UseQueryResult<OwnBankAccount> {
  return useQuery({ queryKey: ['expenses', 'bank-account'], queryFn: () => api.get('/me/bank-account', {}) });
}

export function useSaveBankAccount(): UseMutationResult<OwnBankAccount, Error, BankAccountForm> {
  return useMutation({
    mutationFn: (body) => api.put('/me/bank-account', { body }),
    meta: { invalidates: RESOURCES_BY_TOPIC.expenses },
  });
}
