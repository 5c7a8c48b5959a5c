import type { ReactNode } from 'react';

export function TicketBatchDetailScreen(): ReactNode {
  return null;
}
