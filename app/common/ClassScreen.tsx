import type { ReactNode } from 'react';

export function ClassScreen(): ReactNode {
  return null;
}
