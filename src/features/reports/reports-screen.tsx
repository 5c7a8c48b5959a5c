import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { ReportOverview } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Chip, ChipBar } from '@/components/chip';
import { DateRangeFields } from '@/components/form/date-range-fields';
import { Header, HeaderButton } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { BottomBar, Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';
import { usePermissionCheck } from '@/session/profile-context';

import { CategoryCard } from './charts/category-card';
import { ComplianceCard } from './charts/compliance-card';
import { MonthlySavingsCard, MonthlySpendCard } from './charts/month-cards';
import { RankingCard } from './charts/ranking-card';
import { createPeriod, DEFAULT_PERIOD, PERIODS, type ReportPeriod } from './definition';
import { Opportunities } from './opportunities';
import { useReportInsights, useReportOverview } from './queries';
import { TotalTiles } from './total-tiles';
import { useOpenRowOrders } from './use-open-row-orders';

const RANKINGS = [
  { title: 'reports.charts.departments', grouping: 'department', field: 'departments' },
  { title: 'reports.charts.costCentres', grouping: 'cost_centre', field: 'cost_centres' },
  { title: 'reports.charts.routes', grouping: 'route', field: 'top_routes' },
  { title: 'reports.charts.travellers', grouping: 'traveller', field: 'top_travellers' },
] as const;

function OverviewCharts({ report, period }: { report: ReportOverview; period: ReportPeriod }): ReactNode {
  const { t } = useTranslation();
  const openRowOrders = useOpenRowOrders(period);
  return (
    <>
      {report.months.length > 1 && (
        <MonthlySpendCard report={report} onPressMonth={(month) => openRowOrders('month', month)} />
      )}
      <CategoryCard rows={report.categories} onPressRow={(row) => openRowOrders('category', row)} />
      <MonthlySavingsCard report={report} onPressMonth={(month) => openRowOrders('month', month)} />
      <ComplianceCard report={report} period={period} />
      {RANKINGS.map(({ title, grouping, field }) => (
        <RankingCard
          key={grouping}
          title={t(title)}
          grouping={grouping}
          period={period}
          rows={report[field]}
        />
      ))}
    </>
  );
}

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>): ReactNode {
  const { t } = useTranslation();
  const hasPermission = usePermissionCheck();
  const isCompanyWide = hasPermission('view_company_travel');
  const [period, setPeriod] = useState<ReportPeriod>({ period: DEFAULT_PERIOD });
  const query = useReportOverview(period);
  const insights = useReportInsights(period);
  const header = (
    <Header
      title={t(isCompanyWide ? 'reports.title' : 'reports.teamTitle')}
      actions={
        <HeaderButton
          icon="bookmarks"
          label={t('reports.views.title')}
          onPress={() => navigation.navigate('SavedReports')}
        />
      }
    />
  );
  return (
    <Screen header={header}>
      <ChipBar>
        {PERIODS.map((option) => (
          <Chip
            key={option}
            icon={option === 'custom' ? 'date-range' : undefined}
            label={t(`reports.periods.${option}`)}
            isSelected={option === period.period}
            onPress={() => setPeriod(createPeriod(option, query.data ?? period))}
          />
        ))}
      </ChipBar>
      <DateRangeFields
        value={period}
        error={query.error}
        onChange={(dates) => setPeriod({ ...period, ...dates })}
      />
      <View className="flex-1 overflow-hidden">
        <QueryContent query={query}>
          {(report) => (
            <ScrollContent onRefresh={() => Promise.all([query.refetch(), insights.refetch()])}>
              <TotalTiles report={report} previous={insights.data?.previous} />
              {insights.isError && (
                <Banner
                  tone="muted"
                  message={t('reports.insightsFailed')}
                  action={{ title: t('common.retry'), onPress: insights.refetch }}
                />
              )}
              <Opportunities opportunities={insights.data?.opportunities ?? []} period={period} />
              {report.categories.length > 0 ? (
                <OverviewCharts report={report} period={period} />
              ) : (
                <EmptyState
                  icon="insights"
                  title={t('reports.emptyTitle')}
                  message={t(isCompanyWide ? 'reports.emptyMessage' : 'reports.emptyTeamMessage')}
                />
              )}
            </ScrollContent>
          )}
        </QueryContent>
      </View>
      <BottomBar>
        <Button
          icon="tune"
          title={t('reports.custom.create')}
          onPress={() =>
            navigation.navigate('CustomReport', { definition: { ...period, group_by: 'department' } })
          }
        />
      </BottomBar>
    </Screen>
  );
}
