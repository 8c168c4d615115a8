import { DAY, type PlainDate, type Span, type WallTime, type Zone } from '../types/basics';
import { CLASS_LIMITS } from '../types/classes';
import { addDays, instantAt } from './time';

/** A range as a coach enters it. Both days are included. */
export interface RangeDraft {
  firstDay: PlainDate;
  lastDay: PlainDate;
  wholeDays: boolean;
  from: WallTime;
  /** Midnight means the end of the last day. */
  until: WallTime;
}

export const MIDNIGHT = '00:00';

export const isClosable = ({ start, end }: Span): boolean => end > start && end - start <= CLASS_LIMITS.rangeDays * DAY;

/** Null while the draft is incomplete, backwards or too long. */
export function closableSpan({ firstDay, lastDay, wholeDays, ...times }: RangeDraft, zone: Zone): Span | null {
  const { from, until } = wholeDays ? { from: MIDNIGHT, until: MIDNIGHT } : times;
  if (!firstDay || !lastDay || !from || !until) return null;
  const span = {
    start: instantAt(firstDay, from, zone),
    end: instantAt(until === MIDNIGHT ? addDays(lastDay, 1) : lastDay, until, zone),
  };
  return isClosable(span) ? span : null;
}
