import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { BillDetail } from '@/api/schema';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

import { DownloadButtons } from './download-buttons';

export function InvoiceCard({ bill, onEditNumbers }: { bill: BillDetail; onEditNumbers(): void }): ReactNode {
  const { t, formatInstant } = useTranslation();
  const rows = [
    { label: t('billing.invoice.number'), value: bill.invoice_number },
    {
      label: t('billing.invoice.buyer'),
      value: [bill.buyer.name, bill.buyer.credit_code].filter(Boolean).join('\n'),
    },
    { label: t('billing.invoice.issuedAt'), value: bill.issued_at && formatInstant(bill.issued_at) },
  ];
  return (
    <Card title={t('billing.invoice.title')}>
      {rows.map(({ label, value }) => (value ? <DetailRow key={label} label={label} value={value} /> : null))}
      {bill.fapiao_numbers.length > 0 && (
        <View className="flex-row flex-wrap justify-between gap-x-4">
          <Text className="text-muted">{t('billing.invoice.fapiaoNumbers')}</Text>
          <Text selectable className="shrink font-medium">
            {bill.fapiao_numbers.join('\n')}
          </Text>
        </View>
      )}
      <DownloadButtons month={bill.month} />
      <Text className="text-caption text-muted">{t('billing.invoice.note')}</Text>
      {bill.status === 'issued' && (
        <Button
          variant="link"
          className="-my-2"
          title={t('billing.invoice.editNumbers')}
          onPress={onEditNumbers}
        />
      )}
    </Card>
  );
}
