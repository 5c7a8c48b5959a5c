import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import type { Hotel } from '@/api/schema';
import { COLORS } from '@/theme/tokens';

import { COVER_HEIGHT, COVER_WIDTH, createCoverDrawing, type Sky } from './cover-drawing';

const { light, dark } = COLORS;

interface CoverColors {
  sky: string;
  skyOpacity: number;
  sun: string;
  skyline: string;
  walls: string;
  roof: string;
  windows: string;
}

/** Like a photograph, a cover has the same colours in both themes. */
const COLORS_BY_SKY: Record<Sky, CoverColors> = {
  day: {
    sky: dark.primary,
    skyOpacity: 0.45,
    sun: dark.accent,
    skyline: light.header,
    walls: light.surface,
    roof: light.header,
    windows: light.header,
  },
  dusk: {
    sky: dark.accent,
    skyOpacity: 0.65,
    sun: light.surface,
    skyline: light['accent-text'],
    walls: light.header,
    roof: light['accent-text'],
    windows: light.surface,
  },
  night: {
    sky: light.header,
    skyOpacity: 1,
    sun: light.surface,
    skyline: dark.primary,
    walls: dark.primary,
    roof: light.border,
    windows: light.header,
  },
};

export function BuildingScene({ hotel }: { hotel: Hotel }): ReactNode {
  const drawing = createCoverDrawing(hotel);
  const colors = COLORS_BY_SKY[drawing.sky];
  return (
    <>
      <Rect width={COVER_WIDTH} height={COVER_HEIGHT} fill={colors.sky} fillOpacity={colors.skyOpacity} />
      <Circle cx={drawing.sun.x} cy={drawing.sun.y} r={11} fill={colors.sun} />
      <Path d={drawing.skyline} fill={colors.skyline} fillOpacity={0.2} />
      <Path d={drawing.wing + drawing.tower} fill={colors.walls} />
      <Path d={drawing.wing} fill={light.scrim} fillOpacity={0.14} />
      <Path d={drawing.roof} fill={colors.roof} />
      <Path d={drawing.unlitWindows} fill={colors.windows} fillOpacity={0.45} />
      <Path d={drawing.litWindows + drawing.entrance} fill={dark.accent} />
      <Path d={drawing.trees} fill={light.success} />
      <Path d={drawing.ground} fill={dark['input-border']} />
    </>
  );
}
