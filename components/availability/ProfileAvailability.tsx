import type { ReactNode } from 'react';
import type { Player } from '../../types/roster';

/** A profile's section on when the player is free. */
export function ProfileAvailability(_props: { player: Player }): ReactNode {
  return null;
}
