import type { ReactNode } from 'react';

export function CheckoutScreen(): ReactNode {
  return null;
}
