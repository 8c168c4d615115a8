import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { lastSmsPath } from '../../dev/functions/sms';
import { createLogin } from '../../dev/stack/admin';
import { mailTo } from './server';
import { addPlayerAccount, freshId } from './world';

const SIX_DIGITS = /^\d{6}$/m;

/** The birth date of someone who is that old, or a year younger. */
export const bornYearsAgo = (years) => `${new Date().getUTCFullYear() - years}-06-15`;

export const freshEmail = () => `${freshId('mail')}@example.com`;

/** The code in the latest mail that carried one. */
export const codeSentTo = async (address) => (await mailTo(address, SIX_DIGITS)).text.match(SIX_DIGITS)[0];

export const codeTextedTo = async (phone) =>
  (await getFirestore().doc(lastSmsPath(phone)).get()).get('text').match(/\d{6}/)[0];

export const otherThan = (code, offset = 1) => String((Number(code) + offset) % 1e6).padStart(6, '0');

export const pageSentTo = async (address) => (await mailTo(address, /\/page\//)).text.match(/http\S+\/page\/\w+/)[0];

/** A login with no account yet. */
export async function addLogin(email = freshEmail()) {
  const login = { id: freshId('login'), email };
  await createLogin(login);
  return login;
}

export const hasLogin = async ({ id }) => (await getAuth().getUsers([{ uid: id }])).users.length > 0;

export const addUnverified = (given = {}) => addPlayerAccount({ status: 'pending_verification', ...given });

export const addWaitingChild = (given = {}) =>
  addPlayerAccount({
    name: 'Leo Rey',
    status: 'pending_consent',
    birthDate: bornYearsAgo(12),
    guardianEmail: freshEmail(),
    ...given,
  });

export const application = (given = {}) => ({
  role: 'player',
  name: 'Nuria Gil',
  username: freshId('name'),
  birthDate: bornYearsAgo(30),
  language: 'en',
  zone: 'Europe/Madrid',
  ...given,
});

/** The code of a call's refusal, or "ok". */
export const outcome = (call) =>
  call.then(
    () => 'ok',
    ({ code }) => code,
  );
