import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useIsOnline } from '@/api/use-is-online';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { Text } from '@/components/text';
import { RefundRulesCard } from '@/features/offers/refund-rules-card';
import { listCachedCopies, type PartialOrder, resolveCachedOrder } from '@/features/orders/cached-order';
import { ACTIVE_STATUSES } from '@/features/orders/order-status';
import { useOrder } from '@/features/orders/queries';
import { getRideStep } from '@/features/orders/ride-state';
import { AirportPickupLink } from '@/features/rides/airport-pickup-link';
import { RideStatusCard } from '@/features/rides/ride-status-card';
import { OrderFeedback } from '@/features/support/order-feedback';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { BookingCard } from './booking-card';
import { CachedSummary } from './cached-summary';
import { CostCard } from './cost-card';
import { HistoryCard } from './history-card';
import { OrderActions } from './order-actions';
import { LinkedOrderSection, TripLink } from './order-links';
import { BrokenConnectionBanner, OrderBanner, RequestedChangeCard } from './order-notices';
import { ReturnFlightLink } from './return-flight-link';
import { SuggestedAlternative } from './suggested-alternative';
import { TicketCard } from './ticket-card';
import { VerdictCard } from './verdict-card';

function OrderSections({ order, staleSince }: { order: PartialOrder; staleSince?: number }): ReactNode {
  const rideStep = getRideStep(order);
  const hasBoarded = rideStep === 'in_progress' || rideStep === 'completed';
  return (
    <>
      <OrderBanner order={order} />
      <SuggestedAlternative order={order} />
      <BrokenConnectionBanner order={order} />
      <RideStatusCard order={order} staleSince={staleSince} />
      <TicketCard order={order} />
      <RequestedChangeCard order={order} />
      {order.linked_order && <LinkedOrderSection order={order.linked_order} />}
      <AirportPickupLink order={order} />
      <ReturnFlightLink order={order} />
      <TripLink order={order} />
      <OrderFeedback order={order} />
      <CostCard order={order} />
      <BookingCard order={order} />
      <VerdictCard order={order} />
      {ACTIVE_STATUSES.includes(order.status) && !hasBoarded && <RefundRulesCard offer={order.offer} />}
      {order.history && <HistoryCard history={order.history} type={order.type} />}
    </>
  );
}

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>): ReactNode {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const { data, dataUpdatedAt, error, fetchStatus, refetch } = useOrder(orderId);
  const detail = data && { order: data, updatedAt: dataUpdatedAt };
  const current = isOnline && detail ? detail : resolveCachedOrder(queryClient, orderId, detail);
  const summary = isOnline || current ? undefined : listCachedCopies(queryClient, orderId)[0];
  const shown = current ?? summary;
  const subtitle = shown && t('orders.detail.subtitle', { reference: shown.order.reference });
  return (
    <Screen
      header={<Header title={t('orders.detail.title')} subtitle={subtitle} />}
      cachedAt={shown?.updatedAt}
    >
      {summary ? (
        <CachedSummary order={summary.order} />
      ) : (
        <QueryContent<PartialOrder> query={{ data: current?.order, error, fetchStatus, refetch }}>
          {(order) => (
            <>
              <ScrollContent onRefresh={refetch}>
                <OrderSections
                  order={order}
                  staleSince={!isOnline || error ? current?.updatedAt : undefined}
                />
                {!order.history && !isOnline && (
                  <Text className="text-center text-muted">{t('orders.detail.partial')}</Text>
                )}
              </ScrollContent>
              <OrderActions order={order} />
            </>
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
