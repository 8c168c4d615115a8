import { sampleAccount } from '../../dev/sample/people';
import { blocksBy, latestMessages, latestThreads, messagesFrom } from '../../domain/queries/messages';
import { DAY } from '../../types/basics';
import { get, given, list, may, remove, set, update, whoMay, whoMayWrite, withCast } from '../support/rules';

withCast();

const THREAD = 'threads/coach_player';
const thread = { memberIds: ['coach', 'player'], viaCoachIds: null, last: null, activeAt: 1 };

let count = 0;
const send =
  (changes = {}, path = THREAD) =>
  (db, authorId) =>
    set(`${path}/messages/m${count++}`, { authorId, text: 'Hello', sentAt: Date.now(), ...changes })(db);

beforeEach(() => given({ [THREAD]: thread }));

test('a thread is read by its members, and written by nobody', async () => {
  expect(await whoMay(get(THREAD))).toEqual(['coach', 'player']);
  expect(await whoMay(list(latestThreads('player', 30)))).toEqual(['player']);
  expect(await whoMay(list(latestThreads('suspended', 30)))).toEqual([]);
  expect(await whoMay(list({ collection: 'threads' }))).toEqual([]);
  expect(await whoMayWrite(THREAD, thread)).toEqual([]);
});

test('a message is written once, by its author, and read by both members', async () => {
  expect(await whoMay(send())).toEqual(['coach', 'player']);
  expect(await whoMay(send({ authorId: 'coach' }))).toEqual(['coach']);
  expect(await whoMay(send({}, 'threads/player_stranger'))).toEqual([]);

  const PATH = `${THREAD}/messages/one`;
  expect(await whoMay(get(PATH))).toEqual(['coach', 'player']);
  await given({ [PATH]: { authorId: 'coach', text: 'Hello', sentAt: Date.now() } });
  expect(await whoMay(list(latestMessages('coach_player')))).toEqual(['coach', 'player']);
  expect(await whoMay(list(messagesFrom('coach_player', 1)))).toEqual(['coach', 'player']);
  expect(await whoMay(update(PATH, { text: 'Edited' }))).toEqual([]);
  expect(await whoMay(remove(PATH))).toEqual([]);
});

test.each([
  ['4,000 accented letters', { text: 'ñ'.repeat(4000) }, true],
  ['2,000 emoji', { text: '🎾'.repeat(2000) }, true],
  ['a clock that is hours out', { sentAt: Date.now() - DAY / 2 }, true],
  ['4,001 letters', { text: 'a'.repeat(4001) }, false],
  ['only spaces', { text: '  ' }, false],
  ['a number for its text', { text: 7 }, false],
  ['a time long past', { sentAt: Date.now() - 2 * DAY }, false],
  ['a time far ahead', { sentAt: Date.now() + 2 * DAY }, false],
  ['a claim to be for a class', { classTitle: 'Lobs' }, false],
])('a message with %s', async (_, changes, allowed) => {
  expect(await may('player', send(changes))).toBe(allowed);
});

test('a reply can follow a message from a clock that was far ahead', async () => {
  const sentAt = Date.now() + 2 * DAY;
  await given({ [THREAD]: { ...thread, last: { sentAt } } });
  expect(await may('player', send({ sentAt: sentAt + 1 }))).toBe(true);
  expect(await may('player', send({ sentAt: sentAt + DAY }))).toBe(false);
});

test.each(['minor', 'suspended', 'unverified'])('nothing passes to or from an account that is %s', async (name) => {
  await given({ [THREAD]: { ...thread, memberIds: ['coach', name] } });
  expect(await whoMay(send())).toEqual([]);
  expect(await whoMay(list(latestMessages('coach_player')))).toEqual(['coach']);
});

test('a thread with a child closes when the coach who connected the two no longer does', async () => {
  const account = (id, coachIds) => ({ [`users/${id}`]: sampleAccount({ id, name: id, role: 'player', coachIds }) });
  const MATES = 'threads/player_stranger';
  await given({
    [THREAD]: { ...thread, viaCoachIds: ['coach'] },
    [MATES]: { ...thread, memberIds: ['player', 'stranger'], viaCoachIds: ['coach'] },
    ...account('stranger', ['coach']),
  });
  expect(await whoMay(send())).toEqual(['coach', 'player']);
  expect(await whoMay(send({}, MATES))).toEqual(['player', 'stranger']);

  await given({ ...account('player', ['otherCoach']), ...account('stranger', ['coach', 'otherCoach']) });
  expect(await whoMay(send())).toEqual([]);
  expect(await whoMay(send({}, MATES))).toEqual([]);
});

test('a block is its maker’s alone, and stops the thread until it is undone', async () => {
  const PATH = 'blocks/player_coach';
  const block = { userId: 'player', blockedId: 'coach', name: 'Carla', username: 'coach' };
  expect(await whoMay(set(PATH, block))).toEqual(['player']);
  expect(await whoMay((db, userId) => set(PATH, { ...block, userId })(db))).toEqual(['player']);
  expect(await whoMay(set('blocks/coach_player', block))).toEqual([]);
  expect(await whoMay(set(PATH, { ...block, extra: 1 }))).toEqual([]);
  expect(await whoMay(get(PATH))).toEqual(['player']);
  expect(await whoMay(list(blocksBy('player')))).toEqual(['player']);
  expect(await whoMay(list({ collection: 'blocks', where: [['blockedId', '==', 'coach']] }))).toEqual([]);

  expect(await whoMay(send())).toEqual([]);
  expect(await whoMay(remove(PATH))).toEqual(['player']);
  expect(await whoMay(send())).toEqual(['coach', 'player']);
});

test('a read marker is written by its reader, and read by both members', async () => {
  const PATH = `${THREAD}/readMarkers/player`;
  expect(await whoMay(get(PATH))).toEqual(['coach', 'player']);
  expect(await whoMay(set(PATH, { upTo: 5 }))).toEqual(['player']);
  expect(await whoMay(set(PATH, { upTo: 6 }))).toEqual(['player']);
  expect(await whoMay(set(PATH, { upTo: 'all' }))).toEqual([]);
  expect(await whoMay(set(`${THREAD}/readMarkers/stranger`, { upTo: 5 }))).toEqual([]);
  expect(await whoMay(remove(PATH))).toEqual([]);
});

test('unread counts are read by their user, and written by nobody', async () => {
  expect(await whoMay(get('unreadTallies/player'))).toEqual(['player']);
  expect(await whoMay(get('unreadTallies/suspended'))).toEqual([]);
  expect(await whoMay(list({ collection: 'unreadTallies' }))).toEqual([]);
  expect(await whoMayWrite('unreadTallies/player', { threads: {} })).toEqual([]);
});
