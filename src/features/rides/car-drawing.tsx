import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { VehicleClass } from '@/api/schema';
import { NAVY_PAINT } from '@/theme/drawing-colors';
import { COLORS } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

const { light, dark } = COLORS;

/** Side views facing right, in a box of 96 by 48. Like a photograph, a car has the same colours in both themes. */
const CARS: Record<VehicleClass, { body: string; windows: string; wheels: number[]; color: string }> = {
  economy: {
    body: 'M12 36V26q0-3 2-5l6-8q2-2 5-2h26q4 0 7 3l9 9l13 3q5 1 5 6v4q0 2-2 2H14q-2 0-2-2z',
    windows: 'M19 22l5-7h14v7zM41 15h10q2 0 4 2l5 5H41z',
    wheels: [27, 70],
    color: dark.primary,
  },
  comfort: {
    body: 'M5 35v-7q0-4 4-4l10-2l9-8q2-2 6-2h19q4 0 7 3l9 8l17 3q5 1 5 6v4q0 2-2 2H8q-3 0-3-3z',
    windows: 'M25 23l7-7h11v7zM46 16h8q2 0 4 2l5 5H46z',
    wheels: [24, 73],
    color: light['input-border'],
  },
  business: {
    body: 'M2 35v-8q0-4 4-4l12-1l9-8q2-2 6-2h21q4 0 7 3l8 7l21 2q4 0 4 5v7q0 2-2 2H5q-3 0-3-3z',
    windows: 'M24 22l7-6h12v6zM46 16h9q2 0 4 2l4 4H46z',
    wheels: [21, 77],
    color: NAVY_PAINT,
  },
  van: {
    body: 'M5 35V13q0-7 7-7h48q5 0 8 4l10 11l9 3q4 1 4 6v6q0 2-2 2H8q-3 0-3-3z',
    windows: 'M10 21v-8q0-3 3-3h15v11zM31 10h19v11H31zM53 10h7q3 0 5 3l7 8H53z',
    wheels: [23, 73],
    color: light.accent,
  },
};

interface CarDrawingProps {
  vehicleClass: VehicleClass;
  width: number;
  /** For an assigned car, whose real colour the traveller looks for. */
  isOutline?: boolean;
}

export function CarDrawing({ vehicleClass, width, isOutline }: CarDrawingProps): ReactNode {
  const colors = useColors();
  const { body, windows, wheels, color } = CARS[vehicleClass];
  return (
    <Svg aria-hidden width={width} height={width / 2} viewBox="0 0 96 48">
      <Ellipse cx={48} cy={44} rx={44} ry={2.5} fill={light.scrim} fillOpacity={0.14} />
      {isOutline ? (
        <Path d={body + windows} fill="none" stroke={colors.muted} strokeWidth={1.5} strokeLinejoin="round" />
      ) : (
        <>
          <Path d={body} fill={color} />
          <Path d={windows} fill={light.surface} fillOpacity={0.8} />
        </>
      )}
      {wheels.map((x) => (
        <G key={x}>
          <Circle cx={x} cy={37} r={7} fill={dark.border} stroke={dark['input-border']} />
          <Circle cx={x} cy={37} r={3} fill={light.border} />
        </G>
      ))}
    </Svg>
  );
}
