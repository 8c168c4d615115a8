import { coachSessions } from '../../domain/queries/classes';
import { dateOf, timeOf } from '../../domain/time';
import { callAs } from './server';
import { db, MADRID } from './world';

/** The calendar's blocks and rows for a class; with `when`, only those whose day and time start so. */
export const blocks = (page, title, when = '') => page.getByRole('button', { name: new RegExp(`^${title} · ${when}`) });

export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

export const storedClasses = (coach) => db.find(coachSessions(coach.id, { start: 0, end: Number.MAX_SAFE_INTEGER }));

export const storedStarts = async (coach) =>
  (await storedClasses(coach)).map(({ start }) => new Date(start).toISOString().slice(0, 16));

/** Each class as `02-08 18:00` or `02-08 18:00 canceled`, in Madrid. */
export const timetableOf = async (coach) =>
  (await storedClasses(coach)).map(
    ({ start, status }) =>
      `${dateOf(start, MADRID).slice(5)} ${timeOf(start, MADRID)}${status === 'canceled' ? ' canceled' : ''}`,
  );

/** "Net play", every Monday. */
export const addMondays = (coach, start, endsBefore, given = {}) =>
  callAs(coach, 'createClass', {
    title: 'Net play',
    start,
    durationMin: 60,
    levelId: null,
    capacity: 4,
    playerIds: [],
    exerciseIds: [],
    place: null,
    repeat: { weekdays: [1], endsBefore },
    skipClashes: false,
    ...given,
  });
