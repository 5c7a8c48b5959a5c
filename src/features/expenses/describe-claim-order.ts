import type { OrderView } from '@/api/schema';
import { summarizeDetails } from '@/features/offers/describe-details';
import { BOOKED_STATUSES, getStatusLabel } from '@/features/orders/order-status';
import type { Translator } from '@/locales/use-translation';

export function describeClaimOrder(
  translator: Translator,
  order: OrderView,
): { title: string; subtitle: string } {
  const { title, facts } = summarizeDetails(translator, order.offer.details);
  // The amount of an order that has ended is its fees, and no journey was made.
  const status = BOOKED_STATUSES.includes(order.status) ? null : translator.t(getStatusLabel(order));
  return {
    title,
    subtitle: [status, order.guest_name, facts[0]?.value, order.reference].filter(Boolean).join(' · '),
  };
}
