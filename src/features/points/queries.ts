import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { PointsTransactionView, Wallet } from '@/api/schema';
import { type PagedQuery, usePagedQuery } from '@/api/use-paged-query';

export function useWallet(): UseQueryResult<Wallet> {
  return useQuery({ queryKey: ['points', 'wallet'], queryFn: () => api.get('/points') });
}

export function usePointsTransactions(): PagedQuery<PointsTransactionView> {
  return usePagedQuery(['points', 'transactions'], (cursor) =>
    api.get('/points/transactions', { query: { cursor } }),
  );
}
