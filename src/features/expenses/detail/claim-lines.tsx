import type { ReactNode } from 'react';

import type { ClaimDetail } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { useTranslation } from '@/locales/use-translation';

import { ItemRow, PerDiemRow } from './item-row';
import { OrderRow } from './order-row';

function FlagsBanner({ claim }: { claim: ClaimDetail }): ReactNode {
  const { t } = useTranslation();
  const flags = new Set([...claim.flags, ...(claim.duplicate_count > 0 ? ['duplicate' as const] : [])]);
  if (flags.size === 0 || claim.status === 'paid') return null;
  const labels = [...flags].map((flag) => t(`expenses.flags.labels.${flag}`));
  return <Banner tone="warning" title={t('expenses.flags.title')} message={labels.join(' · ')} />;
}

function PaymentCard({ claim }: { claim: ClaimDetail }): ReactNode {
  const { t, formatInstant } = useTranslation();
  if (!claim.payer || !claim.paid_at) return null;
  return (
    <Card title={t('expenses.payment.title')}>
      <DetailRow label={t('expenses.payment.paidAt')} value={formatInstant(claim.paid_at)} />
      <DetailRow label={t('expenses.payment.payer')} value={claim.payer.name} />
      {claim.payment_reference ? (
        <DetailRow label={t('expenses.payment.reference')} value={claim.payment_reference} />
      ) : null}
    </Card>
  );
}

/** A claim's flags, payment, items and orders. */
export function ClaimLines({ claim }: { claim: ClaimDetail }): ReactNode {
  const { t } = useTranslation();
  const items = claim.items.filter((item) => !item.per_diem);
  const perDiemItems = claim.items.filter((item) => item.per_diem);
  return (
    <>
      <FlagsBanner claim={claim} />
      <PaymentCard claim={claim} />
      {items.length > 0 && (
        <Section title={t('expenses.receipts')}>
          <RowGroup>
            {items.map((item) => (
              <ItemRow key={item.id} item={item} />
            ))}
          </RowGroup>
        </Section>
      )}
      {perDiemItems.length > 0 && (
        <Section title={t('expenses.categories.per_diem')}>
          <RowGroup>
            {perDiemItems.map((item) => (
              <PerDiemRow key={item.id} item={item} />
            ))}
          </RowGroup>
        </Section>
      )}
      {claim.orders.length > 0 && (
        <Section title={t('expenses.orders')}>
          <RowGroup>
            {claim.orders.map((line) => (
              <OrderRow key={line.order.id} line={line} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
