import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type {
  CompanyCategoryForm,
  CompanyCategoryView,
  ExchangeRateForm,
  ExchangeRateView,
} from '@/api/schema';
import { type PagedQuery, usePagedQuery } from '@/api/use-paged-query';

const SETTINGS_META = { invalidates: ['expenses'] } as const;

/** Creates a category if `categoryId` is undefined. An omitted field keeps its value. */
export function useSaveCategory(
  categoryId: string | undefined,
): UseMutationResult<CompanyCategoryView, Error, CompanyCategoryForm> {
  return useMutation({
    mutationFn: (body) =>
      categoryId
        ? api.put('/admin/expense-categories/{category_id}', { path: { category_id: categoryId }, body })
        : api.post('/admin/expense-categories', { body }),
    meta: SETTINGS_META,
  });
}

export function useExchangeRates(): PagedQuery<ExchangeRateView> {
  return usePagedQuery(['expenses', 'exchange-rates'], (cursor) =>
    api.get('/admin/exchange-rates', { query: { cursor } }),
  );
}

export function useSaveExchangeRate(): UseMutationResult<ExchangeRateView, Error, ExchangeRateForm> {
  return useMutation({
    mutationFn: (body) => api.put('/admin/exchange-rates', { body }),
    meta: SETTINGS_META,
  });
}

export function useDeleteExchangeRate(rateId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.delete('/admin/exchange-rates/{rate_id}', { path: { rate_id: rateId } }),
    meta: SETTINGS_META,
  });
}
