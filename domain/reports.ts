import { DAY, type Instant, type PlainDate, type Zone } from '../types/basics';
import type { Attendance, Mark, Session } from '../types/classes';
import { REPORT_LIMITS, type ExportPeriod, type Lapse, type MonthFigures } from '../types/reports';
import { isMarked, turnout } from './attendance';
import { minutesIn } from './clubs';
import { grouped, unique } from './lists';
import { came } from './sessions';
import { addDays, addMonths, dateOf, datesFrom, daysBetween, monthStartOf } from './time';

export type DateRange = Pick<ExportPeriod, 'from' | 'to'>;

export function wholeMonth(date: PlainDate): DateRange {
  const from = monthStartOf(date);
  return { from, to: addDays(addMonths(from, 1), -1) };
}

export const wholeYear = (date: PlainDate): DateRange => ({
  from: `${date.slice(0, 4)}-01-01`,
  to: `${date.slice(0, 4)}-12-31`,
});

export const dayCountOf = ({ from, to }: DateRange): number => daysBetween(from, to) + 1;

export const isExportable = (range: DateRange): boolean =>
  dayCountOf(range) >= 1 && dayCountOf(range) <= REPORT_LIMITS.exportDays;

/** `sessions` are the month's. Marks of any other class, or of one that was canceled afterwards, do not count. */
export function monthFigures(
  sessions: Session[],
  marks: Mark[],
  { month, zone, now }: { month: PlainDate; zone: Zone; now: Instant },
): MonthFigures {
  const scheduled = sessions.filter(({ status }) => status === 'scheduled');
  const scheduledIds = new Set(scheduled.map(({ id }) => id));
  const counted = marks.filter(({ sessionId }) => scheduledIds.has(sessionId));
  const countOf = (wanted: Attendance): number => counted.filter(({ status }) => status === wanted).length;
  const byDate = grouped(scheduled, ({ start }) => dateOf(start, zone));
  const days = wholeMonth(month);
  const { attended, count } = turnout(counted);
  return {
    minutes: minutesIn(scheduled),
    minutesByDay: datesFrom(days.from, dayCountOf(days)).map((date) => minutesIn(byDate.get(date) ?? [])),
    minutesTaught: minutesIn(scheduled.filter(({ end }) => end <= now)),
    classes: scheduled.length,
    canceled: sessions.length - scheduled.length,
    seats: {
      part: scheduled.flatMap(({ playerIds }) => playerIds).length,
      whole: scheduled.reduce((sum, { capacity }) => sum + capacity, 0),
    },
    attendance: { part: attended, whole: count },
    marks: {
      present: countOf('present'),
      late: countOf('late'),
      absent: countOf('absent'),
      excused: countOf('excused'),
    },
  };
}

/**
 * Who used to come and no longer does, latest first.
 * Only weeks in which somebody came count, so a coach's holiday lists nobody.
 */
export function lapses(marks: Mark[]): Lapse[] {
  const visits = marks.filter(({ status }) => came(status));
  const classStarts = unique(visits.map(({ start }) => start));
  // Rounded, so that the same class a week on counts as one week even when the clocks have changed.
  const weeksTaughtSince = (time: Instant): number =>
    unique(classStarts.map((start) => Math.floor(Math.round((start - time) / DAY) / 7))).filter((week) => week > 0)
      .length;
  return [...grouped(visits, ({ playerId }) => playerId)]
    .map(([playerId, own]) => ({ playerId, lastCame: Math.max(...own.map(({ start }) => start)) }))
    .filter(({ lastCame }) => weeksTaughtSince(lastCame) >= REPORT_LIMITS.lapsedWeeks)
    .sort((a, b) => b.lastCame - a.lastCame);
}

interface SeatRecord {
  session: Session;
  playerId: string;
  status: Attendance | 'canceled';
}

/** A line for everyone who had a seat in a class, and for those who were marked as they gave theirs up. */
export function attendanceRegister(sessions: Session[], marks: Mark[]): SeatRecord[] {
  const marksOf = grouped(marks.filter(isMarked), ({ sessionId }) => sessionId);
  return sessions.flatMap((session) => {
    const marked = new Map(marksOf.get(session.id)?.map(({ playerId, status }) => [playerId, status]));
    return unique([...session.playerIds, ...marked.keys()]).map((playerId): SeatRecord => ({
      session,
      playerId,
      status: session.status === 'canceled' ? 'canceled' : (marked.get(playerId) ?? 'unmarked'),
    }));
  });
}
