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
import { useProfile } from '@/session/profile-context';

import { ClaimStatusPill } from '../claim-status-pill';
import { ClaimTotals, getOwedLabelKey } from '../claim-totals';
import { ClaimProgress } from './claim-progress';
import { ItemRow, PerDiemRow } from './item-row';
import { OrderRow } from './order-row';

function FlagsBanner({ claim }: { claim: ClaimDetail }): ReactNode {
  const { t } = useTranslation();
  const flags = new Set([...claim.flags, ...(claim.duplicate_count > 0 ? ['duplicate' as const] : [])]);
  if (flags.size === 0 || claim.status === 'paid') return null;
  const labels = [...flags].map((flag) => t(`expenses.flags.labels.${flag}`));
  return <Banner tone="warning" title={t('expenses.flags.title')} message={labels.join(' · ')} />;
}

function OverviewCard({ claim }: { claim: ClaimDetail }): ReactNode {
  const { t, localize } = useTranslation();
  const isClaimant = useProfile().id === claim.claimant.id;
  return (
    <Card>
      <View className="flex-row flex-wrap items-start gap-x-3 gap-y-1.5">
        <Text role="heading" className="shrink grow font-bold text-title">
          {localize(claim.title)}
        </Text>
        <ClaimStatusPill claim={claim} />
      </View>
      <ClaimTotals
        label={t(getOwedLabelKey(claim.status, isClaimant))}
        reimbursableFen={claim.reimbursable_fen}
        companyPaidFen={claim.company_paid_fen}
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
      <ClaimProgress claim={claim} />
      <Divider className="-mx-4" />
      {!isClaimant && <DetailRow label={t('expenses.detail.claimant')} value={claim.claimant.name} />}
      {claim.trip && claim.purpose !== '' && (
        <DetailRow label={t('expenses.fields.trip')} value={claim.trip.purpose} />
      )}
      <DetailRow label={t('expenses.detail.reference')} value={claim.reference} />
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
  const items = claim.items.filter((item) => !item.per_diem);
  const perDiemItems = claim.items.filter((item) => item.per_diem);
  return (
    <>
      <OverviewCard claim={claim} />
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
