import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Option } from '@/components/option-sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { playSelectionHaptic } from '@/lib/haptics';
import { mergeClasses } from '@/theme/merge-classes';

interface ChoiceGridProps<Value> {
  label: string;
  options: Option<Value>[];
  columnCount: number;
  value: Value;
  onChange(value: Value): void;
}

/** A single choice among cells of equal width. */
export function ChoiceGrid<Value>({
  label,
  options,
  columnCount,
  value,
  onChange,
}: ChoiceGridProps<Value>): ReactNode {
  function renderOption(option: Option<Value>): ReactNode {
    const isSelected = option.value === value;
    function selectOption(): void {
      playSelectionHaptic();
      onChange(option.value);
    }
    return (
      <View key={option.label} className="p-1" style={{ width: `${100 / columnCount}%` }}>
        <Touchable
          role="radio"
          aria-checked={isSelected}
          onPress={selectOption}
          className={mergeClasses(
            'min-h-11 grow items-center justify-center rounded-field border p-1',
            isSelected ? 'border-primary bg-primary' : 'border-border bg-background',
          )}
        >
          <Text
            isTabular
            className={mergeClasses('text-center font-medium', isSelected && 'text-on-primary')}
          >
            {option.label}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <View className="gap-1">
      <Text className="font-medium text-muted">{label}</Text>
      <View role="radiogroup" className="-mx-1 flex-row flex-wrap">
        {options.map(renderOption)}
      </View>
    </View>
  );
}
