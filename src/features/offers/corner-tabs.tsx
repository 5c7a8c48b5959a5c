import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OfferView } from '@/api/schema';
import { Text } from '@/components/text';
import { describePoints } from '@/features/policy/describe-policy';
import { useTranslation } from '@/locales/use-translation';

/** Marks the lowest price and the points. Must be the first child of a card whose padding is `px-4 py-3`. */
export function CornerTabs({ view }: { view: OfferView }): ReactNode {
  const translator = useTranslation();
  const points = describePoints(translator, view.verdict);
  if (!view.is_lowest_price && !points) return null;
  return (
    <View className="-ml-4 -mt-3 flex-row self-start overflow-hidden rounded-br-field">
      {view.is_lowest_price && (
        <View className="bg-success px-4 py-0.5">
          <Text className="font-bold text-caption text-on-primary">{translator.t('offers.lowestPrice')}</Text>
        </View>
      )}
      {points && (
        <View className="shrink bg-accent/15 px-4 py-0.5">
          <Text className="font-bold text-caption text-accent-text">{points}</Text>
        </View>
      )}
    </View>
  );
}
