import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';

/** The first line of a receipt or claim item. An unknown amount is 0, and is not shown. */
export function ItemHeading({ title, amountFen }: { title: string; amountFen: number }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-2 self-stretch">
      <Text className="shrink font-semibold text-row">{title}</Text>
      {amountFen > 0 && (
        <Text isTabular className="font-bold text-row text-primary">
          {formatMoney(amountFen)}
        </Text>
      )}
    </View>
  );
}
