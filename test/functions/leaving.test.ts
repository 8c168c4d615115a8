import { strFromU8, unzipSync } from 'fflate';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { buildAcademy } from '../../dev/sample';
import { coachLinksOf } from '../../domain/queries/roster';
import { newMark } from '../../domain/sessions';
import { eraseAccount } from '../../functions/src/accounts/deletion';
import { ownerships, recordsOf } from '../../functions/src/accounts/ownRecords';
import { reviewAccounts } from '../../functions/src/accounts/upkeep';
import { bundleRules } from '../../scripts/bundles';
import { MINUTE } from '../../types/basics';
import { hasLogin, outcome } from '../support/accounts';
import { callHere, contextHere } from '../support/inProcess';
import { callAs, eventually, mailTo } from '../support/server';
import { sampleAccount } from '../../dev/sample/people';
import {
  addCoach,
  addLevel,
  addPlayer,
  addSession,
  addStudent,
  db,
  freshId,
  inDays,
  patch,
  put,
  setClock,
} from '../support/world';

afterEach(() => setClock());

async function smallAcademy() {
  const coach = await addCoach();
  const { account, player } = await addStudent(coach, {}, { weaknesses: 'A private note' });
  const classmate = await addPlayer(coach, { name: 'Bruno Classmate' });
  const playerIds = [player.id, classmate.id];
  const [past, future] = await Promise.all(
    [-7, 7].map((days) => addSession(coach, { playerIds, start: inDays(days) })),
  );
  const [mark] = await Promise.all(playerIds.map((id) => put('marks', newMark(past, id, 'present', past.start))));
  await addLevel(coach);
  return { coach, account, player, classmate, past, future, mark };
}

async function exportOf(account) {
  const files = unzipSync(Buffer.from((await callHere(account, 'exportMyData')).base64, 'base64'));
  return Object.fromEntries(
    Object.entries(files).map(([name, bytes]) => [name.replace('.json', ''), JSON.parse(strFromU8(bytes))]),
  );
}

async function expectErased(account) {
  await eventually(async () => expect(await db.get('users', account.id)).toBeNull());
  const context = await contextHere();
  const left = ownerships(context).flatMap(([collection, { eraseBy }]) =>
    eraseBy.map((field) => recordsOf(context, account, collection, field)),
  );
  expect((await Promise.all(left)).flat()).toEqual([]);
  expect(await hasLogin(account)).toBe(false);
}

test('export and deletion know every collection of the rules, the sample and the database', async () => {
  const known = ownerships(await contextHere()).map(([collection]) => collection);
  const found = [
    ...[...bundleRules().matchAll(/match \/(\S+)/g)].flatMap(([, path]) =>
      path.startsWith('databases') ? [] : path.match(/\w+(?=\/\{)/g),
    ),
    ...[...buildAcademy().collections.keys()].map((path) => path.split('/').at(-1)),
    ...(await getFirestore().listCollections()).map(({ id }) => id).filter((id) => !/^dev([A-Z]|$)/.test(id)),
  ];
  expect(found).toEqual(expect.arrayContaining(['users', 'marks']));
  expect(found.filter((collection) => !known.includes(collection))).toEqual([]);
});

test('an export holds a person’s own records, and nothing of a classmate’s or a coach’s notes', async () => {
  const { coach, account, mark } = await smallAcademy();
  const players = await exportOf(account);
  expect(players).toMatchObject({ users: [{ email: account.email }], marks: [mark] });
  expect(players.sessions).toHaveLength(2);
  expect(JSON.stringify(players)).not.toMatch(/private note|Classmate/);

  const coaches = await exportOf(coach);
  expect(['players', 'sessions', 'marks', 'levels'].map((name) => coaches[name].length)).toEqual([2, 2, 2, 1]);

  await patch('users', account.id, { status: 'pending_consent' });
  expect(Object.keys(await exportOf(account))).toEqual(['users']);
});

test('export and deletion need a password given in the last five minutes', async () => {
  const coach = await addCoach();
  await setClock(Date.now() + 6 * MINUTE);
  for (const name of ['exportMyData', 'deleteMyAccount'])
    expect(await outcome(callAs(coach, name))).toBe('passwordNeeded');
  expect(await db.get('users', coach.id)).toMatchObject({ status: 'active' });
});

test('a player’s deletion frees their future seats, and leaves the coach an anonymous history', async () => {
  const { account, player, classmate, past, future, mark } = await smallAcademy();
  await callHere(account, 'deleteMyAccount');
  await expectErased(account);
  expect((await db.get('sessions', future.id)).playerIds).toEqual([classmate.id]);
  expect((await db.get('sessions', past.id)).playerIds).toContain(player.id);
  expect(await db.get('marks', mark.id)).toEqual(mark);
  const entry = await db.get('players', player.id);
  expect(entry).toMatchObject({ userId: null, email: '', phone: '' });
  expect(entry.name).not.toContain('Ana');
});

test('a player’s deletion also takes their name off the requests to a coach whom they had left', async () => {
  const { coach, account, player } = await smallAcademy();
  const { id: sessionId } = await addSession(coach);
  const { requestId } = await callHere(account, 'requestSpot', { playerId: player.id, sessionId });
  await callHere(account, 'leaveCoach', { playerId: player.id });
  expect(await db.get('classRequests', requestId)).toMatchObject({ playerName: account.name });

  await callHere(account, 'deleteMyAccount');
  await expectErased(account);
  expect(await db.get('classRequests', requestId)).toBeNull();
});

test('a coach’s deletion tells the players of their canceled classes, and lets go of them', async () => {
  const { coach, account } = await smallAcademy();
  await callHere(coach, 'deleteMyAccount');
  await expectErased(coach);
  expect(await db.get('users', account.id)).toMatchObject({ status: 'active', playerIds: [], coachIds: [] });
  expect((await mailTo(account.email, /cancel/i)).subject).toContain('Net play');
});

test('deleting the login directly erases the account too', async () => {
  const { coach } = await smallAcademy();
  await getAuth().deleteUser(coach.id);
  await expectErased(coach);
});

test('a deletion that is interrupted is finished by the job, over several pages', async () => {
  // With no login to delete, no trigger finishes the work first.
  const coach = await put('users', sampleAccount({ id: freshId('coach'), name: 'Carla Ruiz', role: 'coach' }));
  const batch = getFirestore().batch();
  for (let rank = 0; rank < 450; rank++)
    batch.set(getFirestore().collection('levels').doc(), { coachId: coach.id, rank });
  await batch.commit();

  const context = await contextHere();
  const crash = { collections: {}, beforeErase: () => Promise.reject(new Error('Interrupted')) };
  await expect(eraseAccount(coach.id, { ...context, privacy: [...context.privacy, crash] })).rejects.toThrow(
    'Interrupted',
  );
  expect(await db.get('users', coach.id)).toMatchObject({ status: 'closing' });

  await setClock(Date.now() + 11 * MINUTE);
  await reviewAccounts(await contextHere());
  await expectErased(coach);
});

test('a changed name reaches the copies that others hold', async () => {
  const { coach, account } = await smallAcademy();
  await patch('users', coach.id, { name: 'Carla Ruiz Soler' });
  await eventually(async () =>
    expect(await db.find(coachLinksOf(account.id))).toMatchObject([{ coachName: 'Carla Ruiz Soler' }]),
  );
});
