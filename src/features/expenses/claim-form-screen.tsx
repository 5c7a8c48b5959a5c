import type { ReactNode } from 'react';

export function ClaimFormScreen(): ReactNode {
  return null;
}
