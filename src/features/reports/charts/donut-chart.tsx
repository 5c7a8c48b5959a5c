import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { Slice, VictoryPie } from 'victory-native';

import { Text } from '@/components/text';
import type { ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { FilledPath } from './chart-primitives';

const SIZE = 156;
const RING_WIDTH = 18;

interface DonutChartProps {
  /** Values that are not positive are not drawn. */
  slices: { value: number; color: ColorName }[];
  /** Shown in the centre, above `caption`. */
  figure: string;
  caption: string;
}

/** The caller lists the slices' values as text beside the chart. */
export function DonutChart({ slices, figure, caption }: DonutChartProps): ReactNode {
  const colors = useColors();
  const drawnSlices = slices.filter((slice) => slice.value > 0);
  return (
    <View accessible role="img" aria-label={`${caption}: ${figure}`} className="self-center">
      <Svg width={SIZE} height={SIZE}>
        <VictoryPie
          standalone={false}
          width={SIZE}
          height={SIZE}
          padding={0}
          dataComponent={<Slice pathComponent={<FilledPath />} />}
          innerRadius={SIZE / 2 - RING_WIDTH}
          padAngle={drawnSlices.length > 1 ? 1.5 : 0}
          labels={() => null}
          data={drawnSlices.map((slice) => ({ y: slice.value }))}
          colorScale={drawnSlices.map((slice) => colors[slice.color])}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center px-7">
        <Text isTabular numberOfLines={1} adjustsFontSizeToFit className="font-bold text-price">
          {figure}
        </Text>
        <Text numberOfLines={1} className="text-caption text-muted">
          {caption}
        </Text>
      </View>
    </View>
  );
}
