import type { ReactNode } from 'react';
import type { Player } from '../../types/roster';

/** Two growing `Button`s for a profile: a lime "Evaluate", and "Share evaluation". */
export function ProfileEvaluationButtons(_props: { player: Player }): ReactNode {
  return null;
}
