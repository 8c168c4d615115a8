import { createUserWithEmailAndPassword } from 'firebase/auth';
import { createStore } from 'zustand';
import { clients } from '../firebase/clients';
import type { Applicant } from '../types/signUp';
import { codeOf, refuseAuth } from './authFailures';
import { call } from './call';
import { requireConnection } from './connection';
import { deviceConventions } from './conventions';
import { preferencesStore } from './preferences';
import { endSession, sessionStore } from './session';
import { signIn } from './signIn';

export type SignUpValues = Applicant & { password: string };

/** Carries what was typed across a sign-in or a sign-out, each of which replaces every screen. */
export const signUpStore = createStore<{
  /** Its login is being created, and its account comes next. */
  submitted?: Applicant & { proof: string };
  /** Its owner has gone back to correct it. */
  reopened?: Applicant;
}>(() => ({}));

sessionStore.subscribe(({ userId }) => {
  if (!userId) signUpStore.setState({ submitted: undefined });
});

/** Resolves to false if the address is another login's. With that login's password, a cut-off sign-up goes on. */
export async function createLogin({ password, ...applicant }: SignUpValues, proof = ''): Promise<boolean> {
  requireConnection();
  signUpStore.setState({ submitted: { ...applicant, proof } });
  try {
    await createUserWithEmailAndPassword(clients().auth, applicant.email, password).catch((error: unknown) =>
      codeOf(error) === 'auth/email-already-in-use'
        ? signIn({ identifier: applicant.email, password })
        : refuseAuth(error),
    );
    return true;
  } catch (error) {
    signUpStore.setState({ submitted: undefined });
    if (codeOf(error) === 'wrongCredentials') return false;
    throw error;
  }
}

export async function claimAndCreateLogin(values: SignUpValues, code: string): Promise<void> {
  const { proof } = await call('claimAddress', { email: values.email, code });
  await createLogin(values, proof);
}

export async function completeSignUp(applicant: Applicant): Promise<void> {
  await call('completeSignUp', {
    ...applicant,
    proof: signUpStore.getState().submitted?.proof ?? '',
    language: preferencesStore.getState().language,
    zone: deviceConventions().zone,
  });
  signUpStore.setState({ submitted: undefined });
}

/** Removes the unverified account, and returns to the sign-up form with what was typed. */
export async function reopenSignUp(applicant: Applicant): Promise<void> {
  signUpStore.setState({ submitted: undefined, reopened: applicant });
  await call('abandonSignUp', {}).catch((error: unknown) => {
    signUpStore.setState({ reopened: undefined });
    throw error;
  });
  await endSession();
}
