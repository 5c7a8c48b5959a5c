import type { ReactNode } from 'react';

export function TravelPolicyScreen(): ReactNode {
  return null;
}
