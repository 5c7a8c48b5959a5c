import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';
import type { ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { container: 'bg-primary', text: 'text-on-primary', color: 'on-primary' },
  accent: { container: 'bg-accent', text: 'text-on-accent', color: 'on-accent' },
  destructive: { container: 'bg-error', text: 'text-on-primary', color: 'on-primary' },
  outline: { container: 'border border-primary', text: 'text-primary', color: 'primary' },
  destructiveOutline: { container: 'border border-error', text: 'text-error', color: 'error' },
  link: { container: 'min-h-11 py-2', text: 'font-semibold text-row text-primary', color: 'primary' },
} satisfies Record<string, { container: string; text: string; color: ColorName }>;

export interface ButtonProps {
  title: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For a title that is ambiguous out of context. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  title,
  onPress,
  variant = 'primary',
  size,
  icon,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { container, text, color } = VARIANTS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? title}
      aria-busy={props.isLoading}
      disabled={props.isDisabled || props.isLoading}
      onPress={() => onPress()}
      className={mergeClasses(
        'flex-row items-center justify-center gap-2 py-2',
        isSmall ? 'min-h-11 rounded-field px-4' : 'min-h-[52px] rounded-button px-4',
        container,
        props.className,
      )}
    >
      {props.isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text
        className={mergeClasses('shrink text-center font-bold', isSmall ? 'text-body' : 'text-button', text)}
      >
        {title}
      </Text>
    </Touchable>
  );
}
