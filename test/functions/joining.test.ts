import { shortCodeOf } from '../../domain/joinCodes';
import { coachLinksOf, playersOf } from '../../domain/queries/roster';
import { DAY } from '../../types/basics';
import { callHere } from '../support/inProcess';
import { noticeTo } from '../support/notices';
import { callAs } from '../support/server';
import {
  addCoach,
  addPlayer,
  addPlayerAccount,
  addSession,
  addStudent,
  db,
  freshId,
  patch,
  put,
  setClock,
} from '../support/world';

let coach;
let ana;
beforeEach(async () => {
  [coach, ana] = await Promise.all([addCoach(), addPlayerAccount({ side: 'left' })]);
});
afterEach(() => setClock());

const issue = async (input) => (await callHere(coach, 'issueJoinLink', input)).id;
const join = (account, token, more) => callHere(account, 'joinCoach', { token, ...more });
const roster = () => db.find(playersOf(coach.id));
const refusedWith = (code, attempt) => expect(attempt).rejects.toMatchObject({ code });

/** The three places that say whose entry it is. */
async function expectHolds(account, playerIds) {
  expect(await db.get('users', account.id)).toMatchObject({ playerIds, coachIds: playerIds.map(() => coach.id) });
  expect((await db.find(coachLinksOf(account.id))).map(({ id }) => id)).toEqual(playerIds);
  expect((await roster()).filter(({ userId }) => userId === account.id).map(({ id }) => id)).toEqual(playerIds);
}

describe("a coach's link", () => {
  test('shows the coach, joins by its short code, and tells the coach', async () => {
    const token = await issue();
    expect(await issue()).toBe(token);
    expect(await callAs(ana, 'readJoinLink', { token })).toEqual({
      kind: 'coach',
      coachName: 'Carla Ruiz',
      username: coach.username,
      photoUrl: null,
    });
    expect(await roster()).toEqual([]);

    await callAs(ana, 'joinCoach', { token: ` ${shortCodeOf(token).toLowerCase()} ` });
    const [entry] = await roster();
    expect(entry).toMatchObject({ name: 'Ana García', email: ana.email, side: 'left', notifyEmail: true });
    await expectHolds(ana, [entry.id]);
    expect(await noticeTo(coach, /Ana García joined/)).toMatchObject({ link: `/players/${entry.id}` });
    expect(await callHere(ana, 'readJoinLink', { token })).toMatchObject({ kind: 'joined' });
  });

  test('adds one entry when it is used twice at once', async () => {
    const token = await issue();
    await Promise.all([join(ana, token), join(ana, token)]);
    expect(await roster()).toHaveLength(1);
  });

  test('stops working when it is revoked or expires, or its coach is suspended', async () => {
    const revoked = await issue();
    await refusedWith('notFound', callHere(await addCoach(), 'revokeJoinLink', { token: revoked }));
    await callHere(coach, 'revokeJoinLink', { token: revoked });
    await refusedWith('deadLink', join(ana, revoked));

    const expired = await issue();
    await setClock(Date.now() + 31 * DAY);
    await refusedWith('deadLink', join(ana, expired));

    const fresh = await issue();
    expect(await db.getAll('joinLinks', [revoked, expired, fresh])).toMatchObject([{ id: fresh }]);
    await patch('users', coach.id, { status: 'suspended' });
    await refusedWith('deadLink', join(ana, fresh));
  });

  test('is no use to a coach, to a minor with no consent, or to a player with 30 coaches', async () => {
    const token = await issue();
    await refusedWith('playersOnly', callHere(coach, 'readJoinLink', { token }));
    await refusedWith('notAllowed', join(coach, token));
    await refusedWith('notAllowed', callHere(ana, 'issueJoinLink'));
    await patch('users', ana.id, { playerIds: Array.from({ length: 30 }, () => freshId()) });
    await refusedWith('tooManyCoaches', join(ana, token));
    await patch('users', ana.id, { status: 'pending_consent', playerIds: [] });
    await refusedWith('notAllowed', join(ana, token));
  });

  test('cannot be guessed at', async () => {
    for (let guess = 0; guess < 30; guess++)
      await refusedWith('deadLink', callHere(ana, 'readJoinLink', { token: 'no' }));
    await refusedWith('tooOften', join(ana, await issue()));
  });
});

test("a club's link is issued only by its owner, and joins nobody to their roster", async () => {
  const club = await put('clubs', { id: freshId('club'), ownerId: coach.id, name: 'Club Norte' });
  await refusedWith('notFound', callHere(await addCoach(), 'issueJoinLink', { clubId: club.id }));
  const token = await issue({ clubId: club.id });
  expect(await callHere(coach, 'readJoinLink', { token })).toEqual({ kind: 'club' });
  await refusedWith('deadLink', join(ana, token));
});

describe('a personal link', () => {
  let entry;
  let token;
  const answer = (confirm, by = coach, userId = ana.id) =>
    callHere(by, 'answerClaim', { playerId: entry.id, userId, confirm });
  beforeEach(async () => {
    entry = await addPlayer(coach, { name: 'Ana (Tuesdays)', phone: '+34600111222', strengths: 'Lob' });
    token = await issue({ playerId: entry.id });
  });

  test('works once, and opens nothing until the coach confirms', async () => {
    expect(await callHere(ana, 'readJoinLink', { token })).toMatchObject({ kind: 'personal' });
    expect(await join(ana, token, { callId: 'tap' })).toEqual({ waiting: true });
    expect(await join(ana, token, { callId: 'tap' })).toEqual({ waiting: true });
    await refusedWith('deadLink', join(await addPlayerAccount(), token));
    await expectHolds(ana, []);

    await refusedWith('notFound', answer(true, await addCoach()));
    await refusedWith('notFound', answer(true, coach, 'someoneElse'));
    await answer(true);
    await expectHolds(ana, [entry.id]);
    expect(await roster()).toMatchObject([{ name: 'Ana García', phone: '+34600111222', strengths: 'Lob' }]);
    expect(await db.get('entryClaims', entry.id)).toBeNull();
    await refusedWith('hasAccount', issue({ playerId: entry.id }));
  });

  test('attaches nobody if the coach declines or the player withdraws', async () => {
    await join(ana, token);
    await answer(false);
    await noticeTo(ana, /did not confirm/);
    await join(ana, await issue({ playerId: entry.id }));
    await callHere(ana, 'leaveCoach', { playerId: entry.id });
    await refusedWith('notFound', answer(true));
    await expectHolds(ana, []);
  });

  test("replaces the empty entry of someone who also used the coach's link", async () => {
    await join(ana, await issue());
    await join(ana, token);
    await answer(true);
    await expectHolds(ana, [entry.id]);
    expect(await roster()).toHaveLength(1);
  });

  test("is issued only for one's own player, and ends when they are archived", async () => {
    await refusedWith('notFound', callHere(await addCoach(), 'issueJoinLink', { playerId: entry.id }));
    await callHere(coach, 'archivePlayer', { playerId: entry.id, archived: true });
    await refusedWith('deadLink', join(ana, token));
  });
});

test('a new joiner moves onto their older entry, unless they have a history or it has an account', async () => {
  const [fresh, booked] = [await addStudent(coach, {}, { weaknesses: 'Serve' }), await addStudent(coach)];
  const older = await addPlayer(coach, { archived: true });
  await addSession(coach, { playerIds: [booked.player.id, older.id] });
  const move = ({ player }, onto, by = coach) => callHere(by, 'moveAccount', { playerId: player.id, ontoId: onto.id });

  const rival = await addCoach();
  const rivals = await addPlayer(rival);
  await refusedWith('notFound', move(fresh, rivals));
  await refusedWith('notFound', move(fresh, rivals, rival));
  await refusedWith('hasHistory', move(booked, older));
  await refusedWith('hasAccount', move(fresh, booked.player));

  await move(fresh, older);
  await expectHolds(fresh.account, [older.id]);
  expect(await db.getAll('players', [fresh.player.id, older.id])).toMatchObject([
    { id: older.id, archived: false, weaknesses: 'Serve' },
  ]);
});

test('detaching closes the entry to the account for good, and keeps its seats', async () => {
  const { account, player } = await addStudent(coach);
  const session = await addSession(coach, { playerIds: [player.id] });
  await refusedWith('notFound', callHere(await addCoach(), 'detachAccount', { playerId: player.id }));
  await callHere(coach, 'detachAccount', { playerId: player.id });
  await expectHolds(account, []);
  expect(await roster()).toMatchObject([{ email: '', notifyEmail: false, archived: false }]);
  expect((await db.get('sessions', session.id)).playerIds).toEqual([player.id]);

  await join(account, await issue());
  expect(await db.get('players', player.id)).toMatchObject({ userId: null });
});

test('a player who leaves frees their seats, and gets their history back by joining again', async () => {
  const { account, player } = await addStudent(coach);
  const session = await addSession(coach, { playerIds: [player.id] });
  await refusedWith('notFound', callHere(ana, 'leaveCoach', { playerId: player.id }));
  await callHere(account, 'leaveCoach', { playerId: player.id });
  await expectHolds(account, []);
  expect(await roster()).toMatchObject([{ name: 'Ana García', email: '', archived: true }]);
  expect((await db.get('sessions', session.id)).playerIds).toEqual([]);
  await noticeTo(coach, /has left/);

  await join(account, await issue());
  await expectHolds(account, [player.id]);
  expect(await roster()).toMatchObject([{ archived: false }]);
});
