import type { ForeignAmount, ItemAssessment, PerDiem } from '@/api/schema';
import { formatDecimal, formatMoney } from '@/lib/money';
import type { Translator } from '@/locales/use-translation';

/** Kilometres are entered and shown to the metre. */
export const KM_DECIMAL_COUNT = 3;

export function formatKilometres(distanceMetres: number): string {
  return String(distanceMetres / 10 ** KM_DECIMAL_COUNT);
}

function describeForeignAmount({ t }: Translator, foreign: ForeignAmount): string {
  const amount = `${foreign.currency} ${formatDecimal(foreign.amount_minor, foreign.decimal_count)}`;
  if (foreign.is_from_card_statement) return t('expenses.foreign.fromStatement', { amount });
  return foreign.yuan_per_unit
    ? t('expenses.foreign.atRate', { amount, rate: foreign.yuan_per_unit })
    : t('expenses.foreign.withoutRate', { amount });
}

/** Explains an amount that was calculated. Returns null for one that was entered in yuan. */
export function describeCalculation(translator: Translator, item: ItemAssessment): string | null {
  if (item.foreign_amount) return describeForeignAmount(translator, item.foreign_amount);
  if (!item.mileage) return null;
  return translator.t('expenses.mileage.calculation', {
    distance: formatKilometres(item.mileage.distance_metres),
    rate: formatMoney(item.mileage.fen_per_km),
  });
}

export function describePerDiem({ t, formatList }: Translator, perDiem: PerDiem): string {
  const rate = t(perDiem.is_half_day ? 'expenses.perDiem.halfDay' : 'expenses.perDiem.wholeDay', {
    rate: formatMoney(perDiem.daily_fen),
  });
  if (perDiem.deduction_fen === 0) return rate;
  const meals = perDiem.provided_meals.map((meal) => t(`expenses.perDiem.meals.${meal}`));
  return t('expenses.perDiem.withDeduction', {
    rate,
    deduction: formatMoney(perDiem.deduction_fen),
    meals: formatList(meals),
  });
}
