import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ReportRow, TravelType } from '@/api/schema';
import { BarRow } from '@/components/bar-row';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import type { ColorName } from '@/theme/tokens';

import { ChartCard, LegendDot } from './chart-card';
import { DonutChart } from './donut-chart';
import { formatRate } from '../format-figures';

const CATEGORY_COLORS: Record<string, ColorName> = {
  flight: 'primary',
  hotel: 'accent',
  train: 'success',
  car: 'input-border',
  meal: 'error',
} satisfies Record<TravelType, ColorName>;

function getCategoryColor(row: ReportRow): ColorName {
  return CATEGORY_COLORS[row.key] ?? 'muted';
}

/** `rows` are in descending order of spend. */
export function CategoryCard({
  rows,
  onPressRow,
}: {
  rows: ReportRow[];
  onPressRow(row: ReportRow): void;
}): ReactNode {
  const { t, localize } = useTranslation();
  const [largestRow] = rows;
  const positiveSpendFen = rows.reduce((sum, row) => sum + Math.max(0, row.spend_fen), 0);
  return (
    <ChartCard
      title={t('reports.charts.categories')}
      isEmpty={rows.length === 0}
      emptyMessage={t('reports.charts.noSpend')}
    >
      {largestRow && positiveSpendFen > 0 && (
        <DonutChart
          slices={rows.map((row) => ({ value: row.spend_fen, color: getCategoryColor(row) }))}
          figure={formatRate(largestRow.spend_fen / positiveSpendFen)}
          caption={localize(largestRow.name)}
        />
      )}
      <View className="-my-1.5">
        {rows.map((row) => (
          <BarRow
            key={row.key}
            leading={<LegendDot color={getCategoryColor(row)} />}
            label={localize(row.name)}
            value={formatMoney(row.spend_fen)}
            onPress={() => onPressRow(row)}
          />
        ))}
      </View>
    </ChartCard>
  );
}
