import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

import { Text } from '../text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

export function FieldError({ error }: { error?: string }): ReactNode {
  if (!error) return null;
  return (
    <Text role="alert" className="font-medium text-caption text-error">
      {error}
    </Text>
  );
}

/** A label above a control, with its error or hint below. */
export function Field({ label, hint, error, className, children }: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <View className={mergeClasses('gap-1.5', className)}>
      <Text className="font-medium text-muted">{label}</Text>
      {children}
      <FieldError error={error} />
      {hint && !error ? <Text className="text-caption text-muted">{hint}</Text> : null}
    </View>
  );
}

export function getOutlineClasses({ error, isFocused }: { error?: string; isFocused?: boolean }): string {
  return mergeClasses(
    'min-h-12 flex-row items-center gap-2 rounded-field border border-input-border bg-background px-3',
    isFocused && 'border-primary',
    error && 'border-error',
  );
}
