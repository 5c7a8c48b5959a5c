import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

import { MAX_FONT_SCALE } from './text-scale';

interface TextProps extends NativeTextProps {
  /** Gives all digits one width, for money and times. */
  isTabular?: boolean;
}

export function Text({ className, isTabular, style, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClasses('font-inter font-normal text-body text-foreground', className)}
      style={isTabular ? [{ fontVariant: ['tabular-nums'] }, style] : style}
      {...props}
    />
  );
}
