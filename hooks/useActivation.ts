import { useEffect, useEffectEvent, useState } from 'react';
import { completeSignUp, reopenSignUp, signUpStore } from '../services/signUp';
import { call } from '../services/call';
import { loginEmail, signOutIfDeleted, submitCode } from '../services/ownAccount';
import { accountsCalls, type CodePurpose } from '../types/accounts';
import type { Applicant } from '../types/signUp';
import { useAction, type Action } from './useAction';
import { useCodeEntry, type CodeEntry } from './useCodeEntry';
import { useForm, type Form } from './useForm';
import { NEW_APPLICANT, signUpRules } from './useSignUp';

const FINISH_RULES = signUpRules(['role', 'name', 'birthDate', 'guardianEmail', 'username']);

/** Gives a login its account. Straight after the sign-up form it does so unasked, and `automatic` is true. */
export function useFinishSignUp(): { form: Form<Applicant>; automatic: boolean } {
  const [submitted] = useState(() => signUpStore.getState().submitted);
  const form = useForm<Applicant, void>({
    initialValues: submitted ?? { ...NEW_APPLICANT, email: loginEmail() },
    schema: FINISH_RULES,
    onSubmit: completeSignUp,
  });
  const [automatic, setAutomatic] = useState(submitted !== undefined);
  if (automatic && (form.failure || form.hasErrors)) setAutomatic(false);

  // The record is also missing once an account has been deleted on another device.
  const start = useEffectEvent(() => (submitted ? form.submit() : signOutIfDeleted()));
  useEffect(() => start(), []);
  return { form, automatic };
}

export const useReopenSignUp = (): Action<[Applicant]> => useAction(reopenSignUp);

export const useAccountCode = (purpose: CodePurpose, onVerified?: () => void): CodeEntry =>
  useCodeEntry({
    send: (resend) => call('requestCode', { purpose, resend }),
    verify: (code) => submitCode(purpose, code).then(onVerified),
  });

export const useGuardianForm = (guardianEmail: string, onSaved: () => void): Form<{ guardianEmail: string }> =>
  useForm({
    initialValues: { guardianEmail },
    schema: accountsCalls.changeGuardian.schema,
    onSubmit: (values) => call('changeGuardian', values),
    onSaved,
  });
