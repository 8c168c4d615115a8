import type { WeeklyRange } from '../types/availability';
import type { WallTime, Weekday } from '../types/basics';
import { minutesOf, wallTimeAt } from './time';

const DAY_MINUTES = 24 * 60;

/** Time pickers have no 24:00, so a range that ends at midnight is entered as ending at 00:00. */
export const storedEnd = (to: WallTime): WallTime => (to === '00:00' ? '24:00' : to);
export const enteredEnd = (to: WallTime): WallTime => (to === '24:00' ? '00:00' : to);

/** What is wrong with one range of a week, if anything. */
export function rangeFault(range: WeeklyRange, week: WeeklyRange[]): 'incomplete' | 'backwards' | 'overlapping' | null {
  const { weekday, from, to } = range;
  if (!from || !to) return 'incomplete';
  if (to <= from) return 'backwards';
  const overlapping = week.some(
    (other) => other !== range && other.weekday === weekday && other.from < to && from < other.to,
  );
  return overlapping ? 'overlapping' : null;
}

/** A morning for an empty day, and otherwise a stretch that begins an hour after the day's last. */
export function nextRange(weekday: Weekday, week: WeeklyRange[]): WeeklyRange {
  const ends = week.filter((range) => range.weekday === weekday).map(({ to }) => minutesOf(to));
  const start = ends.length > 0 ? Math.min(Math.max(...ends) + 60, DAY_MINUTES - 60) : 9 * 60;
  return { weekday, from: wallTimeAt(start), to: wallTimeAt(Math.min(start + 4 * 60, DAY_MINUTES)) };
}

/** Gives some days the hours of another, in place of their own. */
export const withDayCopied = (week: WeeklyRange[], source: Weekday, targets: Weekday[]): WeeklyRange[] => [
  ...week.filter(({ weekday }) => !targets.includes(weekday)),
  ...targets.flatMap((weekday) =>
    week.filter((range) => range.weekday === source).map((range) => ({ ...range, weekday })),
  ),
];
