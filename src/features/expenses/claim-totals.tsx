import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ClaimStatus } from '@/api/schema';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/components/text-scale';
import { formatMoney } from '@/lib/money';
import { type TranslationKey, useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';

export function getOwedLabelKey(status: ClaimStatus, isClaimant: boolean): TranslationKey {
  if (status === 'paid') return 'expenses.reimbursed';
  return isClaimant && status !== 'rejected' ? 'expenses.youGetBack' : 'expenses.reimbursable';
}

interface ClaimTotalsProps {
  /** Says whose `reimbursableFen` is, such as "You get back". */
  label: string;
  reimbursableFen: number;
  companyPaidFen: number;
  isOnHeader?: boolean;
}

/** Leads with what the employee is owed. The claim's total follows only where it differs. */
export function ClaimTotals({
  label,
  reimbursableFen,
  companyPaidFen,
  isOnHeader,
}: ClaimTotalsProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const amount = formatMoney(reimbursableFen);
  const captionColor = isOnHeader ? 'text-on-header/75' : 'text-muted';
  const secondaryAmounts = [
    [t('common.paidByCompany'), formatMoney(companyPaidFen)],
    [t('expenses.total'), formatMoney(companyPaidFen + reimbursableFen)],
  ];
  return (
    <View className="flex-row flex-wrap items-end justify-between gap-x-4 gap-y-1">
      <View accessible aria-label={`${label}: ${amount}`}>
        <Text className={captionColor}>{label}</Text>
        <Text
          isTabular
          className={mergeClasses('font-bold text-hero', isOnHeader ? 'text-on-header' : 'text-primary')}
        >
          {amount}
        </Text>
      </View>
      {companyPaidFen !== 0 && (
        <View className={mergeClasses('gap-0.5 pb-1', isNarrow && 'grow')}>
          {secondaryAmounts.map(([name, value]) => (
            <View
              key={name}
              accessible
              aria-label={`${name}: ${value}`}
              className="flex-row justify-between gap-2"
            >
              <Text className={mergeClasses('text-caption', captionColor)}>{name}</Text>
              <Text
                isTabular
                className={mergeClasses('font-semibold text-caption', isOnHeader && 'text-on-header')}
              >
                {value}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
