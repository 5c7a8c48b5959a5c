import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { TicketBatchView } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { useTranslation } from '@/locales/use-translation';

export function DeliveryCard({
  batch,
  onEditTracking,
}: {
  batch: TicketBatchView;
  onEditTracking(): void;
}): ReactNode {
  const { t, formatInstant } = useTranslation();
  const navigation = useNavigation();
  const rows = [
    { label: t('billing.settings.recipient'), value: batch.mailing_address?.recipient },
    { label: t('billing.settings.phone'), value: batch.mailing_address?.phone },
    { label: t('billing.settings.address'), value: batch.mailing_address?.address },
    { label: t('billing.batches.carrier'), value: batch.carrier },
    { label: t('billing.batches.trackingNumber'), value: batch.tracking_number },
    { label: t('billing.batches.receivedBy'), value: batch.receiver_name },
    { label: t('billing.batches.receivedAt'), value: batch.received_at && formatInstant(batch.received_at) },
  ];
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
      {rows.map(({ label, value }) => (value ? <DetailRow key={label} label={label} value={value} /> : null))}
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
