import { getAuth, type UserIdentifier, type UserRecord } from 'firebase-admin/auth';
import { accountRefusals } from '../../../i18n/accountRefusals';
import { refusals } from '../../../i18n/problems';
import { RECENT_SIGN_IN } from '../../../types/accounts';
import { refusal } from '../../../types/contract';
import type { SignedInCall } from '../core/callable';

/** A login is an account's entry in Firebase Authentication. */
export const findLogin = async (identifier: UserIdentifier): Promise<UserRecord | undefined> =>
  (await getAuth().getUsers([identifier])).users[0];

/** Asks Auth itself, since an ID token outlives a deleted login or a changed address by up to an hour. */
export async function needLogin(uid: string): Promise<{ email: string; emailVerified: boolean }> {
  const login = await findLogin({ uid });
  if (!login?.email) throw refusal(refusals, 'signedOut');
  return { email: login.email, emailVerified: login.emailVerified };
}

export const deleteLogin = (uid: string): Promise<void> =>
  getAuth()
    .deleteUser(uid)
    .catch((error: { code?: string }) => {
      if (error.code !== 'auth/user-not-found') throw error;
    });

/** It also ends the account's sessions, once their ID tokens run out. */
export const moveLogin = (uid: string, email: string): Promise<unknown> =>
  getAuth()
    .updateUser(uid, { email, emailVerified: true })
    .catch((error: { code?: string }) => {
      throw error.code === 'auth/email-already-exists' ? refusal(accountRefusals, 'addressTaken') : error;
    });

export function requireRecentSignIn({ auth, now }: SignedInCall): void {
  if (now - auth.signedInAt > RECENT_SIGN_IN) throw refusal(accountRefusals, 'passwordNeeded');
}
