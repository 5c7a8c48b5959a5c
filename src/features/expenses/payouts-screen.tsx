import type { ReactNode } from 'react';

export function PayoutsScreen(): ReactNode {
  return null;
}
