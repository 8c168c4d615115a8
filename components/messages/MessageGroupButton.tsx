import type { ReactNode } from 'react';
import type { Session } from '../../types/classes';

/** A growing `Button`: "Message the group". */
export function MessageGroupButton(_props: { session: Session }): ReactNode {
  return null;
}
