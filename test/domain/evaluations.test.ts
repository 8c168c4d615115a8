import fc from 'fast-check';
import { dueTest } from '../../domain/due';
import {
  changeSinceFirst,
  labelledPoints,
  newEvaluation,
  skillsToRate,
  starsBefore,
  trendsOf,
  viewOf,
} from '../../domain/evaluations';
import { newPlayer } from '../../domain/players';
import { dateOf, daysBetween, instantAt } from '../../domain/time';

const MADRID = 'Europe/Madrid';
const player = (given) => newPlayer({ id: 'ana', coachId: 'carla', name: 'Ana', joinedAt: 0, ...given });

describe('due for evaluation', () => {
  const lastEvaluatedAt = instantAt('2027-03-15', '09:00', MADRID);

  test('counts calendar days, so a clock change does not delay it', () => {
    expect(dueTest('2027-03-28', MADRID, 14)(player({ lastEvaluatedAt }))).toBe(false);
    expect(dueTest('2027-03-29', MADRID, 14)(player({ lastEvaluatedAt }))).toBe(true);
  });

  test("a player's own frequency overrides the coach's, either way", () => {
    expect(dueTest('2027-03-29', MADRID, 14)(player({ lastEvaluatedAt, evalFrequencyDays: 30 }))).toBe(false);
    expect(dueTest('2027-03-29', MADRID, 30)(player({ lastEvaluatedAt, evalFrequencyDays: 7 }))).toBe(true);
  });

  test('someone never evaluated is due, unless archived', () => {
    expect([player(), player({ archived: true })].map(dueTest('2027-03-29', MADRID, 14))).toEqual([true, false]);
  });

  test('agrees with counting the days, in any zone', () => {
    const instant = fc.integer({ min: Date.UTC(2027, 2, 1), max: Date.UTC(2027, 3, 15) });
    const zone = fc.constantFrom(MADRID, 'America/New_York', 'America/Santiago', 'Pacific/Auckland');
    fc.assert(
      fc.property(instant, instant, zone, fc.integer({ min: 1, max: 30 }), (last, now, where, days) => {
        const isDue = dueTest(dateOf(now, where), where, days)(player({ lastEvaluatedAt: last }));
        expect(isDue).toBe(daysBetween(dateOf(last, where), dateOf(now, where)) >= days);
      }),
      { seed: 5, numRuns: 1000 },
    );
  });
});

const skills = [
  { id: 'serve', name: 'Serve', active: true },
  { id: 'lob', name: 'Lob', active: false },
  { id: 'smash', name: 'Smash', active: true },
];
const on = (date, given) => newEvaluation({ id: `e${date}`, coachId: 'carla', playerId: 'ana', date, ...given });
const first = on(1, { stars: { serve: 2, lob: 4 }, notes: { serve: 'Old remark' } });
const second = on(2, { stars: { serve: 3 }, notes: { serve: 'Toss lower', smash: 'Late' }, summary: 'Tired' });
const history = [on(3, { stars: { serve: 5 } }), second, first];

test('a switched-off skill stays in the charts, and is offered only where it was rated', () => {
  expect(trendsOf(skills, history).map((trend) => [trend.name, changeSinceFirst(trend)])).toEqual([
    ['Serve', 3],
    ['Lob', 0],
  ]);
  expect(skillsToRate(skills, second).map(({ id }) => id)).toEqual(['serve', 'smash']);
  expect(skillsToRate(skills, first).map(({ id }) => id)).toEqual(['serve', 'lob', 'smash']);
});

test('the previous rating skips evaluations that left the skill unrated, and later ones', () => {
  expect(starsBefore(3, skills, history)).toEqual({ serve: 3, lob: 4 });
});

describe("the player's view", () => {
  const only = (part) =>
    viewOf(
      second,
      { skills: false, notes: false, chart: false, [part]: true },
      { coachName: 'Carla', skills, history },
    );
  const NOTHING = { date: 2, title: '', coachName: 'Carla', ratings: [], summary: '', trends: [] };

  test('of skills holds stars alone', () => {
    expect(only('skills')).toEqual({ ...NOTHING, ratings: [{ id: 'serve', name: 'Serve', stars: 3, note: '' }] });
  });

  test('of notes holds no stars', () => {
    expect(only('notes')).toEqual({
      ...NOTHING,
      summary: 'Tired',
      ratings: [
        { id: 'serve', name: 'Serve', stars: null, note: 'Toss lower' },
        { id: 'smash', name: 'Smash', stars: null, note: 'Late' },
      ],
    });
  });

  test('of the chart ends at that evaluation', () => {
    const points = [
      { date: 1, stars: 2 },
      { date: 2, stars: 3 },
    ];
    expect(only('chart')).toEqual({ ...NOTHING, trends: [{ id: 'serve', name: 'Serve', points }] });
  });
});

test('a chart of any length dates its first and last points, and no more than fit', () => {
  for (let count = 1; count <= 120; count++) {
    for (const most of [3, 4, 9]) {
      const labelled = labelledPoints(count, most);
      expect([labelled[0], labelled.at(-1)]).toEqual([0, count - 1]);
      expect(labelled.length).toBeLessThanOrEqual(most);
    }
  }
});
