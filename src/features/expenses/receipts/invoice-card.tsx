import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Invoice } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Card, Divider } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

function formatOptionalMoney(amountFen: number | null): string | null {
  return amountFen === null ? null : formatMoney(amountFen);
}

export function InvoiceCard({ invoice }: { invoice: Invoice }): ReactNode {
  const { t, formatDate } = useTranslation();
  const rates = invoice.tax_rates?.map((rate) => `${Math.round(Number(rate) * 10_000) / 100}%`);
  const groups = [
    [
      ['code', invoice.code],
      ['number', invoice.number],
      ['issueDate', invoice.issue_date && formatDate(invoice.issue_date)],
    ],
    [
      ['buyer', invoice.buyer_name],
      ['buyerTaxId', invoice.buyer_tax_id],
      ['seller', invoice.seller_name],
      ['sellerTaxId', invoice.seller_tax_id],
    ],
    [
      ['item', invoice.item_name],
      ['passenger', invoice.passenger_name],
      ['service', invoice.service_number],
      ['travelDate', invoice.travel_date && formatDate(invoice.travel_date)],
      ['net', formatOptionalMoney(invoice.net_fen)],
      ['rate', rates?.join(' · ')],
      ['tax', formatOptionalMoney(invoice.tax_fen)],
    ],
  ] as const;
  return (
    <>
      <Card>
        <View className="items-center gap-1">
          <Text role="heading" className="text-center font-semibold text-muted">
            {t(`expenses.invoice.kinds.${invoice.kind ?? 'unknown'}`)}
          </Text>
          {invoice.total_fen !== null && (
            <Text isTabular className="font-bold text-hero text-primary">
              {formatMoney(invoice.total_fen)}
            </Text>
          )}
        </View>
        {groups
          .filter((rows) => rows.some(([, value]) => value))
          .map((rows) => (
            <View key={rows[0][0]} className="gap-3">
              <Divider className="-mx-4" />
              {rows.map(([name, value]) =>
                value ? (
                  <DetailRow key={name} label={t(`expenses.invoice.fields.${name}`)} value={value} />
                ) : null,
              )}
            </View>
          ))}
      </Card>
      <Banner tone="muted" message={t('expenses.invoice.disclaimer')} />
    </>
  );
}
