import { HOUR_HEIGHT } from '../../components/calendar/gridModel';
import { clubsCoachedBy } from '../../domain/queries/clubs';
import { button, expect, press, test, text } from '../support/browser';
import { addClub, onCourt } from '../support/clubs';
import { inspect } from '../support/inspect';
import { noticeTo } from '../support/notices';
import { addCoach, addPlayerAccount, addSession, addStudent, db, madrid, setClock } from '../support/world';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });

test('an academy of two coaches and a player joins, books and meets a clash', async ({ open }) => {
  test.slow();
  await setClock(madrid('2027-02-09 08:10'));
  const [carla, marcos] = await Promise.all([addCoach(), addCoach({ name: 'Marcos Teixeira' })]);
  const { account: ana } = await addStudent(carla);

  const owner = await open(carla, '/clubs');
  await press(owner, 'Create a club');
  await owner.getByLabel('Name').fill('Club Norte');
  await button(owner, 'Increase Courts').dblclick();
  await inspect(owner, 'club-new');
  await press(owner, 'Save');
  await press(owner, 'Invite');
  const code = await text(owner, /^\w{4}-\w{4}$/).innerText();
  await inspect(owner, 'club-invite');
  await press(owner, 'Close');

  const [colleague, player] = await Promise.all([marcos, ana].map((account) => open(account, `/join/${code}`)));
  for (const page of [colleague, player]) {
    await expect(text(page, 'Run by Carla Ruiz')).toBeVisible();
    if (page === colleague) await inspect(page, 'club-join');
    await press(page, 'Ask to join');
    await expect(text(page, 'Request sent')).toBeVisible();
  }
  await noticeTo(carla, /Ana García asks to join/);
  await press(owner, 'Approve Marcos Teixeira');
  await press(colleague, 'Open the club');
  await press(owner, 'Approve Ana García');
  await press(player, 'Open the club');
  await expect(text(player, '6 courts · 2 coaches')).toBeVisible();
  await expect(text(player, /Court grid|Club players/)).toHaveCount(0);

  await press(owner, 'Court grid');
  await press(owner, 'New class at this club');
  await owner.getByLabel('Title').fill('Net play');
  await radio(owner, 'Court 2 · Free').click();
  await owner.getByRole('checkbox', { name: /Ana García/ }).click();
  await press(owner, 'Save');
  await expect(button(owner, 'Net play, Court 2, 09:00–10:00')).toBeVisible();
  await noticeTo(ana, /Club Norte, Court 2/);
  await player.goto('/home');
  await expect(text(player, 'Club Norte, Court 2').first()).toBeVisible();

  await press(colleague, 'Court grid');
  const taken = await colleague.getByRole('img', { name: 'Carla Ruiz, Court 2, 09:00–10:00' }).boundingBox();
  await expect(colleague.getByText('Net play')).toHaveCount(0);
  await colleague.mouse.click(taken.x + 20, taken.y + 2 * HOUR_HEIGHT + 10);
  await colleague.getByLabel('Title').fill('Lobs');
  await expect(radio(colleague, 'Court 2 · Free')).toBeChecked();

  // Carla takes the same court while Marcos is still typing.
  const [club] = await db.find(clubsCoachedBy(carla.id));
  await addSession(carla, { start: madrid('2027-02-09 11:30'), place: onCourt(club, 2) });
  await press(colleague, 'Save');
  await expect(text(colleague, 'already booked on Tue 9 Feb, 11:00')).toBeVisible();
  await expect(text(colleague, 'Court 2 is taken, 11:30–12:30: Carla Ruiz.')).toBeVisible();
  await inspect(colleague, 'club-clash');
  await radio(colleague, 'Court 3 · Free').click();
  await press(colleague, 'Save');
  await expect(button(colleague, 'Lobs, Court 3, 11:00–12:00')).toBeVisible();
  await inspect(colleague, 'club-grid-paged');
  await radio(colleague, 'Court 5 – Court 6').click();
  await expect(text(colleague, /^Court \d$/)).toHaveText(['Court 5', 'Court 6']);

  await press(owner, 'Back');
  await text(owner, 'Booked hours').click();
  await expect(owner.getByRole('row', { name: 'Carla Ruiz 2 2' })).toBeVisible();
  await radio(owner, 'By court').click();
  await expect(owner.getByRole('row', { name: 'Court 3 1 1' })).toBeVisible();
  await inspect(owner, 'club-hours-by-court');
});

test('an owner manages courts and members and hands over, and the new owner closes the club', async ({ open }) => {
  const [carla, marcos, ana] = await Promise.all([
    addCoach(),
    addCoach({ name: 'Marcos Teixeira' }),
    addPlayerAccount(),
  ]);
  const club = await addClub(carla, [marcos, ana]);
  const session = await addSession(marcos, { place: onCourt(club, 1) });
  const page = await open(carla, '/more');
  await text(page, /^Clubs$/).click();
  await text(page, 'Owner · 2 courts').click();

  await text(page, 'Rename club').click();
  await page.getByLabel('Name', { exact: true }).fill('Club Sur');
  await press(page, 'Save');
  await expect.poll(() => db.get('sessions', session.id)).toMatchObject({ place: { clubName: 'Club Sur' } });
  await press(page, 'Add court');
  await page.getByLabel('Name', { exact: true }).fill('court 2');
  await press(page, 'Save');
  await expect(text(page, 'There is already a court called Court 2.')).toBeVisible();
  await page.getByLabel('Name', { exact: true }).fill('Central');
  await press(page, 'Save');
  await press(page, 'Court 1');
  await inspect(page, 'club-court');
  await press(page, 'Remove court');
  await press(page.getByRole('dialog', { name: 'Court 1' }), 'Remove court');
  await expect(button(page, 'Court 1 Retired')).toBeVisible();

  await text(page, 'Club players').click();
  await press(page, 'Remove Ana García');
  await press(page, 'Remove from club');
  await expect(text(page, 'No players yet')).toBeVisible();
  await press(page, 'Back');

  await press(page, 'Marcos Teixeira');
  await press(page, 'Make owner');
  await press(page.getByRole('dialog', { name: 'Hand the club to Marcos Teixeira?' }), 'Make owner');
  await press(page, 'Leave club');
  await press(page.getByRole('dialog'), 'Leave club');
  await expect(text(page, 'No clubs yet')).toBeVisible();

  const heir = await open(marcos, '/clubs');
  await text(heir, 'Owner · 2 courts').click();
  await press(heir, 'Close club');
  await press(heir.getByRole('dialog'), 'Close club');
  await expect(text(heir, 'No clubs yet')).toBeVisible();
  await heir.goto(`/classes/${session.id}`);
  await expect(text(heir, 'Club Sur, Court 1')).toBeVisible();
});
