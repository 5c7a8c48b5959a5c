import type { ReactNode } from 'react';

export function HotelSearchScreen(): ReactNode {
  return null;
}
