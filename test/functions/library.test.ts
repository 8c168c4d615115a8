import { sampleExercise } from '../support/boards';
import { callHere } from '../support/inProcess';
import { addCoach, addLevel, db, freshId, put } from '../support/world';

test('exercises follow a deleted level to its replacement, or just lose it', async () => {
  const [coach, other] = await Promise.all([addCoach(), addCoach()]);
  const [low, middle, high] = (await Promise.all([0, 1, 2].map((rank) => addLevel(coach, { rank })))).map(
    ({ id }) => id,
  );
  const add = (owner, levelIds) => put('exercises', sampleExercise({ id: freshId(), coachId: owner.id, levelIds }));
  const exercises = await Promise.all([add(coach, [low]), add(coach, [low, middle, high]), add(other, [low])]);
  const levelIds = () => Promise.all(exercises.map(async ({ id }) => (await db.get('exercises', id)).levelIds));

  await callHere(coach, 'deleteLevel', { levelId: low, replacementId: middle });
  expect(await levelIds()).toEqual([[middle], [middle, high], [low]]);

  await callHere(coach, 'deleteLevel', { levelId: middle, replacementId: null });
  expect(await levelIds()).toEqual([[], [high], [low]]);
});
