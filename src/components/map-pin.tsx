import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

import { Text } from './text';

export function MapPin({ label, isSelected }: { label: string; isSelected?: boolean }): ReactNode {
  return (
    <View
      className={mergeClasses(
        'rounded-chip border-2 border-surface px-2.5 py-1',
        isSelected ? 'bg-accent' : 'bg-primary',
      )}
    >
      <Text
        className={mergeClasses('font-bold text-caption', isSelected ? 'text-on-accent' : 'text-on-primary')}
      >
        {label}
      </Text>
    </View>
  );
}
