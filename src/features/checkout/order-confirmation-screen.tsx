import type { ReactNode } from 'react';

export function OrderConfirmationScreen(): ReactNode {
  return null;
}
