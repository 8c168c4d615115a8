import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { DEV_PASSWORD } from '../../dev/sample/people';
import { inRoot } from '../../scripts/bundles';
import { codeSentTo, codeTextedTo, freshEmail } from '../support/accounts';
import { button, DESKTOP, expect, openTab, press, test, text } from '../support/browser';
import { inspect } from '../support/inspect';
import { addCoach, addPlayer, addPlayerAccount, addSession, db, patch } from '../support/world';

const openRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
const expectStored = ({ id }, fields) => expect.poll(() => db.get('users', id)).toMatchObject(fields);

async function pickPhoto(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Add photo');
  await (await chooser).setFiles(file);
}

test('a player changes their profile, photo, phone and settings, and is warned before edits are lost', async ({
  open,
}) => {
  const account = await addPlayerAccount();
  const page = await open(account, '/more', DESKTOP);
  await expect(page.getByRole('link', { name: 'Privacy policy' })).toBeVisible();
  await openRow(page, 'Profile');
  await page.getByLabel('Name').fill(' Ana García Soler ');
  for (const leave of [() => press(page, 'Back'), () => page.goBack(), () => openTab(page, 'Calendar')]) {
    await leave();
    await press(page, 'Keep editing');
  }
  const warning = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await warning).dismiss();

  await pickPhoto(page, { name: 'broken.png', mimeType: 'image/png', buffer: Buffer.from('no picture') });
  await expect(text(page, /could not be read as a photo/)).toBeVisible();
  await pickPhoto(page, inRoot('assets/icon.png'));
  await expectStored(account, { photoUrl: expect.stringMatching(/^data:image\/jpeg/) });
  await page.getByLabel('Phone').fill('+34 600 111 444');
  await page.getByRole('radio', { name: 'Left side' }).click();
  await press(page, 'Save');
  await expectStored(account, { name: 'Ana García Soler', phone: '+34 600 111 444', side: 'left' });

  await press(page, 'Confirm');
  await expect(text(page, /The code expires/)).toBeVisible();
  await inspect(page, 'confirm-phone');
  await page.getByLabel('6-digit code').fill(await codeTextedTo('+34600111444'));
  await expect(text(page, 'Confirmed')).toBeVisible();
  await press(page, 'Remove photo');
  await press(page, 'Back');

  await openRow(page, 'Settings');
  await page.getByRole('switch', { name: 'Email notifications' }).click();
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await openRow(page, 'Time zone');
  await inspect(page, 'time-zone');
  await page.getByRole('searchbox').fill('new york');
  for (const name of [/^New York/, 'Daylight', 'Español']) await page.getByRole('radio', { name }).click();
  await press(page, 'Save');
  await expect(text(page, 'Guardado')).toBeVisible();
  await expectStored(account, { language: 'es', zone: 'America/New_York', notifyEmail: false, photoUrl: null });
  await expect(page).toHaveURL('/more');
  await page.goto('/settings');
  await expect(page.getByRole('radio', { name: 'Claro' })).toBeChecked();
});

test('a coach changes their email and password, downloads their data and deletes their account', async ({ open }) => {
  const coach = await addCoach();
  await addPlayer(coach, { name: 'Inês Muñoz' });
  const page = await open(coach, '/more');
  const email = freshEmail();
  await openRow(page, 'Profile');
  await openRow(page, 'Email');
  await page.getByLabel('New email').fill(email);
  await page.getByLabel('Password').fill(DEV_PASSWORD);
  await inspect(page, 'change-email');
  await press(page, 'Send code');
  await page.getByLabel('6-digit code').fill(await codeSentTo(email));
  await expect(text(page, 'Your email is changed.')).toBeVisible();
  await expect(text(page, email)).toBeVisible();
  await press(page, 'Back');

  await openRow(page, 'Change password');
  await page.getByLabel('Current password').fill('not-my-password');
  await page.getByLabel('New password').fill('a-new-password');
  await press(page, 'Save');
  await expect(text(page, 'That password is wrong.')).toBeVisible();
  await page.getByLabel('Current password').fill(DEV_PASSWORD);
  await press(page, 'Save');
  await expect(text(page, 'Your password is changed.')).toBeVisible();

  const password = page.getByRole('dialog').getByLabel('Password');
  const download = page.waitForEvent('download');
  await openRow(page, 'Download my data');
  await password.fill('a-new-password');
  await press(page, 'Download');
  const files = unzipSync(readFileSync(await (await download).path()));
  expect(JSON.parse(strFromU8(files['players.json']))).toMatchObject([{ name: 'Inês Muñoz' }]);

  await openRow(page, 'Delete account');
  await password.fill(DEV_PASSWORD);
  await press(page, 'Delete my account for good');
  await expect(text(page, 'That password is wrong.')).toBeVisible();
  await inspect(page, 'delete-account');
  await password.fill('a-new-password');
  await press(page, 'Delete my account for good');
  await expect(text(page, 'Your account is deleted.')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => db.get('users', coach.id)).toBeNull();
});

test('signing out warns of unsent marks, and a suspension closes the app at once', async ({ open }) => {
  const coach = await addCoach();
  const session = await addSession(coach, { start: Date.now(), playerIds: [(await addPlayer(coach)).id] });
  const page = await open(coach, `/classes/${session.id}/attendance`, DESKTOP);
  await expect(text(page, 'Bruno Sá')).toBeVisible();
  await page.context().setOffline(true);
  await press(page, 'Mark the rest present');
  await openTab(page, 'More');
  await press(page, 'Sign out');
  await expect(text(page, '1 attendance mark is not sent yet')).toBeVisible();
  await press(page, 'Cancel');

  await page.context().setOffline(false);
  await patch('users', coach.id, { status: 'suspended' });
  await expect(text(page, 'Your account is suspended')).toBeVisible();
  await inspect(page, 'suspended');
});
