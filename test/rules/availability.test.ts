import {
  closedRequestsTo,
  openRequestsTo,
  requestsStartingAfter,
  unavailableAfter,
} from '../../domain/queries/availability';
import { get, given, list, may, remove, set, update, whoMay, whoMayWrite, withCast } from '../support/rules';

withCast();

const HOURS = { zone: 'Europe/Madrid', ranges: ['1 09:00-13:00', '7 20:30-24:00'] };

describe.each([
  ['workingHours/coach', 'coach', ['coach']],
  ['availability/player', 'player', ['coach', 'player']],
])('%s', (path, owner, readers) => {
  test(`is written by its owner, and read by ${readers.join(' and ')} even before it exists`, async () => {
    expect(await whoMay(get(path))).toEqual(readers);
    expect(await whoMay(set(path, HOURS))).toEqual([owner]);
    expect(await whoMay(update(path, { ranges: [] }))).toEqual([owner]);
    expect(await whoMay(get(path))).toEqual(readers);
    expect(await whoMay(list({ collection: path.split('/')[0] }))).toEqual([]);
  });

  test('holds nothing but well-formed ranges', async () => {
    const wrongRanges = [
      ['8 09:00-13:00'],
      ['1 09:00-25:00'],
      [null],
      [{ weekday: 1 }],
      [5],
      'all week',
      Array(85).fill('1 09:00-13:00'),
    ];
    for (const wrong of [...wrongRanges.map((ranges) => ({ ranges })), { zone: '' }, { extra: 1 }])
      expect(await may(owner, set(path, { ...HOURS, ...wrong }))).toBe(false);
  });
});

test('each role keeps only its own kind of weekly hours', async () => {
  expect(await may('player', set('workingHours/player', HOURS))).toBe(false);
  expect(await may('coach', set('availability/coach', HOURS))).toBe(false);
});

test('an unavailable block is written by its player, and read by their coaches too', async () => {
  const block = { userId: 'player', start: 10, end: 20 };
  expect(await whoMay(set('unavailable/away', block))).toEqual(['player']);
  expect(await whoMay((db, userId) => set('unavailable/away', { ...block, userId, end: 30 })(db))).toEqual(['player']);
  expect(await whoMay(list(unavailableAfter(['player'], 0)))).toEqual(['coach', 'player']);
  expect(await whoMay(list(unavailableAfter(['player', 'stranger'], 0)))).toEqual([]);
  for (const wrong of [{ end: 10 }, { start: 'soon' }, { userId: 'stranger' }, { reason: 'Trip' }])
    expect(await may('player', update('unavailable/away', wrong))).toBe(false);
  expect(await whoMay(remove('unavailable/away'))).toEqual(['player']);
});

test('a request is read by its coach and its player, and written by nobody', async () => {
  const request = { coachId: 'coach', playerId: 'entry', status: 'pending', start: 5, updatedAt: 1 };
  await given({ 'classRequests/one': request });
  expect(await whoMay(get('classRequests/one'))).toEqual(['coach', 'player']);
  expect(await whoMay(list(openRequestsTo('coach')))).toEqual(['coach']);
  expect(await whoMay(list(closedRequestsTo('coach', 5)))).toEqual(['coach']);
  expect(await whoMay(list(requestsStartingAfter(['entry'], 0)))).toEqual(['player']);
  expect(await whoMay(list(requestsStartingAfter(['entry', 'classmate'], 0)))).toEqual([]);
  expect(await whoMayWrite('classRequests/one', request)).toEqual([]);
});
