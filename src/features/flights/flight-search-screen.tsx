import type { ReactNode } from 'react';

export function FlightSearchScreen(): ReactNode {
  return null;
}
