import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import { DAY, type Instant, type PlainDate, type Span, type WallTime, type Weekday, type Zone } from '../types/basics';

export { moment };

/** A skipped hour moves forward, and a repeated one is its first. */
export const instantAt = (date: PlainDate, time: WallTime, zone: Zone): Instant =>
  moment.tz(`${date} ${time}`, 'YYYY-MM-DD HH:mm', zone).valueOf();

function wallClock(instant: Instant, zone: Zone): string {
  const minutesBehind = moment.tz.zone(zone)?.utcOffset(instant) ?? 0;
  return new Date(instant - minutesBehind * 60_000).toISOString();
}

export const dateOf = (instant: Instant, zone: Zone): PlainDate => wallClock(instant, zone).slice(0, 10);

export const timeOf = (instant: Instant, zone: Zone): WallTime => wallClock(instant, zone).slice(11, 16);

export const addDays = (date: PlainDate, days: number): PlainDate =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

export const addMonths = (date: PlainDate, months: number): PlainDate =>
  moment.utc(date).add(months, 'months').toISOString().slice(0, 10);

export const daysBetween = (from: PlainDate, to: PlainDate): number => (Date.parse(to) - Date.parse(from)) / DAY;

export const weekdayOf = (date: PlainDate): Weekday => new Date(date).getUTCDay() || 7;

export const weekStartOf = (date: PlainDate, firstWeekday: Weekday): PlainDate =>
  addDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7));

export const monthStartOf = (date: PlainDate): PlainDate => `${date.slice(0, 7)}-01`;

export const datesFrom = (first: PlainDate, count: number): PlainDate[] =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

/** Whole days in a zone, which need not be 24 hours each. */
export const daySpan = (first: PlainDate, days: number, zone: Zone): Span => ({
  start: instantAt(first, '00:00', zone),
  end: instantAt(addDays(first, days), '00:00', zone),
});

/** The whole weeks that cover some days. */
export function weeksOver(
  first: PlainDate,
  days: number,
  { zone, firstWeekday }: { zone: Zone; firstWeekday: Weekday },
): Span[] {
  const firstWeek = weekStartOf(first, firstWeekday);
  const count = Math.ceil((daysBetween(firstWeek, first) + days) / 7);
  return Array.from({ length: count }, (_, week) => daySpan(addDays(firstWeek, week * 7), 7, zone));
}

export function monthSpan(date: PlainDate, zone: Zone): Span {
  const first = monthStartOf(date);
  return daySpan(first, daysBetween(first, addMonths(first, 1)), zone);
}

export const minutesOf = (time: WallTime): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const wallTimeAt = (minutes: number): WallTime =>
  [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');

export const overlaps = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;
