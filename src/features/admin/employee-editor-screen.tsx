import type { ReactNode } from 'react';

export function EmployeeEditorScreen(): ReactNode {
  return null;
}
