import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import type { LabelledValue } from '@/components/detail-row';
import { Text } from '@/components/text';

/** Two or three figures side by side, inside the header band. */
export function FigureStrip({ figures }: { figures: LabelledValue[] }): ReactNode {
  return (
    <View className="flex-row rounded-card bg-on-header/10 py-3">
      {figures.map(({ label, value }, index) => (
        <Fragment key={label}>
          {index > 0 && <View className="my-1 w-px bg-on-header/20" />}
          <View accessible className="flex-1 items-center gap-0.5 px-1">
            <Text
              isTabular
              adjustsFontSizeToFit
              numberOfLines={1}
              className="font-bold text-figure text-on-header"
            >
              {value}
            </Text>
            <Text className="text-center text-caption text-on-header/75">{label}</Text>
          </View>
        </Fragment>
      ))}
    </View>
  );
}
