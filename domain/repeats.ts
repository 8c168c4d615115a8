import type { Instant, PlainDate, Zone } from '../types/basics';
import type { RepeatDraft } from '../types/classDraft';
import type { Repeat, Series, Session } from '../types/classes';
import { extendSeries, HORIZON_DAYS, shiftedRepeat } from './recurrence';
import { asCanceled, contentOf, isUpcoming } from './sessions';
import { addDays, dateOf, instantAt, timeOf, weekdayOf } from './time';

const isPastEnd = ({ endsBefore }: Repeat, date: PlainDate): boolean => endsBefore !== null && date >= endsBefore;

const isClassDay = ({ weekdays }: Repeat, date: PlainDate): boolean => weekdays.includes(weekdayOf(date));

/** The date that a series gave a class, or would have. */
export const originalDateOf = ({ seriesDate, start }: Session, { zone }: Pick<Series, 'zone'>): PlainDate =>
  seriesDate ?? dateOf(start, zone);

/** Whether a class was canceled with the rest of its series or weekday, rather than called off by itself. */
export const isOutOfSeries = (session: Session, series?: Series): boolean =>
  session.status === 'canceled' &&
  Boolean(session.outOfSeries || (series && isPastEnd(series, originalDateOf(session, series))));

/** A single class as a series that ends with it, and shares its id. */
export function seriesOfOne(session: Session, zone: Zone): Series {
  const date = dateOf(session.start, zone);
  const nextDate = addDays(date, 1);
  return {
    ...contentOf(session),
    ...{ id: session.id, coachId: session.coachId, zone, time: timeOf(session.start, zone) },
    ...{ weekdays: [weekdayOf(date)], shiftDays: 0, endsBefore: nextDate, nextDate, extendAt: null },
  };
}

/** How a class repeats from its own date, or from today if that has passed. A single class is offered no end. */
export function repeatDraftOf(session: Session, series: Series, now: Instant): RepeatDraft {
  const { weekdays, endsBefore } = shiftedRepeat(series, series.shiftDays);
  const planned = addDays(originalDateOf(session, series), series.shiftDays);
  const today = dateOf(now, series.zone);
  return {
    date: planned > today ? planned : today,
    repeats: 'weekdays',
    weekdays,
    endsBefore: (session.seriesId && endsBefore) ?? '',
  };
}

interface Repeated {
  series: Series;
  /** New dates, and canceled ones that come back with what the series holds now. */
  gained: { before: Session | null; after: Session }[];
  lost: { before: Session; after: Session }[];
}

/**
 * Gives a series other days or another end, from the first of `sessions` on. Only the dates that this adds or takes
 * away change, so the past, moved classes, skipped dates and single cancellations stay as they are.
 */
export function withRepeat(stored: Series, sessions: Session[], wanted: Repeat, now: Instant): Repeated {
  const repeat = shiftedRepeat(wanted, -stored.shiftDays);
  const dateFor = (session: Session): PlainDate => originalDateOf(session, stored);
  const byDate = new Map(sessions.map((session) => [dateFor(session), session]));
  const [first = stored.nextDate, ...later] = byDate.keys();
  // It reaches every date that has a session, or the nightly job would later write over one.
  const reach = instantAt(addDays(later.at(-1) ?? first, 1 - HORIZON_DAYS), '12:00', stored.zone);
  const { series, sessions: given } = extendSeries({ ...stored, ...repeat, nextDate: first }, Math.max(now, reach));

  const wasGiven = (date: PlainDate): boolean =>
    date < stored.nextDate && isClassDay(stored, date) && !isPastEnd(stored, date);
  const isTakenAway = (date: PlainDate): boolean =>
    (isClassDay(stored, date) && !isClassDay(repeat, date)) || (isPastEnd(repeat, date) && !isPastEnd(stored, date));

  return {
    series,
    gained: given
      .filter((session) => session.start > now && !wasGiven(dateFor(session)))
      .flatMap((fresh) => {
        const before = byDate.get(dateFor(fresh)) ?? null;
        return before?.status === 'scheduled' ? [] : { before, after: { ...fresh, id: before?.id ?? fresh.id } };
      }),
    lost: sessions
      .filter((session) => isUpcoming(session, now) && isTakenAway(dateFor(session)))
      .map((before) => ({ before, after: { ...asCanceled(before, ''), outOfSeries: true } })),
  };
}
