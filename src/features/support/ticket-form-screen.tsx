import type { ReactNode } from 'react';

export function TicketFormScreen(): ReactNode {
  return null;
}
