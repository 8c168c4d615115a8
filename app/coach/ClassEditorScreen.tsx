import type { ReactNode } from 'react';

export function ClassEditorScreen(): ReactNode {
  return null;
}
