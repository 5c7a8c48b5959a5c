import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OptionRow } from './option-row';
import { Sheet } from './sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
}

/** A single choice. Choosing closes the sheet. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  function selectOption(option: Option<Value>): void {
    onChange(option.value);
    onClose();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}
