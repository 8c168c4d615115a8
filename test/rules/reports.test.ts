import { feedWithToken } from '../../domain/queries/reports';
import { get, given, list, whoMay, whoMayWrite, withCast } from '../support/rules';

withCast();

test('a calendar feed is read by its active user alone, and written by nobody', async () => {
  const feed = { token: 'secret', url: 'https://canasto.example/calendarFeed/secret.ics' };
  await given({ 'calendarFeeds/player': feed, 'calendarFeeds/suspended': feed });
  expect(await whoMay(get('calendarFeeds/player'))).toEqual(['player']);
  expect(await whoMay(get('calendarFeeds/coach'))).toEqual(['coach']);
  expect(await whoMay(get('calendarFeeds/suspended'))).toEqual([]);
  expect(await whoMay(list(feedWithToken('secret')))).toEqual([]);
  expect(await whoMayWrite('calendarFeeds/player', feed)).toEqual([]);
});
