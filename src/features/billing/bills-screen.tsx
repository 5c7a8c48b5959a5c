import type { ReactNode } from 'react';

export function BillsScreen(): ReactNode {
  return null;
}
