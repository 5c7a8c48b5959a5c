import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { PointsTransactionView } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { PagedList } from '@/components/card-list';
import { Header } from '@/components/header';
import { ListRow, RowGroup } from '@/components/list-row';
import { QueryContent } from '@/components/query-content';
import { BottomBar, Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/components/text-scale';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';
import { mergeClasses } from '@/theme/merge-classes';

import { PointsRules } from './points-rules';
import { usePointsTransactions, useWallet } from './queries';
import { WalletSummary } from './wallet-summary';

const ICONS = { earn: 'savings', spend: 'redeem', reverse: 'undo' } as const;

function TransactionCard({ transaction }: { transaction: PointsTransactionView }): ReactNode {
  const { t, localize, formatInstant, formatNumber } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { kind, delta } = transaction;
  const isCredit = delta > 0;
  const reversalKey = isCredit ? 'returned' : 'reversed';
  const kindName = t(`points.kinds.${kind === 'reverse' ? reversalKey : kind}`);
  return (
    <RowGroup>
      <ListRow
        icon={isNarrow ? undefined : ICONS[kind]}
        tone={isCredit ? 'accent' : 'muted'}
        title={localize(transaction.order_title)}
        subtitle={`${kindName} · ${formatInstant(transaction.created_at)}`}
        trailing={
          <Text isTabular className={mergeClasses('font-bold text-title', isCredit && 'text-accent-text')}>
            {`${isCredit ? '+' : ''}${formatNumber(delta)}`}
          </Text>
        }
        onPress={() => navigation.navigate('OrderDetail', { orderId: transaction.order_id })}
      />
    </RowGroup>
  );
}

export function PointsScreen({ navigation }: ScreenProps<'Points'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrow();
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
              icon={isNarrow ? undefined : 'flight'}
              title={t('points.book.flight')}
              onPress={() => navigation.navigate('FlightSearch')}
            />
            <Button
              {...bookingButtonProps}
              icon={isNarrow ? undefined : 'hotel'}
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
