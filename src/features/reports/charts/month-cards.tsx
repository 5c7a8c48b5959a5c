import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { ReportOverview, ReportRow } from '@/api/schema';
import { BarRow } from '@/components/bar-row';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { ChartCard, LegendDot } from './chart-card';
import { ColumnChart, type Series } from './column-chart';
import { formatRowName } from '../format-figures';

interface MonthCardProps {
  report: ReportOverview;
  onPressMonth(month: ReportRow): void;
}

interface SeriesCardProps extends MonthCardProps, PropsWithChildren {
  title: string;
  emptyMessage: string;
  /** In the table, the first series is a row's value. */
  series: [Series, ...Series[]];
  getCaption(month: ReportRow): string;
}

/** A column chart that the user can switch to a table of the same figures. */
function SeriesCard({ report: { months }, title, series, ...props }: SeriesCardProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const [showsTable, setShowsTable] = useState(false);
  return (
    <ChartCard
      title={title}
      isEmpty={months.every((month) => series.every(({ field }) => month[field] === 0))}
      emptyMessage={props.emptyMessage}
      action={{
        icon: showsTable ? 'bar-chart' : 'format-list-bulleted',
        title: t(showsTable ? 'reports.charts.showChart' : 'reports.charts.showFigures'),
        accessibilityLabel: t(showsTable ? 'reports.charts.showChartOf' : 'reports.charts.showFiguresOf', {
          title,
        }),
        onPress: () => setShowsTable(!showsTable),
      }}
    >
      {showsTable ? (
        <View>
          {months.map((month) => (
            <BarRow
              key={month.key}
              label={formatRowName(translator, 'month', month)}
              value={formatMoney(month[series[0].field])}
              caption={props.getCaption(month)}
              onPress={() => props.onPressMonth(month)}
            />
          ))}
        </View>
      ) : (
        <ColumnChart months={months} series={series} />
      )}
      {series.length > 1 && !showsTable && (
        <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
          {series.map(({ field, label, color }) => (
            <View key={field} className="flex-row items-center gap-1.5">
              <LegendDot color={color} />
              <Text className="font-medium text-caption">{label}</Text>
            </View>
          ))}
        </View>
      )}
      {props.children}
    </ChartCard>
  );
}

export function MonthlySpendCard(props: MonthCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SeriesCard
      {...props}
      title={t('reports.charts.months')}
      emptyMessage={t('reports.charts.noSpend')}
      series={[{ field: 'spend_fen', label: t('reports.totals.spend'), color: 'primary' }]}
      getCaption={(month) => t('reports.orderCount', { count: month.order_count })}
    />
  );
}

export function MonthlySavingsCard(props: MonthCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SeriesCard
      {...props}
      title={t('reports.charts.savings')}
      emptyMessage={t('reports.charts.noSavings')}
      series={[
        { field: 'savings_fen', label: t('reports.totals.savings'), color: 'success' },
        { field: 'missed_savings_fen', label: t('reports.totals.missedSavings'), color: 'accent' },
      ]}
      getCaption={(month) => t('reports.charts.missed', { amount: formatMoney(month.missed_savings_fen) })}
    >
      <Text className="text-caption text-muted">{t('reports.charts.savingsNote')}</Text>
    </SeriesCard>
  );
}
