import { newClassWish, newRequest, spotWish } from '../../domain/classRequests';
import { coachSessions } from '../../domain/queries/classes';
import { daySpan, timeOf } from '../../domain/time';
import { addClub, onCourt } from '../support/clubs';
import { callHere, contextHere } from '../support/inProcess';
import { noticeTo } from '../support/notices';
import { callAs, runJobs } from '../support/server';
import {
  addCoach,
  addPlayer,
  addSession,
  addStudent,
  db,
  freshId,
  MADRID,
  madrid,
  put,
  setClock,
} from '../support/world';

const monday = (time) => madrid(`2027-02-01 ${time}`);

let coach, ana, entry;
beforeEach(async () => {
  await setClock(madrid('2027-01-29 10:00'));
  coach = await addCoach();
  ({ account: ana, player: entry } = await addStudent(coach));
  await setHours('1 09:00-13:00');
});
afterAll(() => setClock());

const setHours = (...ranges) => put('workingHours', { id: coach.id, zone: MADRID, ranges });
const askAt = (start, durationMin = 60) => callHere(ana, 'requestClass', { playerId: entry.id, start, durationMin });
const askSpot = (session) => callHere(ana, 'requestSpot', { playerId: entry.id, sessionId: session.id });
const accept = (request) => callHere(coach, 'acceptRequest', request);
const suggest = (request, start) => callHere(coach, 'suggestTime', { ...request, start });
const statusOf = async ({ requestId }) => (await db.get('classRequests', requestId)).status;
const sessions = () => db.find(coachSessions(coach.id, { start: 0, end: 9e12 }));
const outcome = (attempt) =>
  attempt.then(
    () => 'done',
    ({ code, message }) => code ?? message,
  );

const twentyAsk = (wish) =>
  Promise.all(
    Array.from({ length: 20 }, async () => {
      const request = newRequest(await addPlayer(coach), {
        ...wish,
        id: freshId(),
        coachName: coach.name,
        updatedAt: 1,
      });
      return { requestId: (await put('classRequests', request)).id };
    }),
  );

test('openings hold free time and classes with room, and nothing of full classes or of other players', async () => {
  const bruno = await addPlayer(coach);
  const withRoom = await addSession(coach, { start: monday('18:00'), playerIds: [bruno.id] });
  await addSession(coach, { start: monday('10:00'), title: 'Secret', capacity: 1, playerIds: [bruno.id] });
  await addSession(coach, { start: monday('12:00'), status: 'canceled' });
  await addSession(coach, { start: monday('20:00'), playerIds: [entry.id] });
  await put('closures', { id: freshId(), coachId: coach.id, clubId: null, ...daySpan('2027-02-08', 8, MADRID) });
  await put('closures', { id: freshId(), coachId: coach.id, clubId: 'norte', ...daySpan('2027-02-22', 1, MADRID) });

  const { id, title, start, end } = withRoom;
  expect(await callAs(ana, 'classOpenings', { playerId: entry.id })).toEqual({
    free: [
      { start: monday('09:00'), end: monday('10:00') },
      { start: monday('11:00'), end: monday('13:00') },
      { start: madrid('2027-02-22 09:00'), end: madrid('2027-02-22 13:00') },
    ],
    classes: [{ id, title, start, end, place: '', levelName: '', freeSeats: 3, suitsMe: true }],
  });
  expect(await outcome(askAt(madrid('2027-02-08 10:00')))).toBe('slotTaken');
  const request = await askAt(madrid('2027-02-22 10:00'));
  expect(await outcome(accept({ ...request, place: { clubId: 'norte', courtId: null } }))).toBe('clubClosed');
});

test('a request is refused for a time or a class that is not open', async () => {
  const full = await addSession(coach, { start: monday('10:00'), capacity: 1, playerIds: ['someone'] });
  expect(await outcome(askAt(monday('12:00'), 90))).toBe('outsideHours');
  expect(await outcome(askAt(monday('09:30')))).toBe('slotTaken');
  expect(await outcome(askAt(madrid('2027-01-25 10:00')))).toBe('outOfReach');
  expect(await outcome(askAt(madrid('2027-03-01 10:00')))).toBe('outOfReach');
  expect(await outcome(askAt(monday('11:00'), 17))).toBe('invalidInput');
  expect(await outcome(askSpot(full))).toBe('classFull');
  expect(await outcome(askSpot(await addSession(coach, { start: madrid('2027-01-29 09:30') })))).toBe('classGone');
  expect(await outcome(askSpot(await addSession(coach, { start: monday('18:00'), playerIds: [entry.id] })))).toBe(
    'alreadyIn',
  );
});

test('asking twice makes one request, and ten unanswered are the most', async () => {
  await setHours('1 00:00-24:00');
  const first = await askAt(monday('20:00'));
  expect(await askAt(monday('20:00'))).toEqual(first);
  for (let hour = 1; hour < 10; hour++) await askAt(monday(`0${hour}:00`));
  expect(await outcome(askAt(monday('21:00')))).toBe('tooManyOpen');
  await callHere(ana, 'withdrawRequest', first);
  expect(await outcome(askAt(monday('21:00')))).toBe('done');
});

test('of hour-long requests at 10:00, 10:30 and 11:00, accepted in order and the first twice, two become classes', async () => {
  const [ten, halfPast, eleven] = [
    await askAt(monday('10:00')),
    await askAt(monday('10:30')),
    await askAt(monday('11:00')),
  ];
  expect(await accept(ten)).toEqual(await accept(ten));
  expect(await outcome(accept(halfPast))).toBe('slotTaken');
  await accept(eleven);
  expect((await sessions()).map(({ start, playerIds }) => [timeOf(start, MADRID), playerIds])).toEqual([
    ['10:00', [entry.id]],
    ['11:00', [entry.id]],
  ]);
  expect(await statusOf(halfPast)).toBe('pending');
});

test('twenty spot requests accepted at once for one seat seat one, and the rest get "Class is full"', async () => {
  const session = await addSession(coach, { start: monday('18:00'), capacity: 2, playerIds: [entry.id] });
  const requests = await twentyAsk(spotWish(session));
  const results = await Promise.allSettled(requests.map(accept));
  expect(results.flatMap(({ reason }) => (reason ? (reason.phrase?.en ?? reason) : []))).toEqual(
    Array(19).fill('Class is full'),
  );
  expect((await db.get('sessions', session.id)).playerIds).toHaveLength(2);
  expect((await Promise.all(requests.map(statusOf))).sort()).toEqual(['accepted', ...Array(19).fill('pending')]);
});

test('twenty requests for one slot accepted at once make one class', async () => {
  const requests = await twentyAsk(newClassWish(monday('10:00'), 60));
  const outcomes = await Promise.all(requests.map((request) => outcome(accept(request))));
  expect(outcomes.sort()).toEqual(['done', ...Array(19).fill('slotTaken')]);
  expect(await sessions()).toHaveLength(1);
});

test('accepting checks the working hours again', async () => {
  const request = await askAt(monday('11:30'), 90);
  await setHours('1 09:00-12:30');
  expect(await outcome(accept(request))).toBe('outsideHours');
});

test('a suggestion lies in working hours, and only the player can accept it, as they saw it, while it is free', async () => {
  const request = await askAt(monday('10:00'));
  const take = (start) => outcome(callHere(ana, 'acceptSuggestion', { ...request, start }));
  expect(await take(monday('10:00'))).toBe('suggestionChanged');
  expect(await outcome(suggest(request, monday('12:30')))).toBe('outsideHours');
  await suggest(request, monday('11:00'));
  expect(await outcome(accept(request))).toBe('answered');
  await addSession(coach, { start: monday('11:00') });
  expect(await take(monday('11:00'))).toBe('slotTaken');
  await suggest(request, monday('12:00'));
  expect(await take(monday('11:00'))).toBe('suggestionChanged');
  expect(await take(monday('12:00'))).toBe('done');
  expect(await outcome(callHere(ana, 'withdrawRequest', request))).toBe('answered');
});

test('each step tells the other side', async () => {
  const requests = [];
  for (const time of ['09:00', '10:00', '10:30', '11:00', '11:30']) requests.push(await askAt(monday(time)));
  const { sessionId } = await accept(requests[0]);
  await callHere(coach, 'declineRequest', requests[1]);
  await callHere(ana, 'withdrawRequest', requests[2]);
  for (const [request, answer] of [
    [requests[3], 'declineSuggestion'],
    [requests[4], 'acceptSuggestion'],
  ]) {
    await suggest(request, monday('12:00'));
    await callHere(ana, answer, { ...request, start: monday('12:00') });
  }

  expect(await noticeTo(ana, /accepted your request/)).toMatchObject({
    body: 'Private class: Mon 1 Feb, 09:00',
    link: `/classes/${sessionId}`,
  });
  for (const words of [/declined your request/, /suggests another time/]) await noticeTo(ana, words);
  for (const words of [/sent a request/, /withdrew/, /declined the time/, /accepted the time/])
    await noticeTo(coach, words);
});

test("a request is withdrawn once its start has passed; a countered one, once the suggestion's has", async () => {
  const [plain, countered] = [await askAt(monday('09:00')), await askAt(monday('10:00'))];
  await suggest(countered, monday('12:00'));
  await setClock(monday('10:30'));
  expect(await outcome(accept(plain))).toBe('withdrawn');
  await runJobs('withdrawLapsedRequests');
  expect([await statusOf(plain), await statusOf(countered)]).toEqual(['withdrawn', 'countered']);
});

test('a spot request follows its class when that is moved, canceled or given the player', async () => {
  const classes = await Promise.all(
    ['16:00', '17:00', '18:00'].map((time) => addSession(coach, { start: monday(time) })),
  );
  const requests = [await askSpot(classes[0]), await askSpot(classes[1]), await askSpot(classes[2])];
  const edit = ({ id }, changes) =>
    callHere(coach, 'updateClass', { sessionId: id, scope: 'one', changes, skipClashes: false });
  await edit(classes[0], { start: monday('20:00') });
  await callHere(coach, 'cancelClass', { sessionId: classes[1].id, scope: 'one' });
  await edit(classes[2], { addPlayerIds: [entry.id] });
  expect(await db.get('classRequests', requests[0].requestId)).toMatchObject({ start: monday('20:00') });
  expect(await Promise.all(requests.map(statusOf))).toEqual(['pending', 'declined', 'accepted']);
});

test("a leaver's requests are withdrawn, and working hours follow the account's zone", async () => {
  const request = await askAt(monday('10:00'));
  const { transact } = await contextHere();
  await transact((tx) => tx.emit('playerLeft', { player: entry }));
  await transact((tx) => tx.emit('accountEdited', { account: { ...coach, zone: 'Europe/Lisbon' } }));
  expect(await statusOf(request)).toBe('withdrawn');
  expect(await db.get('workingHours', coach.id)).toMatchObject({ zone: 'Europe/Lisbon' });
});

test("nobody reaches another's entry, class or request", async () => {
  const otherCoach = await addCoach();
  const { account: classmate } = await addStudent(coach);
  const session = await addSession(coach, { start: monday('18:00') });
  const ids = { ...(await askAt(monday('10:00'))), playerId: entry.id, playerIds: [entry.id], sessionId: session.id };
  const tries = [
    [otherCoach, ['acceptRequest', 'declineRequest', 'suggestTime', 'findTimes']],
    [
      classmate,
      ['classOpenings', 'requestClass', 'requestSpot', 'withdrawRequest', 'acceptSuggestion', 'declineSuggestion'],
    ],
  ];
  for (const [account, names] of tries)
    for (const name of names)
      expect([
        name,
        await outcome(callHere(account, name, { ...ids, start: monday('11:00'), durationMin: 60 })),
      ]).toEqual([name, 'notFound']);
  expect(await outcome(askSpot(await addSession(otherCoach, { start: monday('18:00') })))).toBe('notFound');
});

test('a suggested time can still be accepted when its court, or its club, has gone', async () => {
  const club = await addClub(coach);
  async function placeAfter(time, place, change) {
    const offer = { ...(await askAt(monday('09:00'))), start: monday(time) };
    await callHere(coach, 'suggestTime', { ...offer, place });
    await callHere(coach, change, place);
    const { sessionId } = await callHere(ana, 'acceptSuggestion', offer);
    return (await db.get('sessions', sessionId)).place;
  }
  expect(await placeAfter('10:00', onCourt(club, 1), 'removeCourt')).toMatchObject({ clubId: club.id, courtId: null });
  expect(await placeAfter('11:00', onCourt(club, 2), 'closeClub')).toBeNull();
});
