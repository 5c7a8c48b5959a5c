import type { ReactNode } from 'react';

export function FlightResultsScreen(): ReactNode {
  return null;
}
