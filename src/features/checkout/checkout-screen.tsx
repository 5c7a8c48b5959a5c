import { CommonActions, type NavigationState } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { BlockerBanner } from '@/features/offers/blocker-banner';
import { getTripPrefill } from '@/features/offers/describe-details';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { OfferSummary } from './offer-summary';
import { PriceCard } from './price-card';
import { useCheckout, useCreateOrder } from './queries';
import { RefundRulesCard } from './refund-rules-card';
import { SubmitBar } from './submit-bar';
import { TravellerCard } from './traveller-card';

/** Removes the booking flow from the stack. Back then leads to the tabs, or to the trip where it started. */
function createConfirmationAction(state: NavigationState, orderId: string): CommonActions.Action {
  const keptRoutes = state.routes.filter(({ name }) => name === 'Tabs' || name === 'TripDetail');
  const routes = [...keptRoutes, { name: 'OrderConfirmation', params: { orderId } }];
  return CommonActions.reset({ ...state, routes, index: keptRoutes.length });
}

export function CheckoutScreen({ route, navigation }: ScreenProps<'Checkout'>): ReactNode {
  const { t } = useTranslation();
  const query = useCheckout(route.params.offerId);
  const createOrder = useCreateOrder(route.params.offerId);
  const [isSpendingPoints, setIsSpendingPoints] = useState(false);
  return (
    <Screen isBooking header={<Header title={t('checkout.title')} />}>
      <QueryContent query={query}>
        {(checkout) => {
          const { offer, verdict } = checkout;
          const totalFen = isSpendingPoints ? checkout.price_after_points_fen : offer.price_fen;
          return (
            <>
              <ScrollContent onRefresh={query.refetch}>
                <BlockerBanner blocker={checkout.blocker} tripPrefill={getTripPrefill(offer.details)} />
                <OfferSummary offer={offer} verdict={verdict} />
                <TravellerCard checkout={checkout} />
                <PriceCard
                  checkout={checkout}
                  totalFen={totalFen}
                  isSpendingPoints={isSpendingPoints}
                  isDisabled={createOrder.isPending}
                  onSpendingChange={(value) => {
                    // Retry would send the previous amount, which is no longer on screen.
                    createOrder.reset();
                    setIsSpendingPoints(value);
                  }}
                />
                <RefundRulesCard tiers={offer.refund_fee_tiers} />
              </ScrollContent>
              <SubmitBar
                title={t('checkout.book')}
                amountFen={totalFen}
                verdict={verdict}
                assignees={checkout.assignees}
                isBlocked={checkout.blocker !== null}
                mutation={createOrder}
                buildBody={(policyReason) => ({
                  offer_id: checkout.id,
                  price_fen: offer.price_fen,
                  points_spent: isSpendingPoints ? checkout.spendable_points : 0,
                  policy_reason: policyReason,
                })}
                onSubmitted={(order) =>
                  navigation.dispatch(createConfirmationAction(navigation.getState(), order.id))
                }
              />
            </>
          );
        }}
      </QueryContent>
    </Screen>
  );
}
