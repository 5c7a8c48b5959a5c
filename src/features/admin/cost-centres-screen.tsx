import type { ReactNode } from 'react';

export function CostCentresScreen(): ReactNode {
  return null;
}
