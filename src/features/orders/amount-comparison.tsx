import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

interface AmountComparisonProps {
  previousFen: number;
  currentFen: number;
}

/** The amount of an expired quote beside that of its replacement. */
export function AmountComparison({ previousFen, currentFen }: AmountComparisonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row items-center gap-3 rounded-field bg-background p-3">
      {previousFen !== currentFen && (
        <>
          <View className="flex-1 items-center">
            <Text className="text-caption text-muted">{t('checkout.requote.previous')}</Text>
            <Text
              isTabular
              numberOfLines={1}
              adjustsFontSizeToFit
              className="font-semibold text-display text-muted line-through"
            >
              {formatMoney(previousFen)}
            </Text>
          </View>
          <Icon name="arrow-forward" />
        </>
      )}
      <View className="flex-1 items-center">
        <Text className="text-caption text-muted">{t('checkout.requote.current')}</Text>
        <Text
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          className="font-bold text-display text-primary"
        >
          {formatMoney(currentFen)}
        </Text>
      </View>
    </View>
  );
}
