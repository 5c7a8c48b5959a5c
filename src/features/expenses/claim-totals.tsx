import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DetailRow } from '@/components/detail-row';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';

interface AmountTileProps {
  label: string;
  amountFen: number;
  isEmphasized?: boolean;
}

function AmountTile({ label, amountFen, isEmphasized }: AmountTileProps): ReactNode {
  const amount = formatMoney(amountFen);
  return (
    <View
      accessible
      aria-label={`${label}: ${amount}`}
      className={mergeClasses(
        'min-w-[40%] grow gap-0.5 rounded-field p-3',
        isEmphasized ? 'bg-primary/10' : 'bg-background',
      )}
    >
      <Text className="text-caption text-muted">{label}</Text>
      <Text isTabular className={mergeClasses('font-bold text-figure', isEmphasized && 'text-primary')}>
        {amount}
      </Text>
    </View>
  );
}

interface ClaimTotalsProps {
  companyPaidFen: number;
  reimbursableFen: number;
  totalFen: number;
  isPaid?: boolean;
}

export function ClaimTotals({
  companyPaidFen,
  reimbursableFen,
  totalFen,
  isPaid,
}: ClaimTotalsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <AmountTile label={t('common.paidByCompany')} amountFen={companyPaidFen} />
        <AmountTile
          isEmphasized
          label={t(isPaid ? 'expenses.reimbursed' : 'expenses.reimbursable')}
          amountFen={reimbursableFen}
        />
      </View>
      <DetailRow isTotal label={t('expenses.total')} value={formatMoney(totalFen)} />
    </>
  );
}
