import { levelsOf } from '../../domain/queries/roster';
import { button, expect, press, test, text } from '../support/browser';
import { addCoach, addLevel, addPlayer, addSession, db } from '../support/world';

test('a coach adds, renames, reorders and deletes levels', async ({ open }) => {
  const coach = await addCoach();
  const beginner = await addLevel(coach, { name: 'Beginner', rank: 0 });
  const advanced = await addLevel(coach, { name: 'Advanced', rank: 1 });
  const player = await addPlayer(coach, { levelId: beginner.id });
  const session = await addSession(coach, { levelId: beginner.id });
  const ladder = async () => (await db.find(levelsOf(coach.id))).map(({ name }) => name);
  const page = await open(coach, '/more');

  await text(page, 'Levels').click();
  await press(page, 'Add level');
  await press(page, 'Save');
  await expect(text(page, 'This is required.')).toBeVisible();
  await page.getByLabel('Name').fill('  Pro ');
  await page.keyboard.press('Escape');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();

  await text(page, /^Pro$/).click();
  await page.getByLabel('Name').fill('Elite');
  await press(page, 'Save');
  await press(page, 'Reorder Elite');
  await press(page, 'Move up');
  await expect.poll(ladder).toEqual(['Beginner', 'Elite', 'Advanced']);

  await button(page, 'Reorder Beginner').hover();
  const handle = await button(page, 'Reorder Beginner').boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(600);
  for (let y = 30; y <= 180; y += 10) await page.mouse.move(handle.x + 20, handle.y + y, { steps: 2 });
  await page.mouse.up();
  await expect.poll(ladder).toEqual(['Elite', 'Advanced', 'Beginner']);

  await press(page, 'Delete Beginner');
  await press(page, 'Delete');
  await expect(text(page, 'Its players need another level first.')).toBeVisible();
  await page.getByRole('radio', { name: 'Advanced' }).click();
  await press(page, 'Delete');
  await expect(text(page, 'Beginner')).toHaveCount(0);
  expect(await db.get('players', player.id)).toMatchObject({ levelId: advanced.id });
  expect(await db.get('sessions', session.id)).toMatchObject({ levelId: advanced.id });
});
