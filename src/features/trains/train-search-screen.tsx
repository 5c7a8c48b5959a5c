import type { ReactNode } from 'react';

export function TrainSearchScreen(): ReactNode {
  return null;
}
