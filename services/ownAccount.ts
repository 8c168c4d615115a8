import {
  EmailAuthProvider,
  reauthenticateWithCredential,
  reload,
  signInWithCustomToken,
  updatePassword,
  type User,
} from 'firebase/auth';
import { clients } from '../firebase/clients';
import { refusals } from '../i18n/problems';
import { signInRefusals } from '../i18n/signIn';
import type { Account, CodePurpose } from '../types/accounts';
import { MINUTE } from '../types/basics';
import { refusal } from '../types/contract';
import type { Fields } from '../types/records';
import { codeOf, refuseAuth } from './authFailures';
import { call } from './call';
import { requireConnection } from './connection';
import { offerFile } from './files';
import { discardPhoto } from './profilePhoto';
import { endSession, signedInUserId } from './session';
import { write } from './store';

export const loginEmail = (): string => clients().auth.currentUser?.email ?? '';

/** Auth signs out by itself when a reload finds the login deleted. Any other failure changes nothing. */
export function signOutIfDeleted(): void {
  const { currentUser } = clients().auth;
  if (currentUser) reload(currentUser).catch(() => undefined);
}

export const changeAccount = (changes: Partial<Fields<'users'>>): Promise<void> =>
  write((batch) => batch.update('users', signedInUserId(), changes));

export async function submitCode(purpose: CodePurpose, code: string): Promise<void> {
  const { token } = await call('verifyCode', { purpose, code });
  if (token) await signInWithCustomToken(clients().auth, token);
}

async function confirmPassword(password: string): Promise<User> {
  requireConnection();
  const user = clients().auth.currentUser;
  if (!user?.email) throw refusal(refusals, 'signedOut');
  await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password))
    .catch(refuseAuth)
    .catch((error: unknown) => {
      throw codeOf(error) === 'wrongCredentials' ? refusal(signInRefusals, 'wrongPassword') : error;
    });
  return user;
}

export async function changePassword(password: string, newPassword: string): Promise<void> {
  await updatePassword(await confirmPassword(password), newPassword).catch(refuseAuth);
}

export async function requestNewEmail(password: string, email: string): Promise<void> {
  await confirmPassword(password);
  await call('changeEmail', { email });
}

export async function downloadOwnData(password: string): Promise<void> {
  await confirmPassword(password);
  await offerFile(await call('exportMyData', {}, MINUTE));
}

export async function deleteOwnAccount({ photoUrl }: Account, password: string): Promise<void> {
  await confirmPassword(password);
  await call('deleteMyAccount', {});
  await discardPhoto(photoUrl);
  await endSession();
}
