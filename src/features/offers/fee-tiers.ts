import type { SupplierOffer } from '@/api/schema';

type FeeTiers = SupplierOffer['refund_fee_tiers'];

/** The tiers that have not ended at `nowMs`. */
export function listOpenTiers(tiers: FeeTiers, nowMs: number): FeeTiers {
  return tiers.filter((tier) => Date.parse(tier.until) >= nowMs);
}
