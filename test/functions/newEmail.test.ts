import { DEV_PASSWORD } from '../../dev/sample/people';
import { moveLogin } from '../../functions/src/accounts/logins';
import { MINUTE } from '../../types/basics';
import { codeSentTo, freshEmail, otherThan, outcome } from '../support/accounts';
import { authApi, callAs, eventually, mailTo, runJobs } from '../support/server';
import { addCoach, addPlayerAccount, addStudent, db, setClock } from '../support/world';

afterEach(() => setClock());

const ask = (account, email) => callAs(account, 'changeEmail', { email });
const enter = (account, code) => callAs(account, 'verifyCode', { purpose: 'newEmail', code });
const signsInAs = async (email) => (await authApi('signInWithPassword', { email, password: DEV_PASSWORD })).localId;

test('the code sent to a new address moves the login, the account and the roster entry, and the old one is told', async () => {
  const { account, player } = await addStudent(await addCoach());
  const email = freshEmail();
  await ask(account, ` ${email.toUpperCase()} `);
  const code = await codeSentTo(email);
  expect(await outcome(enter(account, otherThan(code)))).toBe('wrongCode');
  expect([await signsInAs(account.email), await signsInAs(email)]).toEqual([account.id, undefined]);

  expect(await enter(account, code)).toEqual({ token: expect.any(String) });
  expect([await signsInAs(account.email), await signsInAs(email)]).toEqual([undefined, account.id]);
  await eventually(async () => expect(await db.get('players', player.id)).toMatchObject({ email }));
  await runJobs('retryParcels');
  expect((await mailTo(account.email, /has changed/)).text).toContain(email);
});

test('a code proves only the address that it went to', async () => {
  const [account, own, other] = [await addPlayerAccount(), freshEmail(), freshEmail()];
  await ask(account, own);
  await ask(account, other);
  expect(await outcome(enter(account, await codeSentTo(own)))).toBe('wrongCode');
});

test('that an address has an account is told only after its code, and changes nothing', async () => {
  const [account, holder] = await Promise.all([addPlayerAccount(), addCoach()]);
  await ask(account, holder.email);
  expect(await outcome(enter(account, await codeSentTo(holder.email)))).toBe('addressTaken');
  expect(await db.get('users', account.id)).toMatchObject({ email: account.email });
  expect(await signsInAs(holder.email)).toBe(holder.id);
});

test('a change that was cut off after Auth is finished by the same code', async () => {
  const [account, email] = [await addPlayerAccount(), freshEmail()];
  await ask(account, email);
  await moveLogin(account.id, email);
  await enter(account, await codeSentTo(email));
  expect(await db.get('users', account.id)).toMatchObject({ email, newEmail: null });
});

test('the present address, a guardian’s, and a caller who has not just given the password are refused', async () => {
  const account = await addPlayerAccount({ guardianEmail: freshEmail() });
  expect(await outcome(enter(account, '123456'))).toBe('notAllowed');
  expect(await outcome(ask(account, account.email))).toBe('sameAddress');
  expect(await outcome(ask(account, account.guardianEmail))).toBe('guardianIsSelf');
  await setClock(Date.now() + 6 * MINUTE);
  expect(await outcome(ask(account, freshEmail()))).toBe('passwordNeeded');
});
