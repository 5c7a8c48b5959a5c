import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ClaimDetail } from '@/api/schema';
import { showToast } from '@/components/toast';
import { RequestEditBar } from '@/features/approvals/request-edit-bar';
import { useTranslation } from '@/locales/use-translation';

import { createClaimBody, getSavedClaimValues } from '../form/form-values';
import { useSaveClaim } from '../queries';

/** The claimant's actions on a draft or rejected claim. */
export function ClaimEditBar({ claim }: { claim: ClaimDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveClaim = useSaveClaim(claim.id);

  function submitDraft(): void {
    const orderIds = claim.orders.map(({ order }) => order.id);
    saveClaim.mutate(createClaimBody(getSavedClaimValues(claim), orderIds, false), {
      onSuccess: () => showToast(t('approvals.request.submitted')),
    });
  }

  return (
    <RequestEditBar
      isDraft={claim.status === 'draft'}
      mutation={saveClaim}
      onEdit={() => navigation.navigate('ClaimForm', { claimId: claim.id })}
      onSubmit={submitDraft}
    />
  );
}
