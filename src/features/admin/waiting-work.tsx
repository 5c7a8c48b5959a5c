import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AdminOverview, FinanceOverview } from '@/api/schema';
import { Card } from '@/components/card';
import { IconSquare } from '@/components/icon';
import { ListRow, RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

/** Finance gets no `AdminOverview`. */
type Counts = FinanceOverview & Partial<AdminOverview>;

const TILES = [
  { field: 'pending_approval_count', icon: 'fact-check', route: 'Approvals' },
  { field: 'payable_claim_count', amountField: 'payable_fen', icon: 'payments', route: 'Payouts' },
  { field: 'unissued_bill_count', amountField: 'unissued_fen', icon: 'receipt-long', route: 'Bills' },
  { field: 'unreceived_batch_count', icon: 'local-shipping', route: 'TicketBatches' },
  { field: 'orphaned_order_count', icon: 'savings', route: 'OrphanedOrders' },
  { field: 'join_request_count', icon: 'person-add', route: 'Employees' },
] as const;

/** One tile for each kind of work that is waiting. */
export function WaitingWork({ counts }: { counts: Counts }): ReactNode {
  const { t, formatNumber } = useTranslation();
  const navigation = useNavigation();
  const tiles = TILES.map((tile) => ({ ...tile, count: counts[tile.field] ?? 0 })).filter(
    ({ count }) => count > 0,
  );
  if (tiles.length === 0) {
    return (
      <RowGroup>
        <ListRow icon="done-all" tone="success" title={t('admin.console.nothingWaiting')} />
      </RowGroup>
    );
  }
  return (
    <Section title={t('admin.console.waitingTitle')}>
      <View className="flex-row flex-wrap gap-3">
        {tiles.map(({ field, icon, route, count, ...tile }) => {
          const label = t(`admin.console.waiting.${field}`);
          const amount = 'amountField' in tile ? formatMoney(counts[tile.amountField]) : undefined;
          return (
            <Card
              key={field}
              className="grow basis-[40%] gap-0.5 rounded-button py-3"
              accessibilityLabel={[`${label}: ${formatNumber(count)}`, amount].filter(Boolean).join(', ')}
              onPress={() => navigation.navigate(route)}
            >
              <View className="flex-row items-center justify-between gap-2">
                <Text isTabular className="shrink font-bold text-display text-primary">
                  {formatNumber(count)}
                </Text>
                <IconSquare name={icon} tone="warning" />
              </View>
              <Text className="font-medium">{label}</Text>
              {amount ? (
                <Text isTabular className="text-caption text-muted">
                  {amount}
                </Text>
              ) : null}
            </Card>
          );
        })}
      </View>
    </Section>
  );
}
