/** What the checkout derives from one offer, or from the two legs of a transfer. */
import type { Checkout, OfferView, OrderForm, TransferCheckout, TransferForm, Verdict } from '@/api/schema';
import { getTripPrefill } from '@/features/offers/describe-details';
import type { MainParamList, TripPrefill } from '@/navigation/routes';

export type AnyCheckout = Checkout | TransferCheckout;
export type CheckoutParams = MainParamList['Checkout' | 'TransferCheckout'];
export type CheckoutBody = OrderForm | TransferForm;
export type CheckoutVerdict = Pick<Verdict, 'in_policy' | 'violations'>;

export interface CheckoutChoices extends Required<
  Pick<OrderForm, 'seat_preference' | 'mail_to_company' | 'driver_note'>
> {
  isSpendingPoints: boolean;
}

export const INITIAL_CHOICES: CheckoutChoices = {
  seat_preference: null,
  mail_to_company: false,
  driver_note: '',
  isSpendingPoints: false,
};

export function isTransfer(checkout: AnyCheckout): checkout is TransferCheckout {
  return 'legs' in checkout;
}

export function listOffers(checkout: AnyCheckout): OfferView[] {
  return isTransfer(checkout) ? checkout.legs : [checkout];
}

export function isWaitlistOffer(checkout: AnyCheckout): boolean {
  return listOffers(checkout).some(
    ({ offer: { details } }) => details.type === 'train' && details.availability === 'waitlist',
  );
}

export function getCompanyPaidFen(checkout: AnyCheckout, isSpendingPoints: boolean): number {
  if (isSpendingPoints) return checkout.price_after_points_fen;
  return isTransfer(checkout) ? checkout.price_fen : checkout.company_paid_fen;
}

/** A violation that both legs share is listed once. */
export function getCheckoutVerdict(checkout: AnyCheckout): CheckoutVerdict {
  if (!isTransfer(checkout)) return checkout.verdict;
  const violations = checkout.legs.flatMap((leg) => leg.verdict.violations);
  const distinctViolations = new Map(violations.map((violation) => [JSON.stringify(violation), violation]));
  return { in_policy: checkout.in_policy, violations: [...distinctViolations.values()] };
}

/** From the origin of the first offer to the destination of the last. */
export function getCheckoutTripPrefill(checkout: AnyCheckout): TripPrefill {
  const [first, second] = listOffers(checkout).map(({ offer }) => getTripPrefill(offer.details));
  return {
    ...first,
    ...(second && { destination_city_ids: second.destination_city_ids, end_date: second.end_date }),
  };
}

export function buildCheckoutBody(
  checkout: AnyCheckout,
  { isSpendingPoints, driver_note, ...trainOptions }: CheckoutChoices,
  policyReason: string,
): CheckoutBody {
  const fields = {
    ...trainOptions,
    points_spent: isSpendingPoints ? checkout.spendable_points : 0,
    policy_reason: policyReason,
  };
  if (isTransfer(checkout)) return { ...fields, transfer_id: checkout.id, price_fen: checkout.price_fen };
  return {
    ...fields,
    offer_id: checkout.id,
    price_fen: checkout.offer.price_fen,
    driver_note,
    // The order repeats the split that is on screen.
    pays_excess: checkout.verdict.traveller_paid_fen > 0,
  };
}
