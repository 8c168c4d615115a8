import fc from 'fast-check';
import { classNewsOf } from '../../domain/classNews';
import { newSession } from '../../domain/sessions';
import { DAY, MINUTE } from '../../types/basics';

const NOW = 100 * DAY;
const session = (given) => newSession({ id: 'class', coachId: 'coach', title: 'Lobs', start: NOW + DAY, ...given });

const summary = (changes) =>
  classNewsOf(changes, NOW).map(({ playerIds, news }) => `${playerIds}: ${news.map(({ kind }) => kind)}`);

test('one edit tells those who stay, leave and join each their own news', () => {
  const before = session({ playerIds: ['ana', 'joao', 'ines'] });
  const after = session({ playerIds: ['ana', 'joao', 'hugo'], durationMin: 90 });
  expect(summary([{ before, after }])).toEqual(['ana,joao: moved', 'ines: removed', 'hugo: added']);
});

test('a class that has begun is still news when canceled, and one that has ended is not', () => {
  const cancel = (start) => {
    const before = session({ playerIds: ['ana'], start });
    return summary([{ before, after: { ...before, status: 'canceled' } }]);
  };
  expect(cancel(NOW - 59 * MINUTE)).toEqual(['ana: canceled']);
  expect(cancel(NOW - 60 * MINUTE)).toEqual([]);
});

test('however many sessions an action touches, a player hears once, and exactly if their own plans changed', () => {
  const PLAYERS = ['ana', 'joao', 'ines'];
  const state = fc.record({
    playerIds: fc.subarray(PLAYERS),
    status: fc.constantFrom('scheduled', 'canceled'),
    start: fc.constantFrom(NOW + DAY, NOW + 2 * DAY),
  });
  const property = fc.property(fc.array(fc.tuple(fc.option(state), state), { maxLength: 5 }), (pairs) => {
    const changes = pairs.map(([before, after], id) => ({
      before: before && session({ ...before, id }),
      after: session({ ...after, id }),
    }));
    const planOf = (one, player) => (one?.status === 'scheduled' && one.playerIds.includes(player) ? one.start : null);
    const affected = PLAYERS.filter((player) =>
      changes.some(({ before, after }) => planOf(before, player) !== planOf(after, player)),
    );
    const told = classNewsOf(changes, NOW).flatMap(({ playerIds }) => playerIds);
    expect(told.sort()).toEqual(affected.sort());
  });
  fc.assert(property, { seed: 10 });
});
