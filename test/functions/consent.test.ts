import { reviewAccounts } from '../../functions/src/accounts/upkeep';
import { DAY, MINUTE } from '../../types/basics';
import {
  addUnverified,
  addWaitingChild,
  bornYearsAgo,
  codeSentTo,
  freshEmail,
  hasLogin,
  otherThan,
  outcome,
  pageSentTo,
} from '../support/accounts';
import { callHere, contextHere } from '../support/inProcess';
import { eventually, mailTo } from '../support/server';
import { db, madrid, patch, setClock } from '../support/world';

afterEach(() => setClock());

const stored = ({ id }) => db.get('users', id);
const open = async (url) => (await fetch(url)).text();
const press = async (url, action, typed = '') =>
  (await fetch(url, { method: 'POST', body: new URLSearchParams({ action, typed }) })).text();
const typeOnChildsScreen = (child, code) => callHere(child, 'verifyCode', { purpose: 'consent', code });

async function askGuardian(child, address = child.guardianEmail) {
  await callHere(child, 'requestCode', { purpose: 'consent', resend: false });
  return { url: await pageSentTo(address), code: await codeSentTo(address) };
}

async function addVerifiedChild(birthDate) {
  const child = await addUnverified({ birthDate, guardianEmail: freshEmail() });
  await callHere(child, 'requestCode', { purpose: 'email', resend: false });
  await callHere(child, 'verifyCode', { purpose: 'email', code: await codeSentTo(child.email) });
  return child;
}

async function reviewAt(time) {
  await setClock(time);
  await reviewAccounts(await contextHere());
}

test('a guardian’s code opens the account from the child’s screen, and never gives a token', async () => {
  const child = await addVerifiedChild(bornYearsAgo(12));
  expect(await stored(child)).toMatchObject({ status: 'pending_consent' });
  const { code } = await askGuardian(child);
  expect(await outcome(callHere(child, 'verifyCode', { purpose: 'email', code }))).toBe('notAllowed');
  expect(await typeOnChildsScreen(child, code)).toEqual({ token: null });
  expect(await stored(child)).toMatchObject({ status: 'active', consentAt: expect.any(Number) });
  expect((await mailTo(child.guardianEmail, /can now use Canasto/)).text).toContain('/page/');
});

test('a guardian is not asked before the child’s own address is verified', async () => {
  const child = await addWaitingChild({ status: 'pending_verification' });
  expect(await outcome(askGuardian(child))).toBe('notAllowed');
});

test('the page speaks the family’s language, keeps the name as text, and changes nothing until a button is pressed', async () => {
  const child = await addWaitingChild({ name: '<b>Leo</b>\nRey', language: 'pt' });
  const { url, code } = await askGuardian(child);
  expect((await mailTo(child.guardianEmail)).subject).toBe(
    '<b>Leo</b> Rey precisa do teu consentimento para usar o Canasto',
  );
  const page = await open(`${url}?action=consent&typed=${code}`);
  expect(page).toMatch(/lang="pt".*&lt;b&gt;Leo.*O que o Canasto guarda/s);
  expect(page).not.toContain('<b>');
  expect(await press(url, 'consent')).toContain('Escreve os 6 dígitos');
  expect(await press(url, 'consent', otherThan(code))).toContain('Restam 4 tentativas');
  expect(await stored(child)).toMatchObject({ status: 'pending_consent' });

  const done = await press(url, 'consent', ` ${code.slice(0, 3)} ${code.slice(3)} `);
  expect(done).toContain('já pode usar o Canasto');
  expect(done).not.toMatch(/eyJ|token/i);
  expect(await press(url, 'consent', code)).toBe(done);
  expect(await stored(child)).toMatchObject({ status: 'active' });
});

test('withdrawing closes the account at once, and consenting again is no first activation', async () => {
  const child = await addWaitingChild();
  const { url, code } = await askGuardian(child);
  await press(url, 'consent', code);
  const { activatedAt } = await stored(child);

  expect(await press(url, 'withdraw')).toContain('is closed');
  expect(await stored(child)).toMatchObject({
    status: 'pending_consent',
    consentAt: null,
    guardianAnswer: 'withdrawn',
  });
  expect(await outcome(callHere(child, 'canConfirmPhone'))).toBe('notAllowed');
  expect(await outcome(typeOnChildsScreen(child, code))).toBe('codeExpired');

  expect(await press(url, 'newCode')).toContain('A new code is on its way');
  await press(url, 'consent', await codeSentTo(child.guardianEmail));
  expect(await stored(child)).toMatchObject({ status: 'active', activatedAt });
});

test('a corrected address ends the old link and code, and an answer fixes the address', async () => {
  const child = await addWaitingChild();
  const mistyped = await askGuardian(child);
  const change = (guardianEmail) => outcome(callHere(child, 'changeGuardian', { guardianEmail }));
  const corrected = freshEmail();
  expect(await change(child.email)).toBe('guardianIsSelf');
  expect(await change(corrected)).toBe('ok');
  expect((await fetch(mistyped.url)).status).toBe(410);
  expect(await outcome(typeOnChildsScreen(child, mistyped.code))).toBe('wrongCode');

  const { url, code } = await askGuardian(child, corrected);
  await press(url, 'decline');
  expect(await stored(child)).toMatchObject({ status: 'pending_consent', guardianAnswer: 'declined' });
  expect(await outcome(typeOnChildsScreen(child, code))).toBe('codeExpired');
  expect(await change(freshEmail())).toBe('guardianFixed');
});

test('a guardian cannot lift a suspension, and a withdrawal outlasts one', async () => {
  const child = await addWaitingChild();
  const { url, code } = await askGuardian(child);
  await press(url, 'consent', code);
  await patch('users', child.id, { status: 'suspended' });
  for (const action of ['withdraw', 'newCode', 'consent']) await press(url, action, code);
  expect(await stored(child)).toMatchObject({ status: 'suspended', consentAt: null });
  await patch('users', child.id, { status: 'active' });
  await eventually(async () => expect(await stored(child)).toMatchObject({ status: 'pending_consent' }));
});

test('an account with no consent is removed after 30 days', async () => {
  await setClock(Date.now() - 30 * DAY);
  const child = await addVerifiedChild(bornYearsAgo(12));
  await reviewAt(Date.now() - 5 * MINUTE);
  expect(await hasLogin(child)).toBe(true);
  await reviewAt(Date.now() + MINUTE);
  expect(await hasLogin(child)).toBe(false);
});

test('an account that waits for consent opens on a sixteenth birthday, also on 29 February', async () => {
  await setClock(madrid('2024-02-28 12:00'));
  const child = await addVerifiedChild('2008-02-29');
  await reviewAt(madrid('2024-02-28 23:58'));
  expect(await stored(child)).toMatchObject({ status: 'pending_consent' });
  await reviewAt(madrid('2024-02-29 00:00'));
  expect(await stored(child)).toMatchObject({ status: 'active', consentAt: null });
});
