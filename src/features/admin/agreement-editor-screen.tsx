import type { ReactNode } from 'react';

export function AgreementEditorScreen(): ReactNode {
  return null;
}
