import fc from 'fast-check';
import { closableSpan } from '../../domain/closures';
import { bookingsSeenBy, minutesIn, outdatesPlaces, placeAt, staffOf, tallyHours, totalOf } from '../../domain/clubs';
import { newSession } from '../../domain/sessions';
import { addDays, dateOf, timeOf } from '../../domain/time';
import { HOUR } from '../../types/basics';
import { createFormat } from '../../utils/format';
import { rangeLabel } from '../../utils/rangeLabel';

const MADRID = 'Europe/Madrid';
const SEEDED = { seed: 8, numRuns: 200 };
const [carla, marcos, former] = ['Carla', 'Marcos', 'Vera'].map((name) => ({ id: name.toLowerCase(), name }));
const club = {
  id: 'norte',
  name: 'Club Norte',
  courts: [
    { id: 'one', name: 'Court 1', retired: false },
    { id: 'old', name: 'Old court', retired: true },
  ],
  ...staffOf([carla, marcos]),
};

const anySessions = fc.array(
  fc
    .record({
      coachId: fc.constantFrom('carla', 'marcos', 'vera'),
      start: fc.integer({ min: 0, max: 30 }).map((hour) => hour * HOUR),
      durationMin: fc.integer({ min: 15, max: 480 }),
      status: fc.constantFrom('scheduled', 'canceled'),
      place: fc.constantFrom(...club.courts, undefined).map((court) => placeAt(club, court)),
    })
    .map((given) => {
      const secret = `secret of ${given.coachId}`;
      return newSession({ ...given, id: secret, title: secret, levelId: secret, playerIds: [secret] });
    }),
);

test('hours by coach and by court both add up to every scheduled class', () => {
  fc.assert(
    fc.property(anySessions, (sessions) => {
      const scheduled = sessions.filter(({ status }) => status === 'scheduled');
      for (const shares of Object.values(tallyHours(club, sessions, [former])))
        expect(totalOf(shares, '')).toMatchObject({ classes: scheduled.length, minutes: minutesIn(scheduled) });
    }),
    SEEDED,
  );
});

test('an idle coach or court is listed, unless they have left or it is retired', () => {
  const { coaches, courts } = tallyHours(club, [], [former]);
  expect([...coaches, ...courts].map(({ name }) => name)).toEqual(['Carla', 'Marcos', 'Court 1']);
});

test('bookings hold nothing of a colleague’s classes but the time, the court and their name', () => {
  fc.assert(
    fc.property(anySessions, (sessions) => {
      const seen = bookingsSeenBy('carla', club, sessions, { start: 0, end: 24 * HOUR });
      expect(JSON.stringify(seen)).not.toMatch(/secret of (marcos|vera)/);
    }),
    SEEDED,
  );
});

test('only new names and departures outdate the places on classes', () => {
  const [one, old] = club.courts;
  const outdated = (changes) => outdatesPlaces(club, { ...club, ...changes });
  expect(
    [{ name: 'Sur' }, { courts: [{ ...one, name: 'Central' }, old] }, staffOf([carla])].map(outdated),
  ).not.toContain(false);
  expect(
    [{ playerCount: 9 }, { courts: [one, old, { id: 'new', name: 'Court 3' }] }, staffOf([carla, marcos, former])].map(
      outdated,
    ),
  ).not.toContain(true);
});

describe('a range to close', () => {
  const day = { firstDay: '2027-02-10', lastDay: '2027-02-10', wholeDays: false, from: '16:00', until: '20:00' };
  const format = createFormat({ language: 'en', zone: MADRID });

  test.each([
    [{}, 'Wed 10 Feb, 16:00–20:00'],
    [{ until: '00:00' }, 'Wed 10 Feb, 16:00–00:00'],
    [{ wholeDays: true }, 'Wed 10 Feb'],
    [{ wholeDays: true, lastDay: '2027-02-14' }, 'Wed 10 Feb – Sun 14 Feb'],
    [{ lastDay: '2027-02-11', until: '00:00' }, 'Wed 10 Feb, 16:00 – Thu 11 Feb'],
    [{ lastDay: '2027-02-11', until: '09:00' }, 'Wed 10 Feb, 16:00 – Thu 11 Feb, 09:00'],
  ])('%j reads %s', (changes, label) => {
    expect(rangeLabel(closableSpan({ ...day, ...changes }, MADRID), format)).toBe(label);
  });

  test.each([{ until: '16:00' }, { lastDay: '2027-02-09' }, { lastDay: '2027-06-01' }, { firstDay: '' }, { from: '' }])(
    '%j is no range',
    (changes) => expect(closableSpan({ ...day, ...changes }, MADRID)).toBeNull(),
  );

  test('whole days run from midnight to midnight, also when the clocks change', () => {
    fc.assert(
      fc.property(fc.nat(365), fc.nat(89), (offset, more) => {
        const firstDay = addDays('2027-01-01', offset);
        const lastDay = addDays(firstDay, more);
        const { start, end } = closableSpan({ ...day, firstDay, lastDay, wholeDays: true }, MADRID);
        expect([start, end - 1].map((time) => `${dateOf(time, MADRID)} ${timeOf(time, MADRID)}`)).toEqual([
          `${firstDay} 00:00`,
          `${lastDay} 23:59`,
        ]);
      }),
      SEEDED,
    );
  });
});
