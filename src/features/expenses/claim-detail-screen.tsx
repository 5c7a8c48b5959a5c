import type { ReactNode } from 'react';

export function ClaimDetailScreen(): ReactNode {
  return null;
}
