import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { VictoryAxis, VictoryBar, VictoryChart, VictoryGroup } from 'victory-native';

import type { ReportRow } from '@/api/schema';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import type { ColorName } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';

import { Column, GridLine, HiddenLine, TickLabel } from './chart-primitives';
import { formatAxisMoney, formatRowName } from '../format-figures';

const HEIGHT = 180;
const INITIAL_WIDTH = 320;
const PADDING = { top: 10, right: 12, bottom: 26, left: 52 };
const MAX_BAR_WIDTH = 28;
const MIN_LABEL_WIDTH = { month: 30, monthWithYear: 64 };

const AXIS_PROPS = {
  crossAxis: false,
  axisComponent: <HiddenLine />,
  tickComponent: <HiddenLine />,
  tickLabelComponent: <TickLabel />,
};

export interface Series {
  field: 'spend_fen' | 'savings_fen' | 'missed_savings_fen';
  label: string;
  color: ColorName;
}

/** One group of columns for each of `months`. Its accessibility label lists the plotted values. */
export function ColumnChart({ months, series }: { months: ReportRow[]; series: Series[] }): ReactNode {
  const translator = useTranslation();
  const { t, language, formatPattern } = translator;
  const colors = useColors();
  const [width, setWidth] = useState(INITIAL_WIDTH);

  const slotWidth = (width - PADDING.left - PADDING.right) / months.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, (0.66 * slotWidth) / series.length);
  const showsYear = months.length > 12;
  const labelStep = Math.ceil(MIN_LABEL_WIDTH[showsYear ? 'monthWithYear' : 'month'] / slotWidth);
  const monthPattern = t(showsYear ? 'reports.formats.shortMonthWithYear' : 'reports.formats.shortMonth');
  const tickIndexes = months
    .map((_, index) => index)
    .filter((index) => (months.length - 1 - index) % labelStep === 0);
  const values = months.flatMap((month) => series.map(({ field }) => month[field]));
  const description = months.map((month) => {
    const figures = series.map(({ field, label }) => `${label} ${formatMoney(month[field])}`);
    return `${formatRowName(translator, 'month', month)}: ${figures.join(', ')}`;
  });

  return (
    <View
      accessible
      role="img"
      aria-label={description.join('; ')}
      // A screen below the top of the stack can report a width of 0.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {/* Victory's own container claims every touch, which would stop the page from scrolling. */}
      <Svg width="100%" height={HEIGHT}>
        <VictoryChart
          standalone={false}
          width={width}
          height={HEIGHT}
          padding={PADDING}
          domainPadding={{ x: 0, y: 0 }}
          domain={{
            x: [-0.5, months.length - 0.5],
            y: [1.1 * Math.min(0, ...values), 1.1 * Math.max(0, ...values)],
          }}
        >
          <VictoryAxis
            dependentAxis
            {...AXIS_PROPS}
            offsetX={PADDING.left}
            tickCount={4}
            tickFormat={(amountFen: number) => formatAxisMoney(amountFen, language)}
            gridComponent={<GridLine />}
            style={{ grid: { stroke: colors.border }, tickLabels: { padding: 6 } }}
          />
          <VictoryAxis
            {...AXIS_PROPS}
            orientation="bottom"
            offsetY={PADDING.bottom}
            tickValues={tickIndexes}
            tickFormat={(index: number) => formatPattern(months[index]?.key ?? '', monthPattern)}
            gridComponent={<HiddenLine />}
            style={{ tickLabels: { padding: 14 } }}
          />
          <VictoryGroup offset={barWidth}>
            {series.map(({ field, color }) => (
              <VictoryBar
                key={field}
                barWidth={barWidth}
                dataComponent={<Column />}
                data={months.map((month, index) => ({ x: index, y: month[field] }))}
                style={{ data: { fill: colors[color] } }}
              />
            ))}
          </VictoryGroup>
        </VictoryChart>
      </Svg>
    </View>
  );
}
