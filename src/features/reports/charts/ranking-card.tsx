import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Grouping, ReportRow } from '@/api/schema';
import { BarRow, getBarScale } from '@/components/bar-row';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { ChartCard } from './chart-card';
import type { ReportPeriod } from '../definition';
import { useOpenRowOrders } from '../use-open-row-orders';

const VISIBLE_ROW_COUNT = 5;

interface RankingCardProps {
  title: string;
  grouping: Grouping;
  period: ReportPeriod;
  rows: ReportRow[];
}

export function RankingCard({ title, grouping, period, rows }: RankingCardProps): ReactNode {
  const { t, localize } = useTranslation();
  const navigation = useNavigation();
  const openRowOrders = useOpenRowOrders(period);
  const scale = getBarScale(rows.map((row) => row.spend_fen));
  return (
    <ChartCard
      title={title}
      isEmpty={rows.length === 0}
      emptyMessage={t(grouping === 'route' ? 'reports.charts.noRoutes' : 'reports.charts.noSpend')}
      action={{
        title: t('reports.charts.seeAll'),
        accessibilityLabel: t('reports.charts.seeAllOf', { title }),
        onPress: () => navigation.navigate('CustomReport', { definition: { ...period, group_by: grouping } }),
      }}
    >
      <View className="-my-1.5">
        {rows.slice(0, VISIBLE_ROW_COUNT).map((row) => (
          <BarRow
            key={row.key}
            label={localize(row.name)}
            value={formatMoney(row.spend_fen)}
            fraction={row.spend_fen / scale}
            onPress={() => openRowOrders(grouping, row)}
          />
        ))}
      </View>
    </ChartCard>
  );
}
