import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';
import { type Tone, TONES } from '@/theme/tones';

import { Text } from './text';

export interface TimelineStep {
  id: string;
  title: string;
  caption?: string;
  note?: string;
  tone: Tone;
  /** Draws a step that has not happened yet as a hollow dot. */
  isUpcoming?: boolean;
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactNode {
  return (
    <View>
      {steps.map((step, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={step.id} accessible className="flex-row gap-3">
            <View className="items-center pt-1.5">
              <View
                className={mergeClasses(
                  'h-2.5 w-2.5 rounded-full',
                  step.isUpcoming ? 'border border-input-border' : TONES[step.tone].fill,
                )}
              />
              {!isLast && <View className="mt-1.5 w-0.5 flex-1 rounded-full bg-input-border/60" />}
            </View>
            <View className={mergeClasses('flex-1 gap-0.5', !isLast && 'pb-4')}>
              <Text className={step.isUpcoming ? 'text-muted' : 'font-semibold'}>{step.title}</Text>
              {step.caption ? <Text className="text-caption text-muted">{step.caption}</Text> : null}
              {step.note ? (
                <Text className="mt-1 rounded-tag bg-background px-3 py-2">{step.note}</Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}
