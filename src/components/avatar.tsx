import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

import { Text } from './text';

/** "Zhang Wei" gives "ZW" and "张伟" gives "张". */
function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 'row' }: { name: string; size?: 'row' | 'header' }): ReactNode {
  const isRow = size === 'row';
  return (
    <View
      aria-hidden
      className={mergeClasses(
        'items-center justify-center rounded-full',
        isRow ? 'h-10 w-10 bg-primary/10' : 'h-16 w-16 bg-accent',
      )}
    >
      <Text
        maxFontSizeMultiplier={1}
        className={mergeClasses('font-bold', isRow ? 'text-primary' : 'text-display text-on-accent')}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
