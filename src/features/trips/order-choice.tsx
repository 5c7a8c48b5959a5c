import { type PropsWithChildren, type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import type { OrderView } from '@/api/schema';
import { Banner, ErrorBanner } from '@/components/banner';
import { Card } from '@/components/card';
import { OptionRow } from '@/components/option-row';
import { Text } from '@/components/text';
import { DetailsHeading } from '@/features/offers/details-card';
import { OrderStatusPill } from '@/features/orders/order-status';
import { useRefundOrder, useRefundQuote, useWithdrawOrder } from '@/features/orders/queries';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

export interface OrderChoiceHandle {
  /** Refunds or withdraws the order if the user chose that. Resolves to false if that failed. */
  applyChoice(): Promise<boolean>;
}

interface OrderChoiceProps {
  order: OrderView;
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
        description={t('trips.cancellation.keepHint', { price: formatMoney(order.price_fen) })}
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
  return (
    <Card className="gap-2 bg-background p-3">
      <DetailsHeading
        details={order.offer.details}
        trailing={isLocked && <OrderStatusPill status={order.status} />}
      />
      {children}
    </Card>
  );
}

function RefundChoice(props: OrderChoiceProps): ReactNode {
  const { t } = useTranslation();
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
          label={t('trips.cancellation.refund')}
          description={t(quote.fee_fen ? 'trips.cancellation.fee' : 'trips.cancellation.noFee', {
            fee: formatMoney(quote.fee_fen),
            refund: formatMoney(quote.refund_fen),
          })}
          cancelOrder={async () =>
            (await refund.mutateAsync({ quote_id: quote.id })).amendment?.status !== 'failed'
          }
        />
      )}
      {quoteQuery.isFetching && <Text className="text-muted">{t('trips.cancellation.loadingFee')}</Text>}
      {!isLocked && !quoteQuery.isFetching && (
        <ErrorBanner error={quoteQuery.error} onRetry={quoteQuery.refetch} />
      )}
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
      <ErrorBanner error={withdrawal.error} />
    </ChoiceCard>
  );
}

/** Asks whether to keep an active order of a trip that is being cancelled. Keeping is the default. */
export function OrderChoice(props: OrderChoiceProps): ReactNode {
  const { t } = useTranslation();
  if (props.order.status === 'pending_approval') return <WithdrawalChoice {...props} />;
  if (props.order.status !== 'processing') return <RefundChoice {...props} />;
  return (
    <ChoiceCard order={props.order} isLocked>
      <Text className="text-muted">{t('trips.cancellation.processing')}</Text>
    </ChoiceCard>
  );
}
