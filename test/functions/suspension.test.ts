import { releaseDueEntries } from '../../functions/src/notices/outbox';
import { outcome } from '../support/accounts';
import { addClub } from '../support/clubs';
import { callHere, contextHere } from '../support/inProcess';
import { noticesOf } from '../support/notices';
import { invitationsTo } from '../support/seats';
import { addCoach, addPlayerAccount, addSession, addStudent, madrid, patch, setClock } from '../support/world';

afterAll(() => setClock());

test('a suspended coach’s held invitation is never sent, and cannot be accepted until they are restored', async () => {
  await setClock(madrid('2027-02-10 23:00'));
  const coach = await addCoach();
  const { account, player } = await addStudent(coach);
  const session = await addSession(coach, { start: madrid('2027-02-14 18:00') });
  await callHere(coach, 'sendInvitations', { sessionId: session.id, playerIds: [player.id] });
  const [{ id: invitationId }] = await invitationsTo(session);
  const accept = () => outcome(callHere(account, 'answerInvitation', { invitationId, accept: true }));

  await patch('users', coach.id, { status: 'suspended' });
  await setClock(madrid('2027-02-11 08:01'));
  await releaseDueEntries(await contextHere());
  expect(await noticesOf(account)).toEqual([]);
  expect(await accept()).toBe('lapsed');

  await patch('users', coach.id, { status: 'active' });
  expect(await accept()).toBe('ok');
});

test('a suspended coach’s links are dead, their club’s too', async () => {
  const [coach, visitor] = await Promise.all([addCoach(), addPlayerAccount()]);
  const own = await callHere(coach, 'issueJoinLink');
  const clubs = await callHere(coach, 'issueJoinLink', { clubId: (await addClub(coach)).id });
  await patch('users', coach.id, { status: 'suspended' });
  expect(await outcome(callHere(visitor, 'joinCoach', { token: own.id }))).toBe('deadLink');
  expect(await outcome(callHere(visitor, 'askToJoinClub', { token: clubs.id }))).toBe('deadLink');
});
