import type { ReactNode } from 'react';
import type { Instant } from '../../types/basics';

/** In the class editor: lists the slots that suit the coach and these players best. */
export function FindTimeButton(_props: {
  playerIds: string[];
  durationMin: number;
  onPick(start: Instant): void;
}): ReactNode {
  return null;
}
