import type { ApprovalDetail } from '@/api/schema';
import type { Translator } from '@/locales/use-translation';

/** An order for a guest needs approval without being out of policy. */
export function describeKind(
  { t }: Translator,
  { kind, violations }: Pick<ApprovalDetail, 'kind' | 'violations'>,
): string {
  return t(kind === 'order' && violations.length === 0 ? 'approvals.plainOrder' : `approvals.kinds.${kind}`);
}
