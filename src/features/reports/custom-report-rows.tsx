import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CustomReport, ReportDefinition, ReportRow } from '@/api/schema';
import { Banner } from '@/components/banner';
import { BarRow, getBarScale } from '@/components/bar-row';
import { Card } from '@/components/card';
import { CardList } from '@/components/card-list';
import { Section } from '@/components/section';
import { EmptyState } from '@/components/states';
import { NoMatchState } from '@/features/offers/filter-sheet';
import { formatMoney } from '@/lib/money';
import { type Translator, useTranslation } from '@/locales/use-translation';

import { countFilters, hasActivity } from './definition';
import { formatRate, formatRowName } from './format-figures';
import { TotalTiles } from './total-tiles';
import { useOpenRowOrders } from './use-open-row-orders';

const INDENT_WIDTH = 16;
const MAX_INDENT_COUNT = 4;

interface CustomReportRowsProps {
  report: CustomReport;
  definition: ReportDefinition;
  onRefresh(): Promise<unknown>;
  onClearFilters(): void;
}

function formatRowCaption({ t }: Translator, row: ReportRow): string {
  const orderCount = t('reports.orderCount', { count: row.order_count });
  if (row.order_count === 0) return orderCount;
  return [
    orderCount,
    t('reports.custom.rowCompliance', { rate: formatRate(row.compliance_rate) }),
    t('reports.custom.rowSavings', { amount: formatMoney(row.savings_fen) }),
  ].join(' · ');
}

export function CustomReportRows({
  report,
  definition,
  onRefresh,
  onClearFilters,
}: CustomReportRowsProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const navigation = useNavigation();
  const openRowOrders = useOpenRowOrders(definition);
  const { group_by: grouping, totals } = report;
  const rows = hasActivity(totals, report.rows) ? report.rows : [];
  const scale = getBarScale(rows.map((row) => row.spend_fen));
  const allOrdersTitle = t('reports.custom.allOrders');
  const openAllOrders = (): void =>
    navigation.navigate('ReportOrders', { title: allOrdersTitle, query: { ...definition, group_by: null } });
  const header = (
    <View className="gap-4">
      <TotalTiles report={report} includesReimbursed={definition.includes_reimbursed} />
      <Section
        title={t(`reports.custom.groupings.${grouping}`)}
        action={{ title: allOrdersTitle, onPress: openAllOrders }}
      >
        {report.is_truncated && (
          <Banner tone="muted" message={t('reports.custom.truncated', { count: rows.length })} />
        )}
      </Section>
    </View>
  );
  return (
    <CardList
      items={rows.map((row) => ({ ...row, id: `${grouping} ${row.key}` }))}
      onRefresh={onRefresh}
      header={rows.length > 0 ? header : undefined}
      empty={
        countFilters(definition) > 0 ? (
          <NoMatchState title={t('reports.custom.noMatch')} onReset={onClearFilters} />
        ) : (
          <EmptyState icon="insights" title={t('reports.emptyTitle')} message={t('reports.emptyMessage')} />
        )
      }
      renderItem={(row) => (
        <View style={{ marginLeft: Math.min(row.depth, MAX_INDENT_COUNT) * INDENT_WIDTH }}>
          <Card className="py-2">
            <BarRow
              label={formatRowName(translator, grouping, row)}
              value={formatMoney(row.spend_fen)}
              fraction={row.spend_fen / scale}
              caption={formatRowCaption(translator, row)}
              onPress={() => openRowOrders(grouping, row)}
            />
          </Card>
        </View>
      )}
    />
  );
}
