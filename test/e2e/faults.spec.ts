import { coachSessions } from '../../domain/queries/classes';
import { levelsOf } from '../../domain/queries/roster';
import { button, DESKTOP, expect, press, test, text } from '../support/browser';
import { addCoach, addLevel, addPlayer, db, patch } from '../support/world';

const classesOf = (coach) => db.find(coachSessions(coach.id, { start: 0, end: 9e12 }));

test('a call that never arrives, and one whose answer is lost, keep the form and end as one class', async ({
  open,
}) => {
  const coach = await addCoach();
  const page = await open(coach, '/classes/new');
  await page.getByLabel('Title').fill('Lobs');

  await page.route('**/api/createClass', (route) => route.abort(), { times: 1 });
  await press(page, 'Save');
  await expect(text(page, 'The server is not answering')).toBeVisible();
  await expect(page.getByLabel('Title')).toHaveValue('Lobs');

  await page.route('**/api/createClass', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, 'Retry');
  await expect.poll(() => classesOf(coach)).toHaveLength(1);
  await press(page, 'Retry');
  await expect(page.getByLabel('Title')).toBeHidden();
  expect(await classesOf(coach)).toHaveLength(1);
});

test('a write that Firestore leaves unanswered offers Retry, and a double tap and a retry store it once', async ({
  open,
}) => {
  const coach = await addCoach();
  const page = await open(coach, '/levels');
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/Write/**', (route) => released.then(() => route.continue()));

  await press(page, 'Add level');
  await page.getByLabel('Name').fill('Elite');
  await button(page, 'Save').dblclick();
  await expect(text(page, 'The server is not answering')).toBeVisible();
  release();
  await press(page, 'Retry');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await db.find(levelsOf(coach.id))).toMatchObject([{ name: 'Elite' }]);
});

test('a write that the rules refuse shows an error and rolls back', async ({ open }) => {
  const coach = await addCoach();
  const level = await addLevel(coach, { name: 'Beginner' });
  await patch('levels', level.id, { rank: -1 });
  const page = await open(coach, '/levels');

  await text(page, 'Beginner').click();
  await page.getByLabel('Name').fill('Starter');
  await press(page, 'Save');
  await expect(text(page, 'not allowed to do this')).toBeVisible();
  await expect(page.getByLabel('Name')).toHaveValue('Starter');
  await press(page, 'Close');
  await press(page, 'Discard');
  await expect(button(page, 'Reorder Beginner')).toBeVisible();
});

test('an address opens above its own tab, Space works a switch, and the page names its language', async ({ open }) => {
  const coach = await addCoach({ language: 'pt' });
  const player = await addPlayer(coach, { email: 'bruno@example.com' });
  const page = await open(coach, '/more', DESKTOP);
  await page.goto(`/players/${player.id}`);

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Jogadores');
  await expect(page.locator('html')).toHaveAttribute('lang', 'pt');
  await page.getByRole('switch').first().press('Space');
  await expect.poll(() => db.get('players', player.id)).toMatchObject({ notifyEmail: true });
});
