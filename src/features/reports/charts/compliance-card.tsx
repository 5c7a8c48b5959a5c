import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ReportOverview } from '@/api/schema';
import { BarRow, getBarScale } from '@/components/bar-row';
import { Divider } from '@/components/card';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

import { ChartCard, LegendDot } from './chart-card';
import { DonutChart } from './donut-chart';
import type { ReportPeriod } from '../definition';
import { formatRate } from '../format-figures';
import type { ReportRowQuery } from '../routes';

export function ComplianceCard({
  report,
  period,
}: {
  report: ReportOverview;
  period: ReportPeriod;
}): ReactNode {
  const { t, localize } = useTranslation();
  const navigation = useNavigation();
  const { totals, violations } = report;
  const slices = [
    {
      label: t('travel.inPolicy'),
      isInPolicy: true,
      value: totals.in_policy_count,
      color: 'success' as const,
    },
    {
      label: t('travel.outOfPolicy'),
      isInPolicy: false,
      value: totals.order_count - totals.in_policy_count,
      color: 'accent' as const,
    },
  ];
  const scale = getBarScale(violations.map((violation) => violation.order_count));
  const openOrders = (title: string, filters: ReportRowQuery): void =>
    navigation.navigate('ReportOrders', { title, query: { ...period, ...filters, is_counted_only: true } });
  return (
    <ChartCard
      title={t('reports.charts.compliance')}
      isEmpty={totals.order_count === 0}
      emptyMessage={t('reports.charts.noOrders')}
    >
      <DonutChart
        slices={slices}
        figure={formatRate(totals.compliance_rate)}
        caption={t('travel.inPolicy')}
      />
      <View className="-my-1.5">
        {slices.map(({ label, isInPolicy, value, color }) => (
          <BarRow
            key={label}
            leading={<LegendDot color={color} />}
            label={label}
            value={t('reports.orderCount', { count: value })}
            onPress={() => openOrders(label, { in_policy: isInPolicy })}
          />
        ))}
      </View>
      {violations.length > 0 && (
        <>
          <Divider />
          <Text role="heading" className="font-semibold text-muted">
            {t('reports.charts.violations')}
          </Text>
          <View className="-my-1.5">
            {violations.map(({ name, order_count, travel_type, violation_kind }) => (
              <BarRow
                key={`${travel_type} ${violation_kind}`}
                label={localize(name)}
                value={t('reports.orderCount', { count: order_count })}
                fraction={order_count / scale}
                onPress={() => openOrders(localize(name), { travel_types: [travel_type], violation_kind })}
              />
            ))}
          </View>
        </>
      )}
      <Text className="text-caption text-muted">
        {t(totals.compliance_rate === 1 ? 'reports.charts.noViolations' : 'reports.charts.complianceNote')}
      </Text>
    </ChartCard>
  );
}
