import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { TicketBatchView } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Timeline, type TimelineStep } from '@/components/timeline';
import { type Translator, useTranslation } from '@/locales/use-translation';

function buildSteps({ t, formatInstant }: Translator, batch: TicketBatchView): TimelineStep[] {
  const { mailing_address: address, received_at: receivedAt } = batch;
  const steps = [
    { id: 'preparing', captions: [address?.recipient, address?.phone], note: address?.address },
    { id: 'mailed', captions: [batch.carrier], note: batch.tracking_number ?? undefined },
    { id: 'received', captions: [batch.receiver_name, receivedAt && formatInstant(receivedAt)] },
  ] as const;
  const currentIndex = steps.findIndex(({ id }) => id === batch.status);
  return steps.map(({ captions, ...step }, index) => ({
    ...step,
    title: t(`billing.batches.statuses.${step.id}`),
    caption: captions.filter(Boolean).join(' · '),
    tone: 'primary',
    isUpcoming: index > currentIndex,
  }));
}

export function DeliveryCard({
  batch,
  onEditTracking,
}: {
  batch: TicketBatchView;
  onEditTracking(): void;
}): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const navigation = useNavigation();
  return (
    <Card title={t('billing.batches.delivery')}>
      {!batch.mailing_address && batch.status === 'preparing' && (
        <Banner
          tone="warning"
          message={t('billing.batches.noAddress')}
          action={{
            title: t('billing.batches.addAddress'),
            onPress: () => navigation.navigate('BillingSettings'),
          }}
        />
      )}
      <Timeline steps={buildSteps(translator, batch)} />
      {batch.can_record_tracking && (
        <Button
          variant="outline"
          size="small"
          icon="local-shipping"
          title={t(batch.tracking_number ? 'billing.batches.editTracking' : 'billing.batches.addTracking')}
          onPress={onEditTracking}
        />
      )}
    </Card>
  );
}
