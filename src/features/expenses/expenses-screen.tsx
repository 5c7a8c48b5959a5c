import type { ReactNode } from 'react';

export function ExpensesScreen(): ReactNode {
  return null;
}
