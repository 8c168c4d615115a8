import type { ReactNode } from 'react';
import type { Session } from '../../types/classes';

/** A growing `Button`: "Evaluate". */
export function EvaluateClassButton(_props: { session: Session }): ReactNode {
  return null;
}
