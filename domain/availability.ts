import { AVAILABILITY_LIMITS, type WeeklyHours } from '../types/availability';
import { DAY, type Instant, type PlainDate, type Span, type WallTime, type Zone } from '../types/basics';
import type { Session } from '../types/classes';
import { instantAt, overlaps } from './time';
import { isInside, spansOf } from './weeklyHours';
import { storedEnd } from './workingHours';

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

export const isBookedDuring = (span: Span, playerId: string, sessions: Session[]): boolean =>
  sessions.some(
    (session) => session.status === 'scheduled' && session.playerIds.includes(playerId) && overlaps(session, span),
  );

/** An unavailable block as a player enters it. Both days are included. */
export interface BlockEntry {
  firstDay: PlainDate;
  lastDay: PlainDate;
  allDay: boolean;
  from: WallTime;
  to: WallTime;
}

export const blockSpan = ({ firstDay, lastDay, allDay, from, to }: BlockEntry, zone: Zone): Span => ({
  start: instantAt(firstDay, allDay ? '00:00' : from, zone),
  end: instantAt(lastDay, allDay ? '24:00' : storedEnd(to), zone),
});

export function blockFault({ start, end }: Span, now: Instant): 'backwards' | 'over' | 'tooLong' | null {
  if (end <= start) return 'backwards';
  if (end <= now) return 'over';
  return end - start > AVAILABILITY_LIMITS.blockDays * DAY ? 'tooLong' : null;
}
