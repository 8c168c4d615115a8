import { button, DESKTOP, expect, openTab, press, test, text } from '../support/browser';
import { addMondays, blocks, choose, storedClasses, storedStarts } from '../support/calendar';
import { inspect } from '../support/inspect';
import { addCoach, addLevel, addPlayer, addSession, addStudent, madrid, setClock } from '../support/world';

const LEVEL_COLOUR = 'rgb(179, 157, 255)';
const NEW_YORK = 'America/New_York';
const FEBRUARY_MONDAYS = [1, 8, 15, 22];

const face = (block) => block.locator('> div').first();
const heading = (page) => page.getByRole('heading', { level: 1 });

test.beforeEach(() => setClock(madrid('2027-02-01 09:00')));

test('acceptance 02 a weekly class until four weeks out shows as four sessions in its level colour', async ({
  open,
}) => {
  const coach = await addCoach();
  const level = await addLevel(coach);
  await addPlayer(coach, { levelId: level.id });
  const page = await open(coach);

  await expect(text(page, 'Create your first class').first()).toBeVisible();
  await press(page, 'New class');
  await press(page, 'Save');
  await expect(text(page, 'This is required.')).toBeVisible();
  await page.getByLabel('Title').fill('Net play');
  await page.getByLabel('Start time').fill('21:30');
  await choose(page, 'Weekly');
  await page.getByLabel('Ends before').fill('2027-03-01');
  await press(page, 'Include it');
  await expect(text(page, '5 classes, last on Mon 1 Mar')).toBeVisible();
  await page.getByLabel('Ends before').fill('2027-03-01');
  await expect(text(page, '4 classes, last on Mon 22 Feb')).toBeVisible();
  await choose(page, 'Intermediate');
  await page.getByRole('checkbox', { name: 'Bruno Sá' }).click();
  await inspect(page, 'class-weekly');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Save');

  for (const day of FEBRUARY_MONDAYS) {
    const block = blocks(page, 'Net play', `Mon ${day} Feb, 21:30–22:30 · Intermediate · 1 of 4`);
    await expect(block).toBeInViewport();
    await expect(face(block)).toHaveCSS('border-left-color', LEVEL_COLOUR);
    await press(page, 'Next week');
  }
  await expect(text(page, 'No classes')).toBeVisible();
  expect((await storedStarts(coach)).at(-1)).toBe('2027-02-22T20:30');

  await press(page, 'Today');
  await choose(page, 'Month');
  await expect(blocks(page, 'Net play')).toHaveCount(4);
  for (const row of await blocks(page, 'Net play').all())
    await expect(face(row)).toHaveCSS('background-color', LEVEL_COLOUR);
  await page.setViewportSize(DESKTOP.viewport);
  for (const day of FEBRUARY_MONDAYS)
    await expect(face(blocks(page, 'Net play', `Mon ${day} Feb`))).toHaveCSS('border-left-color', LEVEL_COLOUR);
});

test('acceptance 03 a player sees one canceled session marked, and the others unchanged', async ({ open }) => {
  const [coach, colleague] = await Promise.all([addCoach(), addCoach({ name: 'Marcos Teixeira' })]);
  const { account, player } = await addStudent(coach);
  const elsewhere = await addPlayer(colleague, { account });
  await addSession(colleague, { title: 'Lobs', start: madrid('2027-02-03 10:00'), playerIds: [elsewhere.id] });
  await addMondays(coach, madrid('2027-02-01 18:00'), '2027-03-01', { playerIds: [player.id] });
  const before = await storedClasses(coach);
  const [page, home] = await Promise.all([open(coach), open(account)]);
  await expect(text(home, 'Today, 18:00')).toBeVisible();
  await expect(text(home, 'Lobs with Marcos Teixeira')).toBeVisible();

  await press(page, 'Next week');
  await blocks(page, 'Net play', 'Mon 8 Feb').click();
  await press(page, 'Cancel class');
  await expect(page.getByRole('radio', { name: 'This one' })).toBeChecked();
  await page.getByLabel('Reason').fill('Tournament');
  await inspect(page, 'class-cancel');
  await press(page, 'Cancel class');

  const row = home.getByRole('button', { name: /^Mon 8 Feb, 18:00/ });
  await expect(row).toContainText('Canceled');
  await expect(text(home, /^Mon 8 Feb, 18:00$/)).toHaveCSS('text-decoration-line', 'line-through');
  await openTab(home, 'Calendar');
  await expect(blocks(home, 'Net play')).toHaveCount(4);
  await expect(blocks(home, 'Net play', '.*Canceled')).toHaveCount(1);
  await blocks(home, 'Net play', 'Mon 8 Feb').click();
  await expect(text(home, /^Tournament$/)).toBeVisible();
  const others = (sessions) => sessions.filter(({ seriesDate }) => seriesDate !== '2027-02-08');
  expect(others(await storedClasses(coach))).toEqual(others(before));

  await press(page, 'Back');
  await expect(blocks(page, 'Net play')).toContainText('Canceled');
  await blocks(page, 'Net play').click();
  await press(page, 'Restore class');
  await expect(text(home, /^Tournament$/)).toBeHidden();

  await press(page, 'Cancel class');
  await choose(page, 'All future');
  await press(page, 'Cancel classes');
  await home.goBack();
  await expect(blocks(home, 'Net play', '.*Canceled')).toHaveCount(3);
});

test('from launch, a weekly class for four takes at most ten taps, and its attendance two', async ({ open }) => {
  const coach = await addCoach();
  const [beginner, intermediate] = await Promise.all([addLevel(coach, { name: 'Beginner', rank: 0 }), addLevel(coach)]);
  const names = Array.from({ length: 40 }, (_, index) => `Player ${index + 10}`);
  await Promise.all(
    names.map((name, index) =>
      addPlayer(coach, {
        name,
        levelId: (index < 20 ? beginner : intermediate).id,
        side: index % 2 ? 'left' : 'right',
      }),
    ),
  );
  const page = await open(coach);
  await page.addInitScript(() => addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true));
  const taps = () => page.evaluate(() => window.taps);

  await page.reload();
  await press(page, 'New class');
  await expect(page.getByLabel('Title')).toBeFocused();
  await page.keyboard.type('Walls');
  await choose(page, 'Weekly');
  await choose(page, 'Intermediate');
  await expect(page.getByRole('checkbox', { name: /^Player/ }).first()).toContainText('Player 30');
  await press(page, 'Show more');
  for (const number of [31, 38, 43, 49]) await page.getByRole('checkbox', { name: `Player ${number}` }).click();
  await expect(text(page, '3 left side · 1 right side')).toBeVisible();
  await expect(text(page, 'Every seat is taken.')).toBeVisible();
  await press(page, 'Save');
  await expect(blocks(page, 'Walls', 'Mon 1 Feb, 10:00.*4 of 4')).toBeVisible();
  expect(await taps()).toBeLessThanOrEqual(10);
  expect(await storedClasses(coach)).toHaveLength(26);

  await page.goto('/');
  await press(page, 'Take attendance');
  await press(page, 'Mark the rest present');
  await expect(page.getByRole('radio', { name: 'Present', checked: true })).toHaveCount(4);
  expect(await taps()).toBe(2);
});

test('times follow the device, across a clock change and the turn of a year', async ({ open }) => {
  const [coach, american] = await Promise.all([addCoach(), addCoach({ zone: NEW_YORK })]);
  await addMondays(coach, madrid('2027-03-22 18:00'), '2027-03-30');
  const [abroad, page] = await Promise.all([
    open(coach, '/calendar?date=2027-03-22', { timezoneId: NEW_YORK }),
    open(american, '/classes/new?start=soon', { timezoneId: NEW_YORK }),
  ]);

  await expect(blocks(abroad, 'Net play', 'Mon 22 Mar, 13:00')).toBeVisible();
  await press(abroad, 'Next week');
  await expect(blocks(abroad, 'Net play', 'Mon 29 Mar, 12:00')).toBeVisible();

  await abroad.goto('/calendar?view=day&date=2028-01-02');
  await expect(heading(abroad)).toHaveText('Sun 2 Jan');
  await choose(abroad, 'Week');
  await expect(heading(abroad)).toHaveText('27 Dec – 2 Jan');
  await abroad.goto('/calendar?view=year&date=2027-02-31');
  await expect(button(abroad, 'Mon 1 Feb')).toBeVisible();

  await page.getByLabel('Title').fill('Evenings');
  await page.getByLabel('Date', { exact: true }).fill('2027-02-02');
  await page.getByLabel('Start time').fill('20:00');
  await choose(page, 'Chosen days');
  await page.getByRole('checkbox', { name: 'Thu' }).click();
  await page.getByLabel('Ends before').fill('2027-02-08');
  await press(page, 'Save');
  await expect(blocks(page, 'Evenings', 'Tue 2 Feb, 20:00')).toBeVisible();
  await expect(blocks(page, 'Evenings', 'Thu 4 Feb, 20:00')).toBeVisible();
  expect(await storedStarts(american)).toEqual(['2027-02-03T01:00', '2027-02-05T01:00']);
});
