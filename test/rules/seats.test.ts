import { dropOutsOf, invitationsOf, seatRecordsIn, waitingPlacesOf } from '../../domain/queries/seats';
import { USUAL_INVITE_RULES } from '../../domain/seats/rules';
import { get, given, list, may, remove, set, whoMay, whoMayWrite, withCast } from '../support/rules';

withCast();

describe('invitation restrictions', () => {
  const PATH = 'inviteRules/coach';

  test("are their coach's alone, so a player cannot see who is excluded", async () => {
    expect(await whoMay(get(PATH))).toEqual(['coach']);
    expect(await whoMay(set(PATH, USUAL_INVITE_RULES))).toEqual(['coach']);
    expect(await whoMay(set(PATH, { ...USUAL_INVITE_RULES, excludedPlayerIds: ['entry'] }))).toEqual(['coach']);
    expect(await whoMay(get(PATH))).toEqual(['coach']);
    expect(await whoMay(list({ collection: 'inviteRules' }))).toEqual([]);
    expect(await whoMay(remove(PATH))).toEqual([]);
    expect(await may('player', set('inviteRules/player', USUAL_INVITE_RULES))).toBe(false);
  });

  test('are refused with a value out of bounds or an extra field', async () => {
    const wrongs = [
      { maxAtOnce: 0 },
      { maxPerClass: 61 },
      { maxPerPlayerDay: 1.5 },
      { leastNoticeHours: -1 },
      { answerMinutes: 5 },
      { quietFrom: '24:00' },
      { quietTo: 8 },
      { excludedPlayerIds: Array(501).fill('entry') },
      { autoFill: 'yes' },
      { cutOffHours: 169 },
      { extra: true },
    ];
    for (const wrong of wrongs)
      expect([wrong, await may('coach', set(PATH, { ...USUAL_INVITE_RULES, ...wrong }))]).toEqual([wrong, false]);
  });
});

test.each([
  ['dropOuts', dropOutsOf],
  ['seatInvitations', invitationsOf],
  ['waitingPlaces', waitingPlacesOf],
])('%s are read by the coach and that player, and written by nobody', async (collection, ofPlayers) => {
  const record = { coachId: 'coach', playerId: 'entry', sessionId: 'class', start: 5, status: 'open' };
  await given({ [`${collection}/one`]: record });
  expect(await whoMay(get(`${collection}/one`))).toEqual(['coach', 'player']);
  expect(await whoMay(list(seatRecordsIn(collection, 'coach', ['class'])))).toEqual(['coach']);
  expect(await whoMay(list(ofPlayers(['entry'], 0)))).toEqual(['player']);
  expect(await whoMay(list(ofPlayers(['entry', 'another'], 0)))).toEqual([]);
  expect(await whoMayWrite(`${collection}/one`, record)).toEqual([]);
});

test('a search is read by its coach, and written by nobody', async () => {
  const search = { coachId: 'coach', dueAt: 1 };
  expect(await whoMay(get('seatSearches/class'))).toEqual(['coach', 'otherCoach']);
  await given({ 'seatSearches/class': search });
  expect(await whoMay(get('seatSearches/class'))).toEqual(['coach']);
  expect(await whoMay(list({ collection: 'seatSearches' }))).toEqual([]);
  expect(await whoMayWrite('seatSearches/class', search)).toEqual([]);
});
