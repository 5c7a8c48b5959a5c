import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { PagedList } from '@/components/card-list';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';

import { isWholeOrder } from './listed-order';
import { OrderCard } from './order-card';
import { OrderFilterBar } from './order-filter-bar';
import { OrderRow } from './order-row';
import { type OrderFilter, useOrderList } from './use-order-list';

export function OrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<OrderFilter>({});
  const query = useOrderList(filter);
  const isFiltered = Boolean(filter.type ?? filter.statusGroup);

  const empty = isFiltered ? (
    <EmptyState
      icon="filter-alt-off"
      title={t('orders.empty.filteredTitle')}
      message={t('orders.empty.filteredMessage')}
      action={{ title: t('orders.empty.clearFilters'), variant: 'outline', onPress: () => setFilter({}) }}
    />
  ) : (
    <EmptyState
      icon="receipt-long"
      title={t('orders.empty.title')}
      message={t('orders.empty.message')}
      action={{ title: t('orders.empty.action'), onPress: () => navigation.navigate('FlightSearch') }}
    />
  );

  return (
    <Screen header={<Header isTab title={t('orders.title')} />} cachedAt={query.dataUpdatedAt}>
      <OrderFilterBar filter={filter} onChange={setFilter} />
      <PagedList
        key={`${filter.type} ${filter.statusGroup}`}
        query={query}
        renderItem={(order) =>
          isWholeOrder(order) ? (
            <OrderCard order={order} />
          ) : (
            <OrderRow
              order={order}
              onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
            />
          )
        }
        empty={empty}
      />
    </Screen>
  );
}
