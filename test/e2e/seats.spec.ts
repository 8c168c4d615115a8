import { button, expect, press, test, text } from '../support/browser';
import { inspect } from '../support/inspect';
import { noticeTo, pushesTo } from '../support/notices';
import { addMailedPlayer, invitationsTo, pageLinkTo, restrict } from '../support/seats';
import { runJobs } from '../support/server';
import { addCoach, addLevel, addPlayer, addSession, addStudent, db, madrid, setClock } from '../support/world';

const checkbox = (page, name) => page.getByRole('checkbox', { name });

test('acceptance 11: an invitation sent at 23:00, in quiet hours from 22 to 08, is pushed at 08:00', async ({
  open,
}) => {
  await setClock(madrid('2027-02-08 23:00'));
  const coach = await addCoach();
  const { account: ana } = await addStudent(coach);
  await Promise.all([addMailedPlayer(coach, { name: 'Hugo Marín' }), addPlayer(coach, { name: 'Marta Rey' })]);
  await restrict(coach, { quietFrom: '00:00', quietTo: '00:00' });
  const session = await addSession(coach, { start: madrid('2027-02-10 18:00') });
  const [page, anasPage] = await Promise.all([open(coach, `/classes/${session.id}`), open(ana)]);

  await text(page, 'Fill the seat').click();
  await expect(text(page, 'Arrives at once')).toBeVisible();
  await press(page, 'Invitation restrictions');
  await page.getByLabel('From', { exact: true }).fill('22:00');
  await page.getByLabel('Until', { exact: true }).fill('08:00');
  await text(page, 'Never invite').click();
  await checkbox(page, 'Hugo Marín').click();
  await inspect(page, 'excluded-players');
  await press(page, 'Done');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Save');

  await expect(text(page, 'Quiet hours. Arrives: Tomorrow, 08:00')).toBeVisible();
  await expect(text(page, 'Excluded by you · 1')).toBeVisible();
  await expect(text(page, 'No app or email to reach them · 1')).toBeVisible();
  await expect(checkbox(page, 'Ana García')).toBeChecked();
  await inspect(page, 'fill-seat-quiet');
  await press(page, 'Invite 1 player');
  await expect(text(page, /^Held$/)).toBeVisible();

  await setClock(madrid('2027-02-09 07:58'));
  await runJobs('releaseNotices');
  expect(await pushesTo(ana)).toEqual([]);
  await expect(text(anasPage, 'A seat has opened')).toHaveCount(0);

  await setClock(madrid('2027-02-09 08:00'));
  await runJobs('releaseNotices');
  await expect(anasPage.getByRole('status', { name: 'Notification' })).toContainText('A seat has opened');
  await anasPage.getByRole('status', { name: 'Notification' }).getByText('A seat has opened').click();
  await press(anasPage, 'Take the seat');
  await expect(button(anasPage, 'Open the class')).toBeVisible();
  expect(await pushesTo(ana)).toHaveLength(1);
});

test('a seat is refilled from the waiting list with no action by the coach', async ({ open }) => {
  await setClock(madrid('2027-02-08 10:00'));
  const coach = await addCoach();
  await restrict(coach, { autoFill: true });
  const levelId = (await addLevel(coach)).id;
  const [ana, ines] = await Promise.all(
    ['Ana García', 'Inês Gonçalves', 'Elena Vidal'].map((name) =>
      addStudent(coach, { name, notifyPush: false }, { levelId }),
    ),
  );
  const regular = await addPlayer(coach);
  const session = await addSession(coach, {
    start: madrid('2027-02-10 18:00'),
    levelId,
    capacity: 2,
    playerIds: [regular.id, ana.player.id],
  });
  const [anasPage, inesPage] = await Promise.all([open(ana.account), open(ines.account, '/waiting-list')]);

  await press(inesPage, 'Wait for Net play · Wed 10 Feb, 18:00');
  await expect(text(inesPage, 'No full classes')).toBeVisible();
  await press(inesPage, 'Back');
  await expect(text(inesPage, 'You are waiting for')).toBeVisible();

  await press(anasPage, 'I can’t come');
  await expect(text(anasPage, 'it counts as excused')).toBeVisible();
  await inspect(anasPage, 'drop-out');
  await press(anasPage, 'Free the seat');
  await press(anasPage, 'Undo: Wed 10 Feb, 18:00');
  await press(anasPage, 'I can’t come');
  await press(anasPage, 'Free the seat');
  await expect(text(anasPage, 'Classes you will miss')).toBeVisible();

  await runJobs('fillSeats');
  await expect(text(inesPage, 'A seat has opened')).toBeVisible();
  await inspect(inesPage, 'home-invitation');
  await press(inesPage, 'Take the seat');
  await expect(button(inesPage, 'I can’t come')).toBeVisible();
  await expect(text(inesPage, 'You are waiting for')).toHaveCount(0);
  await expect(text(anasPage, 'Seat taken')).toBeVisible();
  await noticeTo(coach, /Inês Gonçalves took the seat/);
  expect(await db.get('sessions', session.id)).toMatchObject({ playerIds: [regular.id, ines.player.id] });
  expect(await invitationsTo(session)).toHaveLength(1);
});

test('the coach frees a seat, a player with no app takes it by email, and the other sees "Seat taken"', async ({
  open,
}) => {
  await setClock(madrid('2027-02-08 10:00'));
  const coach = await addCoach();
  const [leaver, hugo, { account: ana }] = await Promise.all([
    addPlayer(coach),
    addMailedPlayer(coach, { name: 'Hugo Marín' }),
    addStudent(coach, { notifyPush: false }),
  ]);
  const session = await addSession(coach, { start: madrid('2027-02-08 18:00'), capacity: 1, playerIds: [leaver.id] });
  const [page, anasPage] = await Promise.all([open(coach, `/classes/${session.id}`), open(ana)]);

  await press(page, 'Bruno Sá can’t come');
  await expect(text(page, 'less than 24 h away, so it counts as absent')).toBeVisible();
  await press(page, 'Free the seat');
  await text(page, 'Fill the seat').click();
  await press(page, 'Invite 2 players');
  await expect(button(anasPage, 'Take the seat')).toBeVisible();
  await expect(text(page, /^Invited$/)).toHaveCount(2);
  await inspect(page, 'class-invitations');

  const mailPage = await open(null, await pageLinkTo(hugo, /A seat has opened/));
  await inspect(mailPage, 'invitation-page');
  expect(await db.get('sessions', session.id)).toMatchObject({ playerIds: [] });
  await press(mailPage, 'Take the seat');
  await expect(mailPage.getByRole('heading')).toHaveText('The seat is yours');
  await expect(text(anasPage, 'Seat taken')).toBeVisible();
  await expect(text(page, 'Accepted')).toBeVisible();
});

test('a class can be opened again after dropping out of it and undoing that', async ({ open }) => {
  const coach = await addCoach();
  const { account, player } = await addStudent(coach);
  const session = await addSession(coach, { playerIds: [player.id] });
  const page = await open(account, `/classes/${session.id}`);

  await press(page, 'I can’t come');
  await press(page, 'Free the seat');
  await expect(text(page, 'Classes you will miss')).toBeVisible();
  await press(page, 'Undo');
  await expect(text(page, 'Classes you will miss')).toHaveCount(0);
  await text(page, 'Net play').click();
  await expect(page).toHaveURL(`/classes/${session.id}`);
  await expect(button(page, 'I can’t come')).toBeVisible();
});
