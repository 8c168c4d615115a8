import type { ReactNode } from 'react';

/** On a player's Home: open invitations, drop-outs that can be undone, and waiting-list places. */
export function MySeats(): ReactNode {
  return null;
}
