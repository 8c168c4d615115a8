import { coachSessions } from '../../domain/queries/classes';
import { callAs } from './server';
import { db } from './world';

/** The calendar's blocks and rows for a class; with `when`, only those whose day and time start so. */
export const blocks = (page, title, when = '') => page.getByRole('button', { name: new RegExp(`^${title} · ${when}`) });

export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

export const storedClasses = (coach) => db.find(coachSessions(coach.id, { start: 0, end: Number.MAX_SAFE_INTEGER }));

export const storedStarts = async (coach) =>
  (await storedClasses(coach)).map(({ start }) => new Date(start).toISOString().slice(0, 16));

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
