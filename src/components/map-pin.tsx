import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

import { Text } from './text';

/** The lower end of the stem marks the point. */
export function MapPin({ label, isSelected }: { label: string; isSelected?: boolean }): ReactNode {
  const fill = isSelected ? 'bg-accent' : 'bg-primary';
  return (
    <View className="items-center">
      <View className={mergeClasses('rounded-chip border-2 border-surface px-2.5 py-1', fill)}>
        <Text
          maxFontSizeMultiplier={1}
          className={mergeClasses(
            'font-bold text-caption',
            isSelected ? 'text-on-accent' : 'text-on-primary',
          )}
        >
          {label}
        </Text>
      </View>
      <View className={mergeClasses('-mt-0.5 h-3 w-[3px] rounded-b-full', fill)} />
    </View>
  );
}
