import type { ReactNode } from 'react';

export function TravellerDetailsScreen(): ReactNode {
  return null;
}
