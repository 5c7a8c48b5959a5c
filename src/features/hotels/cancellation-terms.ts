import type { SupplierOffer } from '@/api/schema';
import { listOpenTiers } from '@/features/offers/describe-details';

type CancellationTerms = { kind: 'free'; until: string } | { kind: 'fee' | 'nonRefundable' };

/** Summarizes the fee tiers that have not ended at `nowMs`. */
export function getCancellationTerms(
  offer: Pick<SupplierOffer, 'price_fen' | 'refund_fee_tiers'>,
  nowMs: number,
): CancellationTerms {
  const tiers = listOpenTiers(offer.refund_fee_tiers, nowMs);
  const lastFreeTier = tiers.filter((tier) => tier.fee_fen === 0).at(-1);
  if (lastFreeTier) return { kind: 'free', until: lastFreeTier.until };
  return { kind: tiers.some((tier) => tier.fee_fen < offer.price_fen) ? 'fee' : 'nonRefundable' };
}
