import type { CityCap, CityTier, PolicyRules, TravelType } from '@/api/schema';
import { readFen } from '@/components/form/form-text-field';
import { formatYuanInput } from '@/lib/money';

import {
  type AllowanceValues,
  convertTiers,
  createAllowanceValues,
  readAllowances,
} from './allowance-values';

type AmountKey = Exclude<
  Extract<keyof PolicyRules, `${string}_fen`>,
  'hotel_max_per_night_fen' | 'flight_max_above_lowest_fen'
>;
type Amounts<Amount> = Record<AmountKey, Amount> & { hotel_max_per_night_fen: Record<CityTier, Amount> };

interface TypedValues extends Amounts<string>, AllowanceValues {
  meal_max_diner_count: string;
  /** Empty text turns off each of these two rules. */
  flight_min_advance_days: string;
  flight_max_above_lowest_fen: string;
  hotel_city_caps: (Omit<CityCap, 'max_per_night_fen'> & { max_per_night_fen: string })[];
  request_exempt_types: TravelType[];
}

/** The API's field names, holding the typed text: the `_fen` fields are in yuan. */
export type PolicyFormValues = Omit<PolicyRules, keyof TypedValues> & TypedValues;

function convertAmounts<From, To>(amounts: Amounts<From>, convertAmount: (amount: From) => To): Amounts<To> {
  return {
    flight_max_domestic_price_fen: convertAmount(amounts.flight_max_domestic_price_fen),
    flight_max_international_price_fen: convertAmount(amounts.flight_max_international_price_fen),
    hotel_max_per_night_fen: convertTiers(amounts.hotel_max_per_night_fen, convertAmount),
    car_max_per_ride_fen: convertAmount(amounts.car_max_per_ride_fen),
    meal_max_per_person_fen: convertAmount(amounts.meal_max_per_person_fen),
  };
}

export function createPolicyFormValues(rules: PolicyRules): PolicyFormValues {
  const aboveLowestFen = rules.flight_max_above_lowest_fen ?? null;
  return {
    ...rules,
    ...convertAmounts(rules, formatYuanInput),
    ...createAllowanceValues(rules),
    meal_max_diner_count: String(rules.meal_max_diner_count),
    flight_min_advance_days: String(rules.flight_min_advance_days ?? ''),
    flight_max_above_lowest_fen: aboveLowestFen === null ? '' : formatYuanInput(aboveLowestFen),
    hotel_city_caps: (rules.hotel_city_caps ?? []).map((cap) => ({
      ...cap,
      max_per_night_fen: formatYuanInput(cap.max_per_night_fen),
    })),
    request_exempt_types: rules.request_exempt_types ?? [],
  };
}

/** Expects `values` that have passed the form's validation. */
export function readPolicyRules(values: PolicyFormValues): PolicyRules {
  const { flight_min_advance_days: advanceDays, flight_max_above_lowest_fen: aboveLowest } = values;
  return {
    ...values,
    ...convertAmounts(values, readFen),
    ...readAllowances(values),
    meal_max_diner_count: Number(values.meal_max_diner_count),
    flight_min_advance_days: Number(advanceDays) || null,
    flight_max_above_lowest_fen: aboveLowest.trim() ? readFen(aboveLowest) : null,
    hotel_city_caps: values.hotel_city_caps.map((cap) => ({
      ...cap,
      max_per_night_fen: readFen(cap.max_per_night_fen),
    })),
  };
}
