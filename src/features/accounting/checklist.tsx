import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { MonthEnd } from '@/api/schema';
import { ListRow, RowGroup } from '@/components/list-row';
import { ProgressBar } from '@/components/progress-bar';
import { Section } from '@/components/section';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

interface Step {
  name: 'bill' | 'invoice' | 'review' | 'payment' | 'vouchers';
  isDone: boolean;
  /** Falsy items are omitted. */
  details: (string | false)[];
  onPress?(): void;
}

function useSteps(monthEnd: MonthEnd): Step[] {
  const { t, formatDate } = useTranslation();
  const navigation = useNavigation();
  const { month, bill_status: status, undecided_claim_count: undecidedCount } = monthEnd;
  const {
    flagged_claim_count: flaggedCount,
    unpaid_claim_count: unpaidCount,
    open_batch_count: batchCount,
  } = monthEnd;
  const pendingCount = monthEnd.pending_vouchers.length;
  const openBill = status ? () => navigation.navigate('BillDetail', { month }) : undefined;
  const openPayouts = (): void =>
    navigation.navigate('Payouts', { tab: batchCount && !unpaidCount ? 'batches' : 'approved' });
  const settlementKey = status === 'preview' ? 'billing.closesOn' : 'billing.closedOn';
  return [
    {
      name: 'bill',
      isDone: status !== 'preview',
      details: status
        ? [
            formatMoney(monthEnd.bill_total_fen),
            t(settlementKey, { date: formatDate(monthEnd.settlement_date) }),
          ]
        : [t('accounting.checklist.noBill')],
      onPress: openBill,
    },
    {
      name: 'invoice',
      isDone: status === null || status === 'issued',
      details: [status ? t(`billing.statuses.${status}`) : t('accounting.checklist.noBill')],
      onPress: openBill,
    },
    {
      name: 'review',
      isDone: undecidedCount + flaggedCount === 0,
      details: [
        undecidedCount > 0 && t('accounting.checklist.undecidedCount', { count: undecidedCount }),
        flaggedCount > 0 && t('payments.flaggedCount', { count: flaggedCount }),
      ],
      onPress: flaggedCount > 0 ? openPayouts : undefined,
    },
    {
      name: 'payment',
      isDone: unpaidCount + batchCount === 0,
      details: [
        unpaidCount > 0 &&
          t('accounting.checklist.unpaidCount', {
            count: unpaidCount,
            amount: formatMoney(monthEnd.unpaid_fen),
          }),
        batchCount > 0 && t('accounting.checklist.openBatchCount', { count: batchCount }),
      ],
      onPress: openPayouts,
    },
    {
      name: 'vouchers',
      isDone: pendingCount === 0 && status !== 'preview',
      details: [
        pendingCount > 0 && t('accounting.checklist.pendingCount', { count: pendingCount }),
        status === 'preview' && t('accounting.checklist.awaitingBill'),
      ],
    },
  ];
}

export function Checklist({ monthEnd }: { monthEnd: MonthEnd }): ReactNode {
  const { t } = useTranslation();
  const steps = useSteps(monthEnd);
  const doneCount = steps.filter((step) => step.isDone).length;
  return (
    <Section title={t('accounting.checklist.progress', { doneCount, stepCount: steps.length })}>
      <ProgressBar fraction={doneCount / steps.length} tone="success" />
      <RowGroup>
        {steps.map(({ name, isDone, details, onPress }) => (
          <ListRow
            key={name}
            icon={isDone ? 'check-circle' : 'pending-actions'}
            tone={isDone ? 'success' : 'warning'}
            title={t(`accounting.checklist.steps.${name}`)}
            subtitle={details.filter(Boolean).join(' · ') || t('accounting.checklist.nothingLeft')}
            onPress={onPress}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
