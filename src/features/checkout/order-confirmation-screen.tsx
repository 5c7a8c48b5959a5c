import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { BookingDetail, OrderView } from '@/api/schema';
import { Button } from '@/components/button';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { BottomBar, Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { ReturnFlightLink } from '@/features/order-detail/return-flight-link';
import { SuggestedAlternative } from '@/features/order-detail/suggested-alternative';
import { ACTIVE_STATUSES } from '@/features/orders/order-status';
import { useOrder } from '@/features/orders/queries';
import { createReplacementAction, createSearchAction } from '@/features/orders/search-routes';
import { ApprovalBanner } from '@/features/requests/approval-banner';
import { getFirst } from '@/lib/lists';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { BookingOutcome, isUnbooked } from './order-outcome';
import { useBookingDetail } from './queries';
import { ReceiptCard } from './receipt-card';
import { RefundRestSheet } from './refund-rest-sheet';

/** The next steps after a booking of one order. Reading the order also stores it for offline use. */
function SingleOrderLinks({ order }: { order: OrderView }): ReactNode {
  const detail = useOrder(order.id).data;
  return (
    <>
      {detail && <SuggestedAlternative order={detail} />}
      <ReceiptCard order={order} />
      <ReturnFlightLink order={order} />
    </>
  );
}

/** One of several orders, with its own action. */
function ItemReceipt({ order, isManaged }: { order: OrderView; isManaged: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = isUnbooked(order)
    ? {
        title: t('checkout.partial.replace'),
        onPress: () => navigation.dispatch(createReplacementAction(order)),
      }
    : isManaged && {
        title: t('checkout.confirmation.viewOrder'),
        onPress: () => navigation.navigate('OrderDetail', { orderId: order.id }),
      };
  return (
    <ReceiptCard order={order} isOneOfSeveral>
      {action && <Button variant="outline" size="small" {...action} />}
    </ReceiptCard>
  );
}

function ConfirmationActions({ booking }: { booking: BookingDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'OrderConfirmation'>['navigation']>();
  const [isRefunding, setIsRefunding] = useState(false);
  const { orders, managed_order_ids: managedIds } = booking;
  const first = getFirst(orders);
  const unbookedOrder = orders.find(isUnbooked);
  const restOrders = orders.filter(
    ({ id, status }) => ACTIVE_STATUSES.includes(status) && managedIds.includes(id),
  );

  function getOtherAction(): { title: string; onPress(): void } | undefined {
    if (unbookedOrder && restOrders.length > 0) {
      return { title: t('checkout.partial.refundRest'), onPress: () => setIsRefunding(true) };
    }
    if (orders.length > 1 || !managedIds.includes(first.id)) return undefined;
    return {
      title: t('checkout.confirmation.viewOrder'),
      onPress: () => navigation.replace('OrderDetail', { orderId: first.id }),
    };
  }

  function getMainAction(): { title: string; onPress(): void } {
    if (orders.every(isUnbooked)) {
      // The orders are listed by item, so this is the second leg if the first item begins a transfer.
      const linked_order = first.transfer_city_id
        ? orders.find(({ offer }) => offer.id !== first.offer.id)
        : null;
      return {
        title: t('orders.detail.searchAgain'),
        onPress: () => navigation.dispatch(createSearchAction({ ...first, linked_order })),
      };
    }
    if (!unbookedOrder || restOrders.length === 0) {
      return { title: t('common.done'), onPress: () => navigation.goBack() };
    }
    return {
      title: t('checkout.partial.replace'),
      onPress: () => navigation.dispatch(createReplacementAction(unbookedOrder)),
    };
  }

  const otherAction = getOtherAction();
  return (
    <>
      <BottomBar>
        <View className="flex-row gap-3">
          {otherAction && <Button variant="outline" className="flex-1 px-3" {...otherAction} />}
          <Button className="flex-1 px-3" {...getMainAction()} />
        </View>
      </BottomBar>
      {isRefunding && <RefundRestSheet orders={restOrders} onClose={() => setIsRefunding(false)} />}
    </>
  );
}

export function OrderConfirmationScreen({ route }: ScreenProps<'OrderConfirmation'>): ReactNode {
  const { t } = useTranslation();
  const query = useBookingDetail(route.params.bookingId);

  function renderBooking(booking: BookingDetail): ReactNode {
    const { orders, approvals, managed_order_ids: managedIds } = booking;
    const isSingleOrder = orders.length === 1 && managedIds.length === 1;
    const unbookedFirst = [...orders.filter(isUnbooked), ...orders.filter((order) => !isUnbooked(order))];
    return (
      <>
        <ScrollContent onRefresh={query.refetch}>
          <BookingOutcome orders={orders} />
          {approvals.map((approval) => (
            <ApprovalBanner key={approval.id} approval={approval} />
          ))}
          {isSingleOrder ? (
            <SingleOrderLinks order={getFirst(orders)} />
          ) : (
            unbookedFirst.map((order) => (
              <ItemReceipt key={order.id} order={order} isManaged={managedIds.includes(order.id)} />
            ))
          )}
        </ScrollContent>
        <ConfirmationActions booking={booking} />
      </>
    );
  }

  return (
    <Screen header={<Header title={t('checkout.confirmation.title')} />} cachedAt={query.dataUpdatedAt}>
      <QueryContent query={query} hidesRefetchError>
        {renderBooking}
      </QueryContent>
    </Screen>
  );
}
