import { membershipId } from '../../domain/clubs';
import { membershipsAt } from '../../domain/queries/clubs';
import { CLUB_LIMITS } from '../../types/clubs';
import { addClub, onCourt } from '../support/clubs';
import { callHere, contextHere } from '../support/inProcess';
import { eventually, mailTo } from '../support/server';
import { addCoach, addPlayerAccount, addSession, db, patch } from '../support/world';

let owner, marcos, ana;
beforeEach(async () => {
  [owner, marcos, ana] = await Promise.all([addCoach(), addCoach({ name: 'Marcos Teixeira' }), addPlayerAccount()]);
});

const linkTo = async (clubId, issuer = owner) => (await callHere(issuer, 'issueJoinLink', { clubId })).id;
const statusOf = async (clubId, { id }) => (await db.get('clubMembers', membershipId(clubId, id)))?.status;
const refusalOf = (...call) =>
  callHere(...call).then(
    () => 'allowed',
    ({ code }) => code,
  );
const answer = (clubId, { id }, approve) => callHere(owner, 'answerClubRequest', { clubId, userId: id, approve });

test('a coach and a player ask to join, the owner is alerted, and each hears the answer', async () => {
  const { clubId } = await callHere(owner, 'createClub', { name: ' Club Norte ', courtCount: 2 });
  const token = await linkTo(clubId);
  expect(await callHere(ana, 'previewClub', { token })).toEqual({
    clubId,
    name: 'Club Norte',
    ownerName: 'Carla Ruiz',
    courtCount: 2,
    coachCount: 1,
  });

  for (const account of [marcos, ana, ana]) await callHere(account, 'askToJoinClub', { token });
  expect(await db.get('clubs', clubId)).toMatchObject({ requestCount: 2, coachIds: [owner.id] });
  await answer(clubId, marcos, true);
  await answer(clubId, ana, false);
  await expect(answer(clubId, ana, true)).rejects.toMatchObject({ code: 'requestGone' });

  expect(await db.get('clubs', clubId)).toMatchObject({
    requestCount: 0,
    playerCount: 0,
    coachIds: [owner.id, marcos.id],
  });
  expect([await statusOf(clubId, marcos), await statusOf(clubId, ana)]).toEqual(['member', 'rejected']);
  await mailTo(owner.email, /Marcos Teixeira would like to coach at Club Norte/);
  await mailTo(marcos.email, /approved/);
  await mailTo(ana.email, /not accepted/);
});

test('nobody approves themselves, and only the owner manages the club', async () => {
  const [club, applicant] = await Promise.all([addClub(owner, [marcos, ana]), addCoach()]);
  await callHere(applicant, 'askToJoinClub', { token: await linkTo(club.id) });
  const before = await db.get('clubs', club.id);
  const input = {
    ...{ clubId: club.id, userId: applicant.id, courtId: club.courts[0].id, approve: true, name: 'Mine' },
    ...{ month: '2027-02-01', from: '2027-02-01', to: '2027-02-28', zone: 'Europe/Madrid' },
  };
  const ownerCalls = [
    'answerClubRequest',
    'removeClubMember',
    'renameClub',
    'handOverClub',
    'closeClub',
    'saveCourt',
    'removeCourt',
    'reopenCourt',
    'clubHours',
    'exportClubHours',
  ];
  for (const name of ownerCalls) {
    const codes = await Promise.all([applicant, marcos, ana].map((account) => refusalOf(account, name, input)));
    expect([name, ...codes]).toEqual([name, 'notFound', 'notAllowed', 'notAllowed']);
  }
  expect(await refusalOf(owner, 'handOverClub', input)).toBe('notFound');
  expect(await refusalOf(owner, 'handOverClub', { ...input, userId: ana.id })).toBe('notFound');
  expect(await db.get('clubs', club.id)).toEqual(before);
  expect(await statusOf(club.id, applicant)).toBe('requested');
});

test('asking needs the club’s live link, and stays within the limits', async () => {
  const { id: clubId } = await addClub(owner);
  const token = await linkTo(clubId);
  for (const other of [clubId, await linkTo(null)])
    expect(await refusalOf(ana, 'askToJoinClub', { token: other })).toBe('deadLink');

  for (let tries = 0; tries < CLUB_LIMITS.asksADay; tries++) {
    await callHere(marcos, 'askToJoinClub', { token });
    await callHere(marcos, 'leaveClub', { clubId });
  }
  expect(await refusalOf(marcos, 'askToJoinClub', { token })).toBe('askedTooOften');
  expect(await db.get('clubs', clubId)).toMatchObject({ requestCount: 0 });

  await callHere(ana, 'askToJoinClub', { token });
  await patch('clubs', clubId, { requestCount: CLUB_LIMITS.requests, playerCount: CLUB_LIMITS.players });
  expect(await refusalOf(await addPlayerAccount(), 'askToJoinClub', { token })).toBe('tooManyRequests');
  await expect(answer(clubId, ana, true)).rejects.toMatchObject({ code: 'clubFull' });

  await Promise.all(Array.from({ length: CLUB_LIMITS.perAccount - 1 }, () => addClub(owner)));
  expect(await refusalOf(owner, 'createClub', { name: 'One more', courtCount: 0 })).toBe('tooManyClubs');
});

test('the owner leaves only after handing the club over, which ends their link', async () => {
  const { id: clubId } = await addClub(owner, [marcos, ana]);
  const token = await linkTo(clubId);
  expect(await refusalOf(owner, 'leaveClub', { clubId })).toBe('ownerStays');
  expect(await refusalOf(owner, 'removeClubMember', { clubId, userId: owner.id })).toBe('ownerStays');

  await callHere(owner, 'handOverClub', { clubId, userId: marcos.id });
  expect(await refusalOf(ana, 'previewClub', { token })).toBe('deadLink');
  expect(await refusalOf(owner, 'closeClub', { clubId })).toBe('notAllowed');
  await callHere(owner, 'leaveClub', { clubId });
  await callHere(marcos, 'removeClubMember', { clubId, userId: ana.id });
  expect(await db.get('clubs', clubId)).toMatchObject({ ownerId: marcos.id, coachIds: [marcos.id], playerCount: 0 });
  expect(await db.find(membershipsAt(clubId))).toHaveLength(1);
});

test('a member’s new name reaches the club', async () => {
  const club = await addClub(owner, [marcos]);
  const { transact } = await contextHere();
  await transact((tx) => tx.emit('accountEdited', { account: { ...marcos, name: 'Marcos T. Lima' } }));
  expect((await db.get('clubs', club.id)).coaches[1]).toEqual({ id: marcos.id, name: 'Marcos T. Lima' });
  expect(await db.get('clubMembers', membershipId(club.id, marcos.id))).toMatchObject({ name: 'Marcos T. Lima' });
});

test('a deleted owner’s club passes to a colleague, whose classes stay; with no colleague it closes', async () => {
  const [shared, alone] = await Promise.all([addClub(owner, [marcos]), addClub(owner, [ana])]);
  const session = await addSession(marcos, { place: onCourt(shared, 1) });
  await callHere(owner, 'deleteMyAccount');
  await eventually(async () => expect(await db.get('users', owner.id)).toBeNull());

  expect(await db.get('clubs', shared.id)).toMatchObject({ ownerId: marcos.id, coachIds: [marcos.id] });
  expect(await db.get('sessions', session.id)).toEqual(session);
  expect([await db.get('clubs', alone.id), await db.find(membershipsAt(alone.id))]).toEqual([null, []]);
});
