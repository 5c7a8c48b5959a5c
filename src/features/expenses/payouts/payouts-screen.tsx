import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { api } from '@/api/client';
import type { ClaimView, PayoutQueue, PayoutStatus } from '@/api/schema';
import { Card } from '@/components/card';
import { PagedList } from '@/components/card-list';
import { Header } from '@/components/header';
import { IconSquare } from '@/components/icon';
import { QueryErrorBanner } from '@/components/query-error-banner';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { ShareButton } from '@/components/share-button';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { BatchCandidates } from './batch-candidates';
import { BatchList } from './batch-list';
import { PaymentSheet } from './payment-sheet';
import { PayoutRow } from './payout-row';
import { ALL_CLAIMS, isClaimSelected, toggleClaim } from './selection';
import { usePayouts, usePayoutTotals } from '../queries';

function PayoutTotals({ status, totals }: { status: PayoutStatus; totals: PayoutQueue }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <View accessible className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text className="text-muted">
            {t(`expenses.payouts.totals.${status}`)} ·{' '}
            {t('expenses.payouts.claimCount', { count: totals.claim_count })}
          </Text>
          <Text isTabular numberOfLines={1} adjustsFontSizeToFit className="font-bold text-hero text-primary">
            {formatMoney(totals.reimbursable_fen)}
          </Text>
        </View>
        <IconSquare name="payments" size="card" tone={status === 'paid' ? 'success' : 'primary'} />
      </View>
      {status === 'approved' && (
        <ShareButton
          size="small"
          title={t('expenses.payouts.export')}
          downloadFile={() => api.download('/admin/expenses/payouts.csv', {})}
        />
      )}
    </Card>
  );
}

function ClaimQueue({ status }: { status: PayoutStatus }): ReactNode {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(ALL_CLAIMS);
  const [claimToPay, setClaimToPay] = useState<ClaimView | null>(null);
  const query = usePayouts(status);
  const totalsQuery = usePayoutTotals(status);
  const totals = totalsQuery.data;

  /** Pull to refresh reloads the totals with the list. */
  function refetchQueue(): ReturnType<typeof query.refetch> {
    void totalsQuery.refetch();
    return query.refetch();
  }

  return (
    <>
      <PagedList
        query={{ ...query, refetch: refetchQueue }}
        header={
          totals?.claim_count ? (
            <View className="gap-3">
              <PayoutTotals status={status} totals={totals} />
              {status === 'approved' && (
                <BatchCandidates selection={selection} onSelectionChange={setSelection} />
              )}
            </View>
          ) : (
            query.data && <QueryErrorBanner query={totalsQuery} />
          )
        }
        renderItem={(claim) => (
          <PayoutRow
            claim={claim}
            isSelected={isClaimSelected(selection, claim.id)}
            onToggle={() => setSelection(toggleClaim(selection, claim.id))}
            onPay={() => setClaimToPay(claim)}
          />
        )}
        empty={
          <EmptyState
            icon="payments"
            title={t(`expenses.payouts.empty.${status}`)}
            message={t(`expenses.payouts.empty.${status}Hint`)}
          />
        }
      />
      {claimToPay && <PaymentSheet claim={claimToPay} onClose={() => setClaimToPay(null)} />}
    </>
  );
}

const TABS = ['approved', 'batches', 'paid'] as const;

export function PayoutsScreen({ route }: ScreenProps<'Payouts'>): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState(route.params?.tab ?? 'approved');
  return (
    <Screen header={<Header title={t('admin.payouts.title')} />}>
      <View className="border-b border-border bg-surface px-4 py-2">
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`expenses.payouts.filters.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'batches' ? <BatchList /> : <ClaimQueue key={tab} status={tab} />}
    </Screen>
  );
}
