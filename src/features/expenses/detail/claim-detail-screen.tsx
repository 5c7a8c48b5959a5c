import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { ClaimDetail } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { BottomBar, Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { showToast } from '@/components/toast';
import { useConfirmation } from '@/components/use-confirmation';
import { RequestEditBar } from '@/features/requests/request-edit-bar';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { ClaimLines } from './claim-lines';
import { ClaimOverview } from './claim-overview';
import { isReturned, ReturnBanner, ReturnSheet } from './claim-return';
import { ClaimStatusBanner } from './claim-status-banner';
import { createClaimBody, getSavedClaimValues, listPerDiemDates } from '../form/form-values';
import { PaymentSheet } from '../payouts/payment-sheet';
import { useClaim, useDeleteClaim, useSaveClaim, useWithdrawClaim } from '../queries';

/** The claimant's actions on a draft or rejected claim. */
function ClaimEditBar({ claim }: { claim: ClaimDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveClaim = useSaveClaim(claim.id);

  function submitDraft(): void {
    const fields = {
      order_ids: claim.orders.map(({ order }) => order.id),
      per_diem_dates: listPerDiemDates(claim),
      is_draft: false,
    };
    saveClaim.mutate(createClaimBody(getSavedClaimValues(claim), fields), {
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

export function ClaimDetailScreen({ route, navigation }: ScreenProps<'ClaimDetail'>): ReactNode {
  const { t } = useTranslation();
  const { claimId } = route.params;
  const isOnline = useIsOnline();
  const query = useClaim(claimId);
  const [sheet, setSheet] = useState<'payment' | 'return' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const withdrawal = useConfirmation(useWithdrawClaim(claimId), undefined, () =>
    showToast(t('expenses.withdrawal.done')),
  );
  const deletion = useConfirmation(useDeleteClaim(claimId), undefined, () => {
    showToast(t('expenses.deletion.done'));
    navigation.goBack();
  });
  return (
    <Screen header={<Header title={t('expenses.detail.title')} />} cachedAt={query.dataUpdatedAt}>
      <QueryContent query={query}>
        {(claim) => (
          <>
            {/* A new key scrolls back to the top, where the status is. */}
            <ScrollContent key={claim.status} onRefresh={query.refetch}>
              {!isReturned(claim) && <ClaimStatusBanner claim={claim} />}
              <ReturnBanner claim={claim} />
              <ClaimOverview claim={claim} />
              <ClaimLines claim={claim} />
              {claim.can_return && (
                <Button
                  variant="destructiveOutline"
                  icon="keyboard-return"
                  title={t('expenses.return.action')}
                  isDisabled={!isOnline}
                  onPress={() => setSheet('return')}
                />
              )}
              {claim.can_withdraw && (
                <Button
                  variant="outline"
                  title={t('expenses.withdrawal.action')}
                  isDisabled={!isOnline}
                  onPress={withdrawal.openSheet}
                />
              )}
              {claim.can_edit && (
                <Button
                  variant="destructiveOutline"
                  title={t('expenses.deletion.action')}
                  isDisabled={!isOnline}
                  onPress={deletion.openSheet}
                />
              )}
            </ScrollContent>
            {claim.can_edit && <ClaimEditBar claim={claim} />}
            {claim.can_record_payment && (
              <BottomBar>
                <Button
                  title={t('expenses.payment.action')}
                  isDisabled={!isOnline}
                  onPress={() => setSheet('payment')}
                />
              </BottomBar>
            )}
            {sheet === 'return' && <ReturnSheet claim={claim} onClose={closeSheet} />}
            {withdrawal.sheetProps && (
              <ConfirmSheet
                {...withdrawal.sheetProps}
                title={t('expenses.withdrawal.title')}
                message={t('expenses.withdrawal.message')}
                confirmTitle={t('expenses.withdrawal.confirm')}
              />
            )}
            {deletion.sheetProps && (
              <ConfirmSheet
                {...deletion.sheetProps}
                isDestructive
                title={t('expenses.deletion.title')}
                message={t('expenses.deletion.message')}
                confirmTitle={t('common.delete')}
              />
            )}
            {sheet === 'payment' && <PaymentSheet claim={claim} onClose={closeSheet} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
