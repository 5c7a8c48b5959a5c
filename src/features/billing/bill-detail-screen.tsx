import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { BillDetail } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { BottomBar, Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { Section } from '@/components/section';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { BillLineCard } from './bill-line-card';
import { EntityCard } from './entity-card';
import { InvoiceCard } from './invoice-card';
import { IssueInvoiceSheet } from './issue-invoice-sheet';
import { useBill, useBillLines } from './queries';
import { ReconciliationCard } from './reconciliation-card';
import { BillStatusPill } from './status-pills';
import { SubtotalRows } from './subtotal-rows';
import { TotalCard } from './total-card';

const VISIBLE_LINE_COUNT = 5;

function BillTotal({ bill }: { bill: BillDetail }): ReactNode {
  const { t, formatDate } = useTranslation();
  const isPreview = bill.status === 'preview';
  const date = formatDate(bill.settlement_date);
  return (
    <>
      <TotalCard
        label={t(isPreview ? 'billing.bill.runningTotal' : 'billing.bill.total')}
        totalFen={bill.total_fen}
        caption={`${t('billing.orderCount', { count: bill.order_count })} · ${t(isPreview ? 'billing.closesOn' : 'billing.closedOn', { date })}`}
        pill={<BillStatusPill status={bill.status} />}
      />
      {isPreview && <Banner tone="primary" message={t('billing.bill.previewNote', { date })} />}
      {!isPreview && bill.total_fen < 0 && <Banner tone="success" message={t('billing.bill.creditNote')} />}
    </>
  );
}

function BillSubtotals({ bill }: { bill: BillDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EntityCard bill={bill} />
      <Card title={t('billing.bill.byTravelType')}>
        <SubtotalRows
          hasBars
          month={bill.month}
          subtotals={bill.by_travel_type}
          createFilter={({ travel_type }) => ({ travel_type })}
        />
      </Card>
      <Card title={t('billing.bill.byCostCentre')}>
        <SubtotalRows
          hasBars
          month={bill.month}
          subtotals={bill.by_cost_centre}
          createFilter={({ cost_centre_id }) => (cost_centre_id ? { cost_centre_id } : null)}
        />
      </Card>
      <ReconciliationCard bill={bill} />
    </>
  );
}

export function BillDetailScreen({ navigation, route }: ScreenProps<'BillDetail'>): ReactNode {
  const { t, localize } = useTranslation();
  const { month } = route.params;
  const isOnline = useIsOnline();
  const query = useBill(month);
  const linesQuery = useBillLines(month);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('billing.bill.title');
  return (
    <Screen header={<Header title={title} subtitle={query.data && localize(query.data.title)} />}>
      <QueryContent query={query}>
        {(bill) => (
          <>
            <ScrollContent onRefresh={() => Promise.all([query.refetch(), linesQuery.refetch()])}>
              <BillTotal bill={bill} />
              {bill.can_download && <InvoiceCard bill={bill} onEditNumbers={() => setIsSheetOpen(true)} />}
              {bill.line_count === 0 ? (
                <EmptyState
                  icon="receipt-long"
                  title={t('billing.bill.noLinesTitle')}
                  message={t('billing.bill.noLinesMessage')}
                />
              ) : (
                <>
                  <BillSubtotals bill={bill} />
                  <Section
                    title={t('billing.bill.lines')}
                    action={
                      bill.line_count > VISIBLE_LINE_COUNT
                        ? {
                            title: t('billing.bill.allLines', { count: bill.line_count }),
                            onPress: () => navigation.navigate('BillLines', { month }),
                          }
                        : undefined
                    }
                  >
                    {/* The query's states bring their own gutter. */}
                    <View className="-m-4">
                      <QueryContent query={linesQuery}>
                        {(lines) => (
                          <View className="gap-3 p-4">
                            {lines.slice(0, VISIBLE_LINE_COUNT).map((line) => (
                              <BillLineCard key={line.id} line={line} />
                            ))}
                          </View>
                        )}
                      </QueryContent>
                    </View>
                  </Section>
                </>
              )}
            </ScrollContent>
            {bill.can_mark_issued && bill.status !== 'issued' && (
              <BottomBar>
                <Button
                  icon="task-alt"
                  title={t('billing.invoice.markIssued')}
                  isDisabled={!isOnline}
                  onPress={() => setIsSheetOpen(true)}
                />
              </BottomBar>
            )}
            {isSheetOpen && <IssueInvoiceSheet bill={bill} onClose={() => setIsSheetOpen(false)} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
