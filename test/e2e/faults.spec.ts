import { levelsOf } from '../../domain/queries/roster';
import { markId } from '../../domain/sessions';
import { button, DESKTOP, expect, press, test, text } from '../support/browser';
import { storedClasses } from '../support/calendar';
import { callsBegun, killFunctions, whileFirestoreIsStopped } from '../support/outages';
import { addCoach, addLevel, addPlayer, addSession, db, patch } from '../support/world';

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
  await expect.poll(() => storedClasses(coach)).toHaveLength(1);
  await press(page, 'Retry');
  await expect(page.getByLabel('Title')).toBeHidden();
  expect(await storedClasses(coach)).toHaveLength(1);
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

test('Firestore stops and the functions die in the middle of work, and a mark and a class each arrive once', async ({
  open,
}) => {
  const coach = await addCoach();
  const player = await addPlayer(coach);
  const session = await addSession(coach, { playerIds: [player.id] });
  const [court, desk] = await Promise.all([
    open(coach, `/classes/${session.id}/attendance`),
    open(coach, '/classes/new'),
  ]);
  const late = court.getByRole('radio', { name: 'Late' });
  await Promise.all([late.waitFor(), desk.getByLabel('Title').fill('Lobs')]);

  await whileFirestoreIsStopped(async () => {
    await late.click();
    await expect(late).toBeChecked();
    const before = callsBegun();
    await press(desk, 'Save');
    await expect.poll(callsBegun).toBeGreaterThan(before);
    killFunctions();
    await expect(text(desk, 'The server is not answering')).toBeVisible({ timeout: 40_000 });
    await expect(desk.getByLabel('Title')).toHaveValue('Lobs');
  });

  await expect.poll(() => db.get('marks', markId(session.id, player.id))).toMatchObject({ status: 'late' });
  await press(desk, 'Retry');
  await expect(desk.getByLabel('Title')).toBeHidden();
  expect(await storedClasses(coach)).toMatchObject([{ title: 'Lobs' }, { title: 'Net play' }]);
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
