import { COLORS } from './tokens';

/** The mark, in a 96 by 96 box: an F whose arms are two lanes, and a destination dot. */
export const LOGO_STROKES = [
  { path: 'M30 76V42a20 20 0 0 1 20-20h20', color: COLORS.light['on-header'] },
  { path: 'M30 76v-8a18 18 0 0 1 18-18h4', color: COLORS.light['on-header'] },
  { path: 'M70 50h.01', color: COLORS.dark.accent },
];
export const LOGO_STROKE_WIDTH = 11;
