import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';
import { type Tone, TONES } from '@/theme/tones';

import { Text } from './text';
import { useFontScale, useIsNarrow } from './text-scale';

const CHARACTER_WIDTH = 8.5;
const AMOUNT_PATTERN = /^(\+|−\u2060)?¥[\d,.]+$/;

export interface LabelledValue {
  label: string;
  value: string;
}

interface DetailRowProps extends LabelledValue {
  tone?: Tone;
  isTotal?: boolean;
}

/** A label at the left and its value at the right. On a narrow screen, a long value takes the next line. */
export function DetailRow({ label, value, tone, isTotal }: DetailRowProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <View
      accessible
      className={mergeClasses('flex-row items-baseline justify-between gap-x-4', isNarrow && 'flex-wrap')}
    >
      <Text
        className={mergeClasses(
          isNarrow ? 'shrink' : 'max-w-[65%]',
          isTotal ? 'font-semibold text-row' : 'text-muted',
        )}
      >
        {label}
      </Text>
      <Text
        className={mergeClasses(
          isNarrow ? 'max-w-full shrink' : 'flex-1 text-right',
          // Amounts stay in one column.
          AMOUNT_PATTERN.test(value) && 'grow text-right',
          isTotal ? 'font-bold text-header text-primary' : 'font-medium',
          tone && TONES[tone].text,
        )}
      >
        {value}
      </Text>
    </View>
  );
}

/** An estimate, in dp. Chinese text can wrap anywhere, so only runs of Latin characters count. */
function getLongestWordWidth(text: string): number {
  return CHARACTER_WIDTH * Math.max(0, ...(text.match(/[!-~¥]+/g) ?? []).map((word) => word.length));
}

/** Two or three values side by side, each under its label. A value that would be split moves to a new line. */
export function FactRow({ facts }: { facts: LabelledValue[] }): ReactNode {
  const fontScale = useFontScale();
  // Equal columns would wrap every value on a narrow screen.
  const widthClasses = useIsNarrow() ? 'shrink grow' : 'flex-1';
  return (
    <View className="flex-row flex-wrap gap-3">
      {facts.map(({ label, value }) => (
        <View
          key={label}
          className={`gap-0.5 ${widthClasses}`}
          style={{ minWidth: fontScale * getLongestWordWidth(value) }}
        >
          <Text className="text-caption text-muted">{label}</Text>
          <Text className="font-semibold">{value}</Text>
        </View>
      ))}
    </View>
  );
}
