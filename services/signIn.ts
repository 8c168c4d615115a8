import { sendPasswordResetEmail, signInWithEmailAndPassword } from 'firebase/auth';
import { clients } from '../firebase/clients';
import { codeOf, refuseAuth } from './authFailures';
import { call } from './call';
import { requireConnection } from './connection';
import { preferencesStore } from './preferences';

export interface Credentials {
  /** An email address or a username. */
  identifier: string;
  password: string;
}

export async function signIn({ identifier, password }: Credentials): Promise<void> {
  requireConnection();
  const { email } = identifier.includes('@')
    ? { email: identifier }
    : await call('resolveUsername', { username: identifier, password });
  await signInWithEmailAndPassword(clients().auth, email, password).catch(refuseAuth);
}

export async function sendPasswordReset(email: string): Promise<void> {
  requireConnection();
  const { auth } = clients();
  auth.languageCode = preferencesStore.getState().language;
  await sendPasswordResetEmail(auth, email).catch((error: unknown) => {
    if (codeOf(error) !== 'auth/user-not-found') refuseAuth(error);
  });
}

export const sendUsernameReminder = (email: string): Promise<void> =>
  call('remindUsername', { email, language: preferencesStore.getState().language });
