import type { ReactNode } from 'react';

export function TransferCheckoutScreen(): ReactNode {
  return null;
}
