import type { ReactNode } from 'react';

export function SupportInboxScreen(): ReactNode {
  return null;
}
