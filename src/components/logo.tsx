import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { LOGO_STROKE_WIDTH, LOGO_STROKES } from '@/theme/logo';

/** For the navy band. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      {LOGO_STROKES.map(({ path, color }) => (
        <Path
          key={path}
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={LOGO_STROKE_WIDTH}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
