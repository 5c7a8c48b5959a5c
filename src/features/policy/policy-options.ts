import type { Cabin, CityTier, SeatClass } from '@/api/schema';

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
