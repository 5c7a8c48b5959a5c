import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ClaimDetail } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Card, Divider } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { formatMoney, formatSignedMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { ClaimStatusPill } from '../claim-status-pill';
import { ClaimTotals } from '../claim-totals';
import { ItemRow } from './item-row';
import { OrderRow } from './order-row';

function FlagsBanner({ claim }: { claim: ClaimDetail }): ReactNode {
  const { t } = useTranslation();
  const messages = [
    claim.over_cap_count > 0 && t('expenses.flags.overCapCount', { count: claim.over_cap_count }),
    claim.duplicate_count > 0 && t('expenses.flags.duplicateCount', { count: claim.duplicate_count }),
  ].filter(Boolean);
  if (messages.length === 0 || claim.status === 'paid') return null;
  return <Banner tone="warning" title={t('expenses.flags.title')} message={messages.join('\n')} />;
}

function OverviewCard({ claim }: { claim: ClaimDetail }): ReactNode {
  const { t, localize, formatInstant } = useTranslation();
  return (
    <Card>
      <View className="flex-row flex-wrap items-start gap-x-3 gap-y-1.5">
        <Text role="heading" className="shrink grow font-bold text-title">
          {localize(claim.title)}
        </Text>
        <ClaimStatusPill status={claim.status} />
      </View>
      <ClaimTotals
        companyPaidFen={claim.company_paid_fen}
        reimbursableFen={claim.reimbursable_fen}
        totalFen={claim.total_fen}
        isPaid={claim.status === 'paid'}
      />
      {claim.adjustment_fen !== 0 && (
        <>
          <DetailRow
            label={t('expenses.detail.adjustment')}
            value={formatSignedMoney(claim.adjustment_fen)}
          />
          <DetailRow
            label={t('expenses.detail.adjustedTotal')}
            value={formatMoney(claim.adjusted_total_fen)}
          />
        </>
      )}
      <Divider className="-mx-4" />
      <DetailRow label={t('expenses.detail.claimant')} value={claim.claimant.name} />
      {claim.trip && <DetailRow label={t('expenses.fields.trip')} value={claim.trip.purpose} />}
      <DetailRow label={t('expenses.detail.reference')} value={claim.reference} />
      {claim.submitted_at && (
        <DetailRow label={t('expenses.detail.submittedAt')} value={formatInstant(claim.submitted_at)} />
      )}
    </Card>
  );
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

/** The content of a claim, as its claimant, approver and admins see it. */
export function ClaimSummary({ claim }: { claim: ClaimDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FlagsBanner claim={claim} />
      <OverviewCard claim={claim} />
      <PaymentCard claim={claim} />
      {claim.items.length > 0 && (
        <Section title={t('expenses.receipts')}>
          <RowGroup>
            {claim.items.map((item) => (
              <ItemRow key={item.id} item={item} />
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
