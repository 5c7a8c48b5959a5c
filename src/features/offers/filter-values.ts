import type { OfferView } from '@/api/schema';
import { formatClockTime } from '@/lib/dates';

export const DAY_PERIODS = ['night', 'morning', 'afternoon', 'evening'] as const;

export type DayPeriod = (typeof DAY_PERIODS)[number];

/** Each filter is a flag or a selection. */
export type FilterValues = Record<string, boolean | unknown[]>;

export function getDayPeriod(localTime: string): DayPeriod {
  const clockTime = formatClockTime(localTime);
  if (clockTime < '06:00') return 'night';
  if (clockTime < '12:00') return 'morning';
  return clockTime < '18:00' ? 'afternoon' : 'evening';
}

/** An empty `selection` matches every value. */
export function matchesSelection<Value>(selection: Value[], value: Value): boolean {
  return selection.length === 0 || selection.includes(value);
}

export function toggleValue<Value>(selection: Value[], value: Value): Value[] {
  return selection.includes(value) ? selection.filter((other) => other !== value) : [...selection, value];
}

/** Counts the flags that are true and the selections that are not empty. */
export function countActiveFilters(filters: FilterValues): number {
  return Object.values(filters).filter((value) => (Array.isArray(value) ? value.length > 0 : value)).length;
}

/** In ascending order of `getKey`. The price breaks ties. */
export function sortOffers<View extends OfferView>(views: View[], getKey: (view: View) => number): View[] {
  return [...views].sort((a, b) => getKey(a) - getKey(b) || a.offer.price_fen - b.offer.price_fen);
}

/** The groups, and the offers of each, keep the order of `views`. */
export function groupOffers<View>(
  views: View[],
  getId: (view: View) => string,
): { id: string; views: View[] }[] {
  const viewsById = new Map<string, View[]>();
  for (const view of views) {
    const id = getId(view);
    viewsById.set(id, [...(viewsById.get(id) ?? []), view]);
  }
  return Array.from(viewsById, ([id, groupViews]) => ({ id, views: groupViews }));
}
