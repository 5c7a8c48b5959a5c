import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { isRetryable } from '@/api/api-error';
import type { ChangeQuoteView, OrderDetail, OrderView } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Card, Divider } from '@/components/card';
import { DetailRow, FactRow } from '@/components/detail-row';
import { Header } from '@/components/header';
import { Icon } from '@/components/icon';
import { Pill } from '@/components/pill';
import { QueryContent } from '@/components/query-content';
import { ScrollContent } from '@/components/scroll-content';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { BlockerBanner } from '@/features/offers/blocker-banner';
import { BookingScreen } from '@/features/offers/booking-screen';
import { getTripPrefill, summarizeDetails } from '@/features/offers/describe-details';
import { DetailsHeading } from '@/features/offers/details-card';
import { RefundRulesCard } from '@/features/offers/refund-rules-card';
import { getChangeTextGroup } from '@/features/orders/order-status';
import { useChangeOrder, useChangeQuote, useOrder } from '@/features/orders/queries';
import { formatMoney, formatSignedMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { OfferSummary } from './offer-summary';
import { SubmitBar } from './submit-bar';

function ChangeComparison(props: { order: OrderView; quote: ChangeQuoteView }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  // A live update can deliver the changed order before the response to the change arrives.
  const [order] = useState(props.order);
  const { change, fee_fen, total_fen } = props.quote;
  const { details } = order.offer;
  return (
    <>
      <Card>
        <DetailsHeading details={details} trailing={<Pill label={t('orders.change.current')} />} />
        <FactRow facts={summarizeDetails(translator, details).facts} />
      </Card>
      <View className="-my-3 items-center">
        <Icon name="arrow-downward" />
      </View>
      <OfferSummary
        offer={change.offer}
        verdict={change.verdict}
        trailing={<Pill tone="primary" label={t('orders.change.proposed')} />}
      />
      <Card title={t(`${getChangeTextGroup(order)}.cost`)}>
        <DetailRow label={t('orders.change.currentPrice')} value={formatMoney(order.price_fen)} />
        <DetailRow label={t('orders.change.newPrice')} value={formatMoney(change.offer.price_fen)} />
        <Divider />
        <DetailRow
          label={t('orders.change.difference')}
          value={formatSignedMoney(change.fare_difference_fen)}
        />
        <DetailRow
          label={t(`${getChangeTextGroup(order)}.fee`)}
          value={fee_fen ? formatSignedMoney(fee_fen) : t('checkout.free')}
        />
        <Divider />
        <DetailRow isTotal label={t('orders.change.total')} value={formatMoney(total_fen)} />
        {change.verdict.fees_fen > 0 && (
          <Text className="text-caption text-muted">
            {t('orders.change.feesCounted', { fees: formatMoney(change.verdict.fees_fen) })}
          </Text>
        )}
      </Card>
    </>
  );
}

export function OrderChangeScreen({ route, navigation }: ScreenProps<'OrderChange'>): ReactNode {
  const { t, getErrorMessage } = useTranslation();
  const { orderId, offerId } = route.params;
  const orderQuery = useOrder(orderId);
  const quoteQuery = useChangeQuote(orderId, offerId);
  const changeOrder = useChangeOrder(orderId, offerId);

  function returnToOrder(order: OrderDetail): void {
    if (order.amendment?.status === 'completed') showToast(t(`${getChangeTextGroup(order)}.done`));
    navigation.popTo('OrderDetail', { orderId });
  }

  function refetchQuote(): Promise<unknown> {
    // Retry would confirm the previous quote, which is about to leave the screen.
    if (changeOrder.isError) changeOrder.reset();
    return quoteQuery.refetch();
  }

  function renderQuote(order: OrderView, quote: ChangeQuoteView): ReactNode {
    const { offer, verdict } = quote.change;
    return (
      <>
        <ScrollContent onRefresh={refetchQuote}>
          <BlockerBanner blocker={quote.blocker} tripPrefill={getTripPrefill(offer.details)} />
          {quote.exceeded_trip && (
            <Banner
              tone="warning"
              icon="event-busy"
              message={t('orders.change.outsideTrip', { trip: quote.exceeded_trip.purpose })}
            />
          )}
          {order.type === 'train' && <Banner tone="primary" message={t('orders.change.trainOnce')} />}
          <ChangeComparison order={order} quote={quote} />
          {order.verdict.violations.some(({ kind }) => kind === 'budget') && (
            <Banner tone="muted" message={t('orders.change.budgetException')} />
          )}
          <RefundRulesCard offer={offer} />
          <Banner tone="muted" message={t('orders.change.stillValid')} />
        </ScrollContent>
        <SubmitBar
          title={t(`${getChangeTextGroup(order)}.confirm`)}
          amountFen={quote.total_fen}
          amountLabel={t(`${getChangeTextGroup(order)}.cost`)}
          verdict={verdict}
          assignees={quote.assignees}
          isBlocked={quote.blocker !== null}
          mutation={changeOrder}
          buildBody={(policyReason) => ({ quote_id: quote.id, policy_reason: policyReason })}
          onSubmitted={returnToOrder}
        />
      </>
    );
  }

  function renderChange(order: OrderView): ReactNode {
    if (quoteQuery.data || isRetryable(quoteQuery.error)) {
      return <QueryContent query={quoteQuery}>{(quote) => renderQuote(order, quote)}</QueryContent>;
    }
    return (
      <EmptyState
        icon="event-busy"
        tone="warning"
        title={t('orders.change.refused')}
        message={getErrorMessage(quoteQuery.error)}
        action={{ title: t('checkout.partial.replace'), onPress: () => navigation.goBack() }}
      />
    );
  }

  return (
    <BookingScreen
      header={
        <Header
          title={t(orderQuery.data ? `${getChangeTextGroup(orderQuery.data)}.title` : 'common.loading')}
        />
      }
    >
      <QueryContent query={orderQuery} hidesRefetchError={quoteQuery.isError}>
        {renderChange}
      </QueryContent>
    </BookingScreen>
  );
}
