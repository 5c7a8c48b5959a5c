import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

import { Text } from './text';
import { Touchable } from './touchable';

interface CardProps extends PropsWithChildren {
  title?: string;
  onPress?(): void;
  /** Without one, a screen reader reads a pressable card's text. */
  accessibilityLabel?: string;
  className?: string;
}

export function Card({ title, onPress, accessibilityLabel, className, children }: CardProps): ReactNode {
  const classes = mergeClasses(
    'gap-3 overflow-hidden rounded-card border border-border bg-surface p-4',
    className,
  );
  const content = (
    <>
      {title ? (
        <Text role="heading" className="font-bold text-button">
          {title}
        </Text>
      ) : null}
      {children}
    </>
  );
  if (!onPress) return <View className={classes}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} className={classes}>
      {content}
    </Touchable>
  );
}

export function Divider({ className }: { className?: string }): ReactNode {
  return <View className={mergeClasses('h-px bg-border', className)} />;
}
