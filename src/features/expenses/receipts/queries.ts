import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { InboxReceipt, ReceiptView } from '@/api/schema';
import { useExclusiveMutation } from '@/api/use-exclusive-mutation';
import { type Page, type PagedQuery, usePagedQuery } from '@/api/use-paged-query';
import { useDevice } from '@/device/device';

import { encodeDataUri } from './encode-data-uri';

const FULL_IMAGE_GC_TIME_MS = 30_000;
const INBOX_PAGE_SIZE = 100;

function fetchInboxPage(cursor: string | null): Promise<Page<InboxReceipt>> {
  return api.get('/receipts', { query: { cursor, limit: INBOX_PAGE_SIZE } });
}

export function useInbox(): PagedQuery<InboxReceipt> {
  return usePagedQuery(['expenses', 'inbox'], fetchInboxPage);
}

/** Not refetched, so that a receipt uploaded in a form does not pass through that form's list. */
export function useInboxSnapshot(): UseQueryResult<Page<InboxReceipt>> {
  return useQuery({
    queryKey: ['expenses', 'inbox-snapshot'],
    queryFn: () => fetchInboxPage(null),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useDeleteReceipt(receiptId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.delete('/receipts/{receipt_id}', { path: { receipt_id: receiptId } }),
    meta: { invalidates: ['expenses'] },
  });
}

/** Returns a data URI. A receipt needs the bearer token and must not enter the image cache on disk. */
export function useReceiptThumbnail(receipt: ReceiptView): UseQueryResult<string> {
  const request = { path: { receipt_id: receipt.id }, query: { variant: 'thumbnail' } } as const;
  return useQuery({
    queryKey: ['receipts', receipt.id, 'thumbnail'],
    queryFn: async () => encodeDataUri(await api.download('/receipts/{receipt_id}', request)),
    enabled: receipt.width !== null,
    staleTime: Infinity,
  });
}

/** Returns a data URI of the photo, or of one page of the PDF. */
export function useReceiptImage(receipt: ReceiptView, pageNumber: number): UseQueryResult<string> {
  const path = { receipt_id: receipt.id };
  return useQuery({
    queryKey: ['receipts', receipt.id, pageNumber],
    queryFn: async () =>
      encodeDataUri(
        receipt.content_type === 'application/pdf'
          ? await api.download('/receipts/{receipt_id}/page', { path, query: { number: pageNumber } })
          : await api.download('/receipts/{receipt_id}', { path }),
      ),
    staleTime: Infinity,
    gcTime: FULL_IMAGE_GC_TIME_MS,
  });
}

export function useShareReceipt(receiptId: string): UseMutationResult<void, Error, void> {
  const device = useDevice();
  return useExclusiveMutation({
    mutationFn: async () =>
      device.shareFile(await api.download('/receipts/{receipt_id}', { path: { receipt_id: receiptId } })),
  });
}
