import type { ExpenseCategory } from '@/api/schema';
import type { IconName } from '@/components/icon';
import { TRAVEL_ICONS } from '@/features/offers/travel-types';
import type { TranslationKey } from '@/locales/use-translation';

/** The categories of a receipt, ordered by how often employees pay for them. */
export const RECEIPT_CATEGORIES: ExpenseCategory[] = ['car', 'meal', 'hotel', 'train', 'flight', 'other'];

export const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  ...TRAVEL_ICONS,
  other: 'receipt',
  per_diem: 'event-available',
  mileage: 'route',
};

export function getCategoryLabelKey(category: ExpenseCategory): TranslationKey {
  return category === 'other' || category === 'per_diem' || category === 'mileage'
    ? `expenses.categories.${category}`
    : `travel.types.${category}`;
}

/** Whether the category's cap is per night or per diner. */
export function hasUnitCount(category: ExpenseCategory): category is 'hotel' | 'meal' {
  return category === 'hotel' || category === 'meal';
}

/** Whether the category's cap depends on a city. */
export function hasCity(category: ExpenseCategory): category is 'hotel' | 'flight' {
  return category === 'hotel' || category === 'flight';
}
