import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { Restaurant } from '@/api/schema';
import { COLORS } from '@/theme/tokens';

const { light, dark } = COLORS;
const STEAM = 'M32 28q-4-4 0-8t0-8M44 26q-4-4 0-8t0-8M56 28q-4-4 0-8t0-8';
const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** Each dish fills an 88 × 88 view box and stands at y = 70. A cover has the same colours in both themes. */
const DISHES = {
  bowl: (
    <>
      <Path d={STEAM} {...LINE} stroke={light.surface} strokeWidth={2} />
      <Path d="M23 46a22 17 0 0 1 42 0z" fill={light.surface} />
      <Path d="M17 44h54a27 24 0 0 1-17 22v4H34v-4a27 24 0 0 1-17-22z" fill={light.header} />
      <Path d="M24 52q5 5 10 0t10 0t10 0t10 0" {...LINE} stroke={dark.accent} strokeWidth={2} />
    </>
  ),
  noodles: (
    <>
      <Path
        d="M36 21q-3 12 0 25M42 20q-3 12 0 26M48 19q-3 12 0 27"
        {...LINE}
        stroke={dark.accent}
        strokeWidth={3}
      />
      <Path d="M26 22l50-9M26 26l50-5" {...LINE} stroke={light.surface} strokeWidth={2} />
      <Circle cx={58} cy={44} r={6} fill={dark.success} />
      <Path d="M17 44h54a27 24 0 0 1-17 22v4H34v-4a27 24 0 0 1-17-22z" fill={light.surface} />
      <Path d="M22 51h44" {...LINE} stroke={light.error} strokeWidth={3} />
    </>
  ),
  pot: (
    <>
      <Path d="M40 18q-3-3 0-6t0-5M48 18q-3-3 0-6t0-5" {...LINE} stroke={light.surface} strokeWidth={2} />
      <Path d="M39 22h10l4 22H35zM34 58h20l5 12H29z" fill={light.accent} />
      <Circle cx={27} cy={43} r={5} fill={dark.success} />
      <Circle cx={60} cy={43} r={5} fill={light.surface} />
      <Path d="M14 43h60v4h-4a16 14 0 0 1-16 13H34a16 14 0 0 1-16-13h-4z" fill={dark.accent} />
      <Path d="M40 70v-3a4 4 0 0 1 8 0v3z" fill={light.error} />
    </>
  ),
  steamer: (
    <>
      <Path d={STEAM} {...LINE} stroke={light.surface} strokeWidth={2} />
      <Path
        d="M21 48q-1-11 8-14q9 3 8 14zM36 48q-1-13 8-16q9 3 8 16zM51 48q-1-11 8-14q9 3 8 14z"
        fill={light.surface}
      />
      <Rect x={17} y={46} width={54} height={24} rx={4} fill={dark.accent} />
      <Path d="M18 58h52M30 50v4M58 50v4M44 62v4" {...LINE} stroke={light['accent-text']} strokeWidth={2} />
    </>
  ),
};

interface CoverStyle {
  dish: keyof typeof DISHES;
  wall: string;
}

const DEFAULT_STYLE: CoverStyle = { dish: 'bowl', wall: light.accent };
const STYLES_BY_CUISINE: Record<string, CoverStyle> = {
  hotpot: { dish: 'pot', wall: light.error },
  noodles: { dish: 'noodles', wall: light.header },
  sichuan: { dish: 'bowl', wall: dark.error },
  cantonese: { dish: 'steamer', wall: light.success },
  jiangnan: { dish: 'steamer', wall: dark.primary },
  vegetarian: { dish: 'noodles', wall: light.success },
  halal: { dish: 'noodles', wall: light['accent-text'] },
  japanese: { dish: 'bowl', wall: dark['input-border'] },
};

export function RestaurantCover({ restaurant }: { restaurant: Restaurant }): ReactNode {
  const { dish, wall } = STYLES_BY_CUISINE[restaurant.cuisine.id] ?? DEFAULT_STYLE;
  return (
    <View aria-hidden className="h-20 w-20 overflow-hidden rounded-field bg-on-header">
      <Svg width="100%" height="100%" viewBox="0 0 88 88">
        <Rect width={88} height={88} fill={wall} fillOpacity={0.85} />
        <Circle cx={44} cy={46} r={36} fill={light.surface} fillOpacity={0.14} />
        <Rect y={70} width={88} height={18} fill={light.scrim} fillOpacity={0.25} />
        {DISHES[dish]}
      </Svg>
    </View>
  );
}
