import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { ReceiptVariant } from '@/api/schema';
import { useDevice } from '@/device/device';

import { encodeDataUri } from './encode-data-uri';

const FULL_IMAGE_GC_TIME_MS = 30_000;

/** Returns a data URI. A receipt needs the bearer token and must not enter the image cache on disk. */
export function useReceiptImage(receiptId: string, variant: ReceiptVariant): UseQueryResult<string> {
  return useQuery({
    queryKey: ['receipts', receiptId, variant],
    queryFn: async () =>
      encodeDataUri(
        await api.download('/receipts/{receipt_id}', { path: { receipt_id: receiptId }, query: { variant } }),
      ),
    staleTime: Infinity,
    ...(variant === 'full' && { gcTime: FULL_IMAGE_GC_TIME_MS }),
  });
}

export function useShareReceipt(receiptId: string): UseMutationResult<void, Error, void> {
  const device = useDevice();
  return useMutation({
    mutationFn: async () =>
      device.shareFile(await api.download('/receipts/{receipt_id}', { path: { receipt_id: receiptId } })),
  });
}
