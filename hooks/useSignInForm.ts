import { useState } from 'react';
import { object } from 'yup';
import { useStore } from 'zustand';
import { joinPath } from '../domain/appPaths';
import { heldLinkStore } from '../services/heldLink';
import { savePreferences } from '../services/preferences';
import { sendPasswordReset, sendUsernameReminder, signIn, type Credentials } from '../services/signIn';
import type { Language } from '../types/basics';
import { credential } from '../types/signUp';
import { useForm, type Binding, type Form } from './useForm';
import { useLanguage } from './useT';

const signInSchema = object({ identifier: credential.handle(), password: credential.password() });

export const useSignInForm = (): Form<Credentials> =>
  useForm({ initialValues: { identifier: '', password: '' }, schema: signInSchema, onSubmit: signIn });

/** Whether a join link is waiting for this person to sign in. */
export const useIsInvited = (): boolean => useStore(heldLinkStore, ({ path = '' }) => path.startsWith(joinPath('')));

const recoverySchema = object({ email: credential.email() });
const SENDERS = { password: sendPasswordReset, username: sendUsernameReminder };

export type Forgotten = keyof typeof SENDERS;

export function useRecoveryForm(forgotten: Forgotten): { form: Form<{ email: string }>; sentTo?: string } {
  const [sentTo, setSentTo] = useState<string>();
  const form = useForm({
    initialValues: { email: '' },
    schema: recoverySchema,
    onSubmit: ({ email }) => SENDERS[forgotten](email).then(() => setSentTo(email)),
  });
  return { form, sentTo };
}

/** The language before there is an account to hold one. */
export const useDeviceLanguage = (): Binding<Language> => ({
  value: useLanguage(),
  onChange: (language) => savePreferences({ language }),
});
