import { fieldProblems, refusals } from '../i18n/problems';
import { signInRefusals } from '../i18n/signIn';
import { refusal } from '../types/contract';

const PHRASES = { ...signInRefusals, badEmail: fieldProblems.email, signedOut: refusals.signedOut };

const MEANING: Record<string, keyof typeof PHRASES> = {
  'auth/invalid-credential': 'wrongCredentials',
  // Each of these three would tell whether the account exists.
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/user-disabled': 'wrongCredentials',
  'auth/invalid-email': 'badEmail',
  'auth/too-many-requests': 'signInLocked',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/user-token-expired': 'signedOut',
};

export const codeOf = (error: unknown): string => (Object(error) as { code?: string }).code ?? '';

/** Rethrows what Firebase Authentication refused as something that a person can be told. */
export function refuseAuth(error: unknown): never {
  const meaning = MEANING[codeOf(error)];
  throw meaning ? refusal(PHRASES, meaning) : error;
}
