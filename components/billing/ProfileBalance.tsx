import type { ReactNode } from 'react';
import type { Player } from '../../types/roster';

/** A profile's section on packs, payments and make-ups. Nothing while they are switched off. */
export function ProfileBalance(_props: { player: Player }): ReactNode {
  return null;
}
