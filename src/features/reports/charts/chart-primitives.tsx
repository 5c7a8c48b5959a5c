/**
 * Victory clones these elements with their geometry. Unlike its default primitives, they pass no accessibility
 * props to the SVG shapes: each chart is one accessibility element.
 */
import type { ReactNode } from 'react';
import { Line, type LineProps, Path, Rect, Text, type TextAnchor } from 'react-native-svg';

import { FONT_FAMILY } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

const FONT_SIZE = 12;
const COLUMN_RADIUS = 3;

interface ColumnProps {
  x?: number;
  y?: number;
  y0?: number;
  barWidth?: number;
  style?: { fill?: string };
}

/** Replaces Victory's `Bar`, whose path can contain NaN when its height is 0. */
export function Column({ x = 0, y = 0, y0 = 0, barWidth = 0, style }: ColumnProps): ReactNode {
  return (
    <Rect
      x={x - barWidth / 2}
      y={Math.min(y, y0)}
      width={barWidth}
      height={Math.abs(y - y0)}
      rx={COLUMN_RADIUS}
      fill={style?.fill}
    />
  );
}

export function FilledPath({
  d,
  transform,
  style,
}: {
  d?: string;
  transform?: string;
  style?: { fill?: string };
}): ReactNode {
  return <Path d={d} transform={transform} fill={style?.fill} />;
}

export function GridLine({
  x1,
  x2,
  y1,
  y2,
  style,
}: Pick<LineProps, 'x1' | 'x2' | 'y1' | 'y2'> & { style?: { stroke?: string } }): ReactNode {
  return <Line x1={x1} x2={x2} y1={y1} y2={y2} stroke={style?.stroke} />;
}

export function HiddenLine(): ReactNode {
  return null;
}

/** Centred vertically on `y`. */
export function TickLabel({
  x,
  y = 0,
  text,
  textAnchor,
}: {
  x?: number;
  y?: number;
  text?: string;
  textAnchor?: TextAnchor;
}): ReactNode {
  return (
    <Text
      x={x}
      y={y + FONT_SIZE / 3}
      textAnchor={textAnchor}
      fill={useColors().muted}
      fontFamily={FONT_FAMILY}
      fontSize={FONT_SIZE}
    >
      {text}
    </Text>
  );
}
