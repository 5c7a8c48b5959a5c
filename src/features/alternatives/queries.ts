import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { AlternativeQuote } from '@/api/schema';

export function useQuoteAlternative(orderId: string): UseMutationResult<AlternativeQuote, Error, void> {
  return useMutation({
    mutationFn: () => api.post('/orders/{order_id}/alternative-quote', { path: { order_id: orderId } }),
  });
}
