import type { ApprovalDetail, OrderView } from '@/api/schema';

/** `partial` is a transfer of which only one leg was booked. */
export type BookingOutcome = 'succeeded' | 'processing' | 'waitlisted' | 'partial' | 'failed';

function getOrderOutcome({ type, status, confirmed_at }: OrderView): BookingOutcome {
  if (status === 'waitlisted') return type === 'train' ? 'waitlisted' : 'processing';
  if (status === 'processing') return 'processing';
  return confirmed_at === null ? 'failed' : 'succeeded';
}

/** The supplier's result for an approved order or change. Null for a trip, or without an approval. */
export function getBookingOutcome({
  status,
  order,
  linked_order,
  amendment,
}: ApprovalDetail): BookingOutcome | null {
  if (status !== 'approved' || !order) return null;
  if (amendment) {
    if (amendment.status === 'processing') return 'processing';
    return amendment.status === 'completed' ? 'succeeded' : 'failed';
  }
  const outcome = getOrderOutcome(order);
  const linkedOutcome = linked_order ? getOrderOutcome(linked_order) : outcome;
  if (outcome === linkedOutcome) return outcome;
  return [outcome, linkedOutcome].includes('processing') ? 'processing' : 'partial';
}
