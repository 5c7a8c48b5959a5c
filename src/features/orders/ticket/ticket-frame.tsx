import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { LabelledValue } from '@/components/detail-row';
import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { MAX_BAR_FONT_SCALE } from '@/components/text-scale';
import { Touchable } from '@/components/touchable';
import { mergeClasses } from '@/theme/merge-classes';
import { useColors } from '@/theme/use-colors';

const NOTCH_CLASSES = 'absolute -top-2.5 h-5 w-5 rounded-full border border-border bg-background';

/** The dashed line between a ticket and its stub, with a notch in each side. */
function Perforation(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden className="z-10 h-px px-5">
      <Svg width="100%" height={1}>
        <Line x1="0" x2="100%" y1={0.5} y2={0.5} stroke={colors['input-border']} strokeDasharray="4 4" />
      </Svg>
      <View className={mergeClasses(NOTCH_CLASSES, '-left-2.5')} />
      <View className={mergeClasses(NOTCH_CLASSES, '-right-2.5')} />
    </View>
  );
}

/** What is asked for at the gate or the desk, in large type. */
export function TicketFields({ fields }: { fields: LabelledValue[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-5 gap-y-2">
      {fields.map(({ label, value }) => (
        <View key={label} accessible className="max-w-full grow">
          <Text className="text-caption text-muted">{label}</Text>
          <Text selectable isTabular className="font-bold text-display text-primary">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface TicketFrameProps extends PropsWithChildren {
  icon: IconName;
  heading: string;
  /** In gold, at the right of the heading. */
  badge?: string;
  /** Greys the heading of a ticket that is not valid for travel. */
  isVoid?: boolean;
  stub?: ReactNode;
  /** The stub is not part of the target, so it can hold buttons. */
  onPress?(): void;
}

export function TicketFrame({
  icon,
  heading,
  badge,
  isVoid,
  stub,
  onPress,
  children,
}: TicketFrameProps): ReactNode {
  const textClasses = isVoid ? 'text-muted' : 'text-on-header';
  const body = (
    <>
      <View
        className={mergeClasses(
          'flex-row flex-wrap items-center gap-x-2 gap-y-1 rounded-t-card px-4 py-2.5',
          isVoid ? 'bg-muted/10' : 'bg-header',
        )}
      >
        <Icon name={icon} size={18} color={isVoid ? 'muted' : 'on-header'} />
        <Text
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className={mergeClasses('shrink grow basis-[104px] font-semibold', textClasses)}
        >
          {heading}
        </Text>
        {badge ? (
          <View className="rounded-tag bg-accent px-2 py-1">
            <Text
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              className="font-bold text-caption text-on-accent"
            >
              {badge}
            </Text>
          </View>
        ) : null}
      </View>
      <View className={mergeClasses('gap-3 border-x border-border p-4', !stub && 'rounded-b-card border-b')}>
        {children}
      </View>
    </>
  );
  return (
    <View className="overflow-hidden rounded-card bg-surface">
      {onPress ? <Touchable onPress={() => onPress()}>{body}</Touchable> : body}
      {stub ? (
        <>
          <Perforation />
          <View className="gap-3 rounded-b-card border-x border-b border-border p-4">{stub}</View>
        </>
      ) : null}
    </View>
  );
}
