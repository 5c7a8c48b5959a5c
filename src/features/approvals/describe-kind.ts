import type { ApprovalDetail, ApprovalKind } from '@/api/schema';
import type { IconName } from '@/components/icon';
import type { TranslationKey, Translator } from '@/locales/use-translation';

export const KIND_ICONS: Record<ApprovalKind, IconName> = {
  trip: 'luggage',
  order: 'confirmation-number',
  change: 'swap-horiz',
  claim: 'receipt-long',
};

type DescribedApproval = Pick<ApprovalDetail, 'kind' | 'violations'> &
  Partial<Pick<ApprovalDetail, 'trip_change'>>;

/** An order for a guest needs approval without being out of policy. */
export function describeKind(
  { t }: Translator,
  { kind, violations, trip_change: tripChange }: DescribedApproval,
): string {
  if (tripChange) return t('trips.change.kind');
  return t(kind === 'order' && violations.length === 0 ? 'approvals.plainOrder' : `approvals.kinds.${kind}`);
}

export function getAmountLabelKey({ kind, trip_change: tripChange }: ApprovalDetail): TranslationKey {
  return tripChange ? 'trips.change.addedBudget' : `approvals.amounts.${kind}`;
}
