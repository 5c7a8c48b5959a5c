import type { ReactNode } from 'react';

export function TicketThreadScreen(): ReactNode {
  return null;
}
