import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PayableClaimView } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { AmountHeading } from '@/components/amount-card';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { ClaimFlagPills } from '../claim-flags';

export function PayoutRow({ claim, onPay }: { claim: PayableClaimView; onPay(): void }): ReactNode {
  const { t, localize, formatInstant } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <Card className="gap-0 p-0">
      <Touchable
        onPress={() => navigation.navigate('ClaimDetail', { claimId: claim.id })}
        className="flex-row gap-3 p-4"
      >
        <Avatar name={claim.claimant.name} />
        <View className="flex-1 gap-0.5">
          <AmountHeading title={claim.claimant.name} amountFen={claim.reimbursable_fen} />
          <Text numberOfLines={2}>{localize(claim.title)}</Text>
          <Text className="text-caption text-muted">
            {claim.reference} · {formatInstant(claim.paid_at ?? claim.submitted_at ?? claim.created_at)}
          </Text>
          {claim.status === 'approved' && <ClaimFlagPills flags={claim.flags} />}
        </View>
      </Touchable>
      {claim.status === 'approved' && (
        <>
          <Divider />
          {claim.can_record_payment ? (
            <Button
              variant="link"
              size="small"
              icon="payments"
              title={t('expenses.payment.action')}
              accessibilityLabel={`${t('expenses.payment.action')}: ${claim.claimant.name}, ${formatMoney(claim.reimbursable_fen)}`}
              isDisabled={!isOnline}
              onPress={onPay}
            />
          ) : (
            <Text className="px-4 py-3 text-center text-caption text-muted">
              {t('expenses.payouts.ownClaim')}
            </Text>
          )}
        </>
      )}
    </Card>
  );
}
