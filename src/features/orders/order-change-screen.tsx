import type { ReactNode } from 'react';

export function OrderChangeScreen(): ReactNode {
  return null;
}
