import type { WeeklyHours } from '../types/availability';
import type { Span } from '../types/basics';
import { overlaps } from './time';
import { isInside, spansOf } from './weeklyHours';

/** All that a player has said about their time. */
export interface PlayerTimes {
  weekly: WeeklyHours | null;
  blocks: Span[];
}

export type Fit = 'free' | 'unavailable' | 'unknown';

/** A quick `fitOf` for many spans inside one window. */
export function fitWithin(times: PlayerTimes | undefined, window: Span): (span: Span) => Fit {
  const free = spansOf(times?.weekly ?? null, window);
  return (span) => {
    if (times?.blocks.some((block) => overlaps(block, span))) return 'unavailable';
    return isInside(span, free) ? 'free' : 'unknown';
  };
}

/** Unavailable if a block touches the span, and free if the usual week holds all of it. Otherwise they have not said. */
export const fitOf = (times: PlayerTimes | undefined, span: Span): Fit => fitWithin(times, span)(span);
