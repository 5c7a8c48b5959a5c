import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

/** `rating` is the guests' mean score, out of 5. */
export function RatingBadge({ rating }: { rating: number }): ReactNode {
  const { t } = useTranslation();
  const text = rating.toFixed(1);
  return (
    <View className="rounded-md bg-primary px-1.5 py-px">
      <Text
        isTabular
        aria-label={t('offers.rating', { rating: text })}
        className="font-bold text-caption text-on-primary"
      >
        {text}
      </Text>
    </View>
  );
}
