import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { PaymentBatchDetail, PaymentRowView } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { AmountHeading } from '@/components/amount-card';
import { Card } from '@/components/card';
import { CardList } from '@/components/card-list';
import { Chip } from '@/components/chip';
import { SearchBox } from '@/components/form/search-box';
import { Header, HeaderButton } from '@/components/header';
import { Pill } from '@/components/pill';
import { PriceBar } from '@/components/price-bar';
import { QueryContent } from '@/components/query-content';
import { QueryErrorBanner } from '@/components/query-error-banner';
import { Screen } from '@/components/screen';
import { EmptyState, LoadingState } from '@/components/states';
import { Text } from '@/components/text';
import { useDebouncedValue } from '@/lib/use-debounced-value';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { PayingAccountSheet } from './bank-file-card';
import { usePaymentBatch, usePaymentRows } from './batch-queries';
import { BatchCancellationSheet, BatchPaymentSheet, calculatePaidFen } from './batch-sheets';
import { BatchSummary } from './batch-summary';

const MIN_SEARCHABLE_ROW_COUNT = 10;

interface RowCardProps {
  row: PaymentRowView;
  isOpen: boolean;
  isMarkedFailed: boolean;
  onToggle(): void;
}

function RowCard({ row, isOpen, isMarkedFailed, onToggle }: RowCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-1">
      <AmountHeading title={`${row.row_number}. ${row.employee_name}`} amountFen={row.amount_fen} />
      <View className="flex-row items-center gap-3">
        <View className="flex-1 items-start gap-1">
          <Text className="text-caption text-muted">
            {row.account_label} · {t('expenses.payouts.claimCount', { count: row.claim_count })}
          </Text>
          {isOpen && (row.is_account_outdated || row.is_account_changed) && (
            <Pill
              tone="warning"
              icon="warning"
              label={t(row.is_account_outdated ? 'payments.account.outdated' : 'payments.account.changed')}
            />
          )}
        </View>
        {isOpen && (
          <Chip
            icon={isMarkedFailed ? 'check-box' : 'check-box-outline-blank'}
            label={t('payments.batch.failed')}
            isSelected={isMarkedFailed}
            onPress={onToggle}
          />
        )}
        {row.is_failed && <Pill tone="error" label={t('payments.batch.failed')} />}
      </View>
    </Card>
  );
}

function BatchContent({
  batch,
  onRefresh,
}: {
  batch: PaymentBatchDetail;
  onRefresh(): Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const [failedRows, setFailedRows] = useState<PaymentRowView[]>([]);
  const [isPaying, setIsPaying] = useState(false);
  const [isEditingAccount, setIsEditingAccount] = useState(false);
  const rowsQuery = usePaymentRows(batch.id, useDebouncedValue(searchText.trim()));
  const isOpen = batch.status === 'open';

  function renderRow(row: PaymentRowView): ReactElement {
    const otherRows = failedRows.filter(({ id }) => id !== row.id);
    const isMarkedFailed = otherRows.length < failedRows.length;
    const toggleRow = (): void => setFailedRows(isMarkedFailed ? otherRows : [...failedRows, row]);
    return <RowCard row={row} isOpen={isOpen} isMarkedFailed={isMarkedFailed} onToggle={toggleRow} />;
  }

  return (
    <>
      {/* Outside the list, whose header is remounted when a search has no rows. */}
      {batch.row_count >= MIN_SEARCHABLE_ROW_COUNT && (
        <View className="border-b border-border bg-surface px-4 py-2">
          <SearchBox
            placeholder={t('payments.batch.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <CardList
        items={rowsQuery.data ?? []}
        renderItem={renderRow}
        onRefresh={() => Promise.all([onRefresh(), rowsQuery.refetch()])}
        onEndReached={() => rowsQuery.hasNextPage && !rowsQuery.isFetching && void rowsQuery.fetchNextPage()}
        isLoadingMore={rowsQuery.isFetchingNextPage}
        header={
          <View className="gap-4">
            {!searchText && <BatchSummary batch={batch} onEditAccount={() => setIsEditingAccount(true)} />}
            <QueryErrorBanner query={rowsQuery} />
            {isOpen && <Text className="text-caption text-muted">{t('payments.batch.rowsNote')}</Text>}
          </View>
        }
        empty={
          rowsQuery.data ? (
            <EmptyState icon="search-off" title={t('common.colleagues.empty')} />
          ) : (
            <LoadingState cardCount={rowsQuery.error ? 0 : 2} />
          )
        }
      />
      {isOpen && (
        <PriceBar
          amountFen={calculatePaidFen(batch, failedRows)}
          caption={t('payments.personCount', { count: batch.row_count - failedRows.length })}
          button={{
            title: t('expenses.payment.confirm'),
            isDisabled: !isOnline,
            onPress: () => setIsPaying(true),
          }}
        />
      )}
      {isEditingAccount && <PayingAccountSheet batch={batch} onClose={() => setIsEditingAccount(false)} />}
      {isPaying && (
        <BatchPaymentSheet batch={batch} failedRows={failedRows} onClose={() => setIsPaying(false)} />
      )}
    </>
  );
}

export function PaymentBatchScreen({ route }: ScreenProps<'PaymentBatch'>): ReactNode {
  const { t } = useTranslation();
  const query = usePaymentBatch(route.params.batchId);
  const [isCancelling, setIsCancelling] = useState(false);
  const cancelButton = query.data?.status === 'open' && (
    <HeaderButton
      icon="delete-outline"
      label={t('payments.batch.cancel')}
      onPress={() => setIsCancelling(true)}
    />
  );
  return (
    <Screen
      header={
        <Header title={t('payments.batch.title')} subtitle={query.data?.reference} actions={cancelButton} />
      }
    >
      <QueryContent query={query}>
        {(batch) => (
          <>
            <BatchContent batch={batch} onRefresh={query.refetch} />
            {isCancelling && <BatchCancellationSheet batch={batch} onClose={() => setIsCancelling(false)} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
