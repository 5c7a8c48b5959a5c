import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';

interface AmountHeadingProps {
  title: string;
  amountFen: number;
  titleLineCount?: number;
}

/** The first line of an approval's, a claim's or a payout's row. An amount that crowds `title` moves below it. */
export function AmountHeading({ title, amountFen, titleLineCount = 1 }: AmountHeadingProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-3">
      <Text numberOfLines={titleLineCount} className="min-w-0 shrink grow basis-28 font-bold text-row">
        {title}
      </Text>
      <Text isTabular className="font-bold text-title text-primary">
        {formatMoney(amountFen)}
      </Text>
    </View>
  );
}
