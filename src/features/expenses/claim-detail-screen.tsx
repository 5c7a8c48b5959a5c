import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { ClaimDetail } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { BottomBar, Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { showToast } from '@/components/toast';
import { RequestEditBar } from '@/features/requests/request-edit-bar';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { isReturned, ReturnBanner, ReturnSheet } from './detail/claim-return';
import { DeletionSheet, WithdrawalSheet } from './detail/claim-sheets';
import { ClaimStatusBanner } from './detail/claim-status-banner';
import { ClaimSummary } from './detail/claim-summary';
import { createClaimBody, getSavedClaimValues, listPerDiemDates } from './form/form-values';
import { PaymentSheet } from './payouts/payment-sheet';
import { useClaim, useSaveClaim } from './queries';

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
  const [sheet, setSheet] = useState<'withdrawal' | 'deletion' | 'payment' | 'return' | null>(null);
  const closeSheet = (): void => setSheet(null);
  return (
    <Screen header={<Header title={t('expenses.detail.title')} />} cachedAt={query.dataUpdatedAt}>
      <QueryContent query={query}>
        {(claim) => (
          <>
            {/* A new key scrolls back to the top, where the status is. */}
            <ScrollContent key={claim.status} onRefresh={query.refetch}>
              {!isReturned(claim) && <ClaimStatusBanner claim={claim} />}
              <ReturnBanner claim={claim} />
              <ClaimSummary claim={claim} />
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
                  onPress={() => setSheet('withdrawal')}
                />
              )}
              {claim.can_edit && (
                <Button
                  variant="destructiveOutline"
                  title={t('expenses.deletion.action')}
                  isDisabled={!isOnline}
                  onPress={() => setSheet('deletion')}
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
            {sheet === 'withdrawal' && <WithdrawalSheet claimId={claimId} onClose={closeSheet} />}
            {sheet === 'deletion' && (
              <DeletionSheet claimId={claimId} onClose={closeSheet} onDeleted={navigation.goBack} />
            )}
            {sheet === 'payment' && <PaymentSheet claim={claim} onClose={closeSheet} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
