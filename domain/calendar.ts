import { MINUTE, type Instant, type PlainDate, type Span, type Weekday, type Zone } from '../types/basics';
import type { Session } from '../types/classes';
import { USUAL_DAY, type GridPlace } from './hourGrid';
import {
  addDays,
  addMonths,
  dateOf,
  daysBetween,
  instantAt,
  minutesOf,
  monthStartOf,
  timeOf,
  wallTimeAt,
  weekStartOf,
} from './time';

export const CALENDAR_VIEWS = ['day', 'week', 'month'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

const USUAL_START = '18:00';

/** Some days in a row. */
export interface Period {
  first: PlainDate;
  days: number;
}

export type Timing = Pick<Session, 'start' | 'durationMin'>;

/** The day, week or month that holds a date. */
export function periodOf(view: CalendarView, date: PlainDate, firstWeekday: Weekday): Period {
  if (view === 'day') return { first: date, days: 1 };
  if (view === 'week') return { first: weekStartOf(date, firstWeekday), days: 7 };
  const first = monthStartOf(date);
  return { first, days: daysBetween(first, addMonths(first, 1)) };
}

export const isInPeriod = (date: PlainDate, { first, days }: Period): boolean =>
  date >= first && date < addDays(first, days);

/** A period with the rest of its first and last weeks. */
export function inWholeWeeks(period: Period, firstWeekday: Weekday): Period {
  const first = weekStartOf(period.first, firstWeekday);
  return { first, days: 7 * Math.ceil((daysBetween(first, period.first) + period.days) / 7) };
}

/** The date that turning the page leads to. Another month opens on its first day, and this one on today. */
export function turnedDate(view: CalendarView, date: PlainDate, direction: 1 | -1, today: PlainDate): PlainDate {
  if (view !== 'month') return addDays(date, direction * (view === 'week' ? 7 : 1));
  const first = addMonths(monthStartOf(date), direction);
  return first === monthStartOf(today) ? today : first;
}

export const minuteOfDay = (instant: Instant, zone: Zone): number => minutesOf(timeOf(instant, zone));

/** Where a span lies on a grid whose columns are the days from `first`. */
export function placeOnDays({ start, end }: Span, first: PlainDate, zone: Zone): GridPlace {
  const from = minuteOfDay(start, zone);
  return { column: daysBetween(first, dateOf(start, zone)), from, to: from + (end - start) / MINUTE };
}

export const instantOnDays = (first: PlainDate, column: number, minute: number, zone: Zone): Instant =>
  instantAt(addDays(first, column), wallTimeAt(minute), zone);

/** What dropping a class at a place changes: its length if it was stretched, or else its start. */
export function retiming(session: Session, place: GridPlace, first: PlainDate, zone: Zone): Partial<Timing> {
  const durationMin = place.to - place.from;
  if (durationMin !== session.durationMin) return { durationMin };
  return { start: instantOnDays(first, place.column, place.from, zone) };
}

/** Of sessions given earliest first, the one that is on, or else the next. */
export const nowOrNext = (sessions: Session[], now: Instant): Session | undefined =>
  sessions.find(({ status, end }) => status === 'scheduled' && end > now);

const AFTER_CLASS = { lingers: 60 * MINUTE, yieldsBeforeNext: 10 * MINUTE };

/** Coaches often take attendance on leaving the court, so a class that has ended counts until the next is close. */
export function classAtHand(sessions: Session[], now: Instant): Session | undefined {
  const next = nowOrNext(sessions, now);
  if (next && next.start - now <= AFTER_CLASS.yieldsBeforeNext) return next;
  const justEnded = sessions.filter(
    ({ status, end }) => status !== 'canceled' && end <= now && now - end < AFTER_CLASS.lingers,
  );
  return justEnded.at(-1) ?? next;
}

/** Where a new class starts until the coach says otherwise: today at the next hour, or else in the coming evening. */
export function proposedStart(date: PlainDate, now: Instant, zone: Zone): Instant {
  const nextHour = 60 * (Math.floor(minuteOfDay(now, zone) / 60) + 1);
  if (date !== dateOf(now, zone) || nextHour < USUAL_DAY.from) return instantAt(date, USUAL_START, zone);
  if (nextHour > USUAL_DAY.to) return instantAt(addDays(date, 1), USUAL_START, zone);
  return instantAt(date, wallTimeAt(nextHour), zone);
}
