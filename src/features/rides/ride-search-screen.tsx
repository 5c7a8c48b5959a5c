import type { ReactNode } from 'react';

export function RideSearchScreen(): ReactNode {
  return null;
}
