import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ClaimDetail } from '@/api/schema';
import { Card, Divider } from '@/components/card';
import { DetailRow, FactRow } from '@/components/detail-row';
import { Text } from '@/components/text';
import { formatMoney, formatSignedMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

import { ClaimStatusPill } from '../claim-status-pill';
import { ClaimTotals, getOwedLabelKey } from '../claim-totals';
import { ClaimProgress } from './claim-progress';

function AdjustmentRows({ claim }: { claim: ClaimDetail }): ReactNode {
  const { t } = useTranslation();
  if (claim.adjustment_fen === 0) return null;
  return (
    <>
      <DetailRow label={t('expenses.detail.adjustment')} value={formatSignedMoney(claim.adjustment_fen)} />
      <DetailRow label={t('expenses.detail.adjustedTotal')} value={formatMoney(claim.adjusted_total_fen)} />
    </>
  );
}

/** A claim without a purpose has its trip's as its title. */
function TripRow({ claim: { trip, purpose } }: { claim: ClaimDetail }): ReactNode {
  const { t } = useTranslation();
  return trip && purpose !== '' && <DetailRow label={t('expenses.fields.trip')} value={trip.purpose} />;
}

/** Heads a claim's own screen. */
export function ClaimOverview({ claim }: { claim: ClaimDetail }): ReactNode {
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
      <AdjustmentRows claim={claim} />
      <ClaimProgress claim={claim} />
      <Divider className="-mx-4" />
      {!isClaimant && <DetailRow label={t('expenses.detail.claimant')} value={claim.claimant.name} />}
      <TripRow claim={claim} />
      <DetailRow label={t('expenses.detail.reference')} value={claim.reference} />
    </Card>
  );
}

/** The parts of a claim's total, on its approval, which shows the claimant and the total itself. */
export function ClaimBreakdown({ claim }: { claim: ClaimDetail }): ReactNode {
  const { t, localize } = useTranslation();
  return (
    <Card title={localize(claim.title)}>
      <FactRow
        facts={[
          { label: t('expenses.reimbursable'), value: formatMoney(claim.reimbursable_fen) },
          { label: t('common.paidByCompany'), value: formatMoney(claim.company_paid_fen) },
        ]}
      />
      <AdjustmentRows claim={claim} />
      <TripRow claim={claim} />
      <DetailRow label={t('expenses.detail.reference')} value={claim.reference} />
    </Card>
  );
}
