import type { ReactNode } from 'react';

import { AmountCard } from '@/components/amount-card';
import { PagedList } from '@/components/card-list';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { useTicketBatches } from './queries';
import { BatchStatusPill } from './status-pills';

export function TicketBatchesScreen({ navigation }: ScreenProps<'TicketBatches'>): ReactNode {
  const { t, localize } = useTranslation();
  return (
    <Screen header={<Header title={t('admin.ticketBatches.title')} />}>
      <PagedList
        query={useTicketBatches()}
        empty={
          <EmptyState
            icon="local-shipping"
            title={t('billing.batches.emptyTitle')}
            message={t('billing.batches.emptyMessage')}
            action={{
              title: t('billing.settings.title'),
              onPress: () => navigation.navigate('BillingSettings'),
            }}
          />
        }
        renderItem={(batch) => (
          <AmountCard
            icon="local-shipping"
            title={localize(batch.title)}
            amountFen={batch.total_fen}
            captions={[
              [t('billing.batches.ticketCount', { count: batch.ticket_count }), batch.tracking_number],
            ]}
            pill={<BatchStatusPill status={batch.status} />}
            onPress={() => navigation.navigate('TicketBatchDetail', { batchId: batch.id })}
          />
        )}
      />
    </Screen>
  );
}
