import type { ApprovalDetail } from '@/api/schema';

export type BookingOutcome = 'succeeded' | 'processing' | 'failed';

/** The supplier's result for an approved order or change. Null for a trip, or without an approval. */
export function getBookingOutcome({ status, order, amendment }: ApprovalDetail): BookingOutcome | null {
  if (status !== 'approved' || !order) return null;
  if ((amendment ?? order).status === 'processing') return 'processing';
  const hasSucceeded = amendment ? amendment.status === 'completed' : order.confirmed_at !== null;
  return hasSucceeded ? 'succeeded' : 'failed';
}
