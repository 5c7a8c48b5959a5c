import type { ReactNode } from 'react';

export function AdminConsoleScreen(): ReactNode {
  return null;
}
