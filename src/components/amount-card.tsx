import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatMoney } from '@/lib/money';
import type { Tone } from '@/theme/tones';

import { Card } from './card';
import { type IconName, IconSquare } from './icon';
import { Text } from './text';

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
        <View className="flex-row items-baseline gap-3">
          <Text numberOfLines={3} className="flex-1 font-semibold text-row">
            {title}
          </Text>
          <Text
            isTabular
            className={`font-bold text-button ${amountFen < 0 ? 'text-success' : 'text-primary'}`}
          >
            {formatMoney(amountFen)}
          </Text>
        </View>
        {captions.map((parts, index) => (
          <View key={index} className="flex-row items-center gap-2">
            <Text className="flex-1 text-caption text-muted">{parts.filter(Boolean).join(' · ')}</Text>
            {index === captions.length - 1 && props.pill}
          </View>
        ))}
      </View>
    </Card>
  );
}
