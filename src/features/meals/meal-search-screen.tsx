import type { ReactNode } from 'react';

export function MealSearchScreen(): ReactNode {
  return null;
}
