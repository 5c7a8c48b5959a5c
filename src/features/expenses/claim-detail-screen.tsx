import { type ReactNode, useState } from 'react';

import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { BottomBar, Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { ClaimEditBar } from './detail/claim-edit-bar';
import { DeletionSheet, WithdrawalSheet } from './detail/claim-sheets';
import { ClaimStatusBanner } from './detail/claim-status-banner';
import { ClaimSummary } from './detail/claim-summary';
import { PaymentSheet } from './payouts/payment-sheet';
import { useClaim } from './queries';

export function ClaimDetailScreen({ route, navigation }: ScreenProps<'ClaimDetail'>): ReactNode {
  const { t } = useTranslation();
  const { claimId } = route.params;
  const isOnline = useIsOnline();
  const query = useClaim(claimId);
  const [sheet, setSheet] = useState<'withdrawal' | 'deletion' | 'payment' | null>(null);
  const closeSheet = (): void => setSheet(null);
  return (
    <Screen header={<Header title={t('expenses.detail.title')} />} cachedAt={query.dataUpdatedAt}>
      <QueryContent query={query}>
        {(claim) => (
          <>
            {/* A new key scrolls back to the top, where the status is. */}
            <ScrollContent key={claim.status} onRefresh={query.refetch}>
              <ClaimStatusBanner claim={claim} />
              <ClaimSummary claim={claim} />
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
