import type { ApprovalDetail, OrderView } from '@/api/schema';

/** `partial` is several orders of which only some were booked. */
export type BookingOutcome = 'succeeded' | 'processing' | 'waitlisted' | 'partial' | 'failed';

function getOrderOutcome({ type, status, confirmed_at }: OrderView): BookingOutcome {
  if (status === 'waitlisted') return type === 'train' ? 'waitlisted' : 'processing';
  // A shared room also waits for the other guest's approval.
  if (status === 'processing' || status === 'pending_approval') return 'processing';
  return confirmed_at === null ? 'failed' : 'succeeded';
}

/** The supplier's result for an approved order or change. Null for a trip, or without an approval. */
export function getBookingOutcome({
  status,
  order,
  orders,
  amendment,
}: ApprovalDetail): BookingOutcome | null {
  if (status !== 'approved' || !order) return null;
  if (amendment) {
    if (amendment.status === 'processing') return 'processing';
    return amendment.status === 'completed' ? 'succeeded' : 'failed';
  }
  const outcomes = orders.map(getOrderOutcome);
  if (new Set(outcomes).size === 1) return getOrderOutcome(order);
  return outcomes.includes('processing') ? 'processing' : 'partial';
}
