import type { ReactNode } from 'react';

import { api } from '@/api/client';
import { AmountCard } from '@/components/amount-card';
import { PagedList } from '@/components/card-list';
import { Header } from '@/components/header';
import { BottomBar, Screen } from '@/components/screen';
import { ShareButton } from '@/components/share-button';
import { EmptyState } from '@/components/states';
import { TRAVEL_ICONS } from '@/features/offers/travel-types';
import { OrderStatusPill } from '@/features/orders/order-status';
import { PolicyTag } from '@/features/policy/policy-tags';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { formatPeriod } from './format-figures';
import { useReportOrders } from './queries';

export function ReportOrdersScreen({ navigation, route }: ScreenProps<'ReportOrders'>): ReactNode {
  const translator = useTranslation();
  const { t, localize, formatDate } = translator;
  const { title, query: rowQuery } = route.params;
  const query = useReportOrders(rowQuery);
  const subtitle = rowQuery.group_by === 'month' ? undefined : formatPeriod(translator, rowQuery);
  return (
    <Screen header={<Header title={title} subtitle={subtitle} />}>
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon="receipt-long"
            title={t('reports.orders.emptyTitle')}
            message={t('reports.orders.emptyMessage')}
          />
        }
        renderItem={({ order, spend_fen }) => (
          <AmountCard
            icon={TRAVEL_ICONS[order.type]}
            title={localize(order.title)}
            amountFen={spend_fen}
            captions={[
              [order.traveller.name, order.cost_centre_name],
              [formatDate(order.confirmed_at ?? order.created_at), order.reference],
              ...(rowQuery.has_missed_savings
                ? [[t('reports.opportunities.lowestPrice', { amount: formatMoney(order.lowest_price_fen) })]]
                : []),
            ]}
            pill={
              order.status === 'refunded' || order.status === 'cancelled' ? (
                <OrderStatusPill order={order} />
              ) : (
                !order.verdict.in_policy && <PolicyTag verdict={order.verdict} />
              )
            }
            onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
          />
        )}
      />
      {Boolean(query.data?.length) && (
        <BottomBar>
          <ShareButton
            variant="primary"
            title={t('reports.custom.export')}
            downloadFile={() => api.download('/reports/orders.csv', { query: rowQuery })}
          />
        </BottomBar>
      )}
    </Screen>
  );
}
