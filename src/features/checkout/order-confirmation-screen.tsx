import { type ReactNode } from 'react';
import { View } from 'react-native';

import type { OrderDetail } from '@/api/schema';
import { Button } from '@/components/button';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { BottomBar, Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { ReturnFlightLink } from '@/features/order-detail/return-flight-link';
import { SuggestedAlternative } from '@/features/order-detail/suggested-alternative';
import { useOrder } from '@/features/orders/queries';
import { createReplacementAction, createSearchAction } from '@/features/orders/search-routes';
import { ApprovalBanner } from '@/features/requests/approval-banner';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { findBrokenConnection, OrderOutcome } from './order-outcome';
import { ReceiptCard } from './receipt-card';

export function OrderConfirmationScreen({ route, navigation }: ScreenProps<'OrderConfirmation'>): ReactNode {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const query = useOrder(orderId);

  function getMainAction(order: OrderDetail): { title: string; onPress(): void } {
    const failedLeg = findBrokenConnection(order)?.failedLeg;
    if (failedLeg) {
      return {
        title: t('orders.connection.findTrain'),
        onPress: () => navigation.dispatch(createReplacementAction(failedLeg)),
      };
    }
    if (order.status === 'failed' || order.status === 'cancelled') {
      return {
        title: t('orders.detail.searchAgain'),
        onPress: () => navigation.dispatch(createSearchAction(order)),
      };
    }
    return { title: t('common.done'), onPress: () => navigation.goBack() };
  }

  return (
    <Screen header={<Header title={t('checkout.confirmation.title')} />} cachedAt={query.dataUpdatedAt}>
      <QueryContent query={query} hidesRefetchError>
        {(order) => {
          const viewedOrder = findBrokenConnection(order)?.activeLeg ?? order;
          return (
            <>
              <ScrollContent onRefresh={query.refetch}>
                <OrderOutcome order={order} />
                {order.approval && <ApprovalBanner approval={order.approval} />}
                <SuggestedAlternative order={order} />
                <ReceiptCard order={order} />
                {order.linked_order && <ReceiptCard order={order.linked_order} />}
                <ReturnFlightLink order={order} />
              </ScrollContent>
              <BottomBar>
                <View className="flex-row gap-3">
                  <Button
                    variant="outline"
                    className="flex-1 px-3"
                    title={t('checkout.confirmation.viewOrder')}
                    onPress={() => navigation.replace('OrderDetail', { orderId: viewedOrder.id })}
                  />
                  <Button className="flex-1 px-3" {...getMainAction(order)} />
                </View>
              </BottomBar>
            </>
          );
        }}
      </QueryContent>
    </Screen>
  );
}
