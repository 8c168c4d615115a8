import { extendSeries } from '../../domain/recurrence';
import { newMark, newSession } from '../../domain/sessions';
import { addDays, instantAt, wallTimeAt } from '../../domain/time';
import type { Attendance, Session } from '../../types/classes';
import { cycled, type Academy } from './academy';

const TITLES_BY_LEVEL = [
  ['First steps', 'Basics'],
  ['Net play', 'Lobs'],
  ['Walls', 'Bandeja'],
  ['Team', 'Match play'],
];
/** The one-off classes below take the hours from 12 to 15. */
const START_HOURS = [18, 16, 19.5, 10, 8, 21, 15, 17];
const USUAL_MARKS: Attendance[] = [...Array<Attendance>(12).fill('present'), 'late', 'absent', 'excused'];

/** Adds `series-<n>`, each for a group of four neighbours on the roster. Every third has a seat free. */
function addSeries(academy: Academy, index: number): Session[] {
  const coachId = academy.id('carla');
  const first = (index * 4) % (academy.size.players - (academy.size.players % 4));
  const group = academy.all('players').slice(first, first + (index % 3 === 0 ? 3 : 4));
  const levelId = group[0]?.levelId ?? null;
  const rank = academy.all('levels').findIndex(({ id }) => id === levelId);
  const slot = Math.floor(index / 6);
  const { series, sessions } = extendSeries(
    {
      id: academy.id(`series-${index}`),
      coachId,
      title: cycled(cycled(TITLES_BY_LEVEL, rank), index),
      durationMin: slot % 2 === 0 && slot < 6 ? 90 : 60,
      levelId,
      capacity: 4,
      playerIds: group.map(({ id }) => id),
      exerciseIds: [],
      place: null,
      weekdays: [(index % 6) + 1],
      shiftDays: 0,
      time: wallTimeAt(cycled(START_HOURS, slot) * 60),
      zone: academy.zone,
      endsBefore: null,
      nextDate: addDays(academy.today, -7 * academy.size.historyWeeks),
      extendAt: null,
    },
    academy.now,
  );
  academy.add('series', series);
  return sessions;
}

/** Classes with ids that do not change with the date, for tests and benchmarks to open. */
function oneOffs(academy: Academy): Session[] {
  const oneOff = (name: string, title: string, days: number, time: string, more: Partial<Session> = {}): Session =>
    newSession({
      id: academy.id(name),
      coachId: academy.id('carla'),
      title,
      start: instantAt(addDays(academy.today, days), time, academy.zone),
      levelId: academy.id('level-1'),
      playerIds: ['player-0', 'player-1', 'player-2'].map((player) => academy.id(player)),
      ...more,
    });
  return [
    oneOff('class-past', 'Serve clinic', -1, '12:00'),
    oneOff('class-next', 'Volley clinic', 1, '12:00'),
    oneOff('class-canceled', 'Friendly match', 2, '12:00', {
      status: 'canceled',
      cancelReason: 'The court is being resurfaced.',
    }),
    oneOff('marcos-class', 'Private lesson', 3, '13:30', {
      coachId: academy.id('marcos'),
      levelId: academy.id('marcos-level-1'),
      capacity: 1,
      playerIds: [academy.id('marcos-player-0')],
    }),
  ];
}

export function addClasses(academy: Academy): void {
  const repeating = Array.from({ length: academy.size.classesAWeek }, (_, index) => addSeries(academy, index));
  for (const session of [...repeating.flat(), ...oneOffs(academy)]) {
    academy.add('sessions', session);
    if (session.end > academy.now) continue;
    for (const playerId of session.playerIds)
      academy.add('marks', newMark(session, playerId, academy.pick(USUAL_MARKS), session.end));
  }
}
