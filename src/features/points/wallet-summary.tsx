import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Wallet } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { FactRow } from '@/components/detail-row';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

export function WalletSummary({ wallet }: { wallet: Wallet }): ReactNode {
  const { t, formatNumber } = useTranslation();
  return (
    <Card>
      <View className="-mx-4 -mt-4 flex-row items-center gap-3 bg-header p-4">
        <View accessible className="flex-1 gap-0.5">
          <Text className="text-on-header/75">{t('points.balance')}</Text>
          <Text isTabular numberOfLines={1} adjustsFontSizeToFit className="font-bold text-hero text-accent">
            {t('travel.points', { count: wallet.balance, points: formatNumber(wallet.balance) })}
          </Text>
          {wallet.value_fen > 0 && (
            <Text className="font-medium text-on-header">
              {t('points.worth', { amount: formatMoney(wallet.value_fen) })}
            </Text>
          )}
        </View>
        <Icon name="stars" size={44} color="accent" />
      </View>
      {wallet.balance < 0 && (
        <Banner tone="warning" title={t('points.negativeTitle')} message={t('points.negativeMessage')} />
      )}

      <FactRow
        facts={[
          { label: t('points.totalEarned'), value: formatNumber(wallet.total_earned) },
          { label: t('points.totalSpent'), value: formatNumber(wallet.total_spent) },
        ]}
      />
    </Card>
  );
}
