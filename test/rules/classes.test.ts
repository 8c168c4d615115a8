import {
  closuresAfter,
  coachMarks,
  coachSessions,
  marksBefore,
  playerSessions,
  seriesOf,
} from '../../domain/queries/classes';
import { newMark, newSession } from '../../domain/sessions';
import { get, given, list, may, remove, set, whoMay, whoMayWrite, withCast } from '../support/rules';

withCast();

const ALWAYS = { start: 0, end: 9e12 };
const session = newSession({
  id: 'class',
  coachId: 'coach',
  title: 'Net play',
  start: 1000,
  playerIds: ['entry', 'another'],
});
const mark = newMark(session, 'entry', 'present', 500);
const MARK = `marks/${mark.id}`;

test('a session is read by its coach and its participants, and written by nobody', async () => {
  await given({ 'sessions/class': session });
  expect(await whoMay(get('sessions/class'))).toEqual(['coach', 'player']);
  expect(await whoMay(list(coachSessions('coach', ALWAYS)))).toEqual(['coach']);
  expect(await whoMay(list(playerSessions(['entry'], ALWAYS)))).toEqual(['player']);
  expect(await whoMay(list(playerSessions(['entry', 'another'], ALWAYS)))).toEqual([]);
  expect(await whoMay(list({ collection: 'sessions' }))).toEqual([]);
  expect(await whoMayWrite('sessions/class', session)).toEqual([]);
});

test.each([
  ['series', seriesOf('coach')],
  ['closures', closuresAfter('coach', 0)],
])('%s are read by their coach, and written by nobody', async (collection, query) => {
  const record = { coachId: 'coach', playerIds: ['entry'], end: 5 };
  await given({ [`${collection}/one`]: record });
  expect(await whoMay(get(`${collection}/one`))).toEqual(['coach']);
  expect(await whoMay(list(query))).toEqual(['coach']);
  expect(await whoMayWrite(`${collection}/one`, record)).toEqual([]);
});

test('a coach who is no longer active reads nothing of their own', async () => {
  await given({ 'sessions/class': session, 'users/coach': { role: 'coach', status: 'suspended', playerIds: [] } });
  expect(await may('coach', get('sessions/class'))).toBe(false);
});

describe('a mark', () => {
  beforeEach(() => given({ 'sessions/class': session }));

  test("is written by the session's coach, and read by them and that player", async () => {
    expect(await whoMay(get(MARK))).toEqual(['coach', 'otherCoach']);
    expect(await whoMay((db, name) => set(MARK, { ...mark, coachId: name })(db))).toEqual(['coach']);
    expect(
      await whoMay((db, name) => set(MARK, { ...mark, coachId: name, status: 'late', markedAt: 600 })(db)),
    ).toEqual(['coach']);
    expect(await whoMay(get(MARK))).toEqual(['coach', 'player']);
    expect(await whoMay(list(coachMarks('coach', ALWAYS)))).toEqual(['coach']);
    expect(await whoMay(list(marksBefore('coach', ['entry'], 9e12, 5)))).toEqual(['coach', 'player']);
    expect(await whoMay(list(marksBefore('coach', ['entry', 'another'], 9e12, 5)))).toEqual(['coach']);
    expect(await whoMay(remove(MARK))).toEqual([]);
  });

  test('never replaces one that was tapped later', async () => {
    await given({ [MARK]: mark });
    expect(await may('coach', set(MARK, { ...mark, markedAt: 499 }))).toBe(false);
  });

  test.each([
    ['is for someone outside the class', 'marks/class_outsider', { playerId: 'outsider' }],
    ['has another id', 'marks/anything', {}],
    ['has an unknown status', MARK, { status: 'asleep' }],
    ['has an extra field', MARK, { paid: true }],
    ['has an oversized title', MARK, { title: 'a'.repeat(101) }],
  ])('is refused if it %s', async (_, path, fields) => {
    expect(await may('coach', set(path, { ...mark, ...fields }))).toBe(false);
  });
});
