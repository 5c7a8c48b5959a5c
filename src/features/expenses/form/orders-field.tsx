import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconSquare } from '@/components/icon';
import { OptionRow } from '@/components/option-row';
import { QueryErrorBanner } from '@/components/query-error-banner';
import { Text } from '@/components/text';
import { TRAVEL_ICONS } from '@/features/offers/travel-types';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import { useColors } from '@/theme/use-colors';

import { describeClaimOrder } from '../describe-claim-order';
import type { OrderSelection } from './use-selection';

export function OrdersField({
  selection,
  hasTrip,
}: {
  selection: OrderSelection;
  hasTrip: boolean;
}): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const colors = useColors();
  const isOnline = useIsOnline();
  const { query, lines: orders, selectedLines: selectedOrders } = selection;
  return (
    <Card title={t('expenses.orders')} className="gap-1">
      {orders.length > 0 && <Text className="text-caption text-muted">{t('expenses.form.ordersHint')}</Text>}
      <View>
        {orders.map((order) => {
          const { title, subtitle } = describeClaimOrder(translator, order);
          return (
            <OptionRow
              key={order.id}
              control="checkbox"
              label={title}
              description={subtitle}
              leading={<IconSquare name={TRAVEL_ICONS[order.type]} />}
              trailing={
                <Text isTabular className="font-semibold text-row">
                  {formatMoney(order.net_cost_fen)}
                </Text>
              }
              isSelected={selectedOrders.includes(order)}
              onPress={() => selection.setSelected([order], !selectedOrders.includes(order))}
            />
          );
        })}
      </View>
      {orders.length > 1 && selectedOrders.length < orders.length && (
        <Button
          variant="link"
          size="small"
          className="-mb-2"
          title={t('expenses.form.selectAll')}
          onPress={() => selection.setSelected(orders, true)}
        />
      )}
      {!query.data && !isOnline && <Text className="text-muted">{t('common.offline.message')}</Text>}
      {query.isLoading && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} className="py-3" />
      )}
      {query.data && orders.length === 0 && (
        <Text className="text-muted">
          {t(hasTrip ? 'expenses.form.noTripOrders' : 'expenses.form.noOrders')}
        </Text>
      )}
      {query.data?.next_cursor && (
        <Text className="text-caption text-muted">{t('expenses.form.moreOrders')}</Text>
      )}
      <QueryErrorBanner query={query} />
    </Card>
  );
}
