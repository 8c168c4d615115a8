import fc from 'fast-check';
import { newPlayer } from '../../domain/players';
import { releaseTime } from '../../domain/quietHours';
import { nextBatch, planFrom } from '../../domain/seats/plan';
import { currentInvitations, isPastCutOff, mayWaitFor, USUAL_INVITE_RULES } from '../../domain/seats/rules';
import { newSession } from '../../domain/sessions';
import { instantAt, timeOf, wallTimeAt } from '../../domain/time';
import { DAY, HOUR } from '../../types/basics';

const zone = 'Europe/Madrid';
const at = (dateTime) => instantAt(dateTime.slice(0, 10), dateTime.slice(11), zone);
const now = at('2027-02-08 10:00');
const start = at('2027-02-10 18:00');

const player = (id, more = {}) =>
  newPlayer({ id, name: id, coachId: 'coach', userId: id, joinedAt: 0, levelId: 'middle', ...more });
const session = (more = {}) =>
  newSession({ id: 'class', coachId: 'coach', title: 'Lobs', start, levelId: 'middle', ...more });
const invitation = (playerId, more = {}) => ({
  playerId,
  status: 'open',
  createdAt: now,
  arrivesAt: now,
  expiresAt: now + HOUR,
  ...more,
});

const plan = ({ rules = {}, ...facts } = {}) =>
  planFrom({
    ...{ now, zone, session: session(), players: [], waiting: [], sent: [], recent: [] },
    ...{ times: new Map(), unreachableIds: new Set(), makeUpIds: new Set() },
    levels: ['low', 'middle', 'high', 'top'].map((id, rank) => ({ id, rank })),
    rules: { ...USUAL_INVITE_RULES, ...rules },
    ...facts,
  });

describe('quiet hours', () => {
  test.each([
    ['2027-03-27 21:59', '2027-03-27T20:59:00.000Z'],
    ['2027-03-27 22:00', '2027-03-28T06:00:00.000Z'],
    ['2027-03-27 23:00', '2027-03-28T06:00:00.000Z'],
    ['2027-03-28 00:30', '2027-03-28T06:00:00.000Z'],
    ['2027-03-28 08:00', '2027-03-28T06:00:00.000Z'],
  ])('an invitation at %s in Madrid arrives at %s', (sent, arrives) => {
    expect(new Date(releaseTime(at(sent), USUAL_INVITE_RULES, zone)).toISOString()).toBe(arrives);
  });

  test('hold nothing for more than a day, and only until they end', () => {
    // Clocks change between 02:00 and 03:00, where a wall time may not exist.
    const time = fc.integer({ min: 3 * 60, max: 24 * 60 - 1 }).map(wallTimeAt);
    const check = (sent, quietFrom, quietTo) => {
      const released = releaseTime(sent, { quietFrom, quietTo }, zone);
      expect(released - sent).toBeGreaterThanOrEqual(0);
      expect(released - sent).toBeLessThanOrEqual(DAY + HOUR);
      expect(releaseTime(released, { quietFrom, quietTo }, zone)).toBe(released);
      if (released > sent) expect(timeOf(released, zone)).toBe(quietTo);
    };
    fc.assert(fc.property(fc.integer({ min: now, max: now + 400 * DAY }), time, time, check), { seed: 6 });
  });
});

describe('the ranking', () => {
  test('goes by waiting list, level, make-up, missing side, availability and who was asked longest ago', () => {
    const { candidates } = plan({
      session: session({ playerIds: ['seated'] }),
      players: [
        player('seated', { side: 'left' }),
        player('archived', { archived: true }),
        ...['askedYesterday', 'askedLastWeek', 'neverAsked', 'free', 'owed', 'waitedLast'].map((id) => player(id)),
        player('rightSide', { side: 'right' }),
        player('waitedFirst', { levelId: 'high' }),
        player('noLevel', { levelId: null }),
        player('twoUp', { levelId: 'top' }),
        player('oneDown', { levelId: 'low', side: 'both' }),
      ],
      waiting: [
        { playerId: 'waitedLast', createdAt: 2 },
        { playerId: 'waitedFirst', createdAt: 1 },
      ],
      recent: [
        invitation('askedYesterday', { arrivesAt: now - DAY }),
        invitation('askedLastWeek', { arrivesAt: now - 7 * DAY }),
      ],
      times: new Map([['free', { weekly: { zone, ranges: ['3 17:00-20:00'] }, blocks: [] }]]),
      makeUpIds: new Set(['owed']),
    });
    expect(candidates.map(({ name, reasons }) => `${name}: ${reasons.join(' ')}`)).toEqual([
      'waitedFirst: waiting otherLevel',
      'waitedLast: waiting sameLevel',
      'owed: sameLevel makeUp',
      'rightSide: sameLevel side',
      'free: sameLevel free',
      'neverAsked: sameLevel',
      'askedLastWeek: sameLevel askedLately',
      'askedYesterday: sameLevel askedLately',
      'oneDown: otherLevel side',
      'twoUp: otherLevel',
      'noLevel: otherLevel',
    ]);
  });

  test('says who is skipped and why', () => {
    const names = ['droppedOut', 'invited', 'declined', 'excluded', 'unreachable', 'unavailable', 'dayLimit'];
    const { candidates, skipped } = plan({
      session: session({ droppedIds: ['droppedOut'] }),
      rules: { excludedPlayerIds: ['excluded'], maxPerPlayerDay: 1 },
      players: [...names.map((id) => player(id)), player('noEmail', { userId: null })],
      sent: [invitation('invited'), invitation('declined', { status: 'declined' })],
      recent: [invitation('dayLimit', { arrivesAt: at('2027-02-08 00:00') })],
      times: new Map([['unavailable', { weekly: null, blocks: [{ start: start + HOUR / 2, end: start + DAY }] }]]),
      unreachableIds: new Set(['unreachable']),
    });
    expect(candidates).toEqual([]);
    expect(Object.fromEntries(skipped.map(({ name, reason }) => [name, reason]))).toEqual({
      ...Object.fromEntries(names.map((name) => [name, name])),
      noEmail: 'unreachable',
    });
  });

  test('counts a held invitation against the day on which it arrives', () => {
    const facts = { players: [player('ana')], rules: { maxPerPlayerDay: 1 }, recent: [invitation('ana')] };
    expect(plan({ ...facts, now: at('2027-02-08 21:00') }).candidates).toHaveLength(0);
    expect(plan({ ...facts, now: at('2027-02-08 23:00') }).candidates).toHaveLength(1);
  });

  test.each([
    ['notUpcoming', { session: session({ status: 'canceled' }) }],
    ['classFull', { session: session({ capacity: 1, playerIds: ['ana'] }) }],
    ['tooLate', { now: start - 2 * HOUR + 1 }],
    ['tooLate', { session: session({ start: at('2027-02-09 09:00') }), now: at('2027-02-08 22:30') }],
    ['classLimit', { rules: { maxPerClass: 1 }, sent: [invitation('ana', { status: 'withdrawn' })] }],
  ])('leaves no room when %s', (obstacle, facts) => {
    expect(plan(facts)).toMatchObject({ obstacle, room: 0 });
  });

  test('ends the time to answer when the class starts', () => {
    expect(plan({ now: start - 3 * HOUR, rules: { answerMinutes: 360 } })).toMatchObject({
      obstacle: null,
      expiresAt: start,
    });
  });

  test('a batch is the waiting list alone, and after it only the level of the class', () => {
    const players = [player('waiting'), player('same'), player('other', { levelId: 'high' })];
    const waiting = [{ playerId: 'waiting', createdAt: 1 }];
    expect(nextBatch(plan({ players, waiting }))).toEqual(['waiting']);
    expect(nextBatch(plan({ players, waiting, sent: [invitation('waiting', { expiresAt: now })] }))).toEqual(['same']);
    expect(nextBatch(plan({ players, sent: [invitation('same', { status: 'withdrawn' })] }))).toEqual(['waiting']);
  });
});

test('a drop-out exactly at the cut-off is in time', () => {
  expect([0, 1].map((late) => isPastCutOff(start, 24, start - DAY + late))).toEqual([false, true]);
});

test.each([
  ['a full class at their level', {}, true],
  ['a full class for any level', { levelId: null }, true],
  ['a class with room', { capacity: 3 }, false],
  ['another level', { levelId: 'high' }, false],
  ['a private lesson', { capacity: 1, playerIds: ['one'] }, false],
  ['their own class', { playerIds: ['one', 'ana'] }, false],
  ["another coach's class", { coachId: 'other' }, false],
  ['a canceled class', { status: 'canceled' }, false],
])('whether a player may wait for %s', (_, more, may) => {
  expect(mayWaitFor(session({ capacity: 2, playerIds: ['one', 'two'], ...more }), player('ana'), now)).toBe(may);
});

test('Home shows what can be answered, then seats just taken, and never a held invitation', () => {
  const invitations = [
    { sessionId: 'gone', status: 'taken' },
    { sessionId: 'again', status: 'taken', createdAt: now - 1 },
    { sessionId: 'again' },
    { sessionId: 'held', arrivesAt: now + 1 },
    { sessionId: 'expired', expiresAt: now },
  ].map((more) => invitation('ana', more));
  expect(currentInvitations(invitations, now).map(({ sessionId, status }) => `${sessionId} ${status}`)).toEqual([
    'again open',
    'gone taken',
  ]);
});
