import { playersOf } from '../../domain/queries/roster';
import { sortedByName } from '../../domain/text';
import { inRoot } from '../../scripts/bundles';
import { button, expect, press, test, text } from '../support/browser';
import { inspect } from '../support/inspect';
import { mailsTo } from '../support/server';
import { addCoach, addLevel, addPlayer, db } from '../support/world';

async function choose(page, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a file')]);
  await chooser.setFiles(typeof file === 'string' ? inRoot('test/fixtures/rosters', file) : file);
}

test('a coach imports a Spanish Excel file, and the same people in another file add nobody', async ({ open }) => {
  const coach = await addCoach();
  await addLevel(coach, { name: 'Iniciación' });
  const page = await open(coach, '/more');
  await text(page, 'Import players').click();
  await choose(page, { name: 'big.csv', mimeType: 'text/csv', buffer: Buffer.alloc(5 * 1024 * 1024 + 1) });
  await expect(text(page, 'larger than 5 MB')).toBeVisible();

  await choose(page, 'spanish-excel.csv');
  await expect(text(page, 'Levels that will be created: Avanzado, Competición')).toBeVisible();
  expect(await db.find(playersOf(coach.id))).toEqual([]);
  await press(page, 'Import 5 players');
  await expect(page.getByRole('button', { name: /Conceição Simões.*Competición · Left side/ })).toBeVisible();

  await press(page, 'Add players');
  await page.getByRole('dialog').getByText('Import players').click();
  await choose(page, 'address-book.csv');
  await expect(text(page, 'Imported before')).toHaveCount(5);
  await expect(button(page, 'Nobody to import')).toBeDisabled();
  expect(await mailsTo('bego@example.com')).toEqual([]);
});

test('a coach pastes cells, settles the dates, corrects a column and keeps a namesake', async ({ open }) => {
  const coach = await addCoach();
  await addPlayer(coach, { name: 'Bruno Sá' });
  const page = await open(coach, '/import');
  await page
    .getByLabel('Or paste cells or names')
    .fill('Name\tGroup\tBorn\tEmail\nAna García\tGold\t04/03/1988\tana@\nBruno Sá\tGold\t\tbruno@example.com');
  await press(page, 'Preview');
  await expect(text(page, 'Row 2 · Email')).toBeVisible();
  await expect(button(page, 'Import 1 player')).toBeDisabled();
  await inspect(page, 'import-review');

  await page.getByRole('radio', { name: '3 April 1988' }).click();
  await page.getByRole('button', { name: /^Group/ }).click();
  await page.getByRole('radio', { name: 'Level' }).click();
  await expect(text(page, 'Levels that will be created: Gold')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Bruno Sá' }).click();
  await press(page, 'Back');
  await press(page, 'Keep editing');

  await page.route('**/importPlayers', (route) => route.abort());
  await press(page, 'Import 2 players');
  await expect(text(page, 'The server is not answering')).toBeVisible();
  await page.unroute('**/importPlayers');
  await press(page, 'Retry');
  await expect(text(page, '2 players imported')).toBeVisible();
  expect(sortedByName(await db.find(playersOf(coach.id)))).toMatchObject([
    { name: 'Ana García', birthDate: '1988-04-03', email: '' },
    { name: 'Bruno Sá' },
    { name: 'Bruno Sá' },
  ]);
});
