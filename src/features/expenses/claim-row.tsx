import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ClaimView } from '@/api/schema';
import { AmountHeading } from '@/components/amount-heading';
import { Card } from '@/components/card';
import { IconSquare } from '@/components/icon';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { ClaimStatusPill } from './claim-status-pill';

export function ClaimRow({ claim }: { claim: ClaimView }): ReactNode {
  const { t, localize, formatInstant } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('ClaimDetail', { claimId: claim.id })} className="flex-row">
      <IconSquare name="receipt-long" size="card" />
      <View className="flex-1 gap-0.5">
        <AmountHeading title={localize(claim.title)} titleLineCount={2} amountFen={claim.total_fen} />
        <Text isTabular>
          {claim.reimbursable_fen > 0
            ? `${t(claim.status === 'paid' ? 'expenses.reimbursed' : 'expenses.reimbursable')} ${formatMoney(claim.reimbursable_fen)}`
            : t('common.paidByCompany')}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 pt-1.5">
          <ClaimStatusPill status={claim.status} />
          <Text className="text-caption text-muted">
            {formatInstant(claim.submitted_at ?? claim.created_at)}
          </Text>
        </View>
      </View>
    </Card>
  );
}
