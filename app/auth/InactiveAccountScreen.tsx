import type { ReactNode } from 'react';

export function InactiveAccountScreen(): ReactNode {
  return null;
}
