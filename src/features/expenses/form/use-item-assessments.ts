import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { ItemAssessment } from '@/api/schema';
import { parseYuan } from '@/lib/money';
import { useDebouncedValue } from '@/lib/use-debounced-value';

import { createItemBody, type ItemValues } from './form-values';

export type ItemAssessments = Record<string, ItemAssessment | undefined>;

/** Returns the server's amount and flags by item key. They follow the input with a short delay. */
export function useItemAssessments(tripId: string | null, items: ItemValues[]): ItemAssessments {
  // As text, the request changes identity only when its content does.
  const requestText = useDebouncedValue(
    JSON.stringify({
      itemKeys: items.map(({ itemKey }) => itemKey),
      body: { trip_id: tripId, items: items.map((item) => createItemBody({ ...item, description: '' })) },
    }),
  );
  const query = useQuery({
    queryKey: ['expenses', 'preview', requestText],
    queryFn: async (): Promise<ItemAssessments> => {
      const { itemKeys, body } = JSON.parse(requestText);
      if (itemKeys.length === 0) return {};
      const preview = await api.post('/expenses/preview', { body });
      return Object.fromEntries(preview.items.map((item, index) => [itemKeys[index], item]));
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return query.data ?? {};
}

/** Returns 0 while the amount is unknown. */
export function getItemAmountFen(item: ItemValues, assessments: ItemAssessments): number {
  const isCalculated = item.category === 'mileage' || item.foreign_amount.currency !== null;
  return parseYuan(item.amount_fen) ?? (isCalculated ? (assessments[item.itemKey]?.amount_fen ?? 0) : 0);
}
