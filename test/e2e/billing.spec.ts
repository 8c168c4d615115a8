import { expect, press, test, text } from '../support/browser';
import { inspect } from '../support/inspect';
import { noticeTo } from '../support/notices';
import { addMailedPlayer } from '../support/seats';
import { addCoach, addSession, addStudent, madrid, setClock } from '../support/world';

const field = (page, label) => page.getByLabel(label, { exact: true });
const choose = (page, name) => page.getByRole('radio', { name }).click();

test('a coach sells a pack, marks a class, reminds and is paid; by month, a drop-out earns a make-up', async ({
  open,
}) => {
  await setClock(madrid('2027-02-08 12:00'));
  const coach = await addCoach({ notifyPush: false });
  const { account: ana, player } = await addStudent(coach, { notifyPush: false });
  await addMailedPlayer(coach, { name: 'Álvaro Peña' });
  const [past, , other] = await Promise.all([
    addSession(coach, { start: madrid('2027-02-08 10:00'), playerIds: [player.id] }),
    addSession(coach, { start: madrid('2027-02-11 18:00'), playerIds: [player.id] }),
    addSession(coach, { start: madrid('2027-02-12 18:00'), title: 'Lobs' }),
  ]);
  const [page, anasPage] = await Promise.all([open(coach, '/more'), open(ana)]);

  await text(page, 'Packs and payments').click();
  await expect(text(page, 'Know who owes what')).toBeVisible();
  await inspect(page, 'payments-off');
  await press(page, 'Switch on');
  await expect(page.getByRole('radio', { name: 'EUR' })).toBeChecked();
  await press(page, 'Save');
  await press(page, 'Show all players');
  await text(page, 'Ana García').click();

  await text(page, 'Sell a pack').click();
  await field(page, 'Price').fill('forty');
  await press(page, 'Save');
  await expect(text(page, 'Enter an amount such as')).toBeVisible();
  await field(page, 'Price').fill('45,50');
  for (let classes = 10; classes > 3; classes--) await press(page, 'Decrease Classes');
  await page.getByRole('switch', { name: 'Already paid' }).click();
  await page.getByRole('switch', { name: 'It expires' }).click();
  await inspect(page, 'sell-pack');
  await press(page, 'Save');
  await expect(text(anasPage, '€45.50 to pay')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto(`/classes/${past.id}/attendance`);
  for (const [mark, left] of [
    ['Present', 2],
    ['Excused', 3],
    ['Absent', 2],
  ]) {
    await choose(page, mark);
    await expect(text(anasPage, `${left} classes left`)).toBeVisible();
  }

  await page.goto('/payments');
  await choose(page, 'Running out');
  await press(page, 'Remind Ana García');
  await noticeTo(ana, /2 classes left. Last day: Sat 8 May/);
  await choose(page, 'Who owes');
  await text(page, '€45.50 to pay').click();
  await press(page, 'Record payment');
  await expect(field(page, 'Amount')).toHaveValue('45.50');
  await inspect(page, 'record-payment');
  await press(page, 'Save');
  await expect(text(anasPage, 'Nothing to pay')).toBeVisible();

  await text(page, 'How they pay').click();
  await choose(page, 'By month');
  await field(page, 'Monthly fee').fill('60');
  await inspect(page, 'terms');
  await press(page, 'Save');
  await expect(text(anasPage, '€60 to pay')).toBeVisible();
  await press(anasPage, 'I can’t come');
  await press(anasPage, 'Free the seat');
  await text(anasPage, '1 make-up').click();
  await expect(text(anasPage, 'Last day for a make-up: Sat 13 Mar')).toBeVisible();
  await expect(text(anasPage, 'Pack of 3')).toBeVisible();

  await press(page, 'Delete: Monthly fee · €60 · 8 Feb 2027');
  await press(page, 'Delete');
  await expect(text(anasPage, 'Nothing to pay')).toBeVisible();
  await page.goto(`/classes/${other.id}/fill`);
  await expect(page.getByRole('checkbox').first()).toContainText(/Ana García.*Owed a make-up/);
});
