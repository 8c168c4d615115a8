import { coachSessions } from '../../domain/queries/classes';
import { button, expect, press, test, text } from '../support/browser';
import { addClub, onCourt } from '../support/clubs';
import { inspect } from '../support/inspect';
import { noticesOf, noticeTo } from '../support/notices';
import { addCoach, addSession, addStudent, db, madrid, setClock } from '../support/world';

test('rain closes some days at one club with one notice a player, and they can be reopened', async ({ open }) => {
  await setClock(madrid('2027-02-09 15:00'));
  const coach = await addCoach();
  const [club, { account, player }] = await Promise.all([addClub(coach), addStudent(coach)]);
  const outdoors = { place: onCourt(club, 1), playerIds: [player.id] };
  for (const when of ['09 10:00', '09 18:00', '10 18:00', '11 18:00'])
    await addSession(coach, { ...outdoors, start: madrid(`2027-02-${when}`) });
  await addSession(coach, { title: 'Indoors', start: madrid('2027-02-09 20:00') });

  const page = await open(coach, '/more');
  await text(page, 'Rain and holidays').click();
  await press(page, 'Close dates');
  await expect(text(page, 'Indoors')).toBeVisible();
  await page.getByRole('radio', { name: 'Club Norte' }).click();
  await expect(button(page, 'Cancel 1 class')).toBeVisible();

  await page.getByLabel('Last day').fill('2027-08-01');
  await press(page, 'Close these dates');
  await expect(text(page, 'at most 92 days later')).toBeVisible();
  await expect(text(page, 'Check the marked fields.')).toBeVisible();
  await inspect(page, 'closures-too-long');
  await page.getByLabel('Last day').fill('2027-02-10');
  await press(page, 'Rain');
  await press(page, 'Cancel 2 classes');
  await press(page.getByRole('dialog'), 'Cancel 2 classes');

  await expect(text(page, 'Rain · Club Norte')).toBeVisible();
  await inspect(page, 'closures-listed');
  const sessions = await db.find(coachSessions(coach.id, { start: 0, end: 9e12 }));
  expect(sessions.map(({ cancelReason }) => cancelReason)).toEqual(['', 'Rain', '', 'Rain', '']);
  await noticeTo(account, /Rain/);
  expect(await noticesOf(account)).toHaveLength(1);

  await text(page, 'Reopen').click();
  await press(page.getByRole('dialog'), 'Reopen');
  await expect(text(page, 'No closed dates')).toBeVisible();
});
