import dayjs from 'dayjs';

import type { Period, ReportDefinition, ReportRow, ReportTotals } from '@/api/schema';
import { getToday, toCalendarDate } from '@/lib/dates';

export type ReportPeriod = Pick<ReportDefinition, 'period' | 'start_date' | 'end_date'>;

export const DEFAULT_PERIOD = 'last_6_months';

export const PERIODS: Period[] = [
  'last_6_months',
  'this_month',
  'last_month',
  'this_quarter',
  'this_year',
  'last_12_months',
  'custom',
];

export const EMPTY_FILTERS = {
  travel_types: [],
  departments: [],
  cost_centre_ids: [],
  traveller_ids: [],
  in_policy: null,
  violation_kind: '',
} satisfies ReportDefinition;

/** A custom `period` starts with `currentDates`, or else with the current month to date. */
export function createPeriod(period: Period, currentDates: ReportPeriod): ReportPeriod {
  if (period !== 'custom') return { period, start_date: null, end_date: null };
  return {
    period,
    start_date: currentDates.start_date ?? toCalendarDate(dayjs().startOf('month')),
    end_date: currentDates.end_date ?? getToday(),
  };
}

export function countFilters(definition: ReportDefinition): number {
  const { travel_types, departments, cost_centre_ids, traveller_ids, in_policy, violation_kind } = definition;
  const listCount = [travel_types, departments, cost_centre_ids, traveller_ids].filter(
    (values) => values?.length,
  ).length;
  return listCount + Number(typeof in_policy === 'boolean') + Number(Boolean(violation_kind));
}

/** A charge and a refund can sum to zero, so the totals alone do not show that a report is empty. */
export function hasActivity(totals: ReportTotals, rows: ReportRow[]): boolean {
  return totals.order_count > 0 || rows.some((row) => row.spend_fen !== 0);
}
