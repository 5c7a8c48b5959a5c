import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { api } from '@/api/client';
import type { TicketBatchView } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { AmountCard } from '@/components/amount-card';
import { Button } from '@/components/button';
import { PagedList } from '@/components/card-list';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { BottomBar, Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { ShareButton } from '@/components/share-button';
import { EmptyState } from '@/components/states';
import { useConfirmation } from '@/components/use-confirmation';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { DeliveryCard } from './delivery-card';
import { useBatchTickets, useRecordReceipt, useTicketBatch } from './queries';
import { BatchStatusPill } from './status-pills';
import { TotalCard } from './total-card';
import { TrackingSheet } from './tracking-sheet';

function BatchSummary({
  batch,
  onEditTracking,
}: {
  batch: TicketBatchView;
  onEditTracking(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-4">
      <TotalCard
        label={t('billing.batches.totalFare')}
        totalFen={batch.total_fen}
        caption={t('billing.batches.ticketCount', { count: batch.ticket_count })}
        pill={<BatchStatusPill status={batch.status} />}
      />
      <DeliveryCard batch={batch} onEditTracking={onEditTracking} />
      <Section title={t('billing.batches.manifest')}>
        <ShareButton
          size="small"
          title={t('billing.invoice.csv')}
          downloadFile={() =>
            api.download('/admin/ticket-batches/{batch_id}/csv', { path: { batch_id: batch.id } })
          }
        />
      </Section>
    </View>
  );
}

export function TicketBatchDetailScreen({ navigation, route }: ScreenProps<'TicketBatchDetail'>): ReactNode {
  const { t, localize, formatDate } = useTranslation();
  const { batchId } = route.params;
  const isOnline = useIsOnline();
  const query = useTicketBatch(batchId);
  const ticketsQuery = useBatchTickets(batchId);
  const [isEditingTracking, setIsEditingTracking] = useState(false);
  const receiptConfirmation = useConfirmation(useRecordReceipt(batchId), undefined);
  return (
    <Screen
      header={
        <Header
          title={t('billing.batches.detailTitle')}
          subtitle={query.data && localize(query.data.title)}
        />
      }
    >
      <QueryContent query={query}>
        {(batch) => (
          <>
            <View className="flex-1">
              <PagedList
                query={ticketsQuery}
                header={<BatchSummary batch={batch} onEditTracking={() => setIsEditingTracking(true)} />}
                empty={<EmptyState icon="train" title={t('billing.batches.emptyManifest')} />}
                renderItem={(ticket) => (
                  <AmountCard
                    icon="train"
                    title={localize(ticket.order_title)}
                    amountFen={ticket.price_fen}
                    captions={[
                      [ticket.traveller_name, formatDate(ticket.departure_date)],
                      [ticket.confirmation_number, ticket.order_reference],
                    ]}
                    onPress={() => navigation.navigate('OrderDetail', { orderId: ticket.id })}
                  />
                )}
              />
            </View>
            {batch.can_record_receipt && (
              <BottomBar>
                <Button
                  icon="task-alt"
                  variant={batch.status === 'mailed' ? 'primary' : 'outline'}
                  title={t('billing.batches.confirmReceipt')}
                  isDisabled={!isOnline}
                  onPress={receiptConfirmation.openSheet}
                />
              </BottomBar>
            )}
            {isEditingTracking && <TrackingSheet batch={batch} onClose={() => setIsEditingTracking(false)} />}
            {receiptConfirmation.sheetProps && (
              <ConfirmSheet
                title={t('billing.batches.receiptTitle')}
                message={t('billing.batches.receiptMessage')}
                confirmTitle={t('billing.batches.confirmReceipt')}
                {...receiptConfirmation.sheetProps}
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
