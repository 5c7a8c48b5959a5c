import type { ReactNode } from 'react';

export function PolicyEditorScreen(): ReactNode {
  return null;
}
