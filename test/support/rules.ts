import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { LOOPBACK } from '../../dev/addresses';
import { sampleAccount } from '../../dev/sample/people';
import { newPlayer } from '../../domain/players';
import { bundleRules } from '../../scripts/bundles';
import { collectionPath } from '../../types/records';
import { ports } from './ports';

const ON_ROSTER = { role: 'player', playerIds: ['entry'], coachIds: ['coach'] };

/** `player` holds the roster entry `entry` of `coach`. The last three hold it too, so only their status stops them. */
const CAST = {
  coach: { role: 'coach' },
  player: ON_ROSTER,
  otherCoach: { role: 'coach' },
  stranger: { role: 'player' },
  unverified: { ...ON_ROSTER, status: 'pending_verification' },
  minor: { ...ON_ROSTER, status: 'pending_consent' },
  suspended: { ...ON_ROSTER, status: 'suspended' },
};

let environment;
let clients;

/** Writes documents by path, behind the rules' back. */
export const given = (documents) =>
  environment.withSecurityRulesDisabled((context) => {
    const db = context.firestore();
    return Promise.all(Object.entries(documents).map(([path, { id, ...fields }]) => db.doc(path).set(fields)));
  });

/** Gives each test of the file an empty project of its own with the cast in it. */
export function withCast() {
  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: 'demo-rules',
      firestore: { host: LOOPBACK, port: ports.firestore, rules: bundleRules() },
    });
    clients = [
      ...Object.keys(CAST).map((id) => [id, environment.authenticatedContext(id).firestore()]),
      ['signedOut', environment.unauthenticatedContext().firestore()],
    ];
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    const accounts = Object.entries(CAST).map(([id, fields]) => [
      `users/${id}`,
      sampleAccount({ id, name: id, ...fields }),
    ]);
    const entry = newPlayer({ id: 'entry', coachId: 'coach', userId: 'player', name: 'Ana García', joinedAt: 1 });
    await given({ ...Object.fromEntries(accounts), 'players/entry': entry });
  });
  afterAll(() => environment.cleanup());
}

const isAllowed = (attempt) =>
  attempt.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

/** Whether one of the cast may do something. */
export const may = (name, operation) => isAllowed(operation(new Map(clients).get(name), name));

/** Those of the cast who may do something. Outsiders try first, so that an allowed write cannot hide their try. */
export async function whoMay(operation) {
  const allowed = [];
  for (const [name] of clients.toReversed()) if (await may(name, operation)) allowed.unshift(name);
  return allowed;
}

export const get = (path) => (db) => db.doc(path).get({ source: 'server' });
export const set =
  (path, { id, ...fields }) =>
  (db) =>
    db.doc(path).set(fields);
export const update = (path, fields) => (db) => db.doc(path).update(fields);
export const remove = (path) => (db) => db.doc(path).delete();

/** Runs a query of `domain/queries`, or `{ collection }` for all of it. */
export const list = (spec) => (db) => {
  let query = (spec.where ?? []).reduce((so, filter) => so.where(...filter), db.collection(collectionPath(spec)));
  if (spec.orderBy) query = query.orderBy(...spec.orderBy);
  return (spec.limit ? query.limit(spec.limit) : query).get({ source: 'server' });
};

/** Those who may create, change or delete a document like the one stored at `path`. */
export async function whoMayWrite(path, record) {
  const tries = [set(`${path}-new`, record), set(path, record), remove(path)];
  const allowed = [];
  for (const operation of tries) allowed.push(...(await whoMay(operation)));
  return [...new Set(allowed)];
}
