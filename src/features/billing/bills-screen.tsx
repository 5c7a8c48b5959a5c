import type { ReactNode } from 'react';

import { AmountCard } from '@/components/amount-card';
import { Banner } from '@/components/banner';
import { CardList } from '@/components/card-list';
import { Header, HeaderButton } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { useBills } from './queries';
import { BillStatusPill } from './status-pills';

export function BillsScreen({ navigation }: ScreenProps<'Bills'>): ReactNode {
  const { t, localize, formatDate } = useTranslation();
  const query = useBills();
  const settingsButton = (
    <HeaderButton
      icon="settings"
      label={t('billing.settings.title')}
      onPress={() => navigation.navigate('BillingSettings')}
    />
  );
  return (
    <Screen header={<Header title={t('admin.bills.title')} actions={settingsButton} />}>
      <QueryContent query={query}>
        {(bills) => (
          <CardList
            items={bills.map((bill) => ({ ...bill, id: bill.month }))}
            onRefresh={query.refetch}
            header={
              bills.length > 0 && bills.every((bill) => bill.status === 'preview') ? (
                <Banner tone="primary" message={t('billing.firstBillNote')} />
              ) : undefined
            }
            empty={
              <EmptyState
                icon="receipt-long"
                title={t('billing.emptyTitle')}
                message={t('billing.emptyMessage')}
              />
            }
            renderItem={(bill) => (
              <AmountCard
                icon={bill.status === 'preview' ? 'pending-actions' : 'receipt-long'}
                tone={bill.status === 'preview' ? 'muted' : 'primary'}
                title={localize(bill.title)}
                amountFen={bill.total_fen}
                captions={[
                  [t('billing.orderCount', { count: bill.order_count })],
                  [bill.invoice_number ?? t('billing.closesOn', { date: formatDate(bill.settlement_date) })],
                ]}
                pill={<BillStatusPill status={bill.status} />}
                onPress={() => navigation.navigate('BillDetail', { month: bill.month })}
              />
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
