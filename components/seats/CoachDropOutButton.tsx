import type { ReactNode } from 'react';
import type { Session } from '../../types/classes';
import type { Player } from '../../types/roster';

/** An `IconButton` on a participant's row, with which the coach frees their seat. Nothing unless the class is upcoming. */
export function CoachDropOutButton(_props: { session: Session; player: Player }): ReactNode {
  return null;
}
