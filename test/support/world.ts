import { getFirestore } from 'firebase-admin/firestore';
import { randomBytes } from 'node:crypto';
import { attach, sampleAccount } from '../../dev/sample/people';
import { connectToEmulators, createLogin } from '../../dev/stack/admin';
import { newPlayer } from '../../domain/players';
import { newSession } from '../../domain/sessions';
import { addDays, dateOf, instantAt } from '../../domain/time';
import { createReader } from '../../functions/src/core/store';
import { LEVEL_COLOURS } from '../../types/roster';
import { ports } from './ports';

// Sets up records behind the rules' back. Every test makes its own people, so none clears the database.
connectToEmulators(ports);

export { setClock } from '../../dev/stack/admin';

export const db = createReader();
export const MADRID = 'Europe/Madrid';

export const freshId = (prefix = 'x') => `${prefix}${randomBytes(5).toString('hex')}`;

/** `madrid('2027-02-01 18:00')` */
export const madrid = (dateTime) => instantAt(dateTime.slice(0, 10), dateTime.slice(11), MADRID);

/** A wall-clock time in Madrid, some days from the real today. */
export const inDays = (days, time = '18:00') => instantAt(addDays(dateOf(Date.now(), MADRID), days), time, MADRID);

export async function put(collectionPath, record) {
  const { id, ...fields } = record;
  await getFirestore().doc(`${collectionPath}/${id}`).set(fields);
  return record;
}

export const patch = (collectionPath, id, fields) => getFirestore().doc(`${collectionPath}/${id}`).update(fields);

async function addAccount(given) {
  const account = sampleAccount({ id: freshId(given.role), ...given });
  await Promise.all([
    createLogin(account),
    put('users', account),
    put('usernames', { id: account.username, userId: account.id }),
  ]);
  return account;
}

export const addCoach = (given = {}) => addAccount({ role: 'coach', name: 'Carla Ruiz', ...given });

export const addPlayerAccount = (given = {}) => addAccount({ role: 'player', name: 'Ana García', ...given });

/** A roster entry; with `account`, an attached one. */
export async function addPlayer(coach, { account, ...given } = {}) {
  const player = newPlayer({
    id: freshId('entry'),
    coachId: coach.id,
    name: 'Bruno Sá',
    joinedAt: Date.now(),
    ...given,
  });
  if (account) {
    await put('coachLinks', attach(account, player, coach));
    await patch('users', account.id, { playerIds: account.playerIds, coachIds: account.coachIds });
  }
  return put('players', { ...player, ...given });
}

/** An account on a coach's roster. */
export async function addStudent(coach, accountFields = {}, playerFields = {}) {
  const account = await addPlayerAccount(accountFields);
  return { account, player: await addPlayer(coach, { account, ...playerFields }) };
}

export const addLevel = (coach, given = {}) =>
  put('levels', {
    id: freshId('level'),
    coachId: coach.id,
    name: 'Intermediate',
    rank: 1,
    colour: LEVEL_COLOURS[1],
    ...given,
  });

export const addSession = (coach, given = {}) =>
  put(
    'sessions',
    newSession({ id: freshId('class'), coachId: coach.id, title: 'Net play', start: inDays(3), ...given }),
  );
