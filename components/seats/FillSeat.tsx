import type { ReactNode } from 'react';
import type { Session } from '../../types/classes';

/** On a class, for its coach: drop-outs, the waiting list, invitations and "Fill the seat". */
export function FillSeat(_props: { session: Session }): ReactNode {
  return null;
}
