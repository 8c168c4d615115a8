import fc from 'fast-check';
import { clash, editFuture, editOne } from '../../domain/classEdits';
import { extendSeries, previewSeries } from '../../domain/recurrence';
import { newSession, statusOf, withoutSeat, withSeat } from '../../domain/sessions';
import { addDays, dateOf, instantAt, timeOf, weekdayOf } from '../../domain/time';
import { DAY, HOUR } from '../../types/basics';
import { createFormat } from '../../utils/format';

const MADRID = 'Europe/Madrid';
const NEW_YORK = 'America/New_York';
const CONTENT = {
  id: 's',
  coachId: 'c',
  title: 'Lobs',
  durationMin: 60,
  levelId: null,
  capacity: 4,
  playerIds: ['ana'],
  exerciseIds: [],
  place: null,
};

const seriesOf = (weekdays, time, zone, nextDate, endsBefore = null) => ({
  ...CONTENT,
  weekdays,
  time,
  zone,
  nextDate,
  endsBefore,
  shiftDays: 0,
  extendAt: null,
});
const sessionsOf = (series) => extendSeries(series, instantAt(series.nextDate, '00:00', series.zone)).sessions;
const utc = (sessions) => sessions.map(({ start }) => new Date(start).toISOString().slice(5, 16));
const inNewYork = createFormat({ language: 'en', zone: NEW_YORK });

test('18:00 stays 18:00 when the clocks change', () => {
  const sessions = sessionsOf(seriesOf([1], '18:00', MADRID, '2027-03-22', '2027-03-30'));
  expect(utc(sessions)).toEqual(['03-22T17:00', '03-29T16:00']);
  expect(sessions.map(({ start }) => inNewYork.time(start))).toEqual(['13:00', '12:00']);
});

test('weekdays are those of the series zone, not of UTC', () => {
  const sessions = sessionsOf(seriesOf([2, 4], '20:00', NEW_YORK, '2027-02-02', '2027-02-06'));
  expect(utc(sessions)).toEqual(['02-03T01:00', '02-05T01:00']);
  expect(sessions.map(({ start }) => inNewYork.day(start))).toEqual(['Tue 2 Feb', 'Thu 4 Feb']);
});

test('the end date is not included, and the preview says when it is a class day', () => {
  const sessions = sessionsOf(seriesOf([1], '21:30', MADRID, '2027-02-01', '2027-03-01'));
  expect(utc(sessions)).toEqual(['02-01T20:30', '02-08T20:30', '02-15T20:30', '02-22T20:30']);
  expect(previewSeries([1], '2027-02-01', '2027-03-01')).toEqual({
    count: 4,
    lastDate: '2027-02-22',
    endIsClassDay: true,
  });
  expect(previewSeries([1], '2027-02-01', '2027-03-02')).toEqual({
    count: 5,
    lastDate: '2027-03-01',
    endIsClassDay: false,
  });
});

test('a skipped hour moves forward, and a repeated hour is its first', () => {
  expect(utc(sessionsOf(seriesOf([7], '02:30', MADRID, '2027-03-28', '2027-03-29')))).toEqual(['03-28T01:30']);
  expect(utc(sessionsOf(seriesOf([7], '02:30', MADRID, '2027-10-31', '2027-11-01')))).toEqual(['10-31T00:30']);
});

const dayOf2027 = (index) => addDays('2027-01-01', index);
const anySeries = fc
  .tuple(
    fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    fc.constantFrom('07:00', '18:30', '23:45'),
    fc.constantFrom(MADRID, NEW_YORK, 'Australia/Lord_Howe', 'America/Santiago', 'Asia/Kolkata'),
    fc.nat(365),
    fc.nat(400),
  )
  .map(([weekdays, time, zone, first, length]) =>
    seriesOf(weekdays, time, zone, dayOf2027(first), length % 4 ? dayOf2027(first + length) : null),
  );

test('extending on any nights, repeated or missed, gives the sessions of one extension', () => {
  fc.assert(
    fc.property(anySeries, fc.array(fc.nat(20), { maxLength: 8 }), (fresh, gaps) => {
      let now = instantAt(fresh.nextDate, '12:00', fresh.zone);
      let { series, sessions } = extendSeries(fresh, now);
      for (const gap of gaps) {
        now += gap * DAY;
        if (series.extendAt === null || series.extendAt > now) continue;
        const step = extendSeries(series, now);
        [series, sessions] = [step.series, [...sessions, ...step.sessions]];
        expect(series.extendAt ?? Infinity).toBeGreaterThan(now);
      }
      expect(sessions).toEqual(extendSeries(fresh, now).sessions);
      expect(
        sessions.filter(
          ({ start }) =>
            timeOf(start, fresh.zone) !== fresh.time || !fresh.weekdays.includes(weekdayOf(dateOf(start, fresh.zone))),
        ),
      ).toEqual([]);
    }),
    { seed: 2027, numRuns: 60 },
  );
});

test('moving all future keeps the new wall-clock time across a clock change', () => {
  const [first, second] = sessionsOf(seriesOf([1], '18:00', MADRID, '2027-03-22', '2027-03-30'));
  const edit = { fields: {}, start: instantAt('2027-03-23', '19:00', MADRID), added: [], removed: [] };
  expect(utc([first, second].map((session) => editFuture(session, first, edit, MADRID)))).toEqual([
    '03-23T18:00',
    '03-30T17:00',
  ]);
});

test('a regular who drops out and returns is no guest, and a guest stays one', () => {
  const session = newSession({ ...CONTENT, start: 0 });
  expect(withSeat(withoutSeat(session, 'ana'), 'ana')).toEqual(session);
  const withGuest = withSeat(session, 'guest');
  expect(withSeat(withoutSeat(withGuest, 'guest'), 'guest')).toMatchObject({ guestIds: ['guest'], droppedIds: [] });
});

test('classes clash by coach or by court, unless they only touch or one is canceled', () => {
  const court = { clubId: 'club', courtId: 'one' };
  const session = newSession({ ...CONTENT, start: 0, place: court });
  const other = (given) => newSession({ ...CONTENT, id: 'other', start: HOUR / 2, ...given });
  expect(
    [{}, { coachId: 'x', place: court }, { coachId: 'x' }, { start: HOUR }, { status: 'canceled' }].map((given) =>
      clash(session, other(given)),
    ),
  ).toEqual([true, true, false, false, false]);
});

test('a class is done from its end, which follows its duration', () => {
  const session = editOne(newSession({ ...CONTENT, start: 0 }), {
    fields: { durationMin: 120 },
    added: [],
    removed: [],
  });
  expect([2 * HOUR - 1, 2 * HOUR].map((now) => statusOf(session, now))).toEqual(['scheduled', 'done']);
});
