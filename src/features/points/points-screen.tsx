import type { ReactNode } from 'react';

export function PointsScreen(): ReactNode {
  return null;
}
