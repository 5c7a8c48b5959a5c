import type { ReactNode } from 'react';

export function TripFormScreen(): ReactNode {
  return null;
}
