import type { ReactNode } from 'react';

export function TripDetailScreen(): ReactNode {
  return null;
}
