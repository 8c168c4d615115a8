import type { ReactNode } from 'react';
import type { Player } from '../../types/roster';

/** A profile's sections of charts, evaluations and frequency. */
export function ProfileProgress(_props: { player: Player }): ReactNode {
  return null;
}
