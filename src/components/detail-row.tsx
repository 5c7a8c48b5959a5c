import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';
import { type Tone, TONES } from '@/theme/tones';

import { Text } from './text';

export interface LabelledValue {
  label: string;
  value: string;
}

interface DetailRowProps extends LabelledValue {
  tone?: Tone;
  isTotal?: boolean;
}

/** A label at the left and its value at the right. */
export function DetailRow({ label, value, tone, isTotal }: DetailRowProps): ReactNode {
  return (
    <View accessible className="flex-row items-baseline justify-between gap-4">
      <Text className={mergeClasses('max-w-[65%]', isTotal ? 'font-semibold text-row' : 'text-muted')}>
        {label}
      </Text>
      <Text
        className={mergeClasses(
          'flex-1 text-right',
          isTotal ? 'font-bold text-header text-primary' : 'font-medium',
          tone && TONES[tone].text,
        )}
      >
        {value}
      </Text>
    </View>
  );
}

/** Two or three values side by side, each under its label. */
export function FactRow({ facts }: { facts: LabelledValue[] }): ReactNode {
  return (
    <View className="flex-row gap-3">
      {facts.map(({ label, value }) => (
        <View key={label} className="flex-1 gap-0.5">
          <Text className="text-caption text-muted">{label}</Text>
          <Text className="font-semibold">{value}</Text>
        </View>
      ))}
    </View>
  );
}
