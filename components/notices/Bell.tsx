import type { ReactNode } from 'react';

/** The header's bell, with its live count. */
export function Bell(): ReactNode {
  return null;
}
