import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/lib/use-announcement';
import { mergeClasses } from '@/theme/merge-classes';

import { Text } from '../text';
import type { ViewElement } from './form-scroll-view';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

export function FieldError({ error }: { error?: string }): ReactNode {
  useAnnouncement(error);
  if (!error) return null;
  return (
    <Text role="alert" className="font-medium text-caption text-error">
      {error}
    </Text>
  );
}

/** A label above a control, with its error or hint below. */
export function Field({
  label,
  hint,
  error,
  className,
  ref,
  children,
}: PropsWithChildren<FieldProps & { ref?: Ref<ViewElement> }>): ReactNode {
  return (
    <View ref={ref} className={mergeClasses('gap-1.5', className)}>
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
