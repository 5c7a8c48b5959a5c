import type { ReactNode } from 'react';

export function DocumentFormScreen(): ReactNode {
  return null;
}
