import type { ReactNode } from 'react';

export function PlayersScreen(): ReactNode {
  return null;
}
