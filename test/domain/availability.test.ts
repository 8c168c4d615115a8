import fc from 'fast-check';
import { blockFault, blockSpan, fitOf } from '../../domain/availability';
import { requestStatusOf } from '../../domain/classRequests';
import { bestSlots, freeTime, slotsIn, spanFrom } from '../../domain/freeTime';
import { newSession } from '../../domain/sessions';
import { dateOf, daySpan, instantAt, overlaps, timeOf } from '../../domain/time';
import { cellAt, cellsOf, painted, rangesOfCells } from '../../domain/weekGrid';
import { hoursCover, rangesOf, rangeText, spansOf } from '../../domain/weeklyHours';
import { rangeFault, withDayCopied } from '../../domain/workingHours';
import { MINUTE } from '../../types/basics';

const zone = 'Europe/Madrid';
const at = (text) => instantAt(`2027-${text.slice(0, 5)}`, text.slice(6), zone);
const shown = (instant) => `${dateOf(instant, zone).slice(5)} ${timeOf(instant, zone)}`;
const weekly = (...ranges) => ({ id: 'someone', zone, ranges });
const session = (start, more) => newSession({ id: 'class', coachId: 'carla', title: 'Lobs', start, ...more });
const WEEK = daySpan('2027-02-01', 7, zone);

test('weekly hours keep their wall-clock times when the clocks change', () => {
  const starts = spansOf(weekly('1 09:00-13:00'), daySpan('2027-03-22', 8, zone)).map(({ start }) =>
    new Date(start).toJSON(),
  );
  expect(starts).toEqual(['2027-03-22T08:00:00.000Z', '2027-03-29T07:00:00.000Z']);
});

test('ranges that touch are one stretch, across midnight too', () => {
  const hours = weekly('5 20:00-22:00', '5 22:00-24:00', '6 00:00-01:00');
  expect(hoursCover(hours, spanFrom(at('02-05 21:30'), 210))).toBe(true);
  expect(hoursCover(hours, spanFrom(at('02-05 21:30'), 211))).toBe(false);
});

test.each([
  ['02-01 18:00', 'free'],
  ['02-01 19:30', 'unknown'],
  ['02-02 18:00', 'unknown'],
  ['02-08 18:00', 'free'],
  ['02-08 18:30', 'unavailable'],
])('a player who is free on Mondays 18–20, but not after 19:00 on the 8th, at %s is %s', (start, fit) => {
  const times = { weekly: weekly('1 18:00-20:00'), blocks: [spanFrom(at('02-08 19:00'), 120)] };
  expect(fitOf(times, spanFrom(at(start), 60))).toBe(fit);
});

test('an all-day block includes its last day, and must end after it starts and after now', () => {
  const span = (firstDay, lastDay) => blockSpan({ firstDay, lastDay, allDay: true }, zone);
  expect(span('2027-03-27', '2027-03-28')).toEqual({ start: at('03-27 00:00'), end: at('03-29 00:00') });
  expect(blockFault(span('2027-03-27', '2027-03-27'), at('03-27 23:00'))).toBeNull();
  expect(blockFault(span('2027-03-27', '2027-03-26'), 0)).toBe('backwards');
  expect(blockFault(span('2027-03-27', '2027-03-27'), at('03-28 00:00'))).toBe('over');
  expect(blockFault(span('2027-03-27', '2029-03-27'), 0)).toBe('tooLong');
});

describe('slots', () => {
  const slots = (more) =>
    slotsIn(freeTime({ hours: weekly('1 09:00-13:00'), sessions: [], closures: [], ...more }, WEEK), 60).map((start) =>
      timeOf(start, zone),
    );

  test('fit whole between classes, and a canceled class frees its own', () => {
    const sessions = [
      session(at('02-01 10:00'), { durationMin: 75 }),
      session(at('02-01 12:00'), { status: 'canceled' }),
    ];
    expect(slots({ sessions })).toEqual(['09:00', '11:15', '11:30', '12:00']);
  });

  test('are gone on a closed date, unless only one club is closed', () => {
    const monday = daySpan('2027-02-01', 1, zone);
    expect(slots({ closures: [{ ...monday, clubId: null }] })).toEqual([]);
    expect(slots({ closures: [{ ...monday, clubId: 'norte' }] })).toHaveLength(7);
  });

  test('are exactly the half hours that lie in working hours and touch no class', () => {
    const window = daySpan('2027-03-27', 3, zone);
    const hours = weekly('6 09:00-13:00', '6 16:00-24:00', '7 00:00-05:00', '1 08:30-21:00');
    const halfHours = Array.from({ length: 142 }, (_, index) => window.start + index * 30 * MINUTE);
    const length = fc.constantFrom(30, 60, 90, 120);
    fc.assert(
      fc.property(
        fc.array(fc.tuple(fc.constantFrom(...halfHours), length), { maxLength: 25 }),
        length,
        (booked, minutes) => {
          const sessions = booked.map(([start, durationMin]) => session(start, { durationMin }));
          const fits = (span) => hoursCover(hours, span) && !sessions.some((other) => overlaps(other, span));
          expect(slotsIn(freeTime({ hours, sessions, closures: [] }, window), minutes)).toEqual(
            halfHours.filter((start) => fits(spanFrom(start, minutes))),
          );
        },
      ),
      { seed: 6, numRuns: 40 },
    );
  });

  test('that suit the most players come first, and those that someone cannot make come last', () => {
    const free = spansOf(weekly('1 18:00-19:00', '2 17:00-20:00', '3 18:00-19:00'), daySpan('2027-02-01', 6, zone));
    const player = (id, times) => ({ id, fit: (span) => fitOf({ blocks: [], ...times }, span) });
    const players = [
      player('ana', { weekly: weekly('1 18:00-20:00', '2 18:00-20:00', '3 18:00-20:00') }),
      player('joao', { weekly: weekly('3 18:00-19:00'), blocks: [daySpan('2027-02-01', 1, zone)] }),
    ];
    expect(bestSlots(free, 60, players, zone).map(({ start }) => shown(start))).toEqual([
      '02-03 18:00',
      '02-02 18:00',
      '02-02 19:00',
      '02-01 18:00',
    ]);
  });
});

test('a working week refuses backward and overlapping ranges, and a copy replaces the target day', () => {
  const week = rangesOf(weekly('1 09:00-13:00', '1 12:00-14:00', '1 14:00-15:00', '2 12:00-11:00'));
  expect(week.map((range) => rangeFault(range, week))).toEqual(['overlapping', 'overlapping', null, 'backwards']);
  expect(withDayCopied(week, 2, [1, 3]).map(rangeText).sort()).toEqual([
    '1 12:00-11:00',
    '2 12:00-11:00',
    '3 12:00-11:00',
  ]);
});

test('any painted week survives being stored', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: 0, max: 167 }), { maxLength: 168, size: 'max' }), (cells) => {
      const stored = { ranges: rangesOfCells(cells).map(rangeText) };
      expect(cellsOf(rangesOf(stored))).toEqual([...cells].sort((a, b) => a - b));
    }),
    { seed: 7 },
  );
});

test('a stroke fills a rectangle, stops at the edge, and clears if it began on a filled cell', () => {
  const grid = [9, 10].map((hour) => [1, 2, 3].map((weekday) => cellAt(weekday, hour)));
  const filled = painted([], grid, { row: 1, column: 1 }, { row: -3, column: 9 });
  expect(rangesOfCells(filled).map(rangeText)).toEqual(['2 09:00-11:00', '3 09:00-11:00']);
  const cleared = painted(filled, grid, { row: 0, column: 1 }, { row: 1, column: 0 });
  expect(rangesOfCells(cleared).map(rangeText)).toEqual(['3 09:00-11:00']);
});

test('an unanswered request shows as withdrawn from its start on', () => {
  const statusAt = (now) =>
    ['pending', 'countered', 'accepted'].map((status) => requestStatusOf({ status, start: 10 }, now));
  expect(statusAt(9)).toEqual(['pending', 'countered', 'accepted']);
  expect(statusAt(10)).toEqual(['withdrawn', 'withdrawn', 'accepted']);
});
