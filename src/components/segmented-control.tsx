import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

import { Text } from './text';
import { MAX_BAR_FONT_SCALE, useIsNarrow } from './text-scale';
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
  const isNarrow = useIsNarrow();
  // Equal widths would wrap the longest label first.
  const widthClasses = isNarrow ? 'shrink grow' : 'flex-1';
  const maxFontScale = isNarrow && options.length > 2 ? 1 : MAX_BAR_FONT_SCALE;
  return (
    <View role="tablist" className="flex-row rounded-button border border-border bg-background p-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={mergeClasses(
              'min-h-11 items-center justify-center rounded-[10px] px-0.5 py-1',
              widthClasses,
              isSelected ? 'bg-primary' : 'bg-background',
            )}
          >
            <Text
              maxFontSizeMultiplier={maxFontScale}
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
