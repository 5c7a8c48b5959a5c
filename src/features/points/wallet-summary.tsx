import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Wallet } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Card, Divider } from '@/components/card';
import { FactRow } from '@/components/detail-row';
import { IconSquare } from '@/components/icon';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

export function WalletSummary({ wallet }: { wallet: Wallet }): ReactNode {
  const { t, formatNumber } = useTranslation();
  return (
    <Card>
      <View className="flex-row items-start gap-3">
        <View accessible className="flex-1 gap-0.5">
          <Text className="text-muted">{t('points.balance')}</Text>
          <Text
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
            className="font-bold text-hero text-accent-text"
          >
            {t('travel.points', { count: wallet.balance, points: formatNumber(wallet.balance) })}
          </Text>
          {wallet.value_fen > 0 && (
            <Text className="font-medium">
              {t('points.worth', { amount: formatMoney(wallet.value_fen) })}
            </Text>
          )}
        </View>
        <IconSquare name="stars" tone="accent" size="card" />
      </View>
      {wallet.balance < 0 && (
        <Banner tone="warning" title={t('points.negativeTitle')} message={t('points.negativeMessage')} />
      )}
      <Divider />
      <FactRow
        facts={[
          { label: t('points.totalEarned'), value: formatNumber(wallet.total_earned) },
          { label: t('points.totalSpent'), value: formatNumber(wallet.total_spent) },
        ]}
      />
    </Card>
  );
}
