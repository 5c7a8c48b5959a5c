import type { ClaimSelection } from '@/api/schema';
import { toggleValue } from '@/features/offers/filter-values';

/** Includes the pages of the queue that are not loaded. */
export const ALL_CLAIMS: ClaimSelection = {};
export const NO_CLAIMS: ClaimSelection = { claim_ids: [] };

export function isClaimSelected(
  { claim_ids, excluded_claim_ids = [] }: ClaimSelection,
  claimId: string,
): boolean {
  return claim_ids ? claim_ids.includes(claimId) : !excluded_claim_ids.includes(claimId);
}

export function toggleClaim(
  { claim_ids, excluded_claim_ids = [] }: ClaimSelection,
  claimId: string,
): ClaimSelection {
  return claim_ids
    ? { claim_ids: toggleValue(claim_ids, claimId) }
    : { excluded_claim_ids: toggleValue(excluded_claim_ids, claimId) };
}

export function isEverythingSelected({ claim_ids, excluded_claim_ids = [] }: ClaimSelection): boolean {
  return !claim_ids && excluded_claim_ids.length === 0;
}
