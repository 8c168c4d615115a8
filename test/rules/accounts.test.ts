import { sampleAccount } from '../../dev/sample/people';
import { anyPlayerOf } from '../../domain/queries/accounts';
import { moment } from '../../domain/time';
import { subjects } from '../../functions/src/subjects';
import { get, given, list, may, remove, set, update, whoMay, whoMayWrite, withCast } from '../support/rules';

withCast();

const own =
  (operation, ...args) =>
  (db, name) =>
    operation(`users/${name}`, ...args)(db);
const ACTIVE = ['coach', 'player', 'otherCoach', 'stranger'];
const INACTIVE = ['unverified', 'minor', 'suspended'];

test('an account of any status reads itself, nobody else does, and users cannot be listed', async () => {
  expect(await whoMay(own(get))).toEqual([...ACTIVE, ...INACTIVE]);
  expect(await whoMay(get('users/player'))).toEqual(['player']);
  expect(await whoMay(list({ collection: 'users' }))).toEqual([]);
  expect(await whoMay(list({ collection: 'users', where: [['username', '==', 'player']] }))).toEqual([]);
});

test('only an active account changes its own details', async () => {
  const details = {
    name: 'Ana G.',
    phone: '+34 600 111 222',
    side: 'left',
    photoUrl: 'https://media.example/a.jpg',
    language: 'pt',
    zone: 'America/Argentina/Buenos_Aires',
    notifyEmail: false,
    notifyPush: false,
    levelsReviewed: true,
    firstStepsHidden: true,
  };
  expect(await whoMay(update('users/player', details))).toEqual(['player']);
  expect(await whoMay(own(update, details))).toEqual(ACTIVE);
});

test('the oddest names of time zones are accepted', async () => {
  const longest = moment.tz.names().sort((a, b) => b.length - a.length)[0];
  for (const zone of ['UTC', 'Etc/GMT+3', 'America/Port-au-Prince', longest])
    expect(await may('player', update('users/player', { zone }))).toBe(true);
});

test('what the server decides, and values of the wrong kind or size, are refused', async () => {
  const changes = [
    { role: 'coach' },
    { status: 'suspended' },
    { username: 'other' },
    { email: 'x@example.com' },
    { newEmail: 'x@example.com' },
    { birthDate: '1980-01-01' },
    { guardianEmail: 'x@example.com' },
    { consentAt: 1 },
    { guardianAnswer: 'consented' },
    { confirmedPhone: '+34600111222' },
    { playerIds: ['theirs'] },
    { coachIds: ['otherCoach'] },
    { formerPlayerIds: ['theirs'] },
    { reviewAt: 1 },
    { activatedAt: 1 },
    { createdAt: 1 },
    { unknown: 1 },
    { name: ' ' },
    { name: 'a'.repeat(81) },
    { phone: 600 },
    { side: 'middle' },
    { photoUrl: 'a'.repeat(60_001) },
    { language: 'fr' },
    { zone: '<b>' },
    { notifyEmail: 'yes' },
    { firstStepsHidden: 1 },
  ];
  const allowed = [];
  for (const change of changes) if (await may('player', update('users/player', change))) allowed.push(change);
  expect(allowed).toEqual([]);
  for (const name of INACTIVE) expect(await may(name, own(update, { status: 'active' }))).toBe(false);
});

test('nobody creates or deletes an account record, not even their own', async () => {
  expect(await whoMay(own(remove))).toEqual([]);
  await given({ 'users/stranger': {} });
  expect(await whoMay(set('users/stranger', sampleAccount({ id: 'stranger', name: 'S', role: 'coach' })))).toEqual([]);
  expect(await whoMay(set('users/new', sampleAccount({ id: 'new', name: 'N', role: 'coach' })))).toEqual([]);
});

test.each(['usernames', 'codes', 'loginScans'])('nobody reads or writes %s', async (collection) => {
  await given({ [`${collection}/player`]: { userId: 'player' } });
  expect(await whoMay(get(`${collection}/player`))).toEqual([]);
  expect(await whoMay(list({ collection, where: [['userId', '==', 'player']] }))).toEqual([]);
  expect(await whoMayWrite(`${collection}/player`, { userId: 'player' })).toEqual([]);
});

test('a coach’s checklist asks only about their own records', async () => {
  expect(await whoMay(list(anyPlayerOf('coach')))).toEqual(['coach']);
});

test.each(INACTIVE)('the %s account reads nothing else, even where a record names it', async (name) => {
  const others = subjects
    .flatMap(({ privacy }) => Object.keys(privacy.collections))
    .filter((collection) => collection !== 'users');
  const record = {
    userId: name,
    coachId: name,
    memberIds: [name],
    userIds: [name],
    playerId: 'entry',
    playerIds: ['entry'],
  };
  await given(Object.fromEntries(others.map((collection) => [`${collection}/${name}`, record])));
  const readable = [];
  for (const collection of others) if (await may(name, get(`${collection}/${name}`))) readable.push(collection);
  expect(readable).toEqual([]);
});
