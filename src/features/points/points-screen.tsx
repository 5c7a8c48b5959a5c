import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { PagedList } from '@/components/card-list';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { BottomBar, Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { PointsRules } from './points-rules';
import { usePointsTransactions, useWallet } from './queries';
import { TransactionCard } from './transaction-card';
import { WalletSummary } from './wallet-summary';

export function PointsScreen({ navigation }: ScreenProps<'Points'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const walletQuery = useWallet();
  const transactionsQuery = usePointsTransactions();
  const [isShowingRules, setIsShowingRules] = useState(false);
  const rulesTitle = t('points.rules.title');
  const bookingButtonProps = { size: 'small', className: 'flex-1 px-2', isDisabled: !isOnline } as const;

  async function refetchAll(): ReturnType<typeof transactionsQuery.refetch> {
    const [transactions] = await Promise.all([transactionsQuery.refetch(), walletQuery.refetch()]);
    return transactions;
  }

  return (
    <Screen isBooking header={<Header title={t('points.title')} />}>
      <QueryContent query={walletQuery} hidesRefetchError={transactionsQuery.isError}>
        {(wallet) => (
          <PagedList
            query={{ ...transactionsQuery, refetch: refetchAll }}
            header={
              <View className="gap-4">
                <WalletSummary wallet={wallet} />
                <Section
                  title={t('points.history')}
                  action={{ title: rulesTitle, onPress: () => setIsShowingRules(true) }}
                />
              </View>
            }
            empty={
              <EmptyState
                icon="savings"
                tone="accent"
                title={t('points.emptyTitle')}
                message={t('points.emptyMessage')}
              />
            }
            renderItem={(transaction) => <TransactionCard transaction={transaction} />}
          />
        )}
      </QueryContent>
      {walletQuery.data && transactionsQuery.data && (
        <BottomBar>
          <View className="flex-row gap-3">
            <Button
              {...bookingButtonProps}
              icon="flight"
              title={t('points.book.flight')}
              onPress={() => navigation.navigate('FlightSearch')}
            />
            <Button
              {...bookingButtonProps}
              icon="hotel"
              title={t('points.book.hotel')}
              onPress={() => navigation.navigate('HotelSearch')}
            />
          </View>
        </BottomBar>
      )}
      {isShowingRules && (
        <Sheet title={rulesTitle} onClose={() => setIsShowingRules(false)}>
          <PointsRules />
        </Sheet>
      )}
    </Screen>
  );
}
