import {
  type ComponentRef,
  type ReactNode,
  type Ref,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';
import { useColors } from '@/theme/use-colors';

import { IsWindowShownContext } from '../modal-window';
import { MAX_FONT_SCALE } from '../text-scale';

export interface InputProps extends TextInputProps {
  'aria-label': string;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** The text input inside a field's outline. */
export function Input({ autoFocus, className, ref, ...props }: InputProps): ReactNode {
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  useImperativeHandle(ref, () => inputRef.current!, []);
  // On Android a modal's window is not focusable before `onShow`, so an earlier focus opens no keyboard.
  const isWindowShown = use(IsWindowShownContext);
  useEffect(() => {
    if (autoFocus && isWindowShown) inputRef.current?.focus();
  }, [autoFocus, isWindowShown]);
  return (
    <TextInput
      ref={inputRef}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={useColors().muted}
      // A line height would misplace the text on iOS, so this sets the size alone.
      className={mergeClasses('min-w-0 flex-1 py-3 font-inter text-[16px] text-foreground', className)}
      {...props}
    />
  );
}
