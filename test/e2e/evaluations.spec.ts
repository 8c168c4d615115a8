import { evaluationsBefore } from '../../domain/queries/evaluations';
import { newMark } from '../../domain/sessions';
import { button, expect, openTab, press, test, text } from '../support/browser';
import { addEvaluation, addSkills } from '../support/evaluations';
import { inspect } from '../support/inspect';
import { addCoach, addPlayer, addSession, addStudent, db, inDays, madrid, put, setClock } from '../support/world';

const skillRow = (page, name) => page.getByRole('radiogroup', { name, exact: true });
const star = (page, skill, count) => skillRow(page, skill).getByRole('radio', { name: `${count} star` });
const chart = (page, skill) => page.getByRole('img', { name: `${skill}. ` });

test('acceptance 05: rating 3 then 5 in two classes gives a chart of two points rising', async ({ open }) => {
  await setClock(madrid('2027-02-10 20:00'));
  const coach = await addCoach();
  await addSkills(coach, 'Serve', 'Volley');
  const [ana, bruno, carlos] = await Promise.all(
    ['Ana García', 'Bruno Sá', 'Carlos Gil'].map((name) => addPlayer(coach, { name })),
  );
  const first = await addSession(coach, {
    start: madrid('2027-02-01 18:00'),
    playerIds: [ana.id, bruno.id, carlos.id],
  });
  const second = await addSession(coach, { start: madrid('2027-02-08 18:00'), playerIds: [ana.id] });
  await put('marks', newMark(first, bruno.id, 'absent', 1));
  const page = await open(coach, `/classes/${first.id}`);

  await press(page, 'Evaluate');
  await star(page, 'Serve', 2).click();
  await press(page, 'Save and next');
  await expect(text(page, 'Carlos Gil')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Bruno' })).toHaveCount(0);
  await press(page, 'Done');

  await press(page, 'Evaluate');
  await expect(star(page, 'Serve', 2)).toBeChecked();
  await star(page, 'Serve', 3).click();
  await page.getByRole('radio', { name: 'Carlos' }).click();
  await expect(button(page, 'Done')).toBeVisible();

  await page.goto(`/classes/${second.id}`);
  await press(page, 'Evaluate');
  await expect(star(page, 'Serve', 3)).toHaveAccessibleName('3 stars, as last time');
  await star(page, 'Serve', 5).click();
  await press(page, 'Save');
  await expect(skillRow(page, 'Serve')).toHaveCount(0);
  expect(await db.find(evaluationsBefore(coach.id, ana.id, 9e12, 9))).toHaveLength(2);

  await page.goto(`/players/${ana.id}`);
  await expect(chart(page, 'Serve')).toHaveAccessibleName('Serve. 1 February 2027: 3 stars; 8 February 2027: 5 stars');
  await expect(text(page, '+2 since 1 Feb')).toBeVisible();
  const points = chart(page, 'Serve').locator('path[d*="a "]');
  await expect(points).toHaveCount(2);
  await inspect(page, 'progress-chart');
  const [earlier, later] = [await points.first().boundingBox(), await points.last().boundingBox()];
  expect(later.x).toBeGreaterThan(earlier.x);
  expect(later.y).toBeLessThan(earlier.y);
});

test('acceptance 06: a share with notes off shows none, and "Stop sharing" takes it off the dashboard', async ({
  open,
}) => {
  const coach = await addCoach();
  await addSkills(coach, 'Chiquita');
  const { account, player } = await addStudent(coach);
  const [page, home] = await Promise.all([open(coach, `/players/${player.id}`), open(account)]);
  const isCached = () => home.evaluate(() => Object.values(localStorage).join().includes('Chiquita'));
  await expect(button(home, 'Request class')).toBeVisible();

  await press(page, 'Evaluate');
  await press(page, 'Save');
  await expect(text(page, 'Rate at least one skill, or write a note.')).toBeVisible();
  await star(page, 'Chiquita', 4).click();
  await press(page, 'Add note on Chiquita');
  await page.getByLabel('Note on Chiquita').fill('a'.repeat(501));
  await expect(text(page, 'Use at most 500 characters.')).toBeVisible();
  await page.getByLabel('Note on Chiquita').fill('Lazy feet');
  await page.getByLabel('Overall note').fill('Distracted today');
  await press(page, 'Save');
  await press(page, 'Share');
  await page.getByRole('switch', { name: 'Notes' }).click();
  await expect(text(page, 'Lazy feet')).toBeVisible();
  await page.getByRole('switch', { name: 'Notes' }).click();
  await expect(text(page, 'Lazy feet')).toHaveCount(0);
  await press(page, 'Send');

  await text(home, /^Evaluation of/).click();
  await expect(chart(home, 'Chiquita')).toHaveAccessibleName(/4 stars/);
  await expect(home.getByText(/Lazy feet|Distracted/)).toHaveCount(0);
  await expect.poll(isCached).toBe(true);

  await press(page, 'Back');
  await page.getByRole('button', { name: '1 skill' }).click();
  await star(page, 'Chiquita', 2).click();
  await press(page, 'Save');
  await press(page, 'Share evaluation');
  await expect(text(page, 'Your edits stay private until you send again.')).toBeVisible();
  await expect(chart(home, 'Chiquita')).toHaveAccessibleName(/4 stars/);

  await press(page, 'Stop sharing');
  await expect(text(home, 'Not shared with you')).toBeVisible();
  await home.goBack();
  await expect(button(home, 'Request class')).toBeVisible();
  await expect(text(home, /^Evaluation of/)).toHaveCount(0);
  await expect.poll(isCached).toBe(false);
});

test('acceptance 07: at a frequency of 14 days, someone evaluated 15 days ago is in the due list', async ({ open }) => {
  const coach = await addCoach();
  const evaluated = async (name, ...daysAgo) => {
    const player = await addPlayer(coach, { name, lastEvaluatedAt: inDays(-daysAgo[0]) });
    await Promise.all(daysAgo.map((days) => addEvaluation(player, { date: inDays(-days), summary: 'Steady' })));
  };
  await Promise.all([evaluated('Ana García', 15), evaluated('Bruno Sá', 2, 20), evaluated('Carlos Gil', 10)]);
  const page = await open(coach, '/more');
  const setFrequency = async (name) => {
    await text(page, 'Evaluation frequency').click();
    await page.getByRole('radio', { name }).click();
    await press(page, 'Save');
    await expect(page.getByRole('dialog')).toBeHidden();
  };

  await setFrequency('14 days');
  await openTab(page, 'Players');
  await expect(text(page, '1 due')).toBeVisible();
  await text(page, 'Due for evaluation').click();
  await expect(text(page, 'Ana García')).toBeVisible();
  await expect(text(page, /Bruno Sá|Carlos Gil/)).toHaveCount(0);
  await text(page, 'Due for evaluation').click();

  await text(page, 'Carlos Gil').click();
  await setFrequency('7 days');
  await press(page, 'Back');
  await expect(text(page, '2 due')).toBeVisible();

  await text(page, 'Bruno Sá').click();
  await text(page, 'Notes only').first().click();
  await page.getByLabel('Overall note').fill('Edited, then deleted');
  await press(page, 'Delete evaluation');
  await press(page, 'Delete');
  await expect(text(page, 'Due now')).toBeVisible();
});

test('a coach adds, renames, reorders and switches off skills, and history keeps them', async ({ open }) => {
  const coach = await addCoach();
  const [serve] = await addSkills(coach, 'Serve', 'Volley');
  const player = await addPlayer(coach, { levelHistory: [{ name: 'Advanced', at: madrid('2026-11-03 10:00') }] });
  await addEvaluation(player, { stars: { [serve.id]: 3 } });
  const page = await open(coach, '/more');

  await text(page, 'Skills').click();
  await press(page, 'Add skill');
  await page.getByLabel('Name').fill(' SERVE');
  await press(page, 'Save');
  await expect(text(page, 'You already have a skill with this name.')).toBeVisible();
  await page.getByLabel('Name').fill('Vibora');
  await press(page, 'Save');
  await press(page, 'Edit Vibora');
  await page.getByLabel('Name').fill('Víbora');
  await press(page, 'Save');
  await press(page, 'Reorder Víbora');
  await press(page, 'Move up');
  await expect(page.getByRole('switch')).toHaveText(['Serve', 'Víbora', 'Volley']);
  await page.getByRole('switch', { name: 'Serve' }).click();
  await press(page, 'Back');

  await openTab(page, 'Players');
  await text(page, player.name).click();
  await expect(chart(page, 'Serve')).toBeVisible();
  await expect(text(page, 'Moved to Advanced')).toBeVisible();
  await expect(text(page, '3 November 2026')).toBeVisible();
  await press(page, 'Evaluate');
  await expect(page.getByRole('button', { name: 'Add note on' })).toHaveText([/Víbora/, /Volley/]);
});
