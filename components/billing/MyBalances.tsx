import type { ReactNode } from 'react';

/** The section of a player's Home with their balances. */
export function MyBalances(): ReactNode {
  return null;
}
