/** What the checkout derives from a booking's items and orders. */
import type {
  BookingCheckout,
  BookingForm,
  Checkout,
  CheckoutItem,
  ItemSelection,
  Person,
  Verdict,
} from '@/api/schema';
import { getTripPrefill } from '@/features/offers/describe-details';
import { getFirst, listDistinct } from '@/lib/lists';
import type { TripPrefill } from '@/navigation/routes';

export interface CheckoutVerdict extends Pick<Verdict, 'in_policy' | 'violations'> {
  /** The travellers who are booked at once, while the others wait for approval. */
  exemptNames?: string[];
}

export interface CheckoutChoices extends Required<
  Pick<BookingForm, 'seat_preference' | 'mail_to_company' | 'driver_note'>
> {
  isSpendingPoints: boolean;
}

export const INITIAL_CHOICES: CheckoutChoices = {
  seat_preference: null,
  mail_to_company: false,
  driver_note: '',
  isSpendingPoints: false,
};

export function listItemOrders({ orders }: BookingCheckout, itemIndex: number): Checkout[] {
  return orders.filter((order) => order.item_index === itemIndex);
}

export function sumCompanyPaidFen(orders: Checkout[]): number {
  return orders.reduce((total, order) => total + order.company_paid_fen, 0);
}

export function hasWaitlistItem({ items }: BookingCheckout): boolean {
  return items.some(
    ({ offer: { details } }) => details.type === 'train' && details.availability === 'waitlist',
  );
}

export function getCompanyPaidFen(checkout: BookingCheckout, isSpendingPoints: boolean): number {
  // One point is one fen.
  return checkout.company_paid_fen - (isSpendingPoints ? checkout.spendable_points : 0);
}

/** A violation that several orders share is listed once. A guest's order needs approval without one. */
export function getCheckoutVerdict({ orders }: BookingCheckout): CheckoutVerdict {
  const violations = orders.flatMap((order) => order.verdict.violations);
  const exemptOrders = orders.filter((order) => !order.needs_approval);
  const isInPolicy = exemptOrders.length === orders.length;
  return {
    in_policy: isInPolicy,
    exemptNames: isInPolicy ? [] : [...new Set(exemptOrders.map(({ traveller }) => traveller.name))],
    violations: listDistinct(violations, (violation) => JSON.stringify(violation)),
  };
}

export function listAssignees({ orders }: BookingCheckout): Person[] {
  return listDistinct(
    orders.flatMap((order) => order.assignees),
    ({ id }) => id,
  );
}

/** A trip that would cover every item. A transfer city is not one of its destinations. */
export function getCheckoutTripPrefill({ items }: BookingCheckout): TripPrefill {
  const prefills = items.map(({ offer }) => getTripPrefill(offer.details));
  const first = getFirst(prefills);
  const destinationIds = prefills
    .flatMap((prefill, index) =>
      items[index + 1]?.is_connection ? [] : (prefill.destination_city_ids ?? []),
    )
    .filter((cityId) => cityId !== first.origin_city_id);
  const endDates = prefills.map((prefill) => prefill.end_date).sort();
  return { ...first, destination_city_ids: [...new Set(destinationIds)], end_date: endDates.at(-1) };
}

export function getSelection({
  offer_id,
  is_connection,
  pays_excess,
  shares_room,
}: CheckoutItem): ItemSelection {
  return { offer_id, is_connection, pays_excess, shares_room };
}

/** The form repeats the amounts that are on screen. */
export function buildBookingForm(
  checkout: BookingCheckout,
  { isSpendingPoints, ...options }: CheckoutChoices,
  policyReason: string,
): BookingForm {
  return {
    ...options,
    items: checkout.items.map((item, index) => ({
      ...getSelection(item),
      price_fen: item.offer.price_fen,
      traveller_paid_fen: getFirst(listItemOrders(checkout, index)).verdict.traveller_paid_fen,
    })),
    traveller_ids: listItemOrders(checkout, 0).map(({ traveller }) => traveller.id),
    points_spent: isSpendingPoints ? checkout.spendable_points : 0,
    policy_reason: policyReason,
  };
}
