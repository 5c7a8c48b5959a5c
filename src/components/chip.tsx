import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';
import { mergeClasses } from '@/theme/merge-classes';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  isSelected?: boolean;
  icon?: IconName;
  onPress(): void;
}

/** 36 high, inside a target of 44. */
export function Chip({ label, isSelected = false, icon, onPress }: ChipProps): ReactNode {
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={handlePress}
      className="max-w-full py-1"
    >
      <View
        className={mergeClasses(
          'min-h-9 flex-row items-center gap-1 rounded-chip border px-3.5 py-1',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-background',
        )}
      >
        {icon && <Icon name={icon} size={16} color={isSelected ? 'on-primary' : 'muted'} />}
        <Text className={mergeClasses('shrink font-medium', isSelected && 'text-on-primary')}>{label}</Text>
      </View>
    </Touchable>
  );
}

/** One scrolling row of chips, under a header. */
export function ChipBar({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="border-b border-border bg-surface">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View className="flex-row items-center gap-2 px-4 py-1.5">{children}</View>
      </ScrollView>
    </View>
  );
}

/** Chips that wrap, in a form or a sheet. */
export function ChipGroup({ label, children }: PropsWithChildren<{ label?: string }>): ReactNode {
  return (
    <View className="gap-1">
      {label ? <Text className="font-medium text-muted">{label}</Text> : null}
      <View className="flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}
