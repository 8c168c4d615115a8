import { newPlayer } from '../../domain/players';
import { claimsBy, claimsTo, coachLinksOf, joinLinksFor, levelsOf, playersOf } from '../../domain/queries/roster';
import { get, given, list, may, remove, set, update, whoMay, whoMayWrite, withCast } from '../support/rules';

withCast();

const level = { coachId: 'coach', name: 'Beginner', rank: 0, colour: '#5AC8FA' };
const named = newPlayer({ id: 'named', coachId: 'coach', name: 'Bruno Sá', joinedAt: 1 });

/** Those of some changes that the coach gets away with. */
async function allowedOf(changes, operation) {
  const allowed = [];
  for (const change of changes) if (await may('coach', operation(change))) allowed.push(change);
  return allowed;
}

test('a level is read and written by its coach, and deleted only by the server', async () => {
  expect(await whoMay(set('levels/one', level))).toEqual(['coach']);
  expect(await whoMay((db, name) => set(`levels/${name}`, { ...level, coachId: name })(db))).toEqual([
    'coach',
    'otherCoach',
  ]);
  expect(await whoMay((db, name) => update('levels/one', { coachId: name, rank: 2 })(db))).toEqual(['coach']);
  expect(await whoMay(get('levels/one'))).toEqual(['coach']);
  expect(await whoMay(list(levelsOf('coach')))).toEqual(['coach']);
  expect(await whoMay(list({ collection: 'levels' }))).toEqual([]);
  expect(await whoMay(remove('levels/one'))).toEqual([]);

  const wrong = [
    { name: ' ' },
    { name: 'a'.repeat(41) },
    { rank: -1 },
    { colour: 'red' },
    { coachId: 'otherCoach' },
    { paid: true },
  ];
  expect(await allowedOf(wrong, (change) => update('levels/one', change))).toEqual([]);
});

describe('a roster entry', () => {
  beforeEach(() => given({ 'levels/own': level, 'levels/foreign': { ...level, coachId: 'otherCoach' } }));

  test('is read and written only by its coach, not even by the player whom it is about', async () => {
    expect(await whoMay(set('players/named', { ...named, levelId: 'own' }))).toEqual(['coach']);
    expect(await may('player', set('players/mine', { ...named, coachId: 'player' }))).toBe(false);
    expect(
      await whoMay(update('players/entry', { strengths: 'Lob', evalFrequencyDays: 365, lastEvaluatedAt: 5 })),
    ).toEqual(['coach']);
    expect(await whoMay(get('players/entry'))).toEqual(['coach']);
    expect(await whoMay(list(playersOf('coach')))).toEqual(['coach']);
    expect(await whoMay(list({ collection: 'players' }))).toEqual([]);
    expect(await whoMay(remove('players/entry'))).toEqual([]);
  });

  test("takes none of the server's fields, and no malformed value", async () => {
    const wrong = [
      { userId: 'stranger' },
      { formerUserId: 'stranger' },
      { coachId: 'otherCoach' },
      { archived: true },
      { photoUrl: 'https://example.com/a.png' },
      { levelId: 'foreign' },
      { levelId: 'missing' },
      { name: '' },
      { email: 'a@example.com, b@example.com' },
      { birthDate: '4/3/1988' },
      { side: 'middle' },
      { weaknesses: 'a'.repeat(2001) },
      { notifyPush: 'yes' },
      { evalFrequencyDays: 0 },
      { evalFrequencyDays: 366 },
      { lastEvaluatedAt: 'today' },
    ];
    expect(await allowedOf(wrong, (change) => set('players/named', { ...named, ...change }))).toEqual([]);
    await given({ 'players/named': named });
    expect(await allowedOf(wrong, (change) => update('players/named', change))).toEqual([]);
  });

  test('has contact details that the coach writes only while it has no account', async () => {
    await given({ 'players/named': named });
    const contact = [
      { name: 'Other' },
      { email: 'sam@example.com' },
      { phone: '600111222' },
      { birthDate: '1988-03-04' },
    ];
    expect(await allowedOf(contact, (change) => update('players/named', change))).toEqual(contact);
    expect(await allowedOf(contact, (change) => update('players/entry', change))).toEqual([]);
  });
});

test.each([
  ['coachLinks', ['player'], [[coachLinksOf('player'), 'player']]],
  ['joinLinks', ['coach'], [[joinLinksFor('coach', null, null), 'coach']]],
  [
    'entryClaims',
    ['coach', 'player'],
    [
      [claimsTo('coach'), 'coach'],
      [claimsBy('player'), 'player'],
    ],
  ],
])('%s are read by %j, and written by nobody', async (collection, readers, lists) => {
  const record = { coachId: 'coach', userId: 'player', clubId: null, playerId: null };
  await given({ [`${collection}/one`]: record });
  expect(await whoMay(get(`${collection}/one`))).toEqual(readers);
  for (const [query, reader] of lists) expect(await whoMay(list(query))).toEqual([reader]);
  expect(await whoMay(list({ collection }))).toEqual([]);
  expect(await whoMayWrite(`${collection}/one`, record)).toEqual([]);
});
