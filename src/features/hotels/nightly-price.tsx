import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Verdict } from '@/api/schema';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

export function NightlyPrice({ verdict }: { verdict: Verdict }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-baseline gap-0.5">
      <Text isTabular className="font-bold text-price text-primary">
        {formatMoney(verdict.unit_price_fen)}
      </Text>
      <Text className="text-caption text-muted">{t('hotels.perNight')}</Text>
    </View>
  );
}
