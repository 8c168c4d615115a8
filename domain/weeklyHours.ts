import type { WeeklyHours, WeeklyRange } from '../types/availability';
import type { Span } from '../types/basics';
import { dateOf, datesFrom, daysBetween, instantAt, minutesOf, weekdayOf } from './time';

export const rangeText = ({ weekday, from, to }: WeeklyRange): string => `${weekday} ${from}-${to}`;

export const rangesOf = (hours: Pick<WeeklyHours, 'ranges'> | null): WeeklyRange[] =>
  (hours?.ranges ?? []).map((text) => ({ weekday: Number(text[0]), from: text.slice(2, 7), to: text.slice(8, 13) }));

export const minutesAWeek = (ranges: WeeklyRange[]): number =>
  ranges.reduce((sum, { from, to }) => sum + minutesOf(to) - minutesOf(from), 0);

/** In order, with those that touch or overlap made one. */
export function joinedSpans(spans: Span[]): Span[] {
  const joined: Span[] = [];
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = joined.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else joined.push({ start, end });
  }
  return joined;
}

/** When weekly hours fall on the days that a span touches. */
export function spansOf(hours: WeeklyHours | null, { start, end }: Span): Span[] {
  if (!hours) return [];
  const { zone } = hours;
  const ranges = rangesOf(hours);
  const first = dateOf(start, zone);
  return joinedSpans(
    datesFrom(first, daysBetween(first, dateOf(end, zone)) + 1).flatMap((date) =>
      ranges
        .filter(({ weekday }) => weekday === weekdayOf(date))
        .map(({ from, to }) => ({ start: instantAt(date, from, zone), end: instantAt(date, to, zone) })),
    ),
  );
}

export const isInside = (span: Span, outer: Span[]): boolean =>
  outer.some(({ start, end }) => start <= span.start && span.end <= end);

export const hoursCover = (hours: WeeklyHours | null, span: Span): boolean => isInside(span, spansOf(hours, span));
