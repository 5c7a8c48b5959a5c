import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { PagedList } from '@/components/card-list';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';

import { OrphanedOrderCard } from './orphaned-order-card';
import { useOrphanedOrders } from './queries';

export function OrphanedOrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useOrphanedOrders();
  return (
    <Screen header={<Header title={t('admin.orphanedOrders.title')} />}>
      <PagedList
        query={query}
        header={query.data?.length ? <Banner tone="primary" message={t('orphanedOrders.note')} /> : undefined}
        empty={
          <EmptyState
            icon="savings"
            tone="success"
            title={t('orphanedOrders.emptyTitle')}
            message={t('orphanedOrders.emptyMessage')}
          />
        }
        renderItem={(order) => <OrphanedOrderCard order={order} />}
      />
    </Screen>
  );
}
