import type { PolicyRules } from '@/api/schema';
import { readFen } from '@/components/form/form-text-field';
import { formatYuanInput } from '@/lib/money';

type WithTextNumbers<Value> = Value extends number
  ? string
  : Value extends object
    ? { [Key in keyof Value]: WithTextNumbers<Value[Key]> }
    : Value;

/** The API's field names, holding the typed text: the `_fen` fields are in yuan. */
export type PolicyFormValues = WithTextNumbers<PolicyRules>;

type Amounts<Amount> = {
  [Key in Extract<keyof PolicyRules, `${string}_fen`>]: PolicyRules[Key] extends number
    ? Amount
    : Record<keyof PolicyRules[Key], Amount>;
};

function convertAmounts<From, To>(amounts: Amounts<From>, convertAmount: (amount: From) => To): Amounts<To> {
  const hotelCaps = amounts.hotel_max_per_night_fen;
  return {
    flight_max_domestic_price_fen: convertAmount(amounts.flight_max_domestic_price_fen),
    flight_max_international_price_fen: convertAmount(amounts.flight_max_international_price_fen),
    hotel_max_per_night_fen: {
      tier_1: convertAmount(hotelCaps.tier_1),
      tier_2: convertAmount(hotelCaps.tier_2),
      tier_3: convertAmount(hotelCaps.tier_3),
      outside_mainland: convertAmount(hotelCaps.outside_mainland),
    },
    car_max_per_ride_fen: convertAmount(amounts.car_max_per_ride_fen),
    meal_max_per_person_fen: convertAmount(amounts.meal_max_per_person_fen),
  };
}

export function createPolicyFormValues(rules: PolicyRules): PolicyFormValues {
  return {
    ...rules,
    ...convertAmounts(rules, formatYuanInput),
    meal_max_diner_count: String(rules.meal_max_diner_count),
  };
}

/** Expects `values` that have passed the form's validation. */
export function readPolicyRules(values: PolicyFormValues): PolicyRules {
  return {
    ...values,
    ...convertAmounts(values, readFen),
    meal_max_diner_count: Number(values.meal_max_diner_count),
  };
}
