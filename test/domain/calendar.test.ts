import fc from 'fast-check';
import {
  CALENDAR_VIEWS,
  inWholeWeeks,
  isInPeriod,
  classAtHand,
  nowOrNext,
  periodOf,
  placeOnDays,
  proposedStart,
  retiming,
  turnedDate,
} from '../../domain/calendar';
import { blockToReveal, DAY_MINUTES, draggedPlace, inLanes, openingMinute, tappedMinute } from '../../domain/hourGrid';
import { newSession } from '../../domain/sessions';
import { addDays, instantAt, weekdayOf } from '../../domain/time';

const MADRID = 'Europe/Madrid';
const SEEDED = { seed: 7 };
const at = (dateTime) => instantAt(...dateTime.split(' '), MADRID);
const classAt = (dateTime, given) =>
  newSession({ id: dateTime, coachId: 'c', title: 'A', start: at(dateTime), ...given });

const dates = fc.integer({ min: 0, max: 1500 }).map((days) => addDays('2026-01-01', days));
const weekdays = fc.integer({ min: 1, max: 7 });
const places = fc
  .record({ column: fc.nat(2), from: fc.nat(DAY_MINUTES - 1), length: fc.integer({ min: 15, max: 480 }) })
  .map(({ column, from, length }) => ({ column, from, to: from + length }));

describe('periods', () => {
  test('the week around a Sunday depends on the first weekday', () => {
    expect(periodOf('week', '2028-01-02', 1)).toEqual({ first: '2027-12-27', days: 7 });
    expect(periodOf('week', '2028-01-02', 7)).toEqual({ first: '2028-01-02', days: 7 });
  });

  test('every view holds its date, and the next page starts where it ends', () => {
    const property = fc.property(
      fc.constantFrom(...CALENDAR_VIEWS),
      dates,
      dates,
      weekdays,
      (view, date, today, day) => {
        const period = periodOf(view, date, day);
        const turned = turnedDate(view, date, 1, today);
        expect(isInPeriod(date, period)).toBe(true);
        expect(periodOf(view, turned, day).first).toBe(addDays(period.first, period.days));
        expect(periodOf(view, turnedDate(view, turned, -1, today), day)).toEqual(period);

        const weeks = inWholeWeeks(period, day);
        expect([weekdayOf(weeks.first), weeks.days % 7]).toEqual([day, 0]);
        expect(isInPeriod(addDays(period.first, period.days - 1), weeks)).toBe(true);
      },
    );
    fc.assert(property, SEEDED);
  });
});

describe('the hour grid', () => {
  test('blocks that overlap never share a lane, and one that is alone has its column', () => {
    const property = fc.property(fc.array(places, { maxLength: 20 }), (blocks) => {
      const laid = inLanes(blocks);
      expect(laid).toHaveLength(blocks.length);
      for (const a of laid) {
        const rivals = laid.filter((b) => a !== b && a.column === b.column && a.from < b.to && b.from < a.to);
        expect(a.lane).toBeLessThan(a.lanes);
        expect(rivals.every((b) => b.lane !== a.lane && b.lanes === a.lanes)).toBe(true);
        expect(a.lanes === 1).toBe(rivals.length === 0);
      }
    });
    fc.assert(property, SEEDED);
  });

  test('a drag stays on the grid, and either moves or stretches', () => {
    const drags = fc.record({ columns: fc.integer({ min: -9, max: 9 }), minutes: fc.integer({ min: -2e3, max: 2e3 }) });
    const property = fc.property(places, drags, (place, by) => {
      const moved = draggedPlace(place, 'whole', by, 3);
      expect(moved.to - moved.from).toBe(place.to - place.from);
      expect([0, 1, 2]).toContain(moved.column);
      expect(moved.from >= 0 && moved.from < DAY_MINUTES).toBe(true);

      const stretched = draggedPlace(place, 'end', by, 3);
      expect(stretched).toMatchObject({ column: place.column, from: place.from });
      expect(stretched.to - place.from >= 15 && stretched.to - place.from <= 480).toBe(true);
      expect(draggedPlace(place, 'whole', { columns: 0.3, minutes: 6 }, 3)).toEqual(place);
    });
    fc.assert(property, SEEDED);
  });

  test('a class dragged onto the day the clocks change keeps its time on the wall', () => {
    const session = classAt('2027-03-27 18:00');
    const place = placeOnDays(session, '2027-03-22', MADRID);
    expect(place).toEqual({ column: 5, from: 1080, to: 1140 });
    expect(retiming(session, { ...place, column: 6 }, '2027-03-22', MADRID)).toEqual({
      start: Date.parse('2027-03-28T16:00Z'),
    });
    expect(retiming(session, { ...place, to: 1170 }, '2027-03-22', MADRID)).toEqual({ durationMin: 90 });
  });

  test('a tap means the half hour that it falls in', () => {
    expect([-3, 629, 630, DAY_MINUTES].map(tappedMinute)).toEqual([0, 600, 630, 1410]);
  });

  test('it opens shortly before now or its first block, within the usual day', () => {
    expect([3, 13, 23].map((hour) => openingMinute([], 8 * 60, hour * 60) / 60)).toEqual([8, 11, 14.5]);
    expect([7, 12, 20].map((hour) => openingMinute([{ from: hour * 60 }], 8 * 60) / 60)).toEqual([6, 11, 14.5]);
  });

  test('it scrolls only for a selected block, or when none is in view', () => {
    const [morning, evening] = [540, 1140].map((from) => ({ column: 0, from, to: from + 60 }));
    const view = { from: 900, to: 1320 };
    expect(blockToReveal([evening, morning], view)).toBeUndefined();
    expect(blockToReveal([morning], view)).toBe(morning);
    expect(blockToReveal([evening, { ...morning, selected: true }], view)).toMatchObject(morning);
  });
});

test('the class that is on comes before the next, and canceled ones are passed over', () => {
  const day = [
    classAt('2027-02-01 10:00'),
    classAt('2027-02-01 11:00', { status: 'canceled' }),
    classAt('2027-02-01 12:00'),
  ];
  expect(nowOrNext(day, at('2027-02-01 10:59'))).toBe(day[0]);
  expect(nowOrNext(day, at('2027-02-01 11:00'))).toBe(day[2]);
  expect(nowOrNext(day, at('2027-02-01 13:00'))).toBeUndefined();
});

test.each([
  ['10:30', 0],
  ['11:19', 0],
  ['11:20', 1],
  ['13:29', 1],
  ['13:30', 3],
  ['15:10', 3],
])('at %s, attendance is offered for class %i of the day', (time, index) => {
  const day = [
    classAt('2027-02-01 10:00'),
    classAt('2027-02-01 11:30'),
    classAt('2027-02-01 14:00', { status: 'canceled' }),
    classAt('2027-02-01 18:00'),
  ];
  expect(classAtHand(day, at(`2027-02-01 ${time}`))).toBe(day[index]);
});

test('a new class is proposed for the next hour today, and otherwise for the coming evening', () => {
  const now = at('2027-02-01 09:41') + 17_250;
  expect(proposedStart('2027-02-01', now, MADRID)).toBe(at('2027-02-01 10:00'));
  expect(proposedStart('2027-02-01', at('2027-02-01 02:00'), MADRID)).toBe(at('2027-02-01 18:00'));
  expect(proposedStart('2027-02-01', at('2027-02-01 23:30'), MADRID)).toBe(at('2027-02-02 18:00'));
  expect(proposedStart('2027-02-09', now, MADRID)).toBe(at('2027-02-09 18:00'));
});
