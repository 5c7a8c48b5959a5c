import { type ComponentRef, type ReactNode, type Ref, use, useEffect, useRef, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';
import { useColors } from '@/theme/use-colors';

import { MAX_FONT_SCALE, Text } from '../text';
import { Field, type FieldProps, getOutlineClasses } from './field';
import { FocusedFieldContext, type ViewElement } from './form-scroll-view';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onFocus' | 'onBlur' | 'className'> {
  prefix?: string;
  suffix?: string;
  ref?: Ref<ComponentRef<typeof TextInput>>;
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
  const colors = useColors();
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
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          // A line height would misplace the text on iOS, so this sets the size alone.
          className={mergeClasses(
            'min-w-0 flex-1 py-3 font-normal text-[16px] text-foreground',
            inputProps.multiline && 'max-h-40 min-h-24',
          )}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {suffix ? <Text className="text-muted">{suffix}</Text> : null}
      </View>
    </Field>
  );
}
