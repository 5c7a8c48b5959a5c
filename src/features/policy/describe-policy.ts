import type { Cabin, CityTier, PolicyLimit, PriceUnit, SeatClass, TravelType, Verdict } from '@/api/schema';
import type { IconName } from '@/components/icon';
import { formatMoney } from '@/lib/money';
import type { Translator } from '@/locales/use-translation';
import type { Tone } from '@/theme/tones';

export type Violation = Verdict['violations'][number];

export type VerdictSummary = Pick<Verdict, 'in_policy'> & Partial<Pick<Verdict, 'violations'>>;

export function formatUnitPrice({ t }: Translator, amountFen: number, unit: PriceUnit): string {
  return t(`travel.unitPrice.${unit}`, { price: formatMoney(amountFen) });
}

export function describeVerdict(
  { t }: Translator,
  { in_policy: isInPolicy, violations = [] }: VerdictSummary,
): { tone: Tone; icon: IconName; label: string } {
  if (isInPolicy) return { tone: 'success', icon: 'check-circle', label: t('travel.inPolicy') };
  const isWithinLimits = violations.length === 1 && violations[0]?.kind === 'budget';
  return {
    tone: 'warning',
    icon: 'warning',
    label: t(isWithinLimits ? 'travel.overBudget' : 'travel.outOfPolicy'),
  };
}

/** Undefined if the offer earns no points. */
export function describePoints(
  { t, formatNumber }: Translator,
  { points }: Pick<Verdict, 'points'>,
): string | undefined {
  return points > 0 ? t('travel.earnPoints', { count: points, points: formatNumber(points) }) : undefined;
}

/** "Your limit: ¥2,000, Economy". `isOwn` is false if the traveller is not the user. */
export function describeLimit(translator: Translator, limit: PolicyLimit, isOwn: boolean): string {
  const { t, formatList } = translator;
  const priceFen = limit.max_unit_price_fen;
  const parts = priceFen === null ? [] : [formatUnitPrice(translator, priceFen, limit.unit)];
  if (limit.max_cabin) parts.push(t(`travel.cabins.${limit.max_cabin}`));
  if (limit.max_seat_class) parts.push(t(`travel.seatClasses.${limit.max_seat_class}`));
  if (limit.max_diner_count) parts.push(t('travel.maxDiners', { count: limit.max_diner_count }));
  if (limit.min_advance_days) parts.push(t('policies.advance.limit', { count: limit.min_advance_days }));
  return t(isOwn ? 'travel.limit' : 'companyOrders.booking.limit', { limit: formatList(parts) });
}

export function describeViolation(
  translator: Translator,
  violation: Violation,
): { title: string; comparison: string } {
  const { t } = translator;
  switch (violation.kind) {
    case 'price':
      return {
        title: t('travel.violations.price', { excess: formatMoney(violation.total_excess_fen) }),
        comparison: t('travel.violations.comparison', {
          actual: formatUnitPrice(translator, violation.actual_fen, violation.unit),
          limit: formatUnitPrice(translator, violation.limit_fen, violation.unit),
        }),
      };
    case 'seat_class':
      return {
        title: t('travel.violations.seatClass'),
        comparison: t('travel.violations.comparison', {
          actual: t(`travel.seatClasses.${violation.actual}`),
          limit: t(`travel.seatClasses.${violation.limit}`),
        }),
      };
    case 'diner_count':
      return {
        title: t('travel.violations.dinerCount'),
        comparison: t('travel.violations.comparison', {
          actual: t('travel.diners', { count: violation.actual }),
          limit: t('travel.diners', { count: violation.limit }),
        }),
      };
    case 'advance':
      return {
        title: t('policies.advance.violation'),
        comparison: t('policies.advance.comparison', {
          count: violation.actual_days,
          limit: violation.limit_days,
        }),
      };
    case 'lowest_fare':
      return {
        title: t('policies.lowestFare.violation'),
        comparison: t('policies.lowestFare.comparison', {
          actual: formatMoney(violation.actual_fen),
          lowest: formatMoney(violation.lowest_fen),
          limit: formatMoney(violation.limit_fen),
        }),
      };
    case 'budget':
      return {
        title: t('travel.violations.budget'),
        comparison: t('travel.violations.budgetComparison', {
          actual: formatMoney(violation.actual_fen),
          remaining: formatMoney(violation.remaining_fen),
          name: violation.cost_centre_name,
        }),
      };
    case 'duplicate':
      return {
        title: t(
          violation.travel_type === 'car' ? 'travel.violations.secondRide' : 'travel.violations.secondRoom',
        ),
        comparison: t('travel.violations.alreadyBooked', {
          title: translator.localize(violation.held_title),
        }),
      };
    case 'cabin':
      return {
        title: t('travel.violations.cabin'),
        comparison: t('travel.violations.comparison', {
          actual: t(`travel.cabins.${violation.actual}`),
          limit: t(`travel.cabins.${violation.limit}`),
        }),
      };
  }
}

export const TRAVEL_TYPES: TravelType[] = ['flight', 'hotel', 'train', 'car', 'meal'];

export const CITY_TIERS: CityTier[] = ['tier_1', 'tier_2', 'tier_3', 'outside_mainland'];

/** In ascending order. */
export const CABINS: Cabin[] = ['economy', 'premium_economy', 'business', 'first'];

/** In ascending order. */
export const SEAT_CLASSES: SeatClass[] = [
  'hard_seat',
  'second_class',
  'hard_sleeper',
  'first_class',
  'soft_sleeper',
  'business',
];
