import { DEV_PASSWORD } from '../../dev/sample/people';
import {
  addLogin,
  addUnverified,
  addWaitingChild,
  bornYearsAgo,
  codeSentTo,
  freshEmail,
  hasLogin,
  otherThan,
  pageSentTo,
} from '../support/accounts';
import { button, expect, openTab, press, signIn, test, text } from '../support/browser';
import { inspect } from '../support/inspect';
import { callAs, mailTo } from '../support/server';
import { addCoach, db, freshId } from '../support/world';

const box = (page, name) => page.getByRole('textbox', { name, exact: true });
const codeBox = (page) => box(page, '6-digit code');
const chooseRole = (page, role) => page.getByRole('button', { name: new RegExp(`^${role}`) }).click();
const expectSignedIn = (page) => expect(page.getByRole('tab', { name: 'More' })).toBeVisible();

async function signUp(
  page,
  { role = 'Player', birthDate = '1990-06-15', guardian = '', username = freshId('name'), email },
) {
  await press(page, 'Sign up');
  await chooseRole(page, role);
  await box(page, 'Name').fill('Nuria Gil');
  await page.getByLabel('Birth date').fill(birthDate);
  if (guardian) {
    await box(page, 'Guardian’s email').fill(guardian);
    await inspect(page, 'sign-up-about');
  }
  await press(page, 'Continue');
  await box(page, 'Username').fill(username);
  await createAccount(page, email);
}

async function createAccount(page, email) {
  await box(page, 'Email').fill(email);
  await box(page, 'Password').fill('a-new-password');
  await press(page, 'Create account');
}

const enterCode = async (page, email) => codeBox(page).fill(await codeSentTo(email));

test('acceptance 01 a new coach signs up, enters the emailed code and is asked to create a first class', async ({
  open,
}) => {
  const email = freshEmail();
  const page = await open(null);
  await signUp(page, { role: 'Coach', email });
  await expect(text(page, /The code expires in 9:5\d/)).toBeVisible();
  const code = await codeSentTo(email);
  await codeBox(page).fill(otherThan(code));
  await expect(text(page, 'That code is wrong. 4 tries are left.')).toBeVisible();
  await inspect(page, 'verify-code');

  await page.reload();
  await codeBox(page).fill(` ${code.slice(0, 3)} ${code.slice(3)} `);
  await expect(text(page, 'Create your first class').first()).toBeVisible();
  await expect(text(page, '0 of 4 done')).toBeVisible();
  await inspect(page, 'first-steps');

  await press(page, 'Review your levels');
  await expect(text(page, 'Beginner')).toBeVisible();
  await press(page, 'Back');
  await expect(text(page, '1 of 4 done')).toBeVisible();
  await press(page, 'New class');
  await page.getByLabel('Title').fill('Net play');
  await press(page, 'Save');
  await expect(text(page, 'Take attendance')).toBeVisible();
  await openTab(page, 'More');
  await expect(text(page, '2 of 4 done')).toBeVisible();
  await inspect(page, 'first-steps-in-more');
  await press(page, 'Hide first steps');
  await expect(text(page, 'First steps')).toBeHidden();
});

test('a join link outlasts a child’s sign-up and their guardian’s consent, which can be withdrawn', async ({
  open,
}) => {
  const link = await callAs(await addCoach(), 'issueJoinLink');
  const [email, mistyped, guardian] = [freshEmail(), freshEmail(), freshEmail()];
  const page = await open(null, `/join/${link.id}`);
  await expect(text(page, 'You have an invitation')).toBeVisible();
  await signUp(page, { email, birthDate: bornYearsAgo(12), guardian: mistyped });
  await enterCode(page, email);
  await expect(text(page, 'Waiting for your guardian')).toBeVisible();
  await expect(text(page, /The code expires/)).toBeVisible();
  await inspect(page, 'await-consent');
  await press(page, 'Correct the address');
  await box(page, 'Guardian’s email').fill(guardian);
  await press(page, 'Send');

  const guardians = await open(null, await pageSentTo(guardian));
  await inspect(guardians, 'guardian-page');
  await guardians.getByLabel('Code from the email').fill(await codeSentTo(guardian));
  await press(guardians, 'I consent');
  await expect(button(page, 'Join Carla Ruiz')).toBeVisible();

  await press(guardians, 'Withdraw consent');
  await expect(text(page, 'Your guardian withdrew consent')).toBeVisible();
  await expect(button(page, 'Correct the address')).toBeHidden();
});

test('a guardian’s code works on the child’s screen', async ({ open }) => {
  const child = await addWaitingChild();
  const page = await open(child);
  await enterCode(page, child.guardianEmail);
  await expectSignedIn(page);
});

test('a sign-up keeps what was typed through Back, a taken username and a mistyped address', async ({ open }) => {
  const [taken, username, email] = [await addCoach(), freshId('name'), freshEmail()];
  const page = await open(null, `/join/${(await callAs(taken, 'issueJoinLink')).id}`);
  await press(page, 'Sign up');
  await chooseRole(page, 'Coach');
  await box(page, 'Name').fill('Nuria Gil');
  await page.getByLabel('Birth date').fill(bornYearsAgo(17));
  await press(page, 'Continue');
  await expect(text(page, 'A coach must be 18 or over.')).toBeVisible();
  await page.goBack();
  await chooseRole(page, 'Player');
  await page.getByLabel('Birth date').fill('2001-06-15');
  await press(page, 'Continue');
  await box(page, 'Username').fill('núria gil');
  await createAccount(page, 'nuria');
  await expect(text(page, /no spaces or accents/)).toBeVisible();
  await inspect(page, 'sign-up-login');

  await box(page, 'Username').fill(taken.username);
  await createAccount(page, freshEmail());
  await expect(text(page, 'That username is taken.')).toBeVisible();
  await inspect(page, 'finish-sign-up');
  await box(page, 'Username').fill(username);
  await press(page, 'Continue');
  await press(page, 'Correct the address');
  await expect(box(page, 'Username')).toHaveValue(username);
  await createAccount(page, email);
  await enterCode(page, email);
  await expect(button(page, 'Join Carla Ruiz')).toBeVisible();

  // A birth date picked in Madrid is the same day in New York.
  const inNewYork = await open(null, '/profile', { timezoneId: 'America/New_York' });
  await signIn(inNewYork, username, 'a-new-password');
  await expect(text(inNewYork, '15 June 2001')).toBeVisible();
});

test('a sign-up that was cut off goes on at the next sign-in, and five wrong codes lock it', async ({ open }) => {
  const login = await addLogin();
  const page = await open(login);
  await box(page, 'Name').fill('Nuria Gil');
  await page.getByLabel('Birth date').fill('1990-06-15');
  await box(page, 'Username').fill(freshId('name'));
  await press(page, 'Continue');
  const code = await codeSentTo(login.email);
  for (const left of [4, 3, 2, 1]) {
    await codeBox(page).fill(otherThan(code, left));
    await expect(text(page, `That code is wrong. ${left}`)).toBeVisible();
  }
  await press(page, 'Verify');
  await expect(text(page, /Too many wrong codes. Try again in 14:5\d/)).toBeVisible();
  await expect(button(page, 'Send a new code')).toBeDisabled();
});

test('the owner of an address claims it from a stranger’s unverified sign-up', async ({ open }) => {
  const [stranger, username] = [await addUnverified(), freshId('name')];
  const page = await open(null);
  await signUp(page, { email: stranger.email, username });
  await expect(text(page, 'This address is in use')).toBeVisible();
  await inspect(page, 'claim-address');
  await enterCode(page, stranger.email);
  await expectSignedIn(page);
  expect((await db.get('usernames', username)).userId).not.toBe(stranger.id);
  expect(await hasLogin(stranger)).toBe(false);
});

test('signing in explains each failure and keeps the form, and both kinds of recovery lead back in', async ({
  open,
}) => {
  const { email, username } = await addCoach();
  const page = await open(null);
  await signIn(page, email, 'not-my-password');
  await expect(text(page, 'The email, username or password is wrong.')).toBeVisible();
  await page.context().setOffline(true);
  await press(page, 'Sign in');
  await expect(text(page, /No connection. This needs one/)).toBeVisible();
  await page.context().setOffline(false);

  const guessed = freshId('name');
  for (let tries = 0; tries < 10; tries++)
    await callAs(null, 'resolveUsername', { username: guessed, password: 'guess' }).catch(() => {});
  await signIn(page, guessed, 'not-my-password');
  await expect(text(page, 'Too many tries. Try again in 15 min.')).toBeVisible();
  await expect(box(page, 'Password')).toHaveValue('not-my-password');

  for (const way of ['Forgot username', 'Forgot password']) {
    await press(page, way);
    await box(page, 'Email').fill(email);
    await press(page, 'Send');
    await press(page, 'Back to sign in');
  }
  await mailTo(email, new RegExp(`username is: ${username}`));
  const [resetLink] = (await mailTo(email, /Reset your password/)).text.match(/http\S+newPassword=/);
  await fetch(`${resetLink}${DEV_PASSWORD}5`);

  for (const typed of [` ${email.toUpperCase()} `, username.toUpperCase()]) {
    await signIn(page, typed, `${DEV_PASSWORD}5`);
    await openTab(page, 'More');
    await press(page, 'Sign out');
  }
  await expect(button(page, 'Sign in')).toBeVisible();
});
