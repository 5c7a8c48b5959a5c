import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import type { OrderDetail, OrderView } from '@/api/schema';
import { Button } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { DetailRow, FactRow } from '@/components/detail-row';
import { Header } from '@/components/header';
import { Pill } from '@/components/pill';
import { QueryContent } from '@/components/query-content';
import { BottomBar, Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { Text } from '@/components/text';
import { ApprovalBanner } from '@/features/approvals/approval-banner';
import { useProfile } from '@/features/auth/profile-context';
import { summarizeDetails } from '@/features/offers/describe-details';
import { DetailsHeading } from '@/features/offers/details-card';
import { BookingCredentials } from '@/features/orders/booking-credentials';
import { describeBrokenConnection, describeOrderStatus } from '@/features/orders/describe-order';
import { getAmountCaption, getDisplayedAmountFen } from '@/features/orders/order-card';
import { ACTIVE_STATUSES, getStatusLabel, ORDER_STATUS_TONES } from '@/features/orders/order-status';
import { useOrder } from '@/features/orders/queries';
import { ReturnFlightLink } from '@/features/orders/return-flight-link';
import { createReplacementAction, createSearchAction } from '@/features/orders/search-routes';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { StatusDisc } from './status-disc';

/** Returns both legs of a transfer if only one of them is active. */
function findBrokenConnection(
  order: OrderDetail,
): { activeLeg: OrderView; failedLeg: OrderView } | undefined {
  const legs = order.linked_order ? [order, order.linked_order] : [];
  const activeLeg = legs.find(({ status }) => ACTIVE_STATUSES.includes(status));
  const failedLeg = legs.find(({ status }) => status === 'failed' || status === 'cancelled');
  return activeLeg && failedLeg && { activeLeg, failedLeg };
}

function OrderOutcome({ order }: { order: OrderDetail }): ReactNode {
  const translator = useTranslation();
  const failedLeg = findBrokenConnection(order)?.failedLeg;
  // A transfer is complete only once the supplier has answered for both legs.
  const describedOrder = order.linked_order?.status === 'processing' ? order.linked_order : order;
  const { tone, icon, title, message } = failedLeg
    ? describeBrokenConnection(translator, failedLeg)
    : describeOrderStatus(translator, describedOrder);
  const isOwnOrder = useProfile().id === order.traveller.id;
  const pointsKey = isOwnOrder ? 'checkout.confirmation.pointsEarned' : 'companyOrders.booking.pointsEarned';
  const count = order.points_earned + (order.linked_order?.points_earned ?? 0);
  useEffect(() => {
    if (tone === 'error') playErrorHaptic();
    else if (tone === 'success' || tone === 'warning' || tone === 'accent') playSuccessHaptic();
  }, [tone]);
  return (
    <View aria-live="polite" className="items-center gap-2 px-2 pb-1">
      <StatusDisc key={order.status} tone={tone} icon={icon} />
      <Text role="heading" className="text-center font-bold text-hero">
        {!isOwnOrder && tone === 'success'
          ? translator.t('companyOrders.booking.booked', { name: order.traveller.name })
          : title}
      </Text>
      <Text className="text-center text-muted">{message}</Text>
      {count > 0 && (
        <Pill
          tone="accent"
          icon="stars"
          label={translator.t(pointsKey, {
            name: order.traveller.name,
            count,
            points: translator.formatNumber(count),
          })}
        />
      )}
    </View>
  );
}

function ReceiptCard({ order }: { order: OrderView }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { details } = order.offer;
  return (
    <Card>
      <DetailsHeading details={details} />
      <FactRow facts={summarizeDetails(translator, details).facts} />
      <BookingCredentials order={order} />
      <View className="gap-2 rounded-field bg-background p-3">
        <DetailRow
          label={t('checkout.confirmation.status')}
          value={t(getStatusLabel(order))}
          tone={ORDER_STATUS_TONES[order.status]}
        />
        <DetailRow label={t('checkout.confirmation.reference')} value={order.reference} />
        {order.booking && order.confirmed_at && (
          <DetailRow
            label={t('orders.detail.confirmationNumber')}
            value={order.booking.confirmation_number}
          />
        )}
      </View>
      <Divider className="-mx-4" />
      <DetailRow
        isTotal
        tone={order.confirmed_at ? undefined : 'muted'}
        label={t(getAmountCaption(order))}
        value={formatMoney(getDisplayedAmountFen(order))}
      />
    </Card>
  );
}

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
      <QueryContent query={query}>
        {(order) => {
          const viewedOrder = findBrokenConnection(order)?.activeLeg ?? order;
          return (
            <>
              <ScrollContent onRefresh={query.refetch}>
                <OrderOutcome order={order} />
                {order.approval && <ApprovalBanner approval={order.approval} />}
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
