import { type PropsWithChildren, type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import { getErrorBody } from '@/api/api-error';
import type { OrderView } from '@/api/schema';
import { Banner, ErrorBanner } from '@/components/banner';
import { Card } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { OptionRow } from '@/components/option-row';
import { QueryErrorBanner } from '@/components/query-error-banner';
import { Text } from '@/components/text';
import { DetailsHeading } from '@/features/offers/details-card';
import type { PartialOrder } from '@/features/orders/cached-order';
import { getPassenger, getRefundTexts, getWaitlistTextGroup } from '@/features/orders/describe-order';
import { getDisplayedAmountFen } from '@/features/orders/order-card';
import { ACTIVE_STATUSES, OrderStatusPill } from '@/features/orders/order-status';
import {
  useCancelWaitlist,
  useRefundOrder,
  useRefundQuote,
  useWithdrawOrder,
} from '@/features/orders/queries';
import { getRideStep } from '@/features/orders/ride-state';
import { listDistinct } from '@/lib/lists';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

export interface OrderChoiceHandle {
  /** Refunds, withdraws or cancels the order if the user chose that. Resolves to false if that failed. */
  applyChoice(): Promise<boolean>;
}

interface OrderChoiceProps {
  order: PartialOrder;
  /** Hides the options, once the choices are being applied. */
  isLocked: boolean;
  ref: Ref<OrderChoiceHandle>;
}

interface ChoiceOptionsProps extends OrderChoiceProps {
  label: string;
  description: string;
  /** Rejects, or resolves to false, on failure. */
  cancelOrder(): Promise<boolean>;
}

function ChoiceOptions({ order, isLocked, ref, cancelOrder, ...option }: ChoiceOptionsProps): ReactNode {
  const { t } = useTranslation();
  const [isKept, setIsKept] = useState(true);
  // The mutation behind `cancelOrder` keeps its error for display.
  useImperativeHandle(ref, () => ({ applyChoice: async () => isKept || cancelOrder().catch(() => false) }));
  if (isLocked) return null;
  return (
    <View role="radiogroup" className="-mb-2">
      <OptionRow
        label={t('trips.cancellation.keep')}
        description={t('trips.cancellation.keepHint', { price: formatMoney(getDisplayedAmountFen(order)) })}
        isSelected={isKept}
        onPress={() => setIsKept(true)}
      />
      <OptionRow {...option} isSelected={!isKept} onPress={() => setIsKept(false)} />
    </View>
  );
}

function ChoiceCard({
  order,
  isLocked,
  children,
}: PropsWithChildren<Omit<OrderChoiceProps, 'ref'>>): ReactNode {
  const { t } = useTranslation();
  const userId = useProfile().id;
  const passenger = getPassenger(order);
  return (
    <Card className="gap-2 bg-background p-3">
      <DetailsHeading
        details={order.offer.details}
        trailing={isLocked && <OrderStatusPill order={order} />}
      />
      {passenger.id !== userId && <DetailRow label={t('orders.detail.traveller')} value={passenger.name} />}
      {children}
    </Card>
  );
}

function RefundChoice(props: OrderChoiceProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { order, isLocked } = props;
  const quoteQuery = useRefundQuote(order.id);
  const quote = quoteQuery.data;
  const refund = useRefundOrder(order.id);
  const failureReason = refund.data?.amendment?.failure_reason;
  return (
    <ChoiceCard order={refund.data ?? order} isLocked={isLocked}>
      {quote && (
        <ChoiceOptions
          {...props}
          label={getRefundTexts(translator, order).action}
          description={t(quote.fee_fen ? 'trips.cancellation.fee' : 'trips.cancellation.noFee', {
            fee: formatMoney(quote.fee_fen),
            refund: formatMoney(-quote.cost_change_fen),
          })}
          cancelOrder={async () =>
            (await refund.mutateAsync({ quote_id: quote.id })).amendment?.status !== 'failed'
          }
        />
      )}
      {quote?.roommate_name && !isLocked && (
        <Banner tone="warning" message={t('checkout.sharedRoom.refund', { name: quote.roommate_name })} />
      )}
      {quoteQuery.isFetching && <Text className="text-muted">{t('trips.cancellation.loadingFee')}</Text>}
      {!isLocked && !quoteQuery.isFetching && <QueryErrorBanner query={quoteQuery} />}
      <ErrorBanner error={refund.error} />
      {failureReason && <Banner tone="error" message={t(`orders.failureReasons.${failureReason}`)} />}
    </ChoiceCard>
  );
}

function WithdrawalChoice(props: OrderChoiceProps): ReactNode {
  const { t } = useTranslation();
  const withdrawal = useWithdrawOrder(props.order.id);
  return (
    <ChoiceCard order={withdrawal.data ?? props.order} isLocked={props.isLocked}>
      <ChoiceOptions
        {...props}
        label={t('trips.cancellation.withdraw')}
        description={t('trips.cancellation.withdrawHint')}
        cancelOrder={() => withdrawal.mutateAsync().then(() => true)}
      />
      {props.order.is_approval_shared && !props.isLocked && (
        <Banner tone="warning" message={t('checkout.items.withdrawAll')} />
      )}
      <ErrorBanner error={withdrawal.error} />
    </ChoiceCard>
  );
}

function WaitlistChoice(props: OrderChoiceProps): ReactNode {
  const { t } = useTranslation();
  const cancellation = useCancelWaitlist(props.order.id);
  const isConfirmed = getErrorBody(cancellation.error, 'waitlist_confirmed') !== undefined;
  const group = getWaitlistTextGroup(props.order);
  return (
    // After a confirmation, the status of `props.order` is obsolete.
    <ChoiceCard order={cancellation.data ?? props.order} isLocked={props.isLocked && !isConfirmed}>
      <ChoiceOptions
        {...props}
        label={t(`${group}.action`)}
        description={t('trips.cancellation.waitlistHint')}
        cancelOrder={async () => (await cancellation.mutateAsync()).status === 'cancelled'}
      />
      {cancellation.data?.is_cancelling_waitlist && (
        <Banner tone="primary" icon="sync" message={t(`${group}.cancellingHint`)} />
      )}
      {isConfirmed ? (
        <Banner tone="warning" title={t(`${group}.confirmed`)} />
      ) : (
        <ErrorBanner error={cancellation.error} />
      )}
    </ChoiceCard>
  );
}

/** The active orders that need a choice. Those of one approval, or of one shared room, end together. */
export function listOrderChoices(orders: OrderView[]): PartialOrder[] {
  const getGroupId = (order: OrderView): string =>
    (order.status === 'pending_approval' ? order.approval_id : order.shared_room_id) ?? order.id;
  const activeOrders = orders.filter(
    (order) => ACTIVE_STATUSES.includes(order.status) && getRideStep(order) !== 'completed',
  );
  return listDistinct(activeOrders, getGroupId).map((order) => ({
    ...order,
    is_approval_shared: activeOrders.some(
      (other) => other !== order && getGroupId(other) === order.approval_id,
    ),
  }));
}

/** Asks whether to keep an active order of a cancelled trip or a partly failed booking. Keeping is the default. */
export function OrderChoice(props: OrderChoiceProps): ReactNode {
  const { t } = useTranslation();
  if (props.order.status === 'pending_approval') return <WithdrawalChoice {...props} />;
  if (props.order.status === 'waitlisted') return <WaitlistChoice {...props} />;
  const isRideInProgress = getRideStep(props.order) === 'in_progress';
  if (props.order.status !== 'processing' && !isRideInProgress) return <RefundChoice {...props} />;
  return (
    <ChoiceCard order={props.order} isLocked>
      <Text className="text-muted">
        {t(isRideInProgress ? 'trips.cancellation.rideInProgress' : 'trips.cancellation.processing')}
      </Text>
    </ChoiceCard>
  );
}
