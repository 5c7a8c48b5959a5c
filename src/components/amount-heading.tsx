import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatMoney } from '@/lib/money';

import { Text } from './text';

interface AmountHeadingProps {
  title: string;
  amountFen: number;
  titleLineCount?: number;
}

/** The first line of a list item. An amount that crowds `title` moves below it. */
export function AmountHeading({ title, amountFen, titleLineCount = 1 }: AmountHeadingProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-3">
      <Text numberOfLines={titleLineCount} className="min-w-0 shrink grow basis-28 font-bold text-row">
        {title}
      </Text>
      <Text isTabular className={`font-bold text-title ${amountFen < 0 ? 'text-success' : 'text-primary'}`}>
        {formatMoney(amountFen)}
      </Text>
    </View>
  );
}
