import { getAuth } from 'firebase-admin/auth';
import { DEV_PASSWORD } from '../../dev/sample/people';
import { recordsNaming } from '../../domain/queries/core';
import { levelsOf } from '../../domain/queries/roster';
import { resolveUsername } from '../../functions/src/accounts/recovery';
import { reviewAccounts } from '../../functions/src/accounts/upkeep';
import { requestCode } from '../../functions/src/accounts/verification';
import { DAY, MINUTE } from '../../types/basics';
import { contracts } from '../../types/calls';
import {
  addLogin,
  addUnverified,
  addWaitingChild,
  application,
  bornYearsAgo,
  codeSentTo,
  codeTextedTo,
  freshEmail,
  hasLogin,
  otherThan,
  outcome,
} from '../support/accounts';
import { callHere, contextHere } from '../support/inProcess';
import { authApi, callAs, mailsTo, mailTo } from '../support/server';
import { addCoach, addPlayerAccount, db, freshId, patch, setClock } from '../support/world';

jest.mock('firebase-functions/logger');

afterEach(() => setClock());

const ask = (account, resend = true, purpose = 'email') => callHere(account, 'requestCode', { purpose, resend });
const enter = (account, code, purpose = 'email') => callHere(account, 'verifyCode', { purpose, code });
const freshCode = (account) => ask(account).then(() => codeSentTo(account.email));
const later = (span) => setClock(Date.now() + span);

describe('signing up', () => {
  test('a coach gets an account once, verifies it, and is signed in by the token', async () => {
    const login = await addLogin();
    const username = freshId('name');
    await callAs(
      login,
      'completeSignUp',
      application({
        role: 'coach',
        username: ` @${username.toUpperCase()} `,
        status: 'active',
        email: 'x@example.com',
      }),
    );
    await callAs(login, 'completeSignUp', application({ birthDate: '1970-01-01' }));
    expect(await db.get('users', login.id)).toMatchObject({
      role: 'coach',
      username,
      email: login.email,
      birthDate: bornYearsAgo(30),
      status: 'pending_verification',
    });

    const code = await freshCode(login);
    const { token } = await callAs(login, 'verifyCode', {
      purpose: 'email',
      code: ` ${code.slice(0, 3)} ${code.slice(3)}`,
      callId: 'once',
    });
    const { idToken } = await authApi('signInWithCustomToken', { token, returnSecureToken: true });
    expect(await getAuth().verifyIdToken(idToken)).toMatchObject({ uid: login.id, email_verified: true });
    expect(await db.get('users', login.id)).toMatchObject({ status: 'active', reviewAt: null });
    expect(await db.find(levelsOf(login.id))).toHaveLength(4);
    expect(await db.find(recordsNaming('receipts', 'userId', login.id))).toEqual([]);
    expect(await outcome(enter(login, code))).toBe('notAllowed');
  });

  test('two people who want one username at once: one gets it', async () => {
    const username = freshId('name');
    const logins = await Promise.all([addLogin(), addLogin()]);
    const outcomes = await Promise.all(
      logins.map((login) => outcome(callHere(login, 'completeSignUp', application({ username })))),
    );
    expect(outcomes.sort()).toEqual(['ok', 'usernameTaken']);
  });

  test('the server applies the form’s rules itself', async () => {
    const login = await addLogin();
    const tryWith = (given) => outcome(callHere(login, 'completeSignUp', application(given)));
    expect(await tryWith({ role: 'coach', birthDate: bornYearsAgo(17) })).toBe('coachTooYoung');
    expect(await tryWith({ birthDate: bornYearsAgo(12) })).toBe('guardianNeeded');
    expect(await tryWith({ birthDate: bornYearsAgo(12), guardianEmail: login.email.toUpperCase() })).toBe(
      'guardianIsSelf',
    );
    expect(await tryWith({ username: 'a/b/c' })).toBe('badUsername');
    expect(await tryWith({ role: 'admin' })).toBe('invalidInput');
    expect(await db.get('users', login.id)).toBeNull();
  });

  test('a name with markup or a line break stays text in the mail', async () => {
    const account = await addUnverified({ name: '<b>Ana</b>\nBcc: x@example.com', language: 'es' });
    await ask(account);
    const { subject, text, html, headers } = await mailTo(account.email);
    expect(subject).toBe('Tu código de Canasto');
    expect(text).toContain('<b>Ana</b>\nBcc: x@example.com');
    expect(html).toContain('&lt;b&gt;Ana&lt;/b&gt;');
    expect(html).not.toContain('<b>');
    expect(headers.bcc).toBeUndefined();
  });

  test('an account that is unverified after 2 days is removed, and frees its name', async () => {
    const [login, given] = [await addLogin(), application()];
    await later(-2 * DAY + MINUTE);
    await callHere(login, 'completeSignUp', given);
    await setClock();
    await reviewAccounts(await contextHere());
    expect(await hasLogin(login)).toBe(true);
    await later(2 * MINUTE);
    await reviewAccounts(await contextHere());
    expect([await hasLogin(login), await db.get('usernames', given.username)]).toEqual([false, null]);
  });

  test('only an unverified sign-up can be abandoned, and its token cannot bring it back', async () => {
    const [unverified, active] = await Promise.all([addUnverified(), addCoach()]);
    expect(await outcome(callAs(active, 'abandonSignUp'))).toBe('notAllowed');
    await callAs(unverified, 'abandonSignUp');
    expect(await db.get('usernames', unverified.username)).toBeNull();
    expect(await outcome(callAs(unverified, 'completeSignUp', application()))).toBe('signedOut');
  });

  test('an account that is not active reaches only the calls that verify or remove it', async () => {
    const OPEN =
      'abandonSignUp changeGuardian claimAddress completeSignUp deleteMyAccount exportMyData remindUsername requestClaim requestCode resolveUsername verifyCode'.split(
        ' ',
      );
    const closed = Object.keys(contracts).filter((name) => !OPEN.includes(name));
    for (const account of await Promise.all([addCoach({ status: 'pending_verification' }), addWaitingChild()])) {
      const outcomes = await Promise.all(closed.map((name) => outcome(callHere(account, name))));
      expect(closed.filter((_, index) => outcomes[index] !== 'notAllowed')).toEqual([]);
    }
  });
});

describe('codes', () => {
  test('a code is stored hashed, works for its own account and address only, and expires after 10 minutes', async () => {
    const [account, other] = await Promise.all([addUnverified(), addUnverified()]);
    const code = await freshCode(account);
    const [stored] = await db.find(recordsNaming('codes', 'userId', account.id));
    expect(Object.values(stored)).not.toContain(code);
    expect(await outcome(enter(other, code))).toBe('codeExpired');
    expect(await outcome(callAs(null, 'verifyCode', { purpose: 'email', code }))).toBe('signedOut');

    await getAuth().updateUser(account.id, { email: freshEmail() });
    expect(await outcome(enter(account, code))).toBe('wrongCode');
    await getAuth().updateUser(account.id, { email: account.email });
    await later(10 * MINUTE);
    expect(await outcome(enter(account, code))).toBe('codeExpired');
    await later(9 * MINUTE);
    expect(await outcome(enter(account, code))).toBe('ok');
  });

  test('5 wrong tries lock for 15 minutes, and a new code neither resets the count nor lifts the lock', async () => {
    const account = await addUnverified();
    const first = await freshCode(account);
    for (const count of [4, 3, 2, 1])
      await expect(enter(account, otherThan(first))).rejects.toMatchObject({ code: 'wrongCode', values: { count } });
    const second = await freshCode(account);
    await expect(enter(account, otherThan(second))).rejects.toMatchObject({
      code: 'codeLocked',
      values: { minutes: 15 },
    });
    expect(await outcome(enter(account, second))).toBe('codeLocked');
    await later(14 * MINUTE);
    expect(await outcome(ask(account))).toBe('codeLocked');
    await later(15 * MINUTE);
    expect(await outcome(enter(account, await freshCode(account)))).toBe('ok');
  });

  test('of 20 guesses that arrive together, 5 are tried', async () => {
    const account = await addUnverified();
    const code = await freshCode(account);
    const outcomes = await Promise.all(
      Array.from({ length: 20 }, (_, index) => outcome(enter(account, otherThan(code, index + 1)))),
    );
    expect(outcomes.sort()).toEqual([...Array(16).fill('codeLocked'), ...Array(4).fill('wrongCode')]);
    expect(await outcome(enter(account, code))).toBe('codeLocked');
  });

  test('opening the screen again sends nothing, and sends are limited by account and by address', async () => {
    const account = await addUnverified();
    await ask(account, false);
    expect((await ask(account, false)).expiresIn).toBeLessThan(10 * MINUTE);
    expect(await mailsTo(account.email)).toHaveLength(1);
    for (let sent = 1; sent < 6; sent++) await ask(account);
    expect(await outcome(ask(account))).toBe('tooOften');

    await callHere(account, 'abandonSignUp');
    const next = await addUnverified({ email: account.email });
    for (let sent = 6; sent < 10; sent++) await ask(next);
    expect(await outcome(ask(next))).toBe('tooOften');
  });

  test('a code that could not be sent says so, and is sent when the screen next opens', async () => {
    const me = await addUnverified();
    const context = await contextHere({
      mail: { send: () => Promise.reject(new Error('The test’s mail server is down.')) },
    });
    expect(await outcome(requestCode({ purpose: 'email', resend: false }, { ...context, me }))).toBe('notSent');
    await ask(me, false);
    expect(await outcome(enter(me, await codeSentTo(me.email)))).toBe('ok');
  });

  test('a phone is confirmed once by a texted code, with no token, and only where texts can be sent', async () => {
    const me = await addPlayerAccount({ phone: '600 111 222' });
    expect(await outcome(ask(me, true, 'phone'))).toBe('phoneIncomplete');
    expect(await outcome(requestCode({ purpose: 'phone' }, { ...(await contextHere({ sms: undefined })), me }))).toBe(
      'notAllowed',
    );
    await patch('users', me.id, { phone: '0034 600 111 333' });
    await ask(me, true, 'phone');
    const code = await codeTextedTo('+34600111333');
    expect(await enter(me, code, 'phone')).toEqual({ token: null });
    expect(await db.get('users', me.id)).toMatchObject({ confirmedPhone: '0034 600 111 333' });
    expect(await outcome(enter(me, code, 'phone'))).toBe('codeExpired');
  });
});

describe('signing in and recovery', () => {
  const answerTo = (name, data) =>
    callAs(null, name, data).catch(({ code, phrase, values }) => ({ code, phrase, values }));

  test('a username gives its email only with its password, and an unknown one answers like a wrong password', async () => {
    const { username, email } = await addCoach();
    expect(
      await answerTo('resolveUsername', { username: ` ${username.toUpperCase()}`, password: DEV_PASSWORD }),
    ).toEqual({ email });
    const wrong = await answerTo('resolveUsername', { username, password: 'not-this-one' });
    expect(wrong).toMatchObject({ code: 'wrongCredentials', values: {} });
    for (const unknown of [freshId('name'), 'a/b', '..'])
      expect(await answerTo('resolveUsername', { username: unknown + freshId(), password: DEV_PASSWORD })).toEqual(
        wrong,
      );
  });

  test('guesses are limited by username and caller together, and right passwords do not count', async () => {
    const { username } = await addCoach();
    const context = await contextHere();
    const tryFrom = (address, password) => outcome(resolveUsername({ username, password }, { ...context, address }));
    for (let tries = 0; tries < 10; tries++) expect(await tryFrom('guesser', 'wrong')).toBe('wrongCredentials');
    expect(await tryFrom('guesser', DEV_PASSWORD)).toBe('tooOften');
    for (let tries = 0; tries < 11; tries++) expect(await tryFrom('owner', DEV_PASSWORD)).toBe('ok');
  });

  test('recovery answers the same for an active, an unverified and an unknown address; only the mail differs', async () => {
    const [active, unverified] = await Promise.all([addCoach(), addUnverified()]);
    const emails = [active.email, unverified.email, freshEmail()];
    for (const name of ['remindUsername', 'requestClaim', 'claimAddress']) {
      const answers = [];
      for (const email of emails) answers.push(await answerTo(name, { email, language: 'en', code: '1234567' }));
      expect(answers).toEqual(emails.map(() => answers[0]));
    }
    for (const email of emails)
      expect(await authApi('sendOobCode', { requestType: 'PASSWORD_RESET', email })).not.toHaveProperty('error');
    await mailTo(emails[2], /No Canasto account uses this address/);
    await mailTo(active.email, new RegExp(`username is: ${active.username}`));
    expect((await mailsTo(active.email)).filter(({ subject }) => subject.includes('code'))).toEqual([]);
  });

  test('the owner of an address that a stranger left unverified gets a new account', async () => {
    const stranger = await addUnverified({ name: 'Stranger' });
    const { email } = stranger;
    await callAs(null, 'requestClaim', { email, language: 'en' });
    const { proof } = await callAs(null, 'claimAddress', { email, code: await codeSentTo(email) });
    expect(await hasLogin(stranger)).toBe(false);

    const [owner, other] = await Promise.all([addLogin(email), addLogin()]);
    await callHere(other, 'completeSignUp', application({ proof }));
    await callHere(owner, 'completeSignUp', application({ proof, username: stranger.username }));
    expect(await db.get('users', other.id)).toMatchObject({ status: 'pending_verification' });
    expect(await db.get('users', owner.id)).toMatchObject({ status: 'active', name: 'Nuria Gil', email });
  });

  test('a claim does not remove an account that was verified meanwhile', async () => {
    const account = await addUnverified();
    await callAs(null, 'requestClaim', { email: account.email, language: 'en' });
    await patch('users', account.id, { status: 'active' });
    expect(
      await outcome(callAs(null, 'claimAddress', { email: account.email, code: await codeSentTo(account.email) })),
    ).toBe('addressVerified');
    expect(await hasLogin(account)).toBe(true);
  });

  test('a password reset does not hand over a stranger’s unverified account', async () => {
    const stranger = await addUnverified();
    const oobCode = new URL(await getAuth().generatePasswordResetLink(stranger.email)).searchParams.get('oobCode');
    await authApi('resetPassword', { oobCode, newPassword: 'my-own-password' });
    expect(await outcome(ask(stranger, false))).toBe('signUpAgain');
    expect(await hasLogin(stranger)).toBe(false);
  });
});
