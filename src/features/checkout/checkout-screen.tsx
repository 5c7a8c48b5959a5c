import { CommonActions, type NavigationState } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { getFieldErrors } from '@/api/api-error';
import type { OrderView, TravelType } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { ScrollContent } from '@/components/scroll-content';
import { BlockerBanner } from '@/features/offers/blocker-banner';
import { BookingScreen } from '@/features/offers/booking-screen';
import { RefundRulesCard } from '@/features/offers/refund-rules-card';
import { isRideActive } from '@/features/orders/ride-state';
import { type TranslationKey, useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { BookingOptions } from './booking-options';
import {
  type AnyCheckout,
  buildCheckoutBody,
  type CheckoutChoices,
  getCheckoutTripPrefill,
  getCheckoutVerdict,
  getCompanyPaidFen,
  INITIAL_CHOICES,
  isTransfer,
  isWaitlistOffer,
  listOffers,
} from './checkout-terms';
import { OfferSummary } from './offer-summary';
import { PriceCard } from './price-card';
import { useCheckout, useCreateOrder } from './queries';
import { SubmitBar } from './submit-bar';
import { TransferSummary } from './transfer-summary';
import { TravellerCard } from './traveller-card';

/** Heads the checkout: what prevents the order, and what makes it other than a plain booking. */
function CheckoutNotices({ checkout }: { checkout: AnyCheckout }): ReactNode {
  const { t, localize } = useTranslation();
  return (
    <>
      <BlockerBanner blocker={checkout.blocker} tripPrefill={getCheckoutTripPrefill(checkout)} />
      {checkout.overlap_message && (
        <Banner
          tone="error"
          title={t('checkout.train.overlapTitle')}
          message={localize(checkout.overlap_message)}
        />
      )}
      {isWaitlistOffer(checkout) && (
        <Banner
          tone="primary"
          icon="pending-actions"
          title={t('checkout.train.waitlistTitle')}
          message={t('checkout.train.waitlist')}
        />
      )}
    </>
  );
}

const RETAINED_ROUTE_NAMES = ['Tabs', 'TripDetail', 'AdminConsole', 'CompanyOrders', 'BookForEmployee'];

/**
 * Removes the booking flow from the stack. Back then leads to the screen where it started. An active
 * ride skips the confirmation, because its live status is on the order.
 */
function createConfirmationAction(state: NavigationState, order: OrderView): CommonActions.Action {
  const retainedRoutes = state.routes.filter(({ name }) => RETAINED_ROUTE_NAMES.includes(name));
  const name = isRideActive(order) ? 'OrderDetail' : 'OrderConfirmation';
  const routes = [...retainedRoutes, { name, params: { orderId: order.id } }];
  return CommonActions.reset({ ...state, routes, index: retainedRoutes.length });
}

function getSubmitTitle(type: TravelType, isWaitlist: boolean): TranslationKey {
  if (isWaitlist) return 'checkout.joinWaitlist';
  return type === 'car' ? 'checkout.requestRide' : 'checkout.book';
}

/** Orders one offer of any travel type, or both legs of a transfer. */
export function CheckoutScreen({
  route,
  navigation,
}: ScreenProps<'Checkout'> | ScreenProps<'TransferCheckout'>): ReactNode {
  const { t } = useTranslation();
  const query = useCheckout(route.params);
  const createOrder = useCreateOrder(route.params);
  const [choices, setChoices] = useState(INITIAL_CHOICES);

  function updateChoices(changes: Partial<CheckoutChoices>): void {
    if (createOrder.isPending) return;
    // Retry would send the previous choices, which are no longer on screen.
    createOrder.reset();
    setChoices({ ...choices, ...changes });
  }

  /** Replaces the offer and keeps `choices`. */
  function chooseAlternative(offerId: string): void {
    createOrder.reset();
    navigation.dispatch(CommonActions.setParams({ offerId, paysExcess: undefined }));
  }

  function renderCheckout(checkout: AnyCheckout): ReactNode {
    const type = isTransfer(checkout) ? 'train' : checkout.offer.details.type;
    const isWaitlist = isWaitlistOffer(checkout);
    return (
      <>
        <ScrollContent onRefresh={query.refetch}>
          <CheckoutNotices checkout={checkout} />
          {isTransfer(checkout) ? (
            <TransferSummary transfer={checkout} />
          ) : (
            <OfferSummary offer={checkout.offer} verdict={checkout.verdict} />
          )}
          <BookingOptions
            type={type}
            choices={choices}
            fieldErrors={getFieldErrors(createOrder.error)}
            onChange={updateChoices}
          />
          <TravellerCard type={type} checkout={checkout} />
          <PriceCard
            checkout={checkout}
            isSpendingPoints={choices.isSpendingPoints}
            isDisabled={createOrder.isPending}
            onSpendingChange={(isSpendingPoints) => updateChoices({ isSpendingPoints })}
          />
          {listOffers(checkout).map(({ id, offer }) => (
            <RefundRulesCard key={id} offer={offer} />
          ))}
        </ScrollContent>
        <SubmitBar
          title={t(getSubmitTitle(type, isWaitlist))}
          caption={isWaitlist ? t('checkout.train.chargedIfTicketed') : undefined}
          amountFen={getCompanyPaidFen(checkout, choices.isSpendingPoints)}
          verdict={getCheckoutVerdict(checkout)}
          assignees={checkout.assignees}
          alternative={isTransfer(checkout) ? null : checkout.alternative}
          onChooseAlternative={chooseAlternative}
          isBlocked={checkout.blocker !== null || checkout.overlap_message !== null}
          hasChanges={choices.driver_note.trim() !== ''}
          mutation={createOrder}
          buildBody={(policyReason) => buildCheckoutBody(checkout, choices, policyReason)}
          onSubmitted={(order) => navigation.dispatch(createConfirmationAction(navigation.getState(), order))}
        />
      </>
    );
  }

  return (
    <BookingScreen header={<Header title={t('checkout.title')} />}>
      {/* A new key discards the previous offer's policy reason and scroll position. */}
      <QueryContent key={JSON.stringify(route.params)} query={query}>
        {renderCheckout}
      </QueryContent>
    </BookingScreen>
  );
}
