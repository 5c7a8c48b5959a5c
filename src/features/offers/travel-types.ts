import type { SupplierOffer, TravelType } from '@/api/schema';
import type { IconName } from '@/components/icon';

export type Details = SupplierOffer['details'];

export const TRAVEL_ICONS: Record<TravelType, IconName> = {
  flight: 'flight',
  hotel: 'hotel',
  train: 'train',
  car: 'local-taxi',
  meal: 'restaurant',
};
