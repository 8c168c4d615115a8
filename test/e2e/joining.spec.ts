import { chromiumOptions } from '../../dev/stack/web';
import { playersOf } from '../../domain/queries/roster';
import { inRoot } from '../../scripts/bundles';
import { button, DESKTOP, expect, press, test, text } from '../support/browser';
import { inspect } from '../support/inspect';
import { addCoach, addPlayer, addPlayerAccount, addStudent, db } from '../support/world';

// Chromium plays this file as its camera, and one JPEG is a whole MJPEG film.
const CAMERA_FILM = inRoot('.canasto/camera.mjpeg');
const { args, ...launch } = chromiumOptions();
test.use({
  launchOptions: {
    ...launch,
    args: [...args, '--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${CAMERA_FILM}`],
  },
});

const shortCode = (page) => text(page, /^[A-Z2-9]{4}-[A-Z2-9]{4}$/);

async function enter(page, linkOrCode) {
  await page.getByLabel('Link or code').fill(linkOrCode);
  await press(page, 'Continue');
}

test("a player scans the coach's QR code, is merged with their older entry, and later leaves", async ({ open }) => {
  const [coach, account] = await Promise.all([addCoach(), addPlayerAccount()]);
  const older = await addPlayer(coach, { name: 'Ana Garcia', strengths: 'Patient lob' });
  const carla = await open(coach, '/players');
  await press(carla, 'Add players');
  const code = await shortCode(carla).textContent();
  await inspect(carla, 'players-invite');
  await carla.screenshot({ path: CAMERA_FILM, type: 'jpeg' });

  const ana = await open(account, '/coaches', { permissions: ['camera'] });
  await expect(text(ana, 'No coach yet')).toBeVisible();
  await press(ana, 'Join a coach');
  await press(ana, 'Scan a QR code');
  await expect(button(ana, 'Join Carla Ruiz')).toBeVisible();
  await inspect(ana, 'join-confirm');
  await press(ana, 'Join Carla Ruiz');
  await expect(text(ana, 'No class booked')).toBeVisible();

  await press(carla, 'Revoke link');
  await press(carla.getByRole('dialog', { name: 'Revoke link' }), 'Revoke link');
  await press(carla, 'Create a new link');
  await expect(shortCode(carla)).not.toHaveText(code);
  await press(carla, 'Close');
  await text(carla, /^Ana García$/).click();
  await press(carla, 'Merge');
  await press(carla.getByRole('dialog'), 'Merge');
  await expect(text(carla, 'Patient lob')).toBeVisible();
  expect(await db.find(playersOf(coach.id))).toMatchObject([{ id: older.id, userId: account.id }]);

  await ana.goto('/coaches');
  await expect(button(ana, 'Leave Carla Ruiz')).toBeVisible();
  await press(ana, 'Join a coach');
  await enter(ana, code.toLowerCase());
  await expect(text(ana, 'has expired or was withdrawn')).toBeVisible();
  await press(ana, 'Try another');
  await expect(button(ana, 'Scan a QR code')).toBeVisible();
  await press(ana, 'Back');
  await press(ana, 'Leave Carla Ruiz');
  await press(ana, 'Leave');
  await expect(text(ana, 'No coach yet')).toBeVisible();
  await expect(text(carla, 'This player is archived.')).toBeVisible();
});

test('with the camera denied a player pastes a personal link, and waits until the coach confirms', async ({ open }) => {
  const [coach, account] = await Promise.all([addCoach(), addPlayerAccount()]);
  const entry = await addPlayer(coach, { name: 'Ana (Tuesdays)' });
  const carla = await open(coach, `/players/${entry.id}`, { permissions: ['clipboard-read', 'clipboard-write'] });
  await text(carla, 'Personal link').click();
  await press(carla, 'Copy link');
  await expect(text(carla, 'Copied')).toBeVisible();
  const link = await carla.evaluate(() => navigator.clipboard.readText());

  const ana = await open(account, '/join', { permissions: [] });
  await press(ana, 'Scan a QR code');
  await expect(text(ana, 'Canasto cannot use the camera')).toBeVisible();
  await enter(ana, 'hello');
  await expect(text(ana, 'Paste the whole link')).toBeVisible();
  await enter(ana, link);
  await press(ana, 'Join Carla Ruiz');
  await expect(button(ana, 'Leave Carla Ruiz')).toBeVisible();
  await ana.goto('/home');
  await expect(text(ana, 'Waiting for them to confirm')).toBeVisible();

  await expect(carla.getByRole('dialog')).toBeHidden();
  await carla.goto('/players');
  await press(carla, 'Review');
  await expect(text(carla, account.email)).toBeVisible();
  await inspect(carla, 'player-claim');
  await press(carla, 'Confirm');
  await expect(text(ana, 'No class booked')).toBeVisible();

  await press(carla, 'Detach account');
  await press(carla.getByRole('dialog'), 'Detach account');
  await expect(text(ana, 'No coach yet')).toBeVisible();
});

test('a coach moves a new joiner onto an entry with another name', async ({ open }) => {
  const coach = await addCoach();
  const { player, account } = await addStudent(coach);
  await Promise.all([addPlayer(coach), addPlayer(coach, { name: 'Anita', strengths: 'Patient lob' })]);
  const page = await open(coach, `/players?playerId=${player.id}`, DESKTOP);
  await text(page, 'Move to an existing player').click();
  await page.getByRole('dialog').getByLabel('Search players').fill('ani');
  await page.getByRole('dialog').getByText('Anita').click();
  await press(page, 'Merge');
  await expect(page.getByRole('complementary')).toContainText('Patient lob');
  await expect(page.getByRole('complementary')).toContainText(account.email);
});
