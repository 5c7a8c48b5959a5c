import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';
import { type Tone, TONES } from '@/theme/tones';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status or a tag. Put it in a row, so that it does not stretch. */
export function Pill({ label, tone = 'muted', icon }: PillProps): ReactNode {
  return (
    <View
      className={mergeClasses(
        'max-w-full flex-row items-center gap-1 rounded-tag px-2 py-1',
        TONES[tone].tint,
      )}
    >
      {icon && <Icon name={icon} size={14} color={TONES[tone].color} />}
      <Text className={mergeClasses('shrink font-bold text-caption', TONES[tone].text)}>{label}</Text>
    </View>
  );
}

export function CountBadge({ count, className }: { count: number; className?: string }): ReactNode {
  if (count === 0) return null;
  return (
    <View
      className={mergeClasses(
        'min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1.5',
        className,
      )}
    >
      <Text maxFontSizeMultiplier={1.2} className="font-bold text-caption text-on-accent">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
