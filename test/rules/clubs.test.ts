import { newMembership, placeAt, staffOf } from '../../domain/clubs';
import { clubSessionsNear, coachMarks, coachSessions, seriesOf } from '../../domain/queries/classes';
import { clubPlayers, clubRequests, clubsCoachedBy, membershipsAt, membershipsOf } from '../../domain/queries/clubs';
import { playersOf } from '../../domain/queries/roster';
import { newSession } from '../../domain/sessions';
import { get, given, list, set, update, whoMay, whoMayWrite, withCast } from '../support/rules';

withCast();

const ALWAYS = { start: 0, end: 9e12 };
const person = (id, role) => ({ id, role, name: id, username: id });
const club = {
  id: 'norte',
  ownerId: 'coach',
  name: 'Club Norte',
  courts: [{ id: 'court', name: 'Court 1', retired: false }],
  ...staffOf([person('coach'), person('otherCoach')]),
  playerCount: 4,
  requestCount: 1,
};
const membership = (id, role, status = 'member') => newMembership(club, person(id, role), { status, askedAt: 1 });
const request = membership('stranger', 'player', 'requested');
const members = [
  ...['coach', 'otherCoach'].map((id) => membership(id, 'coach')),
  ...['player', 'unverified', 'minor', 'suspended'].map((id) => membership(id, 'player')),
  request,
];

beforeEach(() =>
  given({ 'clubs/norte': club, ...Object.fromEntries(members.map((one) => [`clubMembers/${one.id}`, one])) }),
);

test('a club is read by its active members, and not by someone who has only asked', async () => {
  expect(await whoMay(get('clubs/norte'))).toEqual(['coach', 'player', 'otherCoach']);
  expect(await whoMay(list(clubsCoachedBy('otherCoach')))).toEqual(['otherCoach']);
  expect(await whoMay(list({ collection: 'clubs' }))).toEqual([]);

  await given({ 'clubs/sur': { ...club, ownerId: 'someone', ...staffOf([person('someone')]) } });
  expect(await whoMay(get('clubs/sur'))).toEqual([]);
});

test('a membership is read by its user and the owner, so a player sees no other player', async () => {
  expect(await whoMay(get('clubMembers/norte_player'))).toEqual(['coach', 'player']);
  expect(await whoMay(get('clubMembers/norte_suspended'))).toEqual(['coach']);
  expect(await whoMay(list(membershipsOf('stranger')))).toEqual(['stranger']);
  for (const query of [clubPlayers, clubRequests, membershipsAt])
    expect(await whoMay(list(query('norte')))).toEqual(['coach']);
  expect(await whoMay(list({ collection: 'clubMembers' }))).toEqual([]);
});

test('nobody approves themselves, takes a role or takes a club', async () => {
  expect(await whoMay(update('clubMembers/norte_stranger', { status: 'member' }))).toEqual([]);
  expect(await whoMay(update('clubMembers/norte_player', { role: 'coach' }))).toEqual([]);
  expect(await whoMay(set('clubMembers/sur_stranger', { ...request, clubId: 'sur' }))).toEqual([]);
  expect(await whoMay(update('clubs/norte', { ownerId: 'otherCoach' }))).toEqual([]);
  expect(await whoMayWrite('clubMembers/norte_stranger', request)).toEqual([]);
  expect(await whoMayWrite('clubs/norte', club)).toEqual([]);
});

test.each(['coach', 'otherCoach'])(
  'sharing a club opens nothing of %s’s roster, classes or evaluations',
  async (coachId) => {
    const place = placeAt(club, club.courts[0]);
    await given({
      'players/theirs': { coachId, name: 'Bruno Sá', userId: null },
      'sessions/theirs': newSession({ id: 'theirs', coachId, title: 'Lobs', start: 1000, place }),
      'evaluations/theirs': { coachId, playerId: 'theirs' },
    });
    const reads = [
      ...['players', 'sessions', 'evaluations'].map((collection) => get(`${collection}/theirs`)),
      ...[playersOf(coachId), coachSessions(coachId, ALWAYS), seriesOf(coachId), coachMarks(coachId, ALWAYS)].map(list),
      list({ collection: 'evaluations', where: [['coachId', '==', coachId]] }),
    ];
    for (const read of reads) expect(await whoMay(read)).toEqual([coachId]);
    expect(await whoMay(list(clubSessionsNear('norte', ALWAYS)))).toEqual([]);
  },
);
