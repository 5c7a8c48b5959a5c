import type { ReactNode } from 'react';

export function HotelDetailScreen(): ReactNode {
  return null;
}
