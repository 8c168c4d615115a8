import { ledgerOf } from '../../domain/queries/billing';
import { invitationsOf, waitingPlacesOf } from '../../domain/queries/seats';
import { dateOf } from '../../domain/time';
import { USUAL_BILLING } from '../../types/billing';
import { contracts } from '../../types/calls';
import { outcome } from '../support/accounts';
import { storedClasses } from '../support/calendar';
import { addEvaluation } from '../support/evaluations';
import { callHere } from '../support/inProcess';
import { noticeTo } from '../support/notices';
import { addCoach, addLevel, addPlayer, addSession, addStudent, db, inDays, MADRID, put } from '../support/world';

const isId = (field) => /Ids?$/.test(field);
const fieldsOf = (name) => Object.keys(contracts[name].schema.fields);
const TODAY = dateOf(Date.now(), MADRID);

/** A valid value for every other field, so that only the ids can be why a call fails. */
const VALID = {
  ...{ title: 'Lobs', name: 'Mine', text: 'Hello', note: '', details: '', reason: 'spam', zone: MADRID },
  ...{ start: inDays(2), end: inDays(3), date: TODAY, month: TODAY, from: TODAY, to: TODAY, lastDay: null },
  ...{ durationMin: 60, capacity: 4, scope: 'one', changes: { title: 'Mine' }, place: null, exerciseIds: [] },
  ...{ archived: true, confirm: true, accept: true, approve: true, paid: true, skipClashes: false },
  ...{ plan: 'pack', monthPrice: 0, classPrice: 0, classes: 5, amount: 100, kind: 'payment', topic: 'owed' },
  repeat: { weekdays: [1], endsBefore: null },
  parts: { skills: true, notes: true, chart: true },
};

/** The ids of one record of each kind, all between one coach and their players. */
async function addAcademy() {
  const coach = await addCoach();
  const [ana, bruno] = [await addStudent(coach), await addStudent(coach)];
  const [playerId, ontoId] = [ana.player.id, (await addPlayer(coach)).id];
  const [session, left, full, open] = await Promise.all(
    [[playerId], [playerId], [bruno.player.id, ontoId], []].map((playerIds, day) =>
      addSession(coach, { playerIds, capacity: 2, start: inDays(3 + day) }),
    ),
  );
  const byCoach = (name, input) => callHere(coach, name, { ...VALID, playerId, ...input });
  const byAna = (name, input) => callHere(ana.account, name, { ...VALID, playerId, ...input });

  await callHere(coach, 'saveBillingSettings', { ...USUAL_BILLING, enabled: true });
  await byCoach('recordMoney');
  await byCoach('sendInvitations', { sessionId: open.id, playerIds: [bruno.player.id] });
  await byAna('joinWaitingList', { sessionId: full.id });
  const rainedOff = await addSession(coach, { playerIds: [playerId], start: inDays(9) });
  await byCoach('cancelClass', { sessionId: rainedOff.id });
  const { clubId } = await callHere(coach, 'createClub', { name: 'Club Norte', courtCount: 1 });
  const { threadId } = await byCoach('openThread', { userId: ana.account.id });
  await put(`threads/${threadId}/messages`, { id: 'first', authorId: coach.id, text: 'Hi', sentAt: Date.now() });
  const firstOf = async (query) => (await db.find(query))[0].id;
  return {
    ...{ playerId, ontoId, playerIds: [playerId], sessionId: session.id, sessionIds: [session.id] },
    ...{ clubId, threadId, messageId: 'first', userId: ana.account.id },
    ...(await byAna('requestSpot', { sessionId: open.id })),
    courtId: (await db.get('clubs', clubId)).courts[0].id,
    levelId: (await addLevel(coach)).id,
    replacementId: (await addLevel(coach)).id,
    evaluationId: (await addEvaluation(ana.player)).id,
    closureId: (await put('closures', { id: coach.id, coachId: coach.id, start: 0, end: 1 })).id,
    noticeIds: [(await noticeTo(ana.account, /canceled/)).id],
    dropOutId: (await byAna('dropOut', { sessionIds: [left.id] })).dropOutIds[0],
    invitationId: await firstOf(invitationsOf([bruno.player.id], 0)),
    placeId: await firstOf(waitingPlacesOf([playerId], 0)),
    entryId: await firstOf(ledgerOf(coach.id, playerId, 0)),
  };
}

let theirs, outsiders;
beforeAll(async () => {
  theirs = await addAcademy();
  const coach = await addCoach();
  await callHere(coach, 'saveBillingSettings', { ...USUAL_BILLING, enabled: true });
  outsiders = [coach, (await addStudent(coach)).account];
});

/** Any adult may be written to. The other three are tried below. */
const APART = ['openThread', 'issueJoinLink', 'cancelRange', 'seeCancellations'];

test.each(Object.keys(contracts).filter((name) => fieldsOf(name).some(isId) && !APART.includes(name)))(
  '%s refuses other people’s ids like made-up ones',
  async (name) => {
    expect(fieldsOf(name).filter((field) => isId(field) && !(theirs[field] ?? VALID[field]))).toEqual([]);
    const madeUp = Object.fromEntries(
      Object.entries(theirs).map(([field, id]) => [field, Array.isArray(id) ? ['missing'] : `missing-${field}`]),
    );
    for (const caller of outsiders.filter(({ role }) => ['active', role].includes(contracts[name].access))) {
      const answerTo = (ids) => outcome(callHere(caller, name, { ...VALID, ...ids }));
      const answer = await answerTo(theirs);
      expect(answer).toBe(await answerTo(madeUp));
      expect(['ok', 'invalidInput', undefined]).not.toContain(answer);
    }
  },
);

test('a join link is refused for another’s club and for another’s player', async () => {
  const { clubId, playerId } = theirs;
  for (const target of [{ clubId }, { playerId }])
    expect(await outcome(callHere(outsiders[0], 'issueJoinLink', target))).toBe('notFound');
});

test('closing dates at another’s club, and seeing another’s notices, change none of their classes', async () => {
  const coach = { id: (await db.get('clubs', theirs.clubId)).ownerId };
  await addSession(coach, { start: VALID.start, place: { clubId: theirs.clubId } });
  const before = await storedClasses(coach);
  await callHere(outsiders[0], 'cancelRange', { ...VALID, ...theirs });
  await callHere(outsiders[1], 'seeCancellations', theirs);
  expect(await storedClasses(coach)).toEqual(before);
});
