import { AVAILABILITY_LIMITS, type RankedSlot, type WeeklyHours } from '../types/availability';
import { MINUTE, type Instant, type Span, type Zone } from '../types/basics';
import type { Closure, Session } from '../types/classes';
import type { Fit } from './availability';
import { dateOf, daySpan, overlaps } from './time';
import { joinedSpans, spansOf } from './weeklyHours';

const SLOT_STEP = 30 * MINUTE;
const BEST_SLOTS = 12;
const BEST_A_DAY = 2;

export const spanFrom = (start: Instant, minutes: number): Span => ({ start, end: start + minutes * MINUTE });

const nextStep = (instant: Instant): Instant => (Math.floor(instant / SLOT_STEP) + 1) * SLOT_STEP;

/** The time that is open to requests: from the next half hour to the end of the last day. */
export const bookingWindow = (now: Instant, zone: Zone): Span => ({
  start: nextStep(now),
  end: daySpan(dateOf(now, zone), AVAILABILITY_LIMITS.daysAhead, zone).end,
});

export interface Commitments {
  hours: WeeklyHours | null;
  sessions: Session[];
  closures: Closure[];
}

/** A coach's working hours inside a window, less their classes and the dates that are closed everywhere. */
export function freeTime({ hours, sessions, closures }: Commitments, window: Span): Span[] {
  const busy = joinedSpans([
    { start: -Infinity, end: window.start },
    { start: window.end, end: Infinity },
    ...sessions.filter(({ status }) => status === 'scheduled'),
    ...closures.filter(({ clubId }) => !clubId),
  ]);
  return spansOf(hours, window).flatMap((working) => {
    const inTheWay = busy.filter((span) => overlaps(span, working));
    return [working.start, ...inTheWay.map(({ end }) => end)]
      .map((start, index) => ({ start, end: inTheWay[index]?.start ?? working.end }))
      .filter(({ start, end }) => start < end);
  });
}

/** Where a class of some length can start: as each free stretch begins, and on its hours and half hours. */
export function slotsIn(free: Span[], durationMin: number): Instant[] {
  const starts: Instant[] = [];
  for (const { start, end } of free)
    for (let at = start; at + durationMin * MINUTE <= end; at = nextStep(at)) starts.push(at);
  return starts;
}

/** The slots at which the fewest players cannot come and the most are free, spread over days; the soonest on a tie. */
export function bestSlots(
  free: Span[],
  durationMin: number,
  players: { id: string; fit(span: Span): Fit }[],
  zone: Zone,
): RankedSlot[] {
  const spanOf = ({ start }: { start: Instant }): Span => spanFrom(start, durationMin);
  const whoIs = (wanted: Fit, start: Instant): string[] =>
    players.filter(({ fit }) => fit(spanOf({ start })) === wanted).map(({ id }) => id);
  const ranked = slotsIn(free, durationMin)
    .map((start) => ({ start, freeIds: whoIs('free', start), unavailableIds: whoIs('unavailable', start) }))
    .sort(
      (a, b) =>
        a.unavailableIds.length - b.unavailableIds.length || b.freeIds.length - a.freeIds.length || a.start - b.start,
    );

  const best: RankedSlot[] = [];
  for (const slot of ranked) {
    const sameDay = best.filter(({ start }) => dateOf(start, zone) === dateOf(slot.start, zone));
    if (sameDay.length < BEST_A_DAY && !sameDay.some((other) => overlaps(spanOf(other), spanOf(slot)))) best.push(slot);
    if (best.length === BEST_SLOTS) break;
  }
  return best;
}
