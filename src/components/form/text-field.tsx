import { type ReactNode, use, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { Text } from '../text';
import { Field, type FieldProps, getOutlineClasses } from './field';
import { FocusedFieldContext, type ViewElement } from './form-scroll-view';
import { Input, type InputProps } from './input';

export interface TextFieldProps
  extends FieldProps, Omit<InputProps, 'aria-label' | 'onFocus' | 'onBlur' | 'className'> {
  prefix?: string;
  suffix?: string;
}

export function TextField({
  label,
  hint,
  error,
  className,
  prefix,
  suffix,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef<ViewElement>(null);
  const setFocusedField = use(FocusedFieldContext);
  // A new `error` changes the field's height, so the field is reported again.
  useEffect(() => {
    if (!isFocused) return;
    setFocusedField(fieldRef.current);
    return () => setFocusedField(null);
  }, [isFocused, error, setFocusedField]);
  return (
    <Field ref={fieldRef} label={label} hint={hint} error={error} className={className}>
      <View className={getOutlineClasses({ error, isFocused })}>
        {prefix ? <Text className="font-medium text-button text-muted">{prefix}</Text> : null}
        <Input
          aria-label={label}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={inputProps.multiline ? 'max-h-40 min-h-24' : undefined}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {suffix ? <Text className="text-muted">{suffix}</Text> : null}
      </View>
    </Field>
  );
}
