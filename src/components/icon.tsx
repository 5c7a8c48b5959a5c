import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';
import type { ColorName } from '@/theme/tokens';
import { type Tone, TONES } from '@/theme/tones';
import { useColors } from '@/theme/use-colors';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'muted' }: IconProps): ReactNode {
  return <MaterialIcons name={name} size={size} color={useColors()[color]} aria-hidden />;
}

interface IconSquareProps {
  name: IconName;
  tone?: Tone;
  size?: 'row' | 'card';
}

export function IconSquare({ name, tone = 'primary', size = 'row' }: IconSquareProps): ReactNode {
  const shape = size === 'row' ? 'h-9 w-9 rounded-[10px]' : 'h-11 w-11 rounded-field';
  return (
    <View className={mergeClasses('items-center justify-center', shape, TONES[tone].tint)}>
      <Icon name={name} size={size === 'row' ? 20 : 24} color={TONES[tone].color} />
    </View>
  );
}
