import { newEvaluation } from '../../domain/evaluations';
import {
  evaluationsBefore,
  evaluationsSharedWith,
  sessionEvaluations,
  sharedCopyOf,
  skillsOf,
} from '../../domain/queries/evaluations';
import { get, given, list, may, remove, set, update, whoMay, whoMayWrite, withCast } from '../support/rules';

withCast();

test("a skill is its coach's alone, and is never deleted", async () => {
  const skill = { coachId: 'coach', name: 'Serve', active: true, sortOrder: 0 };
  expect(await whoMay(set('skills/serve', skill))).toEqual(['coach']);
  expect(await whoMay(update('skills/serve', { active: false }))).toEqual(['coach']);
  expect(await whoMay(list(skillsOf('coach')))).toEqual(['coach']);
  expect(await whoMay(remove('skills/serve'))).toEqual([]);
  for (const wrong of [{ coachId: 'otherCoach' }, { name: ' ' }, { active: 'yes' }, { extra: 1 }])
    expect(await may('coach', update('skills/serve', wrong))).toBe(false);
});

describe('an evaluation', () => {
  const PATH = 'evaluations/one';
  const evaluation = newEvaluation({
    id: 'one',
    coachId: 'coach',
    playerId: 'entry',
    date: 5,
    stars: { serve: 3 },
    notes: { serve: 'Toss lower' },
  });

  test('is written and read by its coach, never by its player, and deleted only by the server', async () => {
    expect(await whoMay((db, name) => set(PATH, { ...evaluation, coachId: name })(db))).toEqual(['coach']);
    expect(await whoMay(update(PATH, { stars: { serve: 5 }, notes: {} }))).toEqual(['coach']);
    for (const read of [
      get(PATH),
      list(evaluationsBefore('coach', 'entry', 9, 5)),
      list(sessionEvaluations('coach', 'class')),
    ])
      expect(await whoMay(read)).toEqual(['coach']);
    expect(await whoMay(remove(PATH))).toEqual([]);
  });

  test.each([
    ['six stars', { stars: { serve: 6 } }],
    ['half a star', { stars: { serve: 2.5 } }],
    ['a note that is not text', { notes: { serve: { deep: true } } }],
    ['oversized notes', { notes: { serve: 'a'.repeat(20_001) } }],
    ['an oversized overall note', { summary: 'a'.repeat(2001) }],
    ['a share of its own making', { share: { at: 1 } }],
    ['a class but not its id', { sessionId: 'class' }],
    ['a player who is not on the roster', { playerId: 'nobody' }],
    ['an extra field', { extra: 1 }],
  ])('is refused with %s', async (_, wrong) => {
    expect(await may('coach', set(PATH, { ...evaluation, ...wrong }))).toBe(false);
    await given({ [PATH]: evaluation });
    expect(await may('coach', update(PATH, wrong))).toBe(false);
  });
});

test('a shared copy is read by the coach and that player, and written by nobody', async () => {
  const copy = { evaluationId: 'one', coachId: 'coach', playerId: 'entry', sharedAt: 1 };
  await given({ 'sharedEvaluations/one': copy });
  expect(await whoMay(get('sharedEvaluations/one'))).toEqual(['coach', 'player']);
  expect(await whoMay(list(evaluationsSharedWith('entry', 5)))).toEqual(['player']);
  expect(await whoMay(list(sharedCopyOf(['entry'], 'one')))).toEqual(['player']);
  expect(await whoMay(list(evaluationsSharedWith('classmate', 5)))).toEqual([]);
  expect(await whoMayWrite('sharedEvaluations/one', copy)).toEqual([]);
});

test('a coach keeps their own frequency, of a day to a year', async () => {
  const PATH = 'evaluationSettings/coach';
  expect(await whoMay(get(PATH))).toEqual(['coach']);
  expect(await whoMayWrite(PATH, { frequencyDays: 14 })).toEqual(['coach']);
  expect(await may('player', set('evaluationSettings/player', { frequencyDays: 14 }))).toBe(false);
  for (const frequencyDays of [0, 366, '14']) expect(await may('coach', set(PATH, { frequencyDays }))).toBe(false);
});
