import { starterExercises } from '../../domain/drills';
import { exercisesOf } from '../../domain/queries/library';
import { translator } from '../../i18n/translate';
import { button, DESKTOP, expect, press, test, text } from '../support/browser';
import { inspect } from '../support/inspect';
import { ports } from '../support/ports';
import { addCoach, addLevel, addSession, db, freshId, patch, put } from '../support/world';

const tick = (page, name) => page.getByRole('checkbox', { name }).click();

test('a coach starts a library, and finds, duplicates, edits and deletes an exercise beside the list', async ({
  open,
}) => {
  const coach = await addCoach();
  await addLevel(coach, { name: 'Beginner', rank: 0 });
  await addLevel(coach, { name: 'Advanced', rank: 1 });
  const page = await open(coach, '/library', DESKTOP);
  const rows = page.getByRole('button', { name: /Difficulty \d/ });

  await press(page, 'Add 12 starter exercises');
  await expect(text(page, '12 exercises')).toBeVisible();
  await tick(page, '5');
  await expect(rows).toHaveCount(2);
  await tick(page, 'Beginner');
  await press(page, 'Show all exercises');
  await page.getByRole('searchbox').fill('vibora');
  await rows.click();
  await press(page, 'Duplicate');
  await expect(page.getByRole('heading', { name: 'Víbora to the side glass (copy)' })).toBeVisible();

  await press(page, 'Edit exercise');
  await page.getByLabel('Name').fill(' ');
  await press(page, 'Save');
  await expect(text(page, 'This is required.')).toBeVisible();
  await page.getByLabel('Name').fill(' Víbora for left-handers ');
  await page.getByRole('radio', { name: '3', exact: true }).click();
  await tick(page, 'Beginner');
  const copy = (await db.find(exercisesOf(coach.id))).find(({ name }) => name.endsWith('(copy)'));
  await patch('exercises', copy.id, { difficulty: 1 });
  await expect(text(page, 'This was changed on another device.')).toBeVisible();
  await press(page, 'Save');
  await expect(rows.filter({ hasText: /^Víbora for left-handers.*Difficulty 3 · 3 steps\s+Advanced/ })).toBeVisible();

  await press(page, 'Delete');
  await expect(rows).toHaveCount(1);
  await press(page, 'Undo');
  await expect(rows).toHaveCount(2);
  await expect.poll(() => db.get('exercises', copy.id)).toMatchObject({ difficulty: 3, board: copy.board });
});

test('a class picks and orders exercises, skips a deleted one, and plays them with no server', async ({ open }) => {
  const coach = await addCoach();
  const levels = await Promise.all(
    ['Beginner', 'Intermediate', 'Advanced', 'Competition'].map((name, rank) => addLevel(coach, { name, rank })),
  );
  const ladder = levels.map(({ id }) => id);
  const starters = starterExercises({ coachId: coach.id, ladder, idFor: freshId, say: translator('en') });
  await Promise.all(starters.map((exercise) => put('exercises', exercise)));
  const session = await addSession(coach, { levelId: ladder[0], exerciseIds: ['deleted-long-ago'] });
  const page = await open(coach, `/classes/${session.id}`);

  await press(page, 'Edit class');
  await press(page, 'Add exercises');
  await expect(page.getByRole('dialog').getByRole('checkbox').first()).toContainText('Basket volleys');
  await tick(page, /^Bandeja after a lob/);
  await tick(page, /^Basket volleys/);
  await inspect(page, 'pick-exercises');
  await press(page, 'Done');
  await press(page, 'Move Basket volleys up');
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: /^Play / })).toHaveText([/Basket volleys/, /Bandeja after a lob/]);
  expect((await db.get('sessions', session.id)).exerciseIds).toHaveLength(2);

  await page.route(new RegExp(`:(${ports.auth}|${ports.firestore}|${ports.functions})/`), (route) => route.abort());
  await page.reload();
  await press(page, 'Play Bandeja after a lob');
  await expect(button(page, 'Pause')).toBeVisible();
  for (const name of ['Step 1', 'Step 2']) await page.getByRole('radio', { name }).click();
  await expect(button(page, 'Play')).toBeVisible();
  await expect(text(page, 'A slices the bandeja to the corner')).toBeVisible();
  await inspect(page, 'full-screen');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Next step')).toBeHidden();
});
