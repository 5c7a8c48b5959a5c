import type { ReactNode } from 'react';

export function HotelResultsScreen(): ReactNode {
  return null;
}
