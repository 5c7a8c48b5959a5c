import type { Profile, TripChangeView, TripForm, TripView } from '@/api/schema';
import { addDays } from '@/lib/dates';
import { formatYuanInput } from '@/lib/money';
import type { TripPrefill } from '@/navigation/routes';

import { addDestination, moveToNextWeek, type PlanValues } from './plan-values';

const DEFAULT_NIGHT_COUNT = 2;

/** `budget_fen` holds the typed text, in yuan. */
export type TripFormValues = Omit<TripForm, 'budget_fen' | 'is_draft' | 'onward_dates'> & {
  budget_fen: string;
  onward_dates: string[];
};

export function getNewTripValues(profile: Profile, today: string, prefill: TripPrefill = {}): TripFormValues {
  const startDate = prefill.start_date ?? addDays(today, 1);
  const endDate = prefill.end_date ?? addDays(startDate, DEFAULT_NIGHT_COUNT);
  const emptyPlan: PlanValues = {
    origin_city_id: prefill.origin_city_id ?? '',
    destination_city_ids: [],
    // Across the date line, a flight can arrive on the day before it departs.
    start_date: startDate < endDate ? startDate : endDate,
    onward_dates: [],
    end_date: startDate < endDate ? endDate : startDate,
  };
  return {
    ...(prefill.destination_city_ids ?? []).reduce(addDestination, emptyPlan),
    purpose: '',
    traveller_ids: [profile.id],
    cost_centre_id: profile.cost_centre?.is_active ? profile.cost_centre.id : null,
    budget_fen: '',
  };
}

export function getSavedTripValues({ legs, ...trip }: TripView): TripFormValues {
  return {
    purpose: trip.purpose,
    origin_city_id: trip.origin.id,
    destination_city_ids: trip.destinations.map((city) => city.id),
    start_date: trip.start_date,
    onward_dates: trip.destinations.slice(1).map((_, index) => legs[index + 1]?.date ?? trip.end_date),
    end_date: trip.end_date,
    traveller_ids: trip.travellers.map((traveller) => traveller.id),
    cost_centre_id: trip.cost_centre?.id ?? null,
    budget_fen: formatYuanInput(trip.budget_fen),
  };
}

/** The values of `change`, whose last leg is the return. A trip within one city has no legs, and keeps its plan. */
export function getChangedTripValues(trip: TripView, change: TripChangeView): TripFormValues {
  const values = { ...getSavedTripValues(trip), budget_fen: formatYuanInput(change.budget_fen) };
  const outwardLegs = change.legs.slice(0, -1);
  const [firstLeg, ...onwardLegs] = outwardLegs;
  const returnLeg = change.legs.at(-1);
  if (!firstLeg || !returnLeg) return values;
  return {
    ...values,
    origin_city_id: firstLeg.origin.id,
    destination_city_ids: outwardLegs.map(({ destination }) => destination.id),
    start_date: firstLeg.date,
    onward_dates: onwardLegs.map(({ date }) => date),
    end_date: returnLeg.date,
  };
}

export function getRepeatedTripValues(trip: TripView, today: string): TripFormValues {
  const values = getSavedTripValues(trip);
  return {
    ...values,
    ...moveToNextWeek(values, today),
    cost_centre_id: trip.cost_centre?.is_active ? trip.cost_centre.id : null,
  };
}
