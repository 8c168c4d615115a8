import type { ReactNode } from 'react';

export function PlayerProfileScreen(): ReactNode {
  return null;
}
