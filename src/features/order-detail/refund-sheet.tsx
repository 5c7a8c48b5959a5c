import { type ComponentProps, type ReactNode, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { getErrorBody } from '@/api/api-error';
import type { OrderView, RefundQuoteView } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Banner } from '@/components/banner';
import { Divider } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { DetailRow } from '@/components/detail-row';
import { QueryErrorBanner } from '@/components/query-error-banner';
import { showToast } from '@/components/toast';
import { DetailsHeading } from '@/features/offers/details-card';
import { AmountComparison } from '@/features/orders/amount-comparison';
import { getRefundTexts } from '@/features/orders/describe-order';
import { useRefundOrder, useRefundQuote } from '@/features/orders/queries';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import { useColors } from '@/theme/use-colors';

function RefundTerms({ quote, feeLabel }: { quote: RefundQuoteView; feeLabel: string }): ReactNode {
  const { t, formatNumber, localize } = useTranslation();
  const renderPointsBanner = (
    key: 'pointsReturned' | 'pointsReversed' | 'pointsChargedBack',
    count: number,
  ): ReactNode =>
    count > 0 && (
      <Banner tone="accent" message={t(`orders.refund.${key}`, { count, points: formatNumber(count) })} />
    );
  const pointsFen = quote.refund_fen + quote.cost_change_fen;
  return (
    <View className="gap-3">
      <DetailRow label={t('orders.refund.price')} value={formatMoney(quote.price_fen)} />
      <DetailRow
        label={feeLabel}
        value={quote.fee_fen ? formatMoney(-quote.fee_fen) : t('checkout.free')}
        tone={quote.fee_fen ? 'error' : 'success'}
      />
      {pointsFen > 0 && (
        <DetailRow label={t('orders.refund.pointsDiscount')} value={formatMoney(-pointsFen)} />
      )}
      <Divider />
      <DetailRow
        isTotal
        label={t(quote.cost_change_fen > 0 ? 'orders.refund.extraCost' : 'orders.refund.backToCompany')}
        value={formatMoney(Math.abs(quote.cost_change_fen))}
        tone={quote.cost_change_fen > 0 ? 'error' : undefined}
      />
      {quote.other_leg_title && (
        <Banner
          tone="warning"
          icon="link-off"
          message={t('checkout.transfer.otherLegStays', { leg: localize(quote.other_leg_title) })}
        />
      )}
      {quote.roommate_name && (
        <Banner tone="warning" message={t('checkout.sharedRoom.refund', { name: quote.roommate_name })} />
      )}
      {renderPointsBanner('pointsReturned', quote.points_returned)}
      {renderPointsBanner('pointsReversed', quote.points_reversed)}
      {renderPointsBanner('pointsChargedBack', quote.points_charged_back)}
    </View>
  );
}

export interface OrderSheetProps {
  order: OrderView;
  onClose(): void;
}

/**
 * The props of a `ConfirmSheet` that shows the fee, then refunds at that fee. It closes once the supplier has
 * completed or accepted the refund. No quote is requested while `isEnabled` is false.
 */
export function useRefundSheetProps(
  { order, onClose }: OrderSheetProps,
  isEnabled = true,
): ComponentProps<typeof ConfirmSheet> {
  const translator = useTranslation();
  const { t } = translator;
  const texts = getRefundTexts(translator, order);
  const colors = useColors();
  const isOnline = useIsOnline();
  const quoteQuery = useRefundQuote(order.id, isEnabled);
  const refund = useRefundOrder(order.id);
  const [expiredFeeFen, setExpiredFeeFen] = useState<number | null>(null);
  const quote = quoteQuery.data;
  const failureReason = refund.data?.amendment?.failure_reason;

  function confirmRefund(): void {
    if (!quote) return;
    refund.mutate(
      { quote_id: quote.id },
      {
        onSuccess(result) {
          if (result.status === 'refunded') showToast(texts.done);
          // A refusal uses up the quote.
          if (result.amendment?.failure_reason) void quoteQuery.refetch();
          else onClose();
        },
        onError(error) {
          if (getErrorBody(error, 'quote_expired')) setExpiredFeeFen(quote.fee_fen);
        },
      },
    );
  }

  const children = (
    <>
      {!isOnline && <Banner tone="warning" icon="cloud-off" message={t('orders.detail.actionsOffline')} />}
      {failureReason && (
        <Banner
          tone="error"
          title={t('orders.notices.refund.failed')}
          message={t('orders.notices.unchanged', { reason: t(`orders.failureReasons.${failureReason}`) })}
        />
      )}
      {quote && expiredFeeFen !== null && (
        <>
          <Banner tone="warning" icon="update" message={t('orders.refund.requoted')} />
          <AmountComparison previousFen={expiredFeeFen} currentFen={quote.fee_fen} />
        </>
      )}
      {quote && <RefundTerms quote={quote} feeLabel={texts.fee} />}
      {quoteQuery.isFetching ? (
        <ActivityIndicator aria-label={t('common.loading')} className="h-28" color={colors.muted} />
      ) : (
        <QueryErrorBanner query={quoteQuery} />
      )}
    </>
  );
  return {
    isDestructive: true,
    title: texts.title,
    confirmTitle: texts.confirm,
    cancelTitle: texts.keep,
    isDisabled: !quote || !isOnline || quoteQuery.isFetching || (refund.isSuccess && !failureReason),
    mutation: {
      isPending: refund.isPending,
      error: getErrorBody(refund.error, 'quote_expired') ? null : refund.error,
    },
    onConfirm: confirmRefund,
    onClose,
    children,
  };
}

export function RefundSheet(props: OrderSheetProps): ReactNode {
  const { children, ...sheetProps } = useRefundSheetProps(props);
  return (
    <ConfirmSheet {...sheetProps}>
      <DetailsHeading details={props.order.offer.details} />
      {children}
    </ConfirmSheet>
  );
}
