import { coachSessions } from '../../domain/queries/classes';
import { parcelsTo } from '../../domain/queries/notices';
import { markId } from '../../domain/sessions';
import { classes } from '../../functions/src/classes';
import { digest } from '../../functions/src/core/secrets';
import { notices } from '../../functions/src/notices';
import { releaseDueEntries } from '../../functions/src/notices/outbox';
import { sendReminders } from '../../functions/src/notices/reminders';
import { callHere, contextHere } from '../support/inProcess';
import { noticesOf } from '../support/notices';
import { eventually, mailTo } from '../support/server';
import { addCoach, addSession, addStudent, db, freshId, madrid, patch, put, setClock } from '../support/world';

const PLACE = { clubId: freshId('club'), clubName: 'Club Norte', courtId: null, courtName: 'Court 2' };

let coach, account, player;
beforeEach(async () => {
  await setClock(madrid('2029-01-22 10:00'));
  coach = await addCoach();
  ({ account, player } = await addStudent(coach));
});
afterAll(() => setClock());

async function inbox(reader = account) {
  await releaseDueEntries(await contextHere());
  return (await noticesOf(reader)).map(({ title, body }) => `${title}\n${body}`);
}

const addClass = (start, more = {}) =>
  addSession(coach, { start: madrid(start), playerIds: [player.id], place: PLACE, ...more });

const edit = (sessionId, changes, scope = 'one') =>
  callHere(coach, 'updateClass', { sessionId, scope, changes, skipClashes: false });

const cancel = (sessionId, reason = '', scope = 'one') => callHere(coach, 'cancelClass', { sessionId, scope, reason });

test('each change to a class says when and where, and other edits and past classes say nothing', async () => {
  const [{ id }, past] = await Promise.all([addClass('2029-01-29 18:00'), addClass('2029-01-21 18:00')]);
  await cancel(past.id);
  await edit(id, { capacity: 6 });
  await edit(id, { start: madrid('2029-01-30 19:00') });
  await cancel(id, 'Rain');
  await callHere(coach, 'restoreClass', { sessionId: id });
  await edit(id, { removePlayerIds: [player.id] });
  await edit(id, { addPlayerIds: [player.id] });

  const line = 'Tue 30 Jan, 19:00–20:00 · Club Norte, Court 2';
  expect((await inbox()).sort()).toEqual([
    `Carla Ruiz added you to Net play\n${line}`,
    `Carla Ruiz canceled Net play\n${line}\nReason: Rain`,
    `Carla Ruiz moved Net play\n${line}\nWas: Mon 29 Jan, 18:00–19:00 · Club Norte, Court 2`,
    `Carla Ruiz removed you from Net play\n${line}`,
    `Net play with Carla Ruiz is back on\n${line}`,
  ]);
});

test('a whole series is one notice, and reading its cancellation shows on every date', async () => {
  const other = await addStudent(coach, { name: 'João Muñoz' });
  const { sessionId } = await callHere(coach, 'createClass', {
    ...{ title: 'Lobs', start: madrid('2029-01-29 18:00'), durationMin: 60, levelId: null, capacity: 4 },
    ...{ playerIds: [player.id, other.player.id], exerciseIds: [], skipClashes: false },
    repeat: { weekdays: [1], endsBefore: '2029-03-12' },
  });
  const dates = ['29 Jan', '5 Feb', '12 Feb', '19 Feb'].map((day) => `Lobs · Mon ${day}, 18:00–19:00`).join('\n');
  expect(await inbox()).toEqual([`Carla Ruiz added you to 6 classes\n${dates}\nAnd 2 more, until Mon 5 Mar`]);

  await cancel(sessionId, '', 'future');
  expect(await inbox()).toHaveLength(2);
  const [added, canceled] = await noticesOf(account);
  expect(canceled).toMatchObject({ topic: 'cancellation', link: `/classes/${sessionId}` });
  const seenBy = async () =>
    (await db.find(coachSessions(coach.id, { start: 0, end: 9e12 }))).flatMap(({ cancelSeenBy }) => cancelSeenBy);

  await callHere(other.account, 'seeCancellations', { noticeIds: [canceled.id] });
  await callHere(account, 'seeCancellations', { noticeIds: [added.id] });
  expect(await seenBy()).toEqual([]);
  await callHere(account, 'seeCancellations', { noticeIds: [canceled.id] });
  expect(await seenBy()).toEqual(Array(6).fill(player.id));
});

test('a player who loses some dates and keeps a moved one hears both in one notice', async () => {
  const [lost, kept] = await Promise.all([addClass('2029-01-29 18:00'), addClass('2029-01-31 18:00')]);
  const changes = [
    { before: lost, after: { ...lost, playerIds: [] } },
    { before: kept, after: { ...kept, place: { ...PLACE, courtName: 'Court 5' } } },
  ];
  await (await contextHere()).transact((tx) => notices.on.sessionsChanged({ changes, announce: true }, tx));
  expect((await inbox()).map((words) => words.split('\n'))).toEqual([
    [
      'Carla Ruiz changed your classes',
      'Removed: Net play · Mon 29 Jan, 18:00–19:00 · Club Norte, Court 2',
      'Net play · Wed 31 Jan, 18:00–19:00 · Club Norte, Court 5',
    ],
  ]);
});

test('a leaving coach’s players are told before the roster is erased', async () => {
  await addClass('2029-01-29 18:00');
  await patch('users', coach.id, { status: 'closing' });
  for (const { privacy } of [classes, notices]) await privacy.beforeErase(coach, await contextHere());
  expect(await noticesOf(account)).toMatchObject([
    { title: 'Carla Ruiz canceled Net play', body: expect.stringContaining('closed their account'), link: '/calendar' },
  ]);
});

describe('reminders', () => {
  async function remindersAt(time) {
    await setClock(madrid(time));
    await sendReminders(await contextHere());
    return (await noticesOf(account)).filter(({ topic }) => topic === 'reminder').map(({ body }) => body.slice(0, 17));
  }

  test('come the day before, once, with a link to drop out; and again if the class moves', async () => {
    const session = await addClass('2029-02-05 18:00');
    await addClass('2029-02-05 16:00', { status: 'canceled' });
    expect(await remindersAt('2029-02-04 11:58')).toEqual([]);
    expect(await remindersAt('2029-02-04 12:00')).toEqual(['Mon 5 Feb, 18:00–']);
    expect(await remindersAt('2029-02-05 14:00')).toHaveLength(1);

    const { text } = await mailTo(account.email, /Reminder: Net play with Carla Ruiz/);
    expect(await db.get('pageLinks', digest(/I can’t come: \S+\/(\w+)/.exec(text)[1]))).toMatchObject({
      purpose: 'dropOut',
      subject: markId(session.id, player.id),
      expiresAt: session.start,
    });
    await edit(session.id, { start: madrid('2029-02-08 18:00') });
    expect(await remindersAt('2029-02-07 18:30')).toEqual(['Mon 5 Feb, 18:00–', 'Thu 8 Feb, 18:00–']);
  });

  test('follow the coach’s lead time, and wait for quiet hours to end', async () => {
    await put('reminderSettings', { id: coach.id, leadHours: 4 });
    const [, left] = await Promise.all(
      ['2029-02-12 09:00', '2029-02-12 10:00', '2029-02-12 07:30'].map((start) => addClass(start)),
    );
    expect(await remindersAt('2029-02-11 21:00')).toEqual([]);
    expect(await remindersAt('2029-02-12 06:00')).toEqual([]);
    await patch('sessions', left.id, { playerIds: [] });
    expect(await remindersAt('2029-02-12 08:00')).toEqual(['Mon 12 Feb, 09:00']);
  });

  test('of classes that start together do not wait for each other’s mail, and go once each', async () => {
    const addresses = await Promise.all(
      [1, 2, 3].map(async () => {
        const colleague = await addCoach();
        const student = await addStudent(colleague);
        await addSession(colleague, { start: madrid('2029-02-26 18:00'), playerIds: [student.player.id] });
        return student.account.email;
      }),
    );
    const sent = [];
    const send = ({ to }) => sent.push(to) && eventually(() => expect(sent).toHaveLength(3));
    await setClock(madrid('2029-02-26 12:00'));
    await sendReminders(await contextHere({ mail: { send } }));
    expect(sent.sort()).toEqual(addresses.sort());
    expect((await Promise.all(addresses.map((address) => db.find(parcelsTo(address, 1))))).flat()).toEqual([]);
  });

  test('can be switched off', async () => {
    await put('reminderSettings', { id: coach.id, leadHours: 0 });
    await addClass('2029-02-19 18:00');
    expect(await remindersAt('2029-02-19 17:00')).toEqual([]);
  });
});
