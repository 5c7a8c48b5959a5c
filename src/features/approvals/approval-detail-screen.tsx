import type { ReactNode } from 'react';

export function ApprovalDetailScreen(): ReactNode {
  return null;
}
