import fc from 'fast-check';
import { byId } from '../../domain/lists';
import { extendSeries, shiftedRepeat } from '../../domain/recurrence';
import { repeatDraftOf, seriesOfOne, withRepeat } from '../../domain/repeats';
import { newSession } from '../../domain/sessions';
import { addDays, instantAt } from '../../domain/time';
import { DAY } from '../../types/basics';

const MADRID = 'Europe/Madrid';
const FIRST = '2027-02-01';
const NOW = instantAt('2027-01-20', '12:00', MADRID);
const single = newSession({ id: 's', coachId: 'c', title: 'Lobs', start: instantAt(FIRST, '18:00', MADRID) });

const started = (repeat, shiftDays, now) =>
  extendSeries({ ...seriesOfOne(single, MADRID), ...repeat, shiftDays, nextDate: FIRST }, now);

const anyRepeat = fc.record({
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1, maxLength: 3 }),
  endsBefore: fc.option(fc.integer({ min: 1, max: 260 }).map((days) => addDays(FIRST, days))),
});

test('after any changes of days and end, and the nights that follow, a series is as if it had been created so', () => {
  fc.assert(
    fc.property(
      fc.array(anyRepeat, { minLength: 1, maxLength: 4 }),
      fc.integer({ min: -9, max: 9 }),
      fc.nat(60),
      (repeats, shiftDays, nights) => {
        const start = started({ weekdays: [1], endsBefore: null }, shiftDays, NOW);
        const stored = byId(start.sessions);
        const inOrder = () => [...stored.values()].sort((a, b) => a.start - b.start);
        let { series } = start;
        for (const repeat of repeats) {
          const step = withRepeat(series, inOrder(), shiftedRepeat(repeat, shiftDays), NOW);
          for (const { after } of [...step.gained, ...step.lost]) stored.set(after.id, after);
          series = step.series;
        }
        const later = NOW + nights * DAY;
        const nightly = series.extendAt === null ? [] : extendSeries(series, later).sessions;
        expect(nightly.filter(({ id }) => stored.has(id))).toEqual([]);
        expect([...inOrder().filter(({ status }) => status === 'scheduled'), ...nightly]).toEqual(
          started(repeats.at(-1), shiftDays, later).sessions,
        );
      },
    ),
    { seed: 2027, numRuns: 40 },
  );
});

test('a series that was moved shows the days on which it now is', () => {
  const { series, sessions } = started({ weekdays: [1, 7], endsBefore: '2027-03-01' }, 1, NOW);
  expect(repeatDraftOf(sessions[0], series, NOW)).toMatchObject({
    date: '2027-02-02',
    weekdays: [2, 1],
    endsBefore: '2027-03-02',
  });
});
