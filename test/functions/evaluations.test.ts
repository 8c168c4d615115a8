import { deleteApp, initializeApp } from 'firebase/app';
import { getFirestore as adminFirestore } from 'firebase-admin/firestore';
import { connectFirestoreEmulator, doc, getDoc, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { LOOPBACK } from '../../dev/addresses';
import { hasUnsentEdits } from '../../domain/evaluations';
import { skillsOf } from '../../domain/queries/evaluations';
import { callHere, contextHere } from '../support/inProcess';
import { noticeTo } from '../support/notices';
import { ports } from '../support/ports';
import { addEvaluation, addSkills } from '../support/evaluations';
import { callAs, mailTo } from '../support/server';
import {
  addCoach,
  addPlayer,
  addPlayerAccount,
  addSession,
  addStudent,
  db,
  freshId,
  inDays,
  patch,
} from '../support/world';

const EVERYTHING = { skills: true, notes: true, chart: true };

let coach, account, player, serve;
beforeEach(async () => {
  coach = await addCoach();
  ({ account, player } = await addStudent(coach));
  [serve] = await addSkills(coach, 'Serve');
});

const rated = (stars, days, more) =>
  addEvaluation(player, { date: inDays(days), stars: { [serve.id]: stars }, ...more });
const share = ({ id }, parts = EVERYTHING) => callAs(coach, 'shareEvaluation', { evaluationId: id, parts });
const copyOf = ({ id }) => db.get('sharedEvaluations', id);

/** Those of some documents that the rules let an account read. */
async function readableBy({ id }, paths) {
  setLogLevel('silent');
  const app = initializeApp({ projectId: adminFirestore().projectId }, freshId());
  const client = getFirestore(app);
  connectFirestoreEmulator(client, LOOPBACK, ports.firestore, { mockUserToken: { sub: id } });
  const tryToRead = (path) =>
    getDoc(doc(client, path)).then(
      () => [path],
      (error) => (error.code === 'permission-denied' ? [] : Promise.reject(error)),
    );
  const readable = await Promise.all(paths.map(tryToRead));
  await deleteApp(app);
  return readable.flat();
}

async function documentsHolding(words) {
  const collections = await Promise.all(
    (await adminFirestore().listCollections()).map((collection) => collection.get()),
  );
  return collections
    .flatMap(({ docs }) => docs)
    .filter((document) => JSON.stringify(document.data()).includes(words))
    .map(({ ref }) => ref.path);
}

test('with notes off, nothing that the player can read holds a note, a strength or a weakness', async () => {
  const secret = freshId('private');
  await patch('players', player.id, { strengths: secret, weaknesses: secret });
  const evaluation = await rated(4, -1, { notes: { [serve.id]: secret }, summary: secret });
  const copyPath = `sharedEvaluations/${evaluation.id}`;

  await share(evaluation);
  await noticeTo(account, /evaluation/);
  expect(await readableBy(account, await documentsHolding(secret))).toEqual([copyPath]);
  expect((await mailTo(account.email, /evaluation/)).html).not.toMatch(new RegExp(`${secret}|Serve`));

  await share(evaluation, { ...EVERYTHING, notes: false });
  const holders = await documentsHolding(secret);
  expect(holders).toEqual([`evaluations/${evaluation.id}`, `players/${player.id}`]);
  expect(await readableBy(account, [...holders, copyPath])).toEqual([copyPath]);
});

test('the copy ends at its evaluation, and later edits reach it only when it is sent again', async () => {
  const [, shared] = await Promise.all([rated(2, -9), rated(3, -5), rated(5, -1)]);
  const charted = async () => (await copyOf(shared)).trends[0].points.map(({ stars }) => stars);
  await share(shared);
  await patch('evaluations', shared.id, { stars: { [serve.id]: 4 }, updatedAt: 2 });
  expect(await charted()).toEqual([2, 3]);
  await share(shared);
  expect(await charted()).toEqual([2, 4]);

  await callAs(coach, 'stopSharingEvaluation', { evaluationId: shared.id });
  expect(await copyOf(shared)).toBeNull();
  expect(await db.get('evaluations', shared.id)).toMatchObject({ share: null });
});

test('choices that leave nothing to see are refused', async () => {
  await expect(share(await rated(3, -1), { skills: false, notes: true, chart: false })).rejects.toMatchObject({
    code: 'nothingToShare',
  });
});

test('a share for someone with no account is theirs once they join', async () => {
  const entry = await addPlayer(coach);
  const evaluation = await addEvaluation(entry, { summary: 'Well done' });
  const newcomer = await addPlayerAccount();
  const paths = [`sharedEvaluations/${evaluation.id}`];
  await share(evaluation);
  expect(await readableBy(newcomer, paths)).toEqual([]);
  await addPlayer(coach, { id: entry.id, account: newcomer });
  expect(await readableBy(newcomer, paths)).toEqual(paths);
});

test('deleting the latest evaluation takes its copy, and the date falls back', async () => {
  const [older, latest] = await Promise.all([rated(2, -20), rated(3, -1)]);
  await share(latest);
  await callAs(coach, 'deleteEvaluation', { evaluationId: latest.id });
  expect(await copyOf(latest)).toBeNull();
  expect(await db.get('players', player.id)).toMatchObject({ lastEvaluatedAt: older.date });
  await callAs(coach, 'deleteEvaluation', { evaluationId: older.id });
  expect(await db.get('players', player.id)).toMatchObject({ lastEvaluatedAt: null });
});

test('an evaluation moves with its class, and so does the date from which its player is due', async () => {
  const session = await addSession(coach, { start: inDays(-2), playerIds: [player.id] });
  const [other, ofClass] = await Promise.all([rated(2, -5), rated(3, -2, { sessionId: session.id })]);
  const edit = (changes) =>
    callHere(coach, 'updateClass', { sessionId: session.id, scope: 'one', changes, skipClashes: false });
  await share(ofClass);

  await edit({ start: inDays(-9), title: 'Lobs' });
  const moved = await db.get('evaluations', ofClass.id);
  expect(moved).toMatchObject({ date: inDays(-9), title: 'Lobs' });
  expect(hasUnsentEdits(moved)).toBe(true);
  expect(await db.get('players', player.id)).toMatchObject({ lastEvaluatedAt: other.date });

  await edit({ start: inDays(-1) });
  expect(await db.get('players', player.id)).toMatchObject({ lastEvaluatedAt: inDays(-1) });
});

test('neither another coach nor the player can share, unshare or delete an evaluation', async () => {
  const input = { evaluationId: (await rated(3, -1)).id, parts: EVERYTHING };
  const other = await addCoach();
  for (const name of ['shareEvaluation', 'stopSharingEvaluation', 'deleteEvaluation']) {
    await expect(callAs(other, name, input)).rejects.toMatchObject({ code: 'notFound' });
    await expect(callAs(account, name, input)).rejects.toMatchObject({ code: 'notAllowed' });
  }
});

test("a new coach's starter skills are in their language", async () => {
  const newcomer = await addCoach({ language: 'es' });
  await (await contextHere()).transact((tx) => tx.emit('accountActivated', { account: newcomer }));
  const names = (await db.find(skillsOf(newcomer.id))).map(({ name }) => name);
  expect(names.slice(0, 4)).toEqual(['Derecha', 'Revés', 'Saque', 'Volea']);
});
