import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { ProgressBar } from './progress-bar';
import { Text } from './text';
import { Touchable } from './touchable';

interface BarRowProps {
  label: string;
  value: string;
  caption?: string;
  /** The bar's length, from -1 to 1. A negative bar has the muted colour. Undefined draws no bar. */
  fraction?: number;
  leading?: ReactNode;
  onPress?(): void;
}

/** The divisor that scales the largest magnitude in `values` to a full bar. */
export function getBarScale(values: number[]): number {
  return Math.max(1, ...values.map(Math.abs));
}

/** A labelled figure in a card, optionally above a horizontal bar. */
export function BarRow({ label, value, caption, fraction, leading, onPress }: BarRowProps): ReactNode {
  const containerProps = {
    'aria-label': [`${label}: ${value}`, caption].filter(Boolean).join(', '),
    className: 'min-h-11 flex-row items-center gap-2.5 py-1.5',
  };
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-baseline gap-3">
          <Text className="flex-1 font-medium">{label}</Text>
          <Text isTabular className="font-semibold">
            {value}
          </Text>
        </View>
        {fraction !== undefined && (
          <ProgressBar fraction={Math.abs(fraction)} tone={fraction < 0 ? 'muted' : 'primary'} />
        )}
        {caption ? <Text className="text-caption text-muted">{caption}</Text> : null}
      </View>
      {/* The width is reserved without a chevron too, so that the values of all rows align. */}
      <View style={{ width: 20, marginHorizontal: -6 }}>{onPress && <Icon name="chevron-right" />}</View>
    </>
  );
  return onPress ? (
    <Touchable {...containerProps} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View accessible {...containerProps}>
      {content}
    </View>
  );
}
