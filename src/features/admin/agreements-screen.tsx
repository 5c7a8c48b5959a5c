import type { ReactNode } from 'react';

export function AgreementsScreen(): ReactNode {
  return null;
}
