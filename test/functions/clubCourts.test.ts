import { placeAt } from '../../domain/clubs';
import { coachSessions, seriesOf, clubSessions } from '../../domain/queries/classes';
import { placeLabel } from '../../domain/sessions';
import { HOUR } from '../../types/basics';
import { addClub, onCourt } from '../support/clubs';
import { callHere } from '../support/inProcess';
import { eventually, mailTo, runJobs } from '../support/server';
import {
  addCoach,
  addPlayerAccount,
  addSession,
  addStudent,
  db,
  MADRID,
  madrid,
  put,
  setClock,
} from '../support/world';

const ALWAYS = { start: 0, end: 9e12 };
const MONDAY = madrid('2027-02-01 18:00');
const LAST_WEEK = madrid('2027-01-18 18:00');
const MONDAYS = { weekdays: [1], endsBefore: null };
const CLASS = {
  title: 'Lobs',
  start: MONDAY,
  durationMin: 60,
  levelId: null,
  capacity: 4,
  playerIds: [],
  exerciseIds: [],
  skipClashes: false,
};

let owner, marcos, club;
beforeEach(async () => {
  await setClock(madrid('2027-01-25 10:00'));
  [owner, marcos] = await Promise.all([addCoach(), addCoach({ name: 'Marcos Teixeira' })]);
  club = await addClub(owner, [marcos]);
});
afterAll(() => setClock());

const book = (coach, more = {}) => callHere(coach, 'createClass', { ...CLASS, place: onCourt(club, 1), ...more });
const move = (coach, sessionId, changes) =>
  callHere(coach, 'updateClass', { sessionId, scope: 'one', changes, skipClashes: false });
const manage = (name, input = {}) => callHere(owner, name, { clubId: club.id, ...input });
const placesOf = async (coach) => [
  ...new Set((await db.find(coachSessions(coach.id, ALWAYS))).map(({ place }) => placeLabel(place))),
];

test('two coaches cannot take one court, by a one-off, a series or a move', async () => {
  await book(owner, { start: madrid('2027-02-08 18:30') });
  const clash = { code: 'clash', values: { starts: [madrid('2027-02-08 18:00')] } };
  await expect(book(marcos, { start: madrid('2027-02-08 18:00') })).rejects.toMatchObject(clash);
  const repeat = { ...MONDAYS, endsBefore: '2027-03-01' };
  await expect(book(marcos, { repeat })).rejects.toMatchObject(clash);
  expect(await book(marcos, { repeat, skipClashes: true })).toMatchObject({ count: 3 });

  const { sessionId } = await book(marcos, { start: madrid('2027-02-08 18:00'), place: onCourt(club, 2) });
  await expect(move(marcos, sessionId, { place: onCourt(club, 1) })).rejects.toMatchObject(clash);
});

test('an accepted request cannot take a colleague’s court either', async () => {
  await book(owner);
  await put('workingHours', { id: marcos.id, zone: MADRID, ranges: ['1 16:00-21:00'] });
  const { account, player } = await addStudent(marcos);
  const { requestId } = await callHere(account, 'requestClass', {
    playerId: player.id,
    start: MONDAY,
    durationMin: 60,
  });
  const acceptOn = (court) => callHere(marcos, 'acceptRequest', { requestId, place: onCourt(club, court) });
  await expect(acceptOn(1)).rejects.toMatchObject({ code: 'clash' });
  await acceptOn(2);
  expect(await placesOf(marcos)).toEqual(['Club Norte, Court 2']);
});

test('20 bookings at once for one court give exactly one', async () => {
  const coaches = await Promise.all(Array.from({ length: 20 }, () => addCoach()));
  club = await addClub(owner, coaches);
  const outcomes = await Promise.all(
    coaches.map((coach) =>
      book(coach).then(
        () => 'booked',
        ({ code }) => code,
      ),
    ),
  );
  expect(outcomes.sort()).toEqual(['booked', ...Array(19).fill('clash')]);
  expect(await db.find(clubSessions(club.id, ALWAYS))).toHaveLength(1);
});

test('the nightly extension skips a date that a colleague has taken, and tells the coach', async () => {
  await book(marcos, { repeat: MONDAYS });
  await book(owner, { start: madrid('2027-08-02 18:00') });
  await setClock(madrid('2027-02-10 03:00'));
  await runJobs('extendSeries');
  const august = await db.find(clubSessions(club.id, { ...ALWAYS, start: madrid('2027-08-01 00:00') }));
  expect(august.map(({ coachId, start }) => [coachId, start])).toEqual([
    [owner.id, madrid('2027-08-02 18:00')],
    [marcos.id, madrid('2027-08-09 18:00')],
  ]);
  await mailTo(marcos.email, /Lobs was skipped on Mon 2 Aug/);
});

test('only the club’s coaches book it or see its grid, and only its own courts count', async () => {
  const [outsider, player] = await Promise.all([addCoach(), addPlayerAccount()]);
  const elsewhere = await addClub(outsider, [player]);
  const borrowed = { clubId: elsewhere.id, courtId: club.courts[0].id };
  await expect(book(outsider)).rejects.toMatchObject({ code: 'notFound' });
  await expect(book(outsider, { place: borrowed })).rejects.toMatchObject({ code: 'notFound' });

  const hour = { start: MONDAY, end: MONDAY + HOUR };
  await expect(callHere(outsider, 'courtBookings', { ...hour, clubId: club.id })).rejects.toMatchObject({
    code: 'notFound',
  });
  await expect(callHere(player, 'courtBookings', { ...hour, clubId: elsewhere.id })).rejects.toMatchObject({
    code: 'notAllowed',
  });
  await expect(manage('courtBookings', { start: 0, end: MONDAY })).rejects.toMatchObject({ code: 'invalidInput' });
});

test('the owner sees when a colleague has a court and for how many hours, and nothing of the class', async () => {
  const own = await addSession(owner, { start: MONDAY, place: onCourt(club, 1) });
  const overnight = await addSession(marcos, { start: madrid('2027-01-31 23:30'), place: onCourt(club, 2) });
  await addSession(marcos, { start: MONDAY, durationMin: 90, place: placeAt(club) });
  await addSession(marcos, { start: MONDAY, place: onCourt(club, 2), status: 'canceled' });

  const [one, two] = club.courts.map(({ id }) => id);
  expect(await manage('courtBookings', { start: madrid('2027-02-01 00:00'), end: madrid('2027-02-02 00:00') })).toEqual(
    [
      { courtId: two, start: overnight.start, end: overnight.end, coachName: 'Marcos Teixeira', own: null },
      {
        courtId: one,
        start: own.start,
        end: own.end,
        coachName: 'Carla Ruiz',
        own: { id: own.id, title: 'Net play', levelId: null },
      },
    ],
  );
  expect(await manage('clubHours', { month: '2027-02-15', zone: MADRID })).toEqual({
    coaches: [
      { id: marcos.id, name: 'Marcos Teixeira', classes: 1, minutes: 90 },
      { id: owner.id, name: 'Carla Ruiz', classes: 1, minutes: 60 },
    ],
    courts: [
      { id: one, name: 'Court 1', classes: 1, minutes: 60 },
      { id: two, name: 'Court 2', classes: 0, minutes: 0 },
      { id: null, name: '', classes: 1, minutes: 90 },
    ],
  });
  await expect(move(owner, overnight.id, { title: 'Mine' })).rejects.toMatchObject({ code: 'notFound' });
});

test('new names reach every upcoming class and series, however many, and leave the past alone', async () => {
  await addSession(marcos, { start: LAST_WEEK, place: onCourt(club, 1) });
  const repeat = { weekdays: [1, 2, 3, 4], endsBefore: null };
  await book(marcos, { repeat });
  await book(owner, { repeat, place: onCourt(club, 2) });
  await expect(manage('saveCourt', { courtId: null, name: 'court  2' })).rejects.toMatchObject({
    code: 'courtNameTaken',
  });

  await manage('saveCourt', { courtId: club.courts[0].id, name: 'Central' });
  await eventually(async () => expect(await placesOf(marcos)).toEqual(['Club Norte, Court 1', 'Club Norte, Central']));
  await manage('renameClub', { name: 'Club Sur' });
  await eventually(async () => {
    expect(await placesOf(marcos)).toEqual(['Club Norte, Court 1', 'Club Sur, Central']);
    expect(await placesOf(owner)).toEqual(['Club Sur, Court 2']);
  });
  expect((await db.find(seriesOf(marcos.id))).map(({ place }) => placeLabel(place))).toEqual(['Club Sur, Central']);
});

test('a court that has classes is retired, and one that has none is deleted', async () => {
  const [used, unused] = club.courts;
  await book(marcos, { repeat: MONDAYS });
  for (const { id } of [used, unused]) await manage('removeCourt', { courtId: id });

  expect((await db.get('clubs', club.id)).courts).toEqual([{ ...used, retired: true }]);
  expect(await placesOf(marcos)).toEqual(['Club Norte, Court 1']);
  expect(await db.find(seriesOf(marcos.id))).toMatchObject([{ place: placeAt(club) }]);
  await expect(book(owner, { start: MONDAY + HOUR })).rejects.toMatchObject({ code: 'courtRetired' });
  await mailTo(marcos.email, /Court 1 is retired/);

  await manage('reopenCourt', { courtId: used.id });
  expect(await book(owner, { start: MONDAY + HOUR })).toMatchObject({ count: 1 });
});

test('a removed coach keeps their classes, frees their courts, and cannot bring an old booking back', async () => {
  const past = await addSession(marcos, { start: LAST_WEEK, place: onCourt(club, 1) });
  await book(marcos, { repeat: MONDAYS });
  await manage('removeClubMember', { userId: marcos.id });

  await eventually(async () => expect(await db.find(clubSessions(club.id, ALWAYS))).toEqual([past]));
  expect((await db.find(coachSessions(marcos.id, ALWAYS))).filter(({ status }) => status === 'scheduled')).toHaveLength(
    27,
  );
  expect(await db.find(seriesOf(marcos.id))).toMatchObject([{ place: null }]);
  await expect(move(marcos, past.id, { start: MONDAY + HOUR })).rejects.toMatchObject({ code: 'notClubCoach' });
  expect(await book(owner)).toMatchObject({ count: 1 });
  expect((await manage('clubHours', { month: '2027-01-01', zone: MADRID })).coaches[0]).toEqual({
    id: marcos.id,
    name: 'Marcos Teixeira',
    classes: 1,
    minutes: 60,
  });
});

test('closing a club leaves its classes named and editable', async () => {
  const { sessionId } = await book(marcos, { repeat: MONDAYS });
  await manage('closeClub');
  await eventually(async () => expect(await db.find(seriesOf(marcos.id))).toMatchObject([{ place: null }]));
  await move(marcos, sessionId, { start: MONDAY + HOUR });
  expect(await placesOf(marcos)).toEqual(['Club Norte, Court 1']);
});

test('rain at one club cancels only the caller’s classes there', async () => {
  const indoor = await addClub(owner);
  const sessions = await Promise.all([
    addSession(owner, { start: MONDAY, place: onCourt(club, 1) }),
    addSession(owner, { start: MONDAY + HOUR, place: onCourt(indoor, 1) }),
    addSession(marcos, { start: MONDAY, place: onCourt(club, 2) }),
  ]);
  await manage('cancelRange', { start: MONDAY, end: MONDAY + 3 * HOUR, reason: 'Rain' });
  const after = await db.getAll(
    'sessions',
    sessions.map(({ id }) => id),
  );
  expect(after.map(({ status }) => status)).toEqual(['canceled', 'scheduled', 'scheduled']);
});
