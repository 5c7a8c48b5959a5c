import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { BillDetail } from '@/api/schema';
import { BarRow } from '@/components/bar-row';
import { Card, Divider } from '@/components/card';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { toCalendarDate } from '@/lib/dates';
import { formatMoney, formatSignedMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { SubtotalRows } from './subtotal-rows';

export function ReconciliationCard({ bill }: { bill: BillDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { month, reconciliation } = bill;
  const adjustments = [
    { label: t('billing.reconciliation.postedEarlier'), amountFen: reconciliation.posted_earlier_fen },
    { label: t('billing.reconciliation.billedLater'), amountFen: -reconciliation.billed_later_fen },
  ].filter(({ amountFen }) => amountFen !== 0);

  function openReport(): void {
    const dates = { start_date: `${month}-01`, end_date: toCalendarDate(dayjs(month).endOf('month')) };
    navigation.navigate('CustomReport', { definition: { period: 'custom', ...dates, group_by: 'category' } });
  }

  return (
    <Card title={t('billing.reconciliation.title')}>
      <SubtotalRows
        month={month}
        subtotals={reconciliation.categories}
        createFilter={({ category }) => ({ category })}
      />
      <Divider />
      <View className="-my-1.5">
        <BarRow label={t('billing.bill.total')} value={formatMoney(bill.total_fen)} />
        <BarRow
          label={t('billing.reconciliation.reportSpend')}
          value={formatMoney(reconciliation.ledger_spend_fen)}
          onPress={openReport}
        />
        {adjustments.map(({ label, amountFen }) => (
          <BarRow key={label} label={label} value={formatSignedMoney(amountFen)} />
        ))}
      </View>
      {adjustments.length > 0 && (
        <Text className="text-caption text-muted">{t('billing.reconciliation.timingNote')}</Text>
      )}
      {bill.total_fen === reconciliation.ledger_spend_fen && (
        <View className="flex-row">
          <Pill tone="success" icon="check-circle" label={t('billing.reconciliation.matches')} />
        </View>
      )}
    </Card>
  );
}
