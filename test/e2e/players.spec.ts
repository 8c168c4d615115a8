import { playersOf } from '../../domain/queries/roster';
import { button, DESKTOP, expect, press, test, text } from '../support/browser';
import { addCoach, addLevel, addPlayer, db } from '../support/world';

const box = (page, name) => page.getByRole('textbox', { name });
const chip = (page, name) => page.getByRole('checkbox', { name });

test('a coach adds a player by name, edits them, archives them and deletes them', async ({ open }) => {
  const coach = await addCoach();
  await Promise.all([addLevel(coach), addLevel(coach, { name: 'Advanced', rank: 2 })]);
  const stored = async () => (await db.find(playersOf(coach.id)))[0];
  const page = await open(coach, '/players');
  await expect(text(page, 'No players yet')).toBeVisible();

  await press(page, 'Add by name');
  await box(page, 'Name').fill(' João Muñoz ');
  await page.getByRole('radio', { name: 'Intermediate' }).click();
  await page.getByRole('radio', { name: 'Left side' }).click();
  await box(page, 'Phone').fill('+34600111222');
  await box(page, 'Email').fill('joao@');
  await press(page, 'Save');
  await expect(text(page, 'Enter an address such as')).toBeVisible();
  await box(page, 'Email').fill('Joao@Example.com');
  await press(page, 'Save');

  await text(page, 'Intermediate · Left side').click();
  await expect(button(page, 'Write on WhatsApp')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Push notifications' })).toBeDisabled();
  await page.getByRole('switch', { name: 'Email notifications' }).click();
  await press(page, 'Edit player');
  await page.getByRole('radio', { name: 'Advanced' }).click();
  await box(page, 'Strengths').fill('A <b>deep</b> lob');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await expect(text(page, 'Advanced · Left side')).toBeVisible();
  await expect(text(page, 'A <b>deep</b> lob')).toBeVisible();
  expect(await stored()).toMatchObject({
    name: 'João Muñoz',
    email: 'joao@example.com',
    notifyEmail: true,
    levelHistory: [{ name: 'Intermediate' }, { name: 'Advanced' }],
  });

  await press(page, 'Archive player');
  await press(page.getByRole('dialog'), 'Archive player');
  await expect(text(page, 'This player is archived.')).toBeVisible();
  await press(page, 'Back');
  await expect(text(page, 'João Muñoz')).toHaveCount(0);
  await chip(page, 'Archived').click();
  await text(page, 'João Muñoz').click();
  await press(page, 'Restore');
  await expect(text(page, 'This player is archived.')).toHaveCount(0);

  await press(page, 'Delete player');
  await press(page.getByRole('dialog'), 'Delete player');
  await expect(text(page, 'No players yet')).toBeVisible();
});

test('on a computer a coach searches and filters players, with the profile beside the list', async ({ open }) => {
  const coach = await addCoach();
  const { id: levelId } = await addLevel(coach);
  await addPlayer(coach, { name: 'Inês Muñoz', levelId, weaknesses: 'Second serve' });
  await addPlayer(coach, { name: 'Álvaro Peña', levelId, lastEvaluatedAt: Date.now() });
  const page = await open(coach, '/players', DESKTOP);
  const rows = page.getByRole('button', { name: /Muñoz|Peña|Sá/ });
  await expect(text(page, '2 players · 1 due')).toBeVisible();
  await expect(rows).toHaveText([/Álvaro/, /Inês.*Due/]);

  await page.getByLabel('Search players').fill('munoz');
  await expect(rows).toHaveText([/Inês/]);
  await page.getByLabel('Search players').fill('nobody');
  await press(page, 'Show all players');
  await addPlayer(coach, { name: 'Bruno Sá' });
  await expect(rows).toHaveCount(3);
  await chip(page, 'Intermediate').click();
  await expect(rows).toHaveText([/Intermediate/, /Intermediate/]);
  await chip(page, 'Due for evaluation').click();
  await expect(rows).toHaveText([/Inês/]);

  await rows.click();
  await expect(page).toHaveURL(/playerId=/);
  await page.reload();
  await expect(page.getByRole('complementary')).toContainText('Second serve');
  await press(page, 'Close');
  await expect(text(page, 'Choose a player')).toBeVisible();
});
