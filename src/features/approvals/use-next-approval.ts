import { StackActions, useNavigation } from '@react-navigation/native';

import { api } from '@/api/client';
import type { ApprovalDetail } from '@/api/schema';
import { showToast } from '@/components/toast';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

import { getBookingOutcome } from './booking-outcome';

/**
 * Returns a function that replaces a decided approval with the next one that is assigned to the user. The screen
 * stays if there is none, if the inbox cannot be read, or if a booking failed, which the decider should see.
 */
export function useOpenNextApproval(): (decided: ApprovalDetail) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useProfile().id;
  return async (decided) => {
    const outcome = getBookingOutcome(decided);
    if (outcome === 'failed' || outcome === 'partial') return;
    const page = await api.get('/approvals', { query: { status: 'pending' } }).catch(() => null);
    const assigned = page?.items.filter(({ assignees }) => assignees.some(({ id }) => id === userId)) ?? [];
    // The inbox is in descending order of id.
    const next = assigned.find(({ id }) => id < decided.id) ?? assigned[0];
    if (!next || !navigation.isFocused()) return;
    showToast(t(decided.status === 'rejected' ? 'approvals.next.rejected' : 'approvals.next.approved'));
    navigation.dispatch(StackActions.replace('ApprovalDetail', { approvalId: next.id }));
  };
}
