import type { CityTier, PerDiemRules, PolicyRules } from '@/api/schema';
import { readFen } from '@/components/form/form-text-field';
import { formatYuanInput } from '@/lib/money';

export const DEDUCTION_KEYS = [
  'breakfast_deduction_percent',
  'lunch_deduction_percent',
  'dinner_deduction_percent',
] as const;

/** What the fields start with when per diem is turned on. */
const INITIAL_PER_DIEM: PerDiemRules = {
  daily_fen: { tier_1: 180_00, tier_2: 150_00, tier_3: 120_00, outside_mainland: 400_00 },
  day_counting: 'whole_days',
  breakfast_deduction_percent: 20,
  lunch_deduction_percent: 40,
  dinner_deduction_percent: 40,
};

export interface AllowanceValues {
  per_diem: Pick<PerDiemRules, 'day_counting'> &
    Record<(typeof DEDUCTION_KEYS)[number], string> & {
      isPaid: boolean;
      daily_fen: Record<CityTier, string>;
    };
  /** Empty text pays no mileage. */
  mileage_fen_per_km: string;
}

export function convertTiers<From, To>(
  amounts: Record<CityTier, From>,
  convertAmount: (amount: From) => To,
): Record<CityTier, To> {
  return {
    tier_1: convertAmount(amounts.tier_1),
    tier_2: convertAmount(amounts.tier_2),
    tier_3: convertAmount(amounts.tier_3),
    outside_mainland: convertAmount(amounts.outside_mainland),
  };
}

export function createAllowanceValues(rules: PolicyRules): AllowanceValues {
  const perDiem = rules.per_diem ?? INITIAL_PER_DIEM;
  return {
    per_diem: {
      isPaid: Boolean(rules.per_diem),
      daily_fen: convertTiers(perDiem.daily_fen, formatYuanInput),
      day_counting: perDiem.day_counting,
      breakfast_deduction_percent: String(perDiem.breakfast_deduction_percent),
      lunch_deduction_percent: String(perDiem.lunch_deduction_percent),
      dinner_deduction_percent: String(perDiem.dinner_deduction_percent),
    },
    mileage_fen_per_km: rules.mileage_fen_per_km ? formatYuanInput(rules.mileage_fen_per_km) : '',
  };
}

export function readAllowances(values: AllowanceValues): Required<Pick<PolicyRules, keyof AllowanceValues>> {
  const { per_diem: perDiem, mileage_fen_per_km: mileageText } = values;
  return {
    per_diem: perDiem.isPaid
      ? {
          daily_fen: convertTiers(perDiem.daily_fen, readFen),
          day_counting: perDiem.day_counting,
          breakfast_deduction_percent: Number(perDiem.breakfast_deduction_percent),
          lunch_deduction_percent: Number(perDiem.lunch_deduction_percent),
          dinner_deduction_percent: Number(perDiem.dinner_deduction_percent),
        }
      : null,
    mileage_fen_per_km: mileageText.trim() ? readFen(mileageText) : null,
  };
}
