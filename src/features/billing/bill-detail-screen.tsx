import type { ReactNode } from 'react';

export function BillDetailScreen(): ReactNode {
  return null;
}
