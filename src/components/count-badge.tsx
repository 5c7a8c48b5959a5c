import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

import { Text } from './text';

export function CountBadge({ count, className }: { count: number; className?: string }): ReactNode {
  if (count === 0) return null;
  return (
    <View
      className={mergeClasses(
        'min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1.5',
        className,
      )}
    >
      <Text maxFontSizeMultiplier={1.2} className="font-bold text-caption text-on-accent">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
