import type { ReactNode } from 'react';
import type { Session } from '../../types/classes';

/** A class's section of exercises, each played in one tap. */
export function ClassExercises(_props: { session: Session }): ReactNode {
  return null;
}
