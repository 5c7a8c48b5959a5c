import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { findRecord } from '@/api/api-error';
import { api } from '@/api/client';
import { mergeChanges } from '@/api/merge-changes';
import { saveAtRevision } from '@/api/save-at-revision';
import type {
  CompanyCategoryForm,
  CompanyCategoryView,
  ExchangeRateForm,
  ExchangeRateView,
} from '@/api/schema';
import { type PagedQuery, usePagedQuery } from '@/api/use-paged-query';

const SETTINGS_META = { invalidates: ['expenses'] } as const;

/** Creates a category if `category` is undefined. */
export function useSaveCategory(
  category?: CompanyCategoryView,
): UseMutationResult<CompanyCategoryView, Error, CompanyCategoryForm> {
  const [initial] = useState(category);
  return useMutation({
    async mutationFn(body) {
      if (!initial) return api.post('/admin/expense-categories', { body });
      return saveAtRevision(async (query) => {
        const current = findRecord((await api.get('/expense-options')).company_categories, initial.id);
        return api.put('/admin/expense-categories/{category_id}', {
          path: { category_id: initial.id },
          query,
          body: mergeChanges(initial, body, current),
        });
      });
    },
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
