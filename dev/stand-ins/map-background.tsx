import { memo, type ReactNode } from 'react';
import Svg, { Path, Text } from 'react-native-svg';

import type { Region } from '@/device/map-region';
import { useCities } from '@/features/cities/queries';
import { useTranslation } from '@/locales/use-translation';
import { FONT_FAMILY } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { createProjection, createStreetDrawing, type Size } from './street-drawing';

/** Invented streets, with the names of the bundled districts at their coordinates. */
export const MapBackground = memo(function MapBackground(props: { region: Region; size: Size }): ReactNode {
  const { region, size } = props;
  const { localize } = useTranslation();
  const colors = useColors();
  const { convertToPixels } = createProjection(region, size);
  const drawing = createStreetDrawing(size, region.latitude);
  const labels = (useCities().data ?? [])
    .flatMap((city) => city.districts)
    .map((district) => ({ ...district, ...convertToPixels(district.coordinates) }))
    .filter(({ x, y }) => x > 0 && x < size.width && y > 0 && y < size.height)
    .filter(
      ({ x, y }, index, all) =>
        !all.slice(0, index).some((other) => Math.abs(other.x - x) < 84 && Math.abs(other.y - y) < 14),
    );
  const lineProps = { fill: 'none', strokeLinecap: 'round' } as const;
  return (
    <Svg aria-hidden {...size} style={{ pointerEvents: 'none' }}>
      <Path d={drawing.parks} fill={colors.success} fillOpacity={0.18} />
      <Path d={drawing.streets} stroke={colors.surface} strokeWidth={2.5} {...lineProps} />
      <Path d={drawing.river} stroke={colors.border} strokeWidth={22} {...lineProps} />
      <Path d={drawing.river} stroke="#4E93DA" strokeOpacity={0.35} strokeWidth={22} {...lineProps} />
      <Path d={drawing.mainRoads} stroke={colors.surface} strokeWidth={6} {...lineProps} />
      {labels.map(({ id, name, x, y }) => (
        <Text
          key={id}
          x={x}
          y={y + 16}
          textAnchor="middle"
          fontFamily={FONT_FAMILY}
          fontWeight="600"
          fontSize={11}
          fill={colors.muted}
        >
          {localize(name)}
        </Text>
      ))}
    </Svg>
  );
});
