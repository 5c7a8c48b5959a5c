/** Edits of a trip's cities and dates. Each keeps the dates of the legs in order. */
import type { TripChangeForm } from '@/api/schema';
import { addDays, countDays } from '@/lib/dates';

const WEEK_DAY_COUNT = 7;

export type PlanValues = Omit<TripChangeForm, 'budget_fen' | 'reason' | 'onward_dates'> & {
  onward_dates: string[];
};

export function pickPlan(values: PlanValues): PlanValues {
  const { origin_city_id, destination_city_ids, start_date, onward_dates, end_date } = values;
  return { origin_city_id, destination_city_ids, start_date, onward_dates, end_date };
}

/** The new destination takes the second half of the nights of the previous one. */
export function addDestination(plan: PlanValues, cityId: string): PlanValues {
  const previousDate = plan.onward_dates.at(-1) ?? plan.start_date;
  const date = addDays(previousDate, Math.ceil(countDays(previousDate, plan.end_date) / 2));
  return {
    ...plan,
    destination_city_ids: [...plan.destination_city_ids, cityId],
    onward_dates: plan.destination_city_ids.length > 0 ? [...plan.onward_dates, date] : [],
  };
}

export function removeDestination(plan: PlanValues, removedIndex: number): PlanValues {
  return {
    ...plan,
    destination_city_ids: plan.destination_city_ids.filter((_, index) => index !== removedIndex),
    onward_dates: plan.onward_dates.filter((_, index) => index !== Math.max(0, removedIndex - 1)),
  };
}

export function movePlan(plan: PlanValues, startDate: string): PlanValues {
  const moveDate = (date: string): string => addDays(date, countDays(plan.start_date, startDate));
  return {
    ...plan,
    start_date: startDate,
    onward_dates: plan.onward_dates.map(moveDate),
    end_date: moveDate(plan.end_date),
  };
}

/** Moves `plan` by whole weeks, at least one, so that it starts after `today`. */
export function moveToNextWeek(plan: PlanValues, today: string): PlanValues {
  const weekCount = Math.max(1, Math.floor(countDays(plan.start_date, today) / WEEK_DAY_COUNT) + 1);
  return movePlan(plan, addDays(plan.start_date, weekCount * WEEK_DAY_COUNT));
}

/** Moves the whole trip if `date` is after its end, or would leave no night in the first of several cities. */
export function setStartDate(plan: PlanValues, date: string): PlanValues {
  const [onwardDate] = plan.onward_dates;
  const movesTrip = onwardDate ? date >= onwardDate : date > plan.end_date;
  return movesTrip ? movePlan(plan, date) : { ...plan, start_date: date };
}

/** Postpones the later legs as far as necessary. */
export function setOnwardDate(plan: PlanValues, legIndex: number, date: string): PlanValues {
  return {
    ...plan,
    onward_dates: plan.onward_dates.map((current, index) =>
      index === legIndex || (index > legIndex && current < date) ? date : current,
    ),
    end_date: plan.end_date < date ? date : plan.end_date,
  };
}

export function setEndDate(plan: PlanValues, date: string): PlanValues {
  const onwardDates = plan.onward_dates.map((current) => (current > date ? date : current));
  return { ...plan, onward_dates: onwardDates, end_date: date };
}
