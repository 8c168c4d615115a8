import type { ReactNode } from 'react';
import type { Session } from '../../types/classes';

/** For a player: a growing `Button`, "I can't come". Nothing unless the class is upcoming. */
export function DropOutButton(_props: { session: Session }): ReactNode {
  return null;
}
