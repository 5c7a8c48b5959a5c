import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row gap-1 rounded-button border border-border bg-background p-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={mergeClasses(
              'min-h-11 flex-1 items-center justify-center rounded-[10px] px-0.5',
              isSelected ? 'bg-primary' : 'bg-background',
            )}
          >
            <Text
              className={mergeClasses(
                'text-center font-semibold',
                isSelected ? 'text-on-primary' : 'text-muted',
              )}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
