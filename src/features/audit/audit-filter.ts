import type { AuditCategory, Person } from '@/api/schema';
import type { IconName } from '@/components/icon';
import { addDays, getToday } from '@/lib/dates';

export const CATEGORY_ICONS: Record<AuditCategory, IconName> = {
  policy: 'policy',
  employees: 'groups',
  approvals: 'fact-check',
  payments: 'payments',
  orders: 'confirmation-number',
  integrations: 'hub',
  company: 'apartment',
};

export const PERIODS = ['all', 'today', 'week', 'month', 'custom'] as const;

export type Period = (typeof PERIODS)[number];

export interface AuditFilter {
  category?: AuditCategory;
  /** Matches what they did, and the changes to their record. */
  employee?: Person;
  period: Period;
  /** Inclusive. Undefined if `period` is `all`. */
  dates?: { start_date: string; end_date: string };
}

export const EMPTY_FILTER: AuditFilter = { period: 'all' };

const DAY_COUNTS = { today: 1, week: 7, month: 30, custom: 30 };

export function applyPeriod(filter: AuditFilter, period: Period): AuditFilter {
  if (period === 'all') return { ...filter, period, dates: undefined };
  if (period === 'custom' && filter.dates) return { ...filter, period };
  const today = getToday();
  return {
    ...filter,
    period,
    dates: { start_date: addDays(today, 1 - DAY_COUNTS[period]), end_date: today },
  };
}
