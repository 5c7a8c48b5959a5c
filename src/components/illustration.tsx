import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { type Tone, TONES } from '@/theme/tones';
import { useColors } from '@/theme/use-colors';

import { Icon, type IconName } from './icon';

const TICKET_PATH =
  'M50 30h76a10 10 0 0 1 10 10v13a7 7 0 0 0 0 14v13a10 10 0 0 1-10 10H50a10 10 0 0 1-10-10V67a7 7 0 0 0 0-14V40a10 10 0 0 1 10-10z';

/** A ticket on a dashed route, stamped with `icon`. */
export function Illustration({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }): ReactNode {
  const colors = useColors();
  const color = colors[TONES[tone].color];
  return (
    <View aria-hidden>
      <Svg width={176} height={120}>
        <Circle cx={88} cy={60} r={58} fill={color} fillOpacity={0.08} />
        <Path
          d="M10 96C34 118 60 104 88 60s54-58 78-36"
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeDasharray="1 7"
          strokeLinecap="round"
        />
        <Circle cx={10} cy={96} r={4} fill={colors.accent} />
        <Circle cx={166} cy={24} r={4} fill={colors.background} stroke={colors.accent} strokeWidth={2} />
        <Path d={TICKET_PATH} fill={colors.surface} stroke={color} strokeWidth={2} />
        <Rect x={94} y={48} width={26} height={5} rx={2.5} fill={color} />
        <Rect x={94} y={58} width={18} height={5} rx={2.5} fill={color} fillOpacity={0.3} />
        <Rect x={94} y={68} width={22} height={5} rx={2.5} fill={colors.accent} />
      </Svg>
      <View className="absolute left-[55px] top-[44px]">
        <Icon name={icon} size={32} color={TONES[tone].color} />
      </View>
    </View>
  );
}
