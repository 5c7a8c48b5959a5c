import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PayoutView } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { AmountHeading } from '@/components/amount-card';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { Icon } from '@/components/icon';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { ClaimFlagPills } from '../claim-flags';

interface PayoutRowProps {
  claim: PayoutView;
  isSelected: boolean;
  onToggle(): void;
  onPay(): void;
}

export function PayoutRow({ claim, isSelected, onToggle, onPay }: PayoutRowProps): ReactNode {
  const { t, localize, formatInstant } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const payee = `${claim.claimant.name}, ${formatMoney(claim.reimbursable_fen)}`;
  return (
    <Card className="gap-0 p-0">
      <Touchable
        onPress={() => navigation.navigate('ClaimDetail', { claimId: claim.id })}
        className="flex-row gap-3 p-4"
      >
        <Avatar name={claim.claimant.name} />
        <View className="flex-1 gap-0.5">
          <AmountHeading title={claim.claimant.name} titleLineCount={2} amountFen={claim.reimbursable_fen} />
          <Text numberOfLines={2}>{localize(claim.title)}</Text>
          <Text className="text-caption text-muted">
            {claim.reference} · {formatInstant(claim.paid_at ?? claim.submitted_at ?? claim.created_at)}
          </Text>
          {claim.status === 'approved' && (
            <>
              <Text className="text-caption text-muted">
                {claim.account_label ?? t('payments.account.missing')}
              </Text>
              {claim.is_account_changed && (
                <View className="flex-row pt-1">
                  <Pill tone="warning" icon="warning" label={t('payments.account.changed')} />
                </View>
              )}
              <ClaimFlagPills flags={claim.flags} />
            </>
          )}
        </View>
      </Touchable>
      {claim.status === 'approved' && (
        <>
          <Divider />
          {claim.can_record_payment ? (
            <View className="flex-row flex-wrap items-center justify-end">
              {claim.account_label && (
                <Touchable
                  role="checkbox"
                  aria-checked={isSelected}
                  aria-label={`${t('payments.queue.include')}: ${payee}`}
                  onPress={onToggle}
                  className="min-h-11 grow flex-row items-center gap-2 pl-4"
                >
                  <Icon
                    name={isSelected ? 'check-box' : 'check-box-outline-blank'}
                    size={22}
                    color={isSelected ? 'primary' : 'input-border'}
                  />
                  <Text className="font-medium">{t('payments.queue.include')}</Text>
                </Touchable>
              )}
              <Button
                variant="link"
                size="small"
                icon="payments"
                title={t('expenses.payment.action')}
                accessibilityLabel={`${t('expenses.payment.action')}: ${payee}`}
                isDisabled={!isOnline}
                onPress={onPay}
              />
            </View>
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
