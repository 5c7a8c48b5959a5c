import type { ReactNode } from 'react';

export function OrderDetailScreen(): ReactNode {
  return null;
}
