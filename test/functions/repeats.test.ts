import { addMondays, storedClasses, timetableOf } from '../support/calendar';
import { noticeTo } from '../support/notices';
import { callAs } from '../support/server';
import { addCoach, addPlayer, addSession, addStudent, db, madrid, setClock } from '../support/world';

let coach;
beforeEach(async () => {
  await setClock(madrid('2027-01-25 10:00'));
  coach = await addCoach();
});
afterAll(() => setClock());

const repeat = ({ id }, weekdays, endsBefore, skipClashes = false) =>
  callAs(coach, 'changeRepeat', { sessionId: id, repeat: { weekdays, endsBefore }, skipClashes });
const update = ({ id }, scope, changes) =>
  callAs(coach, 'updateClass', { sessionId: id, scope, changes, skipClashes: false });
const days = async () => (await timetableOf(coach)).map((line) => line.replace(' 18:00', '')).join(', ');

async function fourMondays(given) {
  await addMondays(coach, madrid('2027-02-01 18:00'), '2027-03-01', given);
  return storedClasses(coach);
}

test('a weekday is added from one class on, around moved and canceled dates, with one notice', async () => {
  const { account, player } = await addStudent(coach);
  const [, second, third, fourth] = await fourMondays({ playerIds: [player.id] });
  await update(third, 'one', { start: madrid('2027-02-16 18:00') });
  await callAs(coach, 'cancelClass', { sessionId: fourth.id, scope: 'one' });
  expect(await repeat(second, [1, 3], '2027-03-01')).toEqual({ added: 3, canceled: 0 });
  expect(await days()).toBe('02-01, 02-08, 02-10, 02-16, 02-17, 02-22 canceled, 02-24');
  expect(await noticeTo(account, /added you to 3 classes/)).toMatchObject({ sessionIds: { length: 3 } });
});

test('an earlier end cancels dates, and a later one brings them back with what the series holds by then', async () => {
  const [first] = await fourMondays();
  expect(await repeat(first, [1], '2027-02-15')).toEqual({ added: 0, canceled: 2 });
  await update(first, 'future', { title: 'Lobs' });
  expect(await repeat(first, [1], '2027-03-02')).toEqual({ added: 3, canceled: 0 });
  expect(await days()).toBe('02-01, 02-08, 02-15, 02-22, 03-01');
  expect((await storedClasses(coach)).map(({ title }) => title)).toEqual(Array(5).fill('Lobs'));
});

test('days and the end are those on the calendar after a move of all future', async () => {
  const [first] = await fourMondays();
  await update(first, 'future', { start: madrid('2027-02-02 18:00') });
  await repeat(first, [2, 4], '2027-02-16');
  expect(await days()).toBe('02-02, 02-04, 02-09, 02-11, 02-16 canceled, 02-23 canceled');
});

test('a series that has ended goes on from today, outside closed dates, and its past stays', async () => {
  const [first] = await fourMondays();
  await setClock(madrid('2027-04-01 10:00'));
  const holiday = { start: madrid('2027-04-12 00:00'), end: madrid('2027-04-19 00:00'), clubId: null };
  await callAs(coach, 'cancelRange', holiday);
  await repeat(first, [2], '2027-04-21');
  expect(await days()).toBe('02-01, 02-08, 02-15, 02-22, 04-06, 04-20');
});

test('a single class becomes a series, whose clashes are named and change nothing until skipped', async () => {
  const session = await addSession(coach, { start: madrid('2027-02-01 18:00') });
  await addSession(coach, { start: madrid('2027-02-08 18:30') });
  await expect(repeat(session, [1], '2027-02-23')).rejects.toMatchObject({ code: 'clash' });
  expect(await db.get('sessions', session.id)).toEqual(session);
  await repeat(session, [1], '2027-02-23', true);
  await callAs(coach, 'cancelClass', { sessionId: session.id, scope: 'future' });
  expect(await days()).toBe('02-01 canceled, 02-08 18:30, 02-15 canceled, 02-22 canceled');
});

test('a past class that is made to repeat leaves behind an archived player and a club that its coach has left', async () => {
  const [stays, archived] = await Promise.all([addPlayer(coach), addPlayer(coach, { archived: true })]);
  const clubOf = (owner) => callAs(owner, 'createClub', { name: 'Club Norte', courtCount: 0 });
  const [own, former] = [await clubOf(coach), await clubOf(await addCoach())];
  for (const [index, club] of [own, former].entries()) {
    const given = { start: madrid(`2027-01-18 1${index + 6}:00`), place: { ...club, courtId: null } };
    await repeat(await addSession(coach, { ...given, playerIds: [stays.id, archived.id] }), [1], '2027-01-26');
  }
  expect(await storedClasses(coach)).toMatchObject([
    { place: own, playerIds: [stays.id, archived.id] },
    { place: former, playerIds: [stays.id, archived.id] },
    { place: own, playerIds: [stays.id] },
    { place: null, playerIds: [stays.id] },
  ]);
});

test('another coach’s class, a canceled one, and an end before the class are refused', async () => {
  const [theirs, canceled] = [await addSession(await addCoach()), await addSession(coach, { status: 'canceled' })];
  await expect(repeat(theirs, [1], null)).rejects.toMatchObject({ code: 'notFound' });
  await expect(repeat(canceled, [1], null)).rejects.toMatchObject({ code: 'isCanceled' });
  await expect(repeat((await fourMondays())[2], [1], '2027-02-08')).rejects.toMatchObject({ code: 'noDates' });
});
