import { type ReactNode, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { getErrorBody } from '@/api/api-error';
import type { OrderView, RefundQuoteView } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Banner, ErrorBanner } from '@/components/banner';
import { Divider } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { DetailRow } from '@/components/detail-row';
import { showToast } from '@/components/toast';
import { DetailsHeading } from '@/features/offers/details-card';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import { useColors } from '@/theme/use-colors';

import { AmountComparison } from './amount-comparison';
import { useRefundOrder, useRefundQuote } from './queries';

function RefundTerms({ quote }: { quote: RefundQuoteView }): ReactNode {
  const { t, formatNumber } = useTranslation();
  const describePoints = (key: 'pointsReturned' | 'pointsReversed', count: number): ReactNode =>
    count > 0 && (
      <Banner tone="accent" message={t(`orders.refund.${key}`, { count, points: formatNumber(count) })} />
    );
  return (
    <View className="gap-3">
      <DetailRow label={t('orders.refund.price')} value={formatMoney(quote.price_fen)} />
      <DetailRow
        label={t('orders.refund.fee')}
        value={quote.fee_fen ? formatMoney(-quote.fee_fen) : t('checkout.free')}
        tone={quote.fee_fen ? 'error' : 'success'}
      />
      <Divider />
      <DetailRow
        isTotal
        label={t(quote.points_returned ? 'orders.refund.total' : 'orders.refund.backToCompany')}
        value={formatMoney(quote.refund_fen)}
      />
      {describePoints('pointsReturned', quote.points_returned)}
      {describePoints('pointsReversed', quote.points_reversed)}
    </View>
  );
}

/** Shows the fee, then refunds at that fee. It closes once the supplier has completed or accepted the refund. */
export function RefundSheet({ order, onClose }: { order: OrderView; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const quoteQuery = useRefundQuote(order.id);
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
          if (result.status === 'refunded') showToast(t('orders.refund.done'));
          if (!result.amendment?.failure_reason) onClose();
        },
        onError(error) {
          if (getErrorBody(error, 'quote_expired')) setExpiredFeeFen(quote.fee_fen);
        },
      },
    );
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('orders.refund.title')}
      confirmTitle={t('orders.refund.confirm')}
      cancelTitle={t('orders.refund.keep')}
      isDisabled={!quote || !isOnline || refund.isSuccess}
      mutation={{
        isPending: refund.isPending,
        error: getErrorBody(refund.error, 'quote_expired') ? null : refund.error,
      }}
      onConfirm={confirmRefund}
      onClose={onClose}
    >
      <DetailsHeading details={order.offer.details} />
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
      {quote && <RefundTerms quote={quote} />}
      {quoteQuery.isFetching ? (
        <ActivityIndicator aria-label={t('common.loading')} className="h-28" color={colors.muted} />
      ) : (
        <ErrorBanner error={quoteQuery.error} onRetry={quoteQuery.refetch} />
      )}
    </ConfirmSheet>
  );
}
