import ICAL from 'ical.js';
import { REPORT_LIMITS } from '../../types/reports';
import { addClub, onCourt } from '../support/clubs';
import { callAs, serverOrigin } from '../support/server';
import { addCoach, addPlayer, addPlayerAccount, addSession, addStudent, db, inDays, patch } from '../support/world';

async function subscribe(account) {
  await callAs(account, 'issueCalendarFeed');
  return (await db.get('calendarFeeds', account.id)).url;
}

const statusAt = async (url) => (await fetch(url)).status;

async function eventsAt(url) {
  const response = await fetch(url);
  expect(response.headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  return new ICAL.Component(ICAL.parse(await response.text())).getAllSubcomponents('vevent').map((component) => {
    const { uid, sequence, summary, location, startDate, endDate } = new ICAL.Event(component);
    const [start, end] = [startDate, endDate].map((time) => time.toUnixTime() * 1000);
    return { uid, sequence, summary, location, start, end, status: component.getFirstPropertyValue('status') };
  });
}

test('an independent parser gives back a title that is folded at an emoji', async () => {
  const coach = await addCoach();
  const title = `${'a'.repeat(65)}🎾 Víbora, nivel 3`;
  await addSession(coach, { title });
  expect(await eventsAt(await subscribe(coach))).toMatchObject([{ summary: title }]);
});

test('a class keeps its id while a move and a cancellation raise its sequence', async () => {
  const coach = await addCoach();
  const { id: sessionId, start, end } = await addSession(coach, { place: onCourt(await addClub(coach), 2) });
  const url = await subscribe(coach);
  const [first] = await eventsAt(url);
  expect(first).toMatchObject({ sequence: 0, start, end, location: 'Club Norte, Court 2', status: 'CONFIRMED' });

  await callAs(coach, 'updateClass', { sessionId, scope: 'one', changes: { start: inDays(4) }, skipClashes: false });
  expect(await eventsAt(url)).toMatchObject([{ uid: first.uid, sequence: 1, start: inDays(4) }]);
  await callAs(coach, 'cancelClass', { sessionId, scope: 'one', reason: 'Rain' });
  expect(await eventsAt(url)).toMatchObject([{ uid: first.uid, sequence: 2, status: 'CANCELLED' }]);
});

test('a player’s feed holds their own classes, and names nobody', async () => {
  const coach = await addCoach();
  const [{ account, player }, bruno] = await Promise.all([addStudent(coach), addPlayer(coach)]);
  await addSession(coach, { title: 'Together', playerIds: [player.id, bruno.id] });
  await addSession(coach, { title: 'Private', playerIds: [bruno.id], start: inDays(4) });
  await addSession(coach, { title: 'Long ago', playerIds: [player.id], start: inDays(-40) });

  const url = await subscribe(account);
  expect(await eventsAt(url)).toMatchObject([{ summary: 'Together' }]);
  expect(await (await fetch(url)).text()).not.toMatch(/ATTENDEE|Bruno|García|entry/);
  expect(await eventsAt(await subscribe(await addPlayerAccount()))).toEqual([]);
});

test('an address stops when it is replaced or revoked, or its account is suspended', async () => {
  const coach = await addCoach();
  const [old, current] = [await subscribe(coach), await subscribe(coach)];
  expect([await statusAt(old), await statusAt(current)]).toEqual([404, 200]);
  for (const path of ['', `/${coach.id}.ics`]) expect(await statusAt(`${serverOrigin}/calendarFeed${path}`)).toBe(404);

  await callAs(coach, 'revokeCalendarFeed');
  expect(await statusAt(current)).toBe(404);
  const last = await subscribe(coach);
  await patch('users', coach.id, { status: 'suspended' });
  expect(await statusAt(last)).toBe(404);
});

test('a calendar that fetches too often is told when to come back', async () => {
  const url = await subscribe(await addCoach());
  for (let fetches = 0; fetches < REPORT_LIMITS.feedFetchesAnHour; fetches++) expect(await statusAt(url)).toBe(200);
  const refused = await fetch(url);
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
});
