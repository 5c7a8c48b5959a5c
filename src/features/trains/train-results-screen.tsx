import type { ReactNode } from 'react';

export function TrainResultsScreen(): ReactNode {
  return null;
}
