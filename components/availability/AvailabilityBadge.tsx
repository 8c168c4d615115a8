import type { ReactNode } from 'react';
import type { Player } from '../../types/roster';
import type { Span } from '../../types/basics';

/** In the class editor: whether a player is free, unavailable or already booked. Nothing if unknown. */
export function AvailabilityBadge(_props: { player: Player; span: Span; sessionId?: string }): ReactNode {
  return null;
}
