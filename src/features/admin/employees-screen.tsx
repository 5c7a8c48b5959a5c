import type { ReactNode } from 'react';

export function EmployeesScreen(): ReactNode {
  return null;
}
