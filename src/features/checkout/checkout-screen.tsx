import { CommonActions, type NavigationState } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { getFieldErrors } from '@/api/api-error';
import type { BookingCheckout, BookingDetail } from '@/api/schema';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { ScrollContent } from '@/components/scroll-content';
import { BookingScreen } from '@/features/offers/booking-screen';
import { RefundRulesCard } from '@/features/offers/refund-rules-card';
import { isRideActive } from '@/features/orders/ride-state';
import { getFirst } from '@/lib/lists';
import { type TranslationKey, useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { BookingOptions } from './booking-options';
import { CheckoutNotices } from './checkout-notices';
import {
  buildBookingForm,
  type CheckoutChoices,
  getCheckoutVerdict,
  getCompanyPaidFen,
  hasWaitlistItem,
  INITIAL_CHOICES,
  listAssignees,
  listItemOrders,
} from './checkout-terms';
import { ItemSummaries } from './item-summaries';
import { PriceCard } from './price-card';
import { useCheckout, useCreateBooking } from './queries';
import { SubmitBar } from './submit-bar';
import { TravellerCard } from './traveller-card';

const RETAINED_ROUTE_NAMES = [
  'Tabs',
  'TripDetail',
  'AdminConsole',
  'CompanyOrders',
  'Arrangers',
  'BookForEmployee',
];

/**
 * Removes the booking flow from the stack. Back then leads to the screen where it started. An active
 * ride skips the confirmation, because its live status is on the order.
 */
function createConfirmationAction(
  state: NavigationState,
  { id, orders }: BookingDetail,
): CommonActions.Action {
  const retainedRoutes = state.routes.filter(({ name }) => RETAINED_ROUTE_NAMES.includes(name));
  const nextRoute =
    orders.length === 1 && isRideActive(getFirst(orders))
      ? { name: 'OrderDetail', params: { orderId: getFirst(orders).id } }
      : { name: 'OrderConfirmation', params: { bookingId: id } };
  return CommonActions.reset({
    ...state,
    routes: [...retainedRoutes, nextRoute],
    index: retainedRoutes.length,
  });
}

function getSubmitTitle(checkout: BookingCheckout): TranslationKey {
  if (checkout.items.length > 1) return 'checkout.book';
  if (hasWaitlistItem(checkout)) return 'checkout.joinWaitlist';
  return getFirst(checkout.items).offer.details.type === 'car' ? 'checkout.requestRide' : 'checkout.book';
}

/** Books any items for any travellers. */
export function CheckoutScreen({ route, navigation }: ScreenProps<'Checkout'>): ReactNode {
  const { t } = useTranslation();
  const query = useCheckout(route.params);
  const createBooking = useCreateBooking(route.params);
  const [choices, setChoices] = useState(INITIAL_CHOICES);

  function updateChoices(changes: Partial<CheckoutChoices>): void {
    if (createBooking.isPending) return;
    // Retry would send the previous choices, which are no longer on screen.
    createBooking.reset();
    setChoices({ ...choices, ...changes });
  }

  /** Replaces the only item and keeps `choices`. */
  function chooseAlternative(offerId: string): void {
    createBooking.reset();
    navigation.setParams({ items: [{ offer_id: offerId }] });
  }

  function renderCheckout(checkout: BookingCheckout): ReactNode {
    const { items, orders } = checkout;
    const travellers = listItemOrders(checkout, 0).map((order) => order.traveller);
    const isWaitlist = items.length === 1 && hasWaitlistItem(checkout);
    return (
      <>
        <ScrollContent onRefresh={query.refetch}>
          <CheckoutNotices checkout={checkout} />
          <ItemSummaries checkout={checkout} />
          {[...new Set(items.map(({ offer }) => offer.details.type))].map((type) => (
            <BookingOptions
              key={type}
              type={type}
              choices={choices}
              fieldErrors={getFieldErrors(createBooking.error)}
              onChange={updateChoices}
            />
          ))}
          {travellers.map(({ id }) => (
            <TravellerCard
              key={id}
              orders={orders.filter((order) => order.traveller.id === id)}
              isInGroup={travellers.length > 1}
            />
          ))}
          <PriceCard
            checkout={checkout}
            isSpendingPoints={choices.isSpendingPoints}
            isDisabled={createBooking.isPending}
            onSpendingChange={(isSpendingPoints) => updateChoices({ isSpendingPoints })}
          />
          {items.map(({ offer }, index) => (
            <RefundRulesCard key={index} offer={offer} showsName={items.length > 1} />
          ))}
        </ScrollContent>
        <SubmitBar
          title={t(getSubmitTitle(checkout))}
          caption={isWaitlist ? t('checkout.train.chargedIfTicketed') : undefined}
          amountFen={getCompanyPaidFen(checkout, choices.isSpendingPoints)}
          travellerPaidFen={checkout.traveller_paid_fen}
          verdict={getCheckoutVerdict(checkout)}
          assignees={listAssignees(checkout)}
          alternative={getFirst(orders).alternative}
          onChooseAlternative={chooseAlternative}
          isBlocked={orders.some((order) => order.blocker || order.overlap_message)}
          hasChanges={choices.driver_note.trim() !== ''}
          mutation={createBooking}
          buildBody={(policyReason) => buildBookingForm(checkout, choices, policyReason)}
          onSubmitted={(booking) =>
            navigation.dispatch(createConfirmationAction(navigation.getState(), booking))
          }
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
