import { addressId } from '../../functions/src/notices/guestMail';
import { fillDueSeats } from '../../functions/src/seats/autoFill';
import { callHere, contextHere } from '../support/inProcess';
import { addDevice, noticesOf, noticeTo, pushesTo, pushTo } from '../support/notices';
import { addMailedPlayer, invitationsTo, pageLinkTo, restrict } from '../support/seats';
import { runJobs } from '../support/server';
import { addCoach, addPlayer, addSession, addStudent, db, madrid, patch, put, setClock } from '../support/world';

let coach, session;
beforeEach(async () => {
  await setClock(madrid('2027-03-27 10:00'));
  coach = await addCoach();
  session = await addSession(coach, { start: madrid('2027-03-30 18:00'), capacity: 2, playerIds: ['regular'] });
});
afterAll(() => setClock());

const students = (count) =>
  Promise.all(Array.from({ length: count }, (_, index) => addStudent(coach, { name: `Player ${index}` })));
const invite = (...invited) =>
  callHere(coach, 'sendInvitations', {
    sessionId: session.id,
    playerIds: invited.map((one) => (one.player ?? one).id),
  });
const statuses = async () =>
  (await invitationsTo(session)).map(({ playerName, status }) => `${playerName} ${status}`).sort();
const edit = (changes) =>
  callHere(coach, 'updateClass', { sessionId: session.id, scope: 'one', changes, skipClashes: false });
const refusedAs = (attempt, code) => expect(attempt).rejects.toMatchObject({ code });

async function answer({ account, player }, accept = true) {
  const { id } = (await invitationsTo(session)).find(({ playerId }) => playerId === player.id);
  return callHere(account, 'answerInvitation', { invitationId: id, accept });
}

describe('quiet hours', () => {
  test('hold invitations over the night on which the clocks change, and release each once', async () => {
    const invited = await students(4);
    await Promise.all(invited.map(({ account }) => addDevice(account)));
    const pushCounts = () => Promise.all(invited.map(async ({ account }) => (await pushesTo(account)).length));
    for (const [index, time] of ['27 21:59', '27 22:00', '27 23:00', '28 00:30'].entries()) {
      await setClock(madrid(`2027-03-${time}`));
      expect(await invite(invited[index])).toEqual({
        count: 1,
        heldUntil: index ? Date.parse('2027-03-28T06:00Z') : null,
      });
      if (index === 0) await pushTo(invited[0].account, /A seat has opened/);
    }

    await setClock(Date.parse('2027-03-28T05:58Z'));
    await runJobs('releaseNotices');
    expect(await pushCounts()).toEqual([1, 0, 0, 0]);
    await setClock(Date.parse('2027-03-28T06:00Z'));
    for (let sweep = 0; sweep < 3; sweep++) await runJobs('releaseNotices');
    for (const { account } of invited) await pushTo(account);
    expect(await pushCounts()).toEqual([1, 1, 1, 1]);
  });

  test('a held invitation cannot be answered early, and is dropped if the seat has gone', async () => {
    const [ana] = await students(1);
    await setClock(madrid('2027-03-27 23:00'));
    await invite(ana);
    await refusedAs(answer(ana), 'held');
    await edit({ addPlayerIds: [(await addPlayer(coach)).id] });
    await setClock(madrid('2027-03-28 08:00'));
    await runJobs('releaseNotices');
    expect(await noticesOf(ana.account)).toEqual([]);
    expect(await statuses()).toEqual(['Player 0 lapsed']);
  });
});

test('batches and classes are capped, and skipped players are left out', async () => {
  const [excluded, minor, ...others] = await students(6);
  await patch('users', minor.account.id, { status: 'pending_consent' });
  await restrict(coach, { maxAtOnce: 2, maxPerClass: 3, excludedPlayerIds: [excluded.player.id] });
  await refusedAs(invite(...others.slice(0, 3)), 'batchLimit');
  const stopped = await addMailedPlayer(coach);
  await put('stoppedAddresses', { id: addressId(stopped.email), stoppedAt: 1 });
  await refusedAs(invite(excluded, minor, stopped, await addPlayer(coach)), 'allSkipped');
  expect(await invite(excluded, others[0], others[1], others[1])).toMatchObject({ count: 2 });
  await expect(invite(others[2], others[3])).rejects.toMatchObject({ code: 'batchLimit', values: { count: 1 } });
  await invite(others[2]);
  await refusedAs(invite(others[3]), 'classLimit');
  expect(await statuses()).toEqual(['Player 2 open', 'Player 3 open', 'Player 4 open']);
});

test('of twenty acceptances at once exactly one gets the seat', async () => {
  const invited = await students(20);
  await restrict(coach, { maxAtOnce: 20, maxPerClass: 20 });
  await invite(...invited);
  const results = await Promise.allSettled(invited.map((student) => answer(student)));
  const winner = invited[results.findIndex(({ status }) => status === 'fulfilled')];
  expect(results.flatMap(({ reason }) => reason?.phrase.en ?? [])).toEqual(Array(19).fill('Seat taken'));
  expect(await db.get('sessions', session.id)).toMatchObject({ playerIds: ['regular', winner.player.id] });
  expect((await statuses()).filter((status) => !status.endsWith('taken'))).toEqual([`${winner.player.name} accepted`]);
});

test('an invitation ends with its time, a withdrawal, the player leaving or the class moving', async () => {
  const [late, withdrawn, leaver, moved] = await students(4);
  await invite(late);
  await setClock(madrid('2027-03-27 12:05'));
  await refusedAs(answer(late), 'expired');

  await invite(withdrawn, leaver, moved);
  const { id } = (await invitationsTo(session)).find(({ playerId }) => playerId === withdrawn.player.id);
  await callHere(coach, 'withdrawInvitation', { invitationId: id });
  await callHere(coach, 'archivePlayer', { playerId: leaver.player.id, archived: true });
  await refusedAs(answer(withdrawn), 'withdrawn');
  await refusedAs(answer(leaver), 'lapsed');
  await edit({ start: madrid('2027-03-30 20:00') });
  await refusedAs(answer(moved), 'lapsed');
});

test('an accepted invitation stops promising a seat that its player gave up', async () => {
  const [ana] = await students(1);
  await invite(ana);
  for (let time = 0; time < 2; time++) await answer(ana);
  await callHere(ana.account, 'dropOut', { sessionIds: [session.id] });
  await refusedAs(answer(ana), 'lapsed');
});

test("nobody plans, sends, withdraws or answers another's invitations", async () => {
  const [ana, classmate] = await students(2);
  const rival = await addCoach();
  await invite(ana);
  const [{ id: invitationId }] = await invitationsTo(session);
  await refusedAs(invite(await addMailedPlayer(rival)), 'notFound');
  await refusedAs(callHere(rival, 'planInvitations', { sessionId: session.id }), 'notFound');
  await refusedAs(
    callHere(rival, 'sendInvitations', { sessionId: session.id, playerIds: [classmate.player.id] }),
    'notFound',
  );
  await refusedAs(callHere(rival, 'withdrawInvitation', { invitationId }), 'notFound');
  await refusedAs(callHere(classmate.account, 'answerInvitation', { invitationId, accept: true }), 'notFound');
  await refusedAs(callHere(ana.account, 'planInvitations', { sessionId: session.id }), 'notAllowed');
});

test("an email's link stops working with its account, and when the class starts", async () => {
  const [ana] = await students(1);
  await invite(ana);
  const link = await pageLinkTo(ana.account, /A seat has opened/);
  const accepting = () => fetch(link, { method: 'POST', body: new URLSearchParams({ action: 'accept' }) });
  await patch('users', ana.account.id, { status: 'pending_consent' });
  expect((await accepting()).status).toBe(410);
  await patch('users', ana.account.id, { status: 'active' });
  await setClock(madrid('2027-03-27 13:00'));
  expect(await (await accepting()).text()).toContain('The time to answer has passed');
  await setClock(session.start);
  expect((await accepting()).status).toBe(410);
  expect(await db.get('sessions', session.id)).toMatchObject({ playerIds: ['regular'] });
});

describe('automatic filling', () => {
  async function fillAt(time) {
    await setClock(madrid(time));
    await fillDueSeats(await contextHere());
    return statuses();
  }
  const freeASeat = () => edit({ capacity: 3 });

  test('is off at first', async () => {
    await students(1);
    await freeASeat();
    expect(await fillAt('2027-03-27 10:05')).toEqual([]);
  });

  test('sends batch after batch within the restrictions, and then tells the coach', async () => {
    const roster = await students(6);
    await restrict(coach, { autoFill: true, maxAtOnce: 2, maxPerClass: 5 });
    await freeASeat();
    expect(await fillAt('2027-03-27 10:05')).toEqual(['Player 0 open', 'Player 1 open']);
    await answer(roster[0], false);
    expect(await fillAt('2027-03-27 10:10')).toHaveLength(2);
    await answer(roster[1], false);
    expect(await fillAt('2027-03-27 10:15')).toHaveLength(4);
    expect(await fillAt('2027-03-27 12:10')).toHaveLength(4);
    expect(await fillAt('2027-03-27 12:20')).toHaveLength(5);
    expect(await fillAt('2027-03-27 14:25')).toHaveLength(5);
    await noticeTo(coach, /Nobody took the seat\n.*5 invitations went out/);
    expect(await db.get('seatSearches', session.id)).toBeNull();
  });

  test("waits for the class's week, and for the next day when a player has been asked enough", async () => {
    const [ana] = await students(1);
    await restrict(coach, { autoFill: true, maxPerPlayerDay: 1 });
    await setClock(madrid('2027-03-20 10:00'));
    await freeASeat();
    expect(await fillAt('2027-03-23 12:00')).toEqual([]);
    const other = await addSession(coach, { start: madrid('2027-03-25 18:00') });
    await callHere(coach, 'sendInvitations', { sessionId: other.id, playerIds: [ana.player.id] });
    expect(await fillAt('2027-03-23 19:00')).toEqual([]);
    await fillAt('2027-03-24 00:01');
    expect(await invitationsTo(session)).toMatchObject([{ arrivesAt: madrid('2027-03-24 08:00') }]);
  });
});
