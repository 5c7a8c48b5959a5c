import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatMoney } from '@/lib/money';
import type { Tone } from '@/theme/tones';

import { Card } from './card';
import { type IconName, IconSquare } from './icon';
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

interface AmountCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Lines below the title. Empty parts of a line are skipped. */
  captions: (string | null)[][];
  amountFen: number;
  /** Shown at the end of the last caption. */
  pill?: ReactNode;
  onPress(): void;
}

/** The compact list item of a bill, a bill's line or a report's order. */
export function AmountCard({ icon, tone, title, captions, amountFen, ...props }: AmountCardProps): ReactNode {
  return (
    <Card onPress={props.onPress} className="flex-row">
      <IconSquare name={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <AmountHeading title={title} amountFen={amountFen} titleLineCount={3} />
        {captions.map((parts, index) => (
          <View key={index} className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text className="shrink grow basis-24 text-caption text-muted">
              {parts.filter(Boolean).join(' · ')}
            </Text>
            {index === captions.length - 1 && props.pill}
          </View>
        ))}
      </View>
    </Card>
  );
}
