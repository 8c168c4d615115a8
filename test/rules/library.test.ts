import { starterExercises } from '../../domain/drills';
import { exercisesOf } from '../../domain/queries/library';
import { translator } from '../../i18n/translate';
import { BOARD_LIMITS, LIBRARY_LIMITS } from '../../types/library';
import { sampleExercise } from '../support/boards';
import { get, given, list, may, remove, set, update, whoMay, withCast } from '../support/rules';

withCast();

const exercise = sampleExercise({ coachId: 'coach', levelIds: ['level'] });
const PATH = 'exercises/drill';

test('only its coach creates, reads, changes and deletes an exercise', async () => {
  expect(await whoMay(set(PATH, exercise))).toEqual(['coach']);
  expect(await whoMay(get(PATH))).toEqual(['coach']);
  expect(await whoMay(list(exercisesOf('coach')))).toEqual(['coach']);
  expect(await whoMay(list({ collection: 'exercises' }))).toEqual([]);
  expect(await whoMay(update(PATH, { name: 'Lobs' }))).toEqual(['coach']);
  expect(await whoMay(remove(PATH))).toEqual(['coach']);
});

test('only coaches have exercises, and can learn that one is gone', async () => {
  const own = (db, name) => set(`exercises/${name}`, { ...exercise, coachId: name })(db);
  expect(await whoMay(own)).toEqual(['coach', 'otherCoach']);
  expect(await whoMay(get('exercises/deleted'))).toEqual(['coach', 'otherCoach']);
});

test('an exercise cannot be taken or given away', async () => {
  await given({ [PATH]: exercise });
  expect(await whoMay(update(PATH, { coachId: 'otherCoach' }))).toEqual([]);
});

test('fields are checked, on creating and on changing', async () => {
  await given({ [PATH]: exercise });
  const wrong = [
    { name: ' ' },
    { name: 'x'.repeat(81) },
    { description: 'x'.repeat(2001) },
    { difficulty: 0 },
    { difficulty: 6 },
    { difficulty: 2.5 },
    { levelIds: 'level' },
    { levelIds: Array(LIBRARY_LIMITS.levels + 1).fill('level') },
    { levelIds: ['x'.repeat(6001)] },
    { board: { steps: [] } },
    { board: 'x'.repeat(BOARD_LIMITS.characters + 1) },
    { shared: true },
  ];
  for (const fields of wrong) {
    expect(await may('coach', update(PATH, fields))).toBe(false);
    expect(await may('coach', set('exercises/new', { ...exercise, ...fields }))).toBe(false);
  }
  expect(await may('coach', update(PATH, { board: 'x'.repeat(BOARD_LIMITS.characters), levelIds: [] }))).toBe(true);
});

test('the twelve starter drills go in as one batch', async () => {
  const starters = starterExercises({ coachId: 'coach', ladder: [], idFor: (key) => key, say: translator('pt') });
  const addAll = (db) =>
    starters.reduce((batch, { id, ...fields }) => batch.set(db.doc(`exercises/${id}`), fields), db.batch()).commit();
  expect(await may('coach', addAll)).toBe(true);
});
