import { coachSessionsChanged } from '../../domain/queries/classes';
import { newMark } from '../../domain/sessions';
import { storedClasses, timetableOf } from '../support/calendar';
import { callHere } from '../support/inProcess';
import { callAs, runJobs } from '../support/server';
import {
  addCoach,
  addLevel,
  addPlayer,
  addPlayerAccount,
  addSession,
  db,
  madrid,
  put,
  setClock,
} from '../support/world';

const CLASS = {
  title: 'Net play',
  start: madrid('2027-02-01 18:00'),
  durationMin: 60,
  levelId: null,
  capacity: 4,
  playerIds: [],
  exerciseIds: [],
  skipClashes: false,
};
const FOUR_MONDAYS = { weekdays: [1], endsBefore: '2027-03-01' };

let coach;
beforeEach(async () => {
  await setClock(madrid('2027-01-25 10:00'));
  coach = await addCoach();
});
afterAll(() => setClock());

const sessions = () => storedClasses(coach);
const summary = () => timetableOf(coach);
const create = (more = {}) => callAs(coach, 'createClass', { ...CLASS, ...more });
const update = (session, scope, changes, skipClashes = false) =>
  callAs(coach, 'updateClass', { sessionId: session.id, scope, changes, skipClashes });
const cancel = (session, scope) => callAs(coach, 'cancelClass', { sessionId: session.id, scope, reason: 'Rain' });

async function fourMondays(more = {}) {
  await create({ repeat: FOUR_MONDAYS, ...more });
  return sessions();
}

test('canceling all future takes a moved date with it, and leaves the earlier one', async () => {
  const [, second, third] = await fourMondays();
  await update(third, 'one', { start: madrid('2027-02-16 18:00') });
  await cancel(second, 'future');
  expect(await summary()).toEqual([
    '02-01 18:00',
    '02-08 18:00 canceled',
    '02-16 18:00 canceled',
    '02-22 18:00 canceled',
  ]);
});

test('the nightly job, run twice, does not bring back a moved date', async () => {
  const [, second] = await fourMondays();
  await update(second, 'one', { start: madrid('2027-02-09 18:00') });
  await runJobs('extendSeries');
  await runJobs('extendSeries');
  expect(await summary()).toEqual(['02-01 18:00', '02-09 18:00', '02-15 18:00', '02-22 18:00']);
});

test('an endless series is kept 26 weeks ahead, with its edits, around clashes and closed dates', async () => {
  const [first] = await fourMondays({ repeat: { weekdays: [1], endsBefore: null } });
  expect(await sessions()).toHaveLength(26);
  await update(first, 'future', { start: madrid('2027-02-02 19:00') });
  await addSession(coach, { start: madrid('2027-08-10 19:30') });
  await callAs(coach, 'cancelRange', {
    start: madrid('2027-08-16 00:00'),
    end: madrid('2027-08-22 00:00'),
    clubId: null,
    reason: 'Holiday',
  });

  await setClock(madrid('2027-02-25 02:00'));
  await runJobs('extendSeries');
  await runJobs('extendSeries');
  expect((await summary()).slice(25)).toEqual(['07-27 19:00', '08-03 19:00', '08-10 19:30', '08-24 19:00']);
});

test('clashing dates are named, and can be skipped', async () => {
  await addSession(coach, { start: madrid('2027-02-08 18:30') });
  await expect(create({ repeat: FOUR_MONDAYS })).rejects.toMatchObject({
    code: 'clash',
    values: { starts: [madrid('2027-02-08 18:00')], dates: 'Mon 8 Feb, 18:00' },
  });
  expect(await create({ repeat: FOUR_MONDAYS, skipClashes: true })).toMatchObject({ count: 3 });
});

test('a canceled class frees its slot, and cannot be restored over what took it', async () => {
  const [first, second] = await fourMondays();
  await cancel(first, 'one');
  await cancel(second, 'one');
  await create();
  await expect(callAs(coach, 'restoreClass', { sessionId: first.id })).rejects.toMatchObject({ code: 'clash' });
  await callAs(coach, 'restoreClass', { sessionId: second.id });
  expect(await db.get('sessions', second.id)).toMatchObject({ status: 'scheduled', cancelReason: '', revision: 2 });
});

test('a whole series can move onto the dates that it leaves', async () => {
  const [first] = await fourMondays();
  await update(first, 'future', { start: madrid('2027-02-08 18:00') });
  expect(await summary()).toEqual(['02-08 18:00', '02-15 18:00', '02-22 18:00', '03-01 18:00']);
});

test('"all future" applies only what changed, and leaves the past, canceled dates, drop-outs and guests', async () => {
  const [ana, bruno, guest] = await Promise.all([1, 2, 3].map(() => addPlayer(coach)));
  const [, second, third, fourth] = await fourMondays({ playerIds: [ana.id] });
  await update(third, 'one', { removePlayerIds: [ana.id], addPlayerIds: [guest.id], durationMin: 90 });
  await cancel(fourth, 'one');
  await update(second, 'future', { title: 'Lobs', addPlayerIds: [bruno.id] });
  expect(await sessions()).toMatchObject([
    { title: 'Net play', playerIds: [ana.id] },
    { title: 'Lobs', playerIds: [ana.id, bruno.id], durationMin: 60 },
    { title: 'Lobs', playerIds: [guest.id, bruno.id], durationMin: 90 },
    { title: 'Net play', playerIds: [ana.id] },
  ]);
});

test('"all future" checks capacity on every date, and changes nothing if one is over', async () => {
  const [ana, guest] = await Promise.all([addPlayer(coach), addPlayer(coach)]);
  const [first, , third] = await fourMondays({ capacity: 1 });
  await update(third, 'one', { addPlayerIds: [guest.id] });
  await expect(update(first, 'future', { addPlayerIds: [ana.id] })).rejects.toMatchObject({
    code: 'overCapacity',
    values: { starts: [third.start] },
  });
  expect((await db.get('sessions', first.id)).playerIds).toEqual([]);
  await expect(
    create({ start: madrid('2027-02-02 10:00'), capacity: 1, playerIds: [ana.id, guest.id] }),
  ).rejects.toMatchObject({ code: 'classFull' });
});

test('marks follow their class, and go with a player who is taken out', async () => {
  const [ana, bruno] = await Promise.all([addPlayer(coach), addPlayer(coach)]);
  const session = await addSession(coach, { playerIds: [ana.id, bruno.id] });
  const marks = await Promise.all([ana, bruno].map(({ id }) => put('marks', newMark(session, id, 'present', 1))));
  await update(session, 'one', { title: 'Lobs', removePlayerIds: [bruno.id] });
  expect(
    await db.getAll(
      'marks',
      marks.map(({ id }) => id),
    ),
  ).toMatchObject([{ playerId: ana.id, title: 'Lobs' }]);
});

test('a range cancels the classes in it, and series skip it until it is reopened', async () => {
  await fourMondays();
  const range = { start: madrid('2027-02-08 00:00'), end: madrid('2027-02-16 00:00'), clubId: null, reason: 'Rain' };
  expect(await callAs(coach, 'cancelRange', range)).toEqual({ count: 2 });
  expect(await create({ start: madrid('2027-02-01 10:00'), repeat: FOUR_MONDAYS })).toMatchObject({ count: 2 });
  const [closure] = await db.find({ collection: 'closures', where: [['coachId', '==', coach.id]] });
  await callAs(coach, 'reopenRange', { closureId: closure.id });
  expect(await create({ start: madrid('2027-02-01 12:00'), repeat: FOUR_MONDAYS })).toMatchObject({ count: 4 });
});

test('a repeated call has the effect of one', async () => {
  const results = [await create({ callId: 'tap' }), await create({ callId: 'tap' })];
  expect(results[1]).toEqual(results[0]);
  expect(await sessions()).toHaveLength(1);
});

test('twenty bookings of one slot at once give one class', async () => {
  const outcomes = await Promise.allSettled(Array.from({ length: 20 }, () => callHere(coach, 'createClass', CLASS)));
  expect(outcomes.filter(({ reason }) => reason?.code === 'clash')).toHaveLength(19);
  expect(await sessions()).toHaveLength(1);
});

test("a coach cannot use or change another's records", async () => {
  const other = await addCoach();
  const [player, level, session] = await Promise.all([addPlayer(other), addLevel(other), addSession(other)]);
  const notFound = { code: 'notFound' };
  await expect(create({ playerIds: [player.id] })).rejects.toMatchObject(notFound);
  await expect(create({ levelId: level.id })).rejects.toMatchObject(notFound);
  await expect(update(session, 'one', { title: 'Mine' })).rejects.toMatchObject(notFound);
  await expect(cancel(session, 'one')).rejects.toMatchObject(notFound);
});

test('only an active coach creates a class, with valid input', async () => {
  await expect(callAs(null, 'createClass', CLASS)).rejects.toMatchObject({ code: 'signedOut' });
  await expect(callAs(await addPlayerAccount(), 'createClass', CLASS)).rejects.toMatchObject({ code: 'notAllowed' });
  await expect(callAs(await addCoach({ status: 'suspended' }), 'createClass', CLASS)).rejects.toMatchObject({
    code: 'notAllowed',
  });
  await expect(create({ durationMin: 0 })).rejects.toMatchObject({
    code: 'invalidInput',
    values: { path: 'durationMin' },
  });
  await expect(create({ repeat: { weekdays: [2], endsBefore: '2027-02-02' } })).rejects.toMatchObject({
    code: 'noDates',
  });
});

test('canceling "all future" from a restored date leaves the end of the series where it was', async () => {
  const { sessionId } = await callHere(coach, 'createClass', { ...CLASS, repeat: FOUR_MONDAYS });
  const { seriesId } = await db.get('sessions', sessionId);
  const restored = { sessionId: `${seriesId}-2027-02-15`, scope: 'future' };
  await callHere(coach, 'cancelClass', { sessionId, scope: 'future' });
  await callHere(coach, 'restoreClass', restored);
  await callHere(coach, 'cancelClass', restored);
  expect(await db.get('series', seriesId)).toMatchObject({ endsBefore: '2027-02-01' });
});

test('a class whose level is deleted counts as changed, so that the offline copy fetches it', async () => {
  const { id: levelId } = await addLevel(coach);
  const { id } = await addSession(coach, { levelId });
  await callHere(coach, 'deleteLevel', { levelId, replacementId: null });
  expect(await db.find(coachSessionsChanged(coach.id, 0))).toMatchObject([{ id, levelId: null }]);
});
