import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { DEV_PROJECT } from '../../dev/addresses';
import { latestMessageReports, latestThreads, wholeThread } from '../../domain/queries/messages';
import { newMark } from '../../domain/sessions';
import { inThread, threadIdOf } from '../../domain/threads';
import { addDays, dateOf } from '../../domain/time';
import { digest } from '../../functions/src/core/secrets';
import { messages } from '../../functions/src/messages';
import { releaseDueEntries } from '../../functions/src/notices/outbox';
import { retryParcels } from '../../functions/src/notices/parcels';
import { inRoot } from '../../scripts/bundles';
import { HOUR, MINUTE } from '../../types/basics';
import { callHere, contextHere } from '../support/inProcess';
import { addBlock, addThread } from '../support/messages';
import { addDevice, noticesOf, pushesTo, pushTo } from '../support/notices';
import { invitationsTo } from '../support/seats';
import { eventually, mailsTo } from '../support/server';
import {
  addCoach,
  addPlayer,
  addPlayerAccount,
  addSession,
  addStudent,
  db,
  freshId,
  inDays,
  MADRID,
  put,
  setClock,
} from '../support/world';

const CHILD = { birthDate: addDays(dateOf(Date.now(), MADRID), -12 * 365) };

let coach, ana, entry;
beforeEach(async () => {
  coach = await addCoach();
  ({ account: ana, player: entry } = await addStudent(coach));
});
afterEach(() => setClock());

const find = (me, { username }) => callHere(me, 'findUser', { username });
const open = (me, { id }) =>
  callHere(me, 'openThread', { userId: id }).then(
    ({ threadId }) => db.get('threads', threadId),
    ({ code }) => code,
  );
const spent = (key, count) => put('throttles', { id: digest(key), count, windowEnd: Date.now() + HOUR });
const say = (thread, author, text) =>
  put(`${inThread(thread.id)}/messages`, { id: freshId('m'), authorId: author.id, text, sentAt: Date.now() });
const untilUnread = (account, thread, count) =>
  eventually(async () =>
    expect((await db.get('unreadTallies', account.id))?.threads[thread.id]?.count ?? 0).toBe(count),
  );

describe('who reaches whom', () => {
  test('search takes the exact username, as people type it, and gives only name and username', async () => {
    const stranger = await addPlayerAccount({ name: 'Hugo Marín', photoUrl: 'https://example.com/hugo.jpg' });
    const { name, username } = stranger;
    expect(await find(ana, { username: ` @${username.toUpperCase()} ` })).toEqual({ name, username });
    for (const wrong of [username.slice(0, -1), 'a/b', '..', '__id__', ana.username])
      expect(await find(ana, { username: wrong })).toBeNull();

    const { threadId } = await callHere(ana, 'openThreadByUsername', { username });
    expect(await open(stranger, ana)).toMatchObject({
      id: threadId,
      areStrangers: true,
      members: { [stranger.id]: { name, photoUrl: null } },
    });
    expect(await db.find(latestThreads(stranger.id, 30))).toEqual([]);
    expect(await open(ana, coach)).toMatchObject({ areStrangers: false, viaCoachIds: null });
  });

  test('a child is reached only by their coach, and by players whom that coach has put in a class', async () => {
    const [{ account: child }, otherCoach] = await Promise.all([addStudent(coach, CHILD), addCoach()]);
    const elsewhere = await addPlayer(otherCoach, { account: ana });
    await addSession(otherCoach, { playerIds: [elsewhere.id] });
    for (const outsider of [ana, otherCoach]) {
      expect(await find(outsider, child)).toBeNull();
      expect(await open(outsider, child)).toBe('unreachable');
      expect(await open(child, outsider)).toBe('tooYoung');
    }
    expect(await open(ana, { id: 'nobody' })).toBe('unreachable');

    await addSession(coach, { playerIds: [entry.id] });
    for (const insider of [ana, coach]) {
      expect(await find(insider, child)).toMatchObject({ username: child.username });
      expect(await open(insider, child)).toMatchObject({ viaCoachIds: [coach.id] });
      expect(await open(child, insider)).toMatchObject({ viaCoachIds: [coach.id] });
    }
  });

  test('taking an offered seat opens no child until the coach has seen the player come, and archiving ends it', async () => {
    await setClock(inDays(0, '12:00'));
    const [{ account: child }, session] = await Promise.all([addStudent(coach, CHILD), addSession(coach)]);
    await callHere(coach, 'sendInvitations', { sessionId: session.id, playerIds: [entry.id] });
    await callHere(ana, 'answerInvitation', { invitationId: (await invitationsTo(session))[0].id, accept: true });
    expect(await find(ana, child)).toBeNull();

    await setClock(session.end);
    await put('marks', newMark(session, entry.id, 'present', session.end));
    expect(await find(ana, child)).toMatchObject({ username: child.username });

    await callHere(coach, 'archivePlayer', { playerId: entry.id, archived: true });
    expect(await find(ana, child)).toBeNull();
  });

  test('nobody reaches an account that waits for consent, or one that has blocked them', async () => {
    const { account: waiting } = await addStudent(coach, { ...CHILD, status: 'pending_consent' });
    await addBlock(ana, coach);
    for (const other of [waiting, ana]) {
      expect(await find(coach, other)).toBeNull();
      expect(await open(coach, other)).toBe('unreachable');
    }
  });

  test('searches and new threads with strangers are limited; other threads are not', async () => {
    const [first, second] = await Promise.all([addPlayerAccount(), addPlayerAccount()]);
    await Promise.all([spent(`findUser/${ana.id}`, 29), spent(`strangers/${ana.id}`, 9)]);
    await find(ana, first);
    await expect(find(ana, first)).rejects.toMatchObject({ code: 'tooOften' });
    await expect(callHere(ana, 'openThreadByUsername', first)).rejects.toMatchObject({ code: 'tooOften' });

    expect(await open(ana, first)).toMatchObject({ areStrangers: true });
    expect(await open(ana, second)).toBe('tooManyStrangers');
    expect(await open(ana, first)).toMatchObject({ areStrangers: true });
    expect(await open(ana, coach)).toMatchObject({ areStrangers: false });
  });
});

test('a message is counted and pushed once, and emailed once a thread if it stays unread for 15 minutes', async () => {
  const [thread] = await Promise.all([addThread(coach, ana), addDevice(ana)]);
  const mailsAfter = async (minutes) => {
    await setClock(Date.now() + minutes * MINUTE);
    await releaseDueEntries(await contextHere());
    return (await mailsTo(ana.email)).map(({ subject, text }) => `${subject}: ${text.split('\n')[0]}`);
  };
  const sayUnread = async (text, count) => {
    const message = await say(thread, coach, text);
    await untilUnread(ana, thread, count);
    return message;
  };
  const read = async ({ sentAt }) => {
    await put(`${inThread(thread.id)}/readMarkers`, { id: ana.id, upTo: sentAt });
    await untilUnread(ana, thread, 0);
  };

  const first = await sayUnread('Court {{name}} $& today', 1);
  const second = await sayUnread('Bring balls', 2);
  await messages.triggers.messageSent.run({ before: null, after: first, parentId: thread.id }, await contextHere());
  await pushTo(ana, /Bring balls/);
  expect(await pushesTo(ana)).toMatchObject(
    [first, second].map(({ id, text }) => ({ title: 'Carla Ruiz', body: text, threadId: thread.id, messageId: id })),
  );
  expect(await db.find(latestThreads(ana.id, 30))).toMatchObject([{ last: second, starterId: coach.id }]);
  expect(await mailsAfter(13)).toEqual([]);
  expect(await mailsAfter(16)).toEqual(['Carla Ruiz sent you a message: Court {{name}} $& today']);

  const third = await sayUnread('And water', 3);
  expect(await mailsAfter(40)).toHaveLength(1);
  await read(third);
  await read(await sayUnread('Read in time', 1));
  expect(await mailsAfter(60)).toHaveLength(1);
  await sayUnread('Left unread', 1);
  expect(await mailsAfter(80)).toHaveLength(2);
  expect(await noticesOf(ana)).toEqual([]);
});

test('a block clears the badge and the waiting email, and a message already on its way raises nothing', async () => {
  const [thread] = await Promise.all([addThread(coach, ana), addDevice(ana)]);
  await say(thread, coach, 'Hello');
  await pushTo(ana);
  await addBlock(ana, coach);
  await untilUnread(ana, thread, 0);
  const late = await say(thread, coach, 'Hello again');
  await eventually(async () => expect(await db.get('threads', thread.id)).toMatchObject({ last: late }));

  await setClock(Date.now() + HOUR);
  await releaseDueEntries(await contextHere());
  await untilUnread(ana, thread, 0);
  expect(await pushesTo(ana)).toHaveLength(1);
  expect(await mailsTo(ana.email)).toEqual([]);
});

test('a message to the group reaches each participant once, in their own thread, and names the rest', async () => {
  const [joao, blocker, guest] = await Promise.all([addStudent(coach, CHILD), addStudent(coach), addPlayer(coach)]);
  await Promise.all([addThread(coach, ana), addBlock(blocker.account, coach)]);
  const session = await addSession(coach, { playerIds: [entry.id, joao.player.id, blocker.player.id, guest.id] });
  const input = { sessionId: session.id, text: ' Court 3 today ', callId: 'once' };

  await expect(callHere(await addCoach(), 'messageGroup', input)).rejects.toMatchObject({ code: 'notFound' });
  await callHere(coach, 'messageGroup', input);
  expect(await callHere(coach, 'messageGroup', input)).toEqual({ count: 2, missedIds: [blocker.player.id, guest.id] });
  for (const account of [ana, joao.account]) {
    const id = threadIdOf(coach.id, account.id);
    expect(await db.find(wholeThread(id))).toMatchObject([{ text: 'Court 3 today', classTitle: 'Net play' }]);
    await untilUnread(account, { id }, 1);
  }
});

test('a report keeps a copy and emails the moderator once; the operator lists it, suspends and restores', async () => {
  const thread = await addThread(coach, ana);
  const message = await say(thread, coach, '<b>Buy</b>\u001b[2J followers');
  const input = { threadId: thread.id, messageId: message.id, reason: 'spam', details: 'Third time' };
  for (const outsider of [coach, await addPlayerAccount()])
    await expect(callHere(outsider, 'reportMessage', input)).rejects.toMatchObject({ code: 'notFound' });
  await callHere(ana, 'reportMessage', input);
  await callHere(ana, 'reportMessage', input);

  await retryParcels(await contextHere());
  const mails = (await mailsTo('moderator@example.com')).filter(({ subject }) => subject.includes(coach.username));
  expect(mails).toHaveLength(1);
  expect(mails[0].html).toContain('&lt;b&gt;Buy');
  expect(await db.find(latestMessageReports(1))).toMatchObject([{ text: message.text, authorId: coach.id }]);

  // This process's environment points the command at the emulator.
  const moderate = (...args) =>
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'scripts/moderate.ts', '--project', DEV_PROJECT, ...args],
      {
        cwd: inRoot(),
        env: process.env,
      },
    ).then(
      ({ stdout }) => stdout,
      ({ stderr }) => `Failed: ${stderr}`,
    );
  const [listed, early] = await Promise.all([moderate('reports'), moderate('restore', coach.username)]);
  expect(listed).toContain(`@${ana.username} reported @${coach.username} (spam)`);
  expect(listed).not.toContain('\u001b');
  expect(early).toMatch(/^Failed: .* is active, not suspended/s);
  await moderate('suspend', `@${coach.username.toUpperCase()}`);
  expect(await open(coach, ana)).toBe('notAllowed');
  await moderate('restore', coach.username);
  expect(await open(coach, ana)).toMatchObject({ id: thread.id });
});

test('a thread follows a joining and a new name, is in a download, and goes with either account', async () => {
  const thread = await addThread(coach, ana, { areStrangers: true });
  await say(thread, ana, 'See you');
  await untilUnread(coach, thread, 1);
  const context = await contextHere();
  await context.transact((tx) => messages.on.playerJoined({ player: entry, account: ana }, tx));
  expect(await db.get('threads', thread.id)).toMatchObject({ areStrangers: false });
  await context.transact((tx) => messages.on.accountEdited({ account: { ...coach, name: 'Carla Soler' } }, tx));
  expect(await messages.privacy.exportMore(ana, context)).toMatchObject({
    conversations: [{ with: { name: 'Carla Soler' }, messages: [{ text: 'See you' }] }],
  });

  await messages.privacy.beforeErase(ana, context);
  expect(await db.get('threads', thread.id)).toBeNull();
  expect(await db.find(wholeThread(thread.id))).toEqual([]);
  expect(await db.get('unreadTallies', coach.id)).toEqual({ id: coach.id, threads: {} });
});
