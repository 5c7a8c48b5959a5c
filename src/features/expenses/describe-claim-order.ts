import type { OrderView } from '@/api/schema';
import { summarizeDetails } from '@/features/offers/describe-details';
import type { Translator } from '@/locales/use-translation';

export function describeClaimOrder(
  translator: Translator,
  order: OrderView,
): { title: string; subtitle: string } {
  const { title, facts } = summarizeDetails(translator, order.offer.details);
  return {
    title,
    subtitle: [order.guest_name, facts[0]?.value, order.reference].filter(Boolean).join(' · '),
  };
}
