import type { Instant, PlainDate, Weekday } from '../types/basics';
import { CLASS_LIMITS, type Repeat, type Series, type Session } from '../types/classes';
import { contentOf, newSession } from './sessions';
import { addDays, dateOf, datesFrom, daysBetween, instantAt, weekdayOf } from './time';

export const HORIZON_DAYS = CLASS_LIMITS.horizonWeeks * 7;

/** The class days from `first` up to, and not including, `before`. */
export const classDates = (weekdays: Weekday[], first: PlainDate, before: PlainDate): PlainDate[] =>
  datesFrom(first, Math.max(0, daysBetween(first, before))).filter((date) => weekdays.includes(weekdayOf(date)));

/** The same classes, each some days later or earlier. */
export const shiftedRepeat = ({ weekdays, endsBefore }: Repeat, days: number): Repeat => ({
  weekdays: weekdays.map((weekday) => ((weekday + (days % 7) + 6) % 7) + 1),
  endsBefore: endsBefore && addDays(endsBefore, days),
});

export interface SeriesPreview {
  count: number;
  lastDate?: PlainDate;
  /** The end date is itself a class day, which the coach may have meant to include. */
  endIsClassDay: boolean;
}

export function previewSeries(weekdays: Weekday[], first: PlainDate, endsBefore: PlainDate): SeriesPreview {
  const dates = classDates(weekdays, first, endsBefore);
  const endIsClassDay = endsBefore >= first && weekdays.includes(weekdayOf(endsBefore));
  return { count: dates.length, lastDate: dates.at(-1), endIsClassDay };
}

function occurrence(series: Series, date: PlainDate): Session {
  const { id, coachId } = series;
  return newSession({
    // The id comes from the original date, so a date can never get two sessions.
    id: `${id}-${date}`,
    seriesId: id,
    seriesDate: date,
    start: instantAt(addDays(date, series.shiftDays), series.time, series.zone),
    coachId,
    ...contentOf(series),
  });
}

/** The sessions that a series lacks to reach 26 weeks past `from`, and the series once it has them. */
export function extendSeries(series: Series, from: Instant): { series: Series; sessions: Session[] } {
  const { weekdays, endsBefore, zone } = series;
  const horizon = addDays(dateOf(from, zone), HORIZON_DAYS);
  const dates = classDates(weekdays, series.nextDate, endsBefore && endsBefore < horizon ? endsBefore : horizon);

  const last = dates.at(-1);
  const searchFrom = last ? addDays(last, 1) : series.nextDate;
  const [nextDate = searchFrom] = classDates(weekdays, searchFrom, addDays(searchFrom, 7));
  const hasEnded = endsBefore !== null && nextDate >= endsBefore;
  const extendAt = hasEnded ? null : instantAt(addDays(nextDate, 1 - HORIZON_DAYS), '00:00', zone);
  return { series: { ...series, nextDate, extendAt }, sessions: dates.map((date) => occurrence(series, date)) };
}
