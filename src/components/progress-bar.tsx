import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';
import { type Tone, TONES } from '@/theme/tones';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
  className?: string;
}

/** Decorative: the caller shows the value as text. */
export function ProgressBar({ fraction, tone = 'primary', className }: ProgressBarProps): ReactNode {
  return (
    <View aria-hidden className={mergeClasses('h-1.5 overflow-hidden rounded-full bg-border', className)}>
      <View className={`h-full rounded-full ${TONES[tone].fill}`} style={{ width: `${100 * fraction}%` }} />
    </View>
  );
}
