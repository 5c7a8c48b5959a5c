import type { ReportTotals } from '@/api/schema';
import type { Tone } from '@/theme/tones';

export interface Change {
  /** Signed, and rounded to one decimal. */
  value: number;
  unit: 'percent' | 'percentagePoints';
  tone: Tone;
}

type Measure = Exclude<keyof ReportTotals, 'in_policy_count'>;

/** 1 if an increase is good, -1 if it is bad, and 0 if it is neither. */
const PREFERRED_SIGNS: Record<Measure, number> = {
  spend_fen: 0,
  order_count: 0,
  compliance_rate: 1,
  savings_fen: 1,
  missed_savings_fen: -1,
};

/** Undefined if `previous` has no value to compare with. */
export function calculateChange(
  measure: Measure,
  totals: ReportTotals,
  previous: ReportTotals | undefined,
): Change | undefined {
  const [current, base] = [totals[measure], previous?.[measure] ?? null];
  const isRate = measure === 'compliance_rate';
  if (current === null || base === null || (!isRate && base <= 0)) return undefined;
  const value = Math.round(((current - base) / (isRate ? 1 : base)) * 1000) / 10;
  const improvement = value * PREFERRED_SIGNS[measure];
  const tone = improvement > 0 ? 'success' : 'warning';
  return { value, unit: isRate ? 'percentagePoints' : 'percent', tone: improvement === 0 ? 'muted' : tone };
}
