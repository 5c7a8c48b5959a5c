import type { ReactNode } from 'react';

export function TripsScreen(): ReactNode {
  return null;
}
