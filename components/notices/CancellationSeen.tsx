import type { ReactNode } from 'react';
import type { Session } from '../../types/classes';

/** On a canceled class, for its coach: who has not yet seen the notice. */
export function CancellationSeen(_props: { session: Session }): ReactNode {
  return null;
}
