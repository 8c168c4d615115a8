import type { ReactNode } from 'react';

/** The section of a player's Home that lists shared evaluations. */
export function SharedEvaluations(): ReactNode {
  return null;
}
