import type { ApprovalDetail } from '@/api/schema';
import type { TranslationKey, Translator } from '@/locales/use-translation';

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
