import fc from 'fast-check';
import { grouped, unique, without } from '../../domain/lists';
import { recordsNaming } from '../../domain/queries/core';
import { dateOf, timeOf } from '../../domain/time';
import { fillDueSeats } from '../../functions/src/seats/autoFill';
import { HOUR, MINUTE } from '../../types/basics';
import { callHere, contextHere } from '../support/inProcess';
import { restrict } from '../support/seats';
import { addCoach, addSession, addStudent, db, MADRID, madrid, setClock } from '../support/world';

const LIMITS = { autoFill: true, maxAtOnce: 2, maxPerClass: 4, maxPerPlayerDay: 1, answerMinutes: 360 };
const SILENT = { notifyEmail: false, notifyPush: false };

afterAll(() => setClock());

async function openAcademy() {
  let now = madrid('2027-02-08 09:00');
  await setClock(now);
  const coach = await addCoach(SILENT);
  const students = await Promise.all(
    Array.from({ length: 7 }, (_, index) => addStudent(coach, { ...SILENT, name: `P${index}` })),
  );
  const ids = students.map(({ player }) => player.id);
  const excludedId = ids[6];
  await restrict(coach, { ...LIMITS, excludedPlayerIds: [excludedId] });
  const classes = [
    await addSession(coach, { start: madrid('2027-02-10 09:00'), capacity: 2, playerIds: ids.slice(0, 1) }),
    await addSession(coach, { start: madrid('2027-02-11 18:00'), capacity: 3, playerIds: ids.slice(1, 3) }),
  ];
  const all = (collection) => db.find(recordsNaming(collection, 'coachId', coach.id));
  const accountOf = (playerId) => students[ids.indexOf(playerId)].account;

  /** Runs an action on one of a class's records, if it has any. Their ids are random, so they go by name. */
  const onOne = (collection, act) => async (sessionId, pick) => {
    const records = (await all(collection))
      .filter((record) => record.sessionId === sessionId)
      .sort((a, b) => `${a.playerName}${a.status}`.localeCompare(`${b.playerName}${b.status}`));
    return records.length > 0 && act(records[pick % records.length]);
  };
  const answering = (accept) =>
    onOne('seatInvitations', ({ id, playerId }) =>
      callHere(accountOf(playerId), 'answerInvitation', { invitationId: id, accept }),
    );

  const moves = {
    request: (sessionId, pick) => callHere(students[pick].account, 'requestSpot', { sessionId, playerId: ids[pick] }),
    grant: onOne('classRequests', ({ id }) => callHere(coach, 'acceptRequest', { requestId: id })),
    async dropOut(sessionId, pick) {
      const { playerIds } = await db.get('sessions', sessionId);
      const leaver = playerIds[pick % playerIds.length] ?? ids[pick];
      return callHere(accountOf(leaver), 'dropOut', { sessionIds: [sessionId] });
    },
    undo: onOne('dropOuts', ({ id, playerId }) => callHere(accountOf(playerId), 'undoDropOut', { dropOutId: id })),
    invite: (sessionId, pick) =>
      callHere(coach, 'sendInvitations', { sessionId, playerIds: ids.slice(pick, 2 * pick + 2) }),
    accept: answering(true),
    decline: answering(false),
    async wait(_, hours) {
      await setClock((now += hours * HOUR + 7 * MINUTE));
      await fillDueSeats(await contextHere());
    },
  };
  return { classes, moves, all, excludedId };
}

async function expectLimitsKept({ all, excludedId }) {
  const [sessions, invitations] = await Promise.all([all('sessions'), all('seatInvitations')]);
  const largest = (keyOf) => Math.max(0, ...[...grouped(invitations, keyOf).values()].map(({ length }) => length));
  for (const { playerIds, capacity } of sessions) {
    expect(playerIds.length).toBeLessThanOrEqual(capacity);
    expect(playerIds).toEqual(unique(playerIds));
  }
  expect(largest(({ sessionId, createdAt }) => sessionId + createdAt)).toBeLessThanOrEqual(LIMITS.maxAtOnce);
  expect(largest(({ sessionId }) => sessionId)).toBeLessThanOrEqual(LIMITS.maxPerClass);
  expect(largest(({ playerId, arrivesAt }) => playerId + dateOf(arrivesAt, MADRID))).toBeLessThanOrEqual(
    LIMITS.maxPerPlayerDay,
  );
  for (const { playerId, arrivesAt, start } of invitations) {
    expect(playerId).not.toBe(excludedId);
    expect(timeOf(arrivesAt, MADRID)).toMatch(/^(0[89]|1\d|2[01]):/);
    expect(start - arrivesAt).toBeGreaterThanOrEqual(2 * HOUR);
  }
}

test('random requests, drop-outs and invitations never pass a capacity or a limit', async () => {
  const names = ['request', 'grant', 'dropOut', 'undo', 'invite', 'accept', 'decline', 'wait'];
  const move = fc.record({ name: fc.constantFrom(...names, 'invite', 'accept'), which: fc.nat(1), pick: fc.nat(6) });
  const outcomes = new Set();

  async function check(steps) {
    const academy = await openAcademy();
    for (const { name, which, pick } of steps) {
      const outcome = await academy.moves[name](academy.classes[which].id, pick).then(
        (result) => result !== false && name,
        (error) => (error.phrase ? error.code : Promise.reject(error)),
      );
      outcomes.add(outcome);
      if (outcome === name) await expectLimitsKept(academy);
    }
  }
  const steps = fc.noBias(fc.array(move, { minLength: 50, maxLength: 50 }));
  await fc.assert(fc.asyncProperty(steps, check), { seed: 6, numRuns: 3, endOnFailure: true });

  // The runs prove something only if every move worked and the limits were met.
  expect(without([...names, 'classFull', 'batchLimit', 'classLimit'], [...outcomes])).toEqual([]);
});
