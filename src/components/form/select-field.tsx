import { type ReactNode, useState } from 'react';

import { type Option, OptionSheet } from '../option-sheet';
import { PickerField, type PickerFieldProps } from './picker-field';

interface SelectFieldProps<Value> extends Omit<PickerFieldProps, 'text' | 'onPress'> {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label;
  return (
    <>
      <PickerField {...field} text={text} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
