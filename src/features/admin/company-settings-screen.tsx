import type { ReactNode } from 'react';

export function CompanySettingsScreen(): ReactNode {
  return null;
}
