import { useEffect, useState } from 'react';
import { ValidationError, type AnyObjectSchema } from 'yup';
import { useStore } from 'zustand';
import { applicantProblems, needsGuardian } from '../domain/applicants';
import { applicantRefusals } from '../i18n/signUp';
import { currentTime } from '../services/adapters';
import { call } from '../services/call';
import { claimAndCreateLogin, createLogin, signUpStore, type SignUpValues } from '../services/signUp';
import { MINUTE, type PlainDate } from '../types/basics';
import { applicantSchema, credential, type Applicant } from '../types/signUp';
import { useCodeEntry, type CodeEntry } from './useCodeEntry';
import { useForm, type Form } from './useForm';
import { useLanguage } from './useT';

export const NEW_APPLICANT: Applicant = {
  role: 'player',
  name: '',
  birthDate: '',
  guardianEmail: '',
  username: '',
  email: '',
};

const signUpSchema: AnyObjectSchema = applicantSchema.shape({
  email: credential.email(),
  password: credential.newPassword(),
});

/** Without moment, which the signed-out screens do not download. */
function deviceToday(): PlainDate {
  const now = currentTime();
  return new Date(now - new Date(now).getTimezoneOffset() * MINUTE).toISOString().slice(0, 10);
}

export const asksForGuardian = (applicant: Applicant): boolean => needsGuardian(applicant, deviceToday());

/** Checks some fields of a sign-up, by the rules that the server applies to all of it. */
export const signUpRules = (fields: (keyof SignUpValues)[]): AnyObjectSchema =>
  signUpSchema.pick(fields).test('applicant', (values, { createError }) => {
    const errors = applicantProblems(values as Applicant, deviceToday())
      .filter(({ field }) => fields.includes(field))
      .map(({ field, code }) => createError({ path: field, message: applicantRefusals[code] }));
    return errors.length === 0 || new ValidationError(errors);
  });

const ABOUT_RULES = signUpRules(['name', 'birthDate', 'guardianEmail']);
const LOGIN_RULES = signUpRules(['username', 'email', 'password']);

export interface SignUpProgress {
  /** `claim` follows only where the address turns out to be in use. */
  step: 'role' | 'about' | 'login' | 'claim';
  values: SignUpValues;
}

export interface SignUpFlow extends SignUpProgress {
  go(step: SignUpProgress['step'], values: SignUpValues): void;
}

export const useReopenedSignUp = (): Applicant | undefined => useStore(signUpStore, ({ reopened }) => reopened);

export function useSignUpFlow(): SignUpFlow {
  const reopened = useReopenedSignUp();
  const [progress, setProgress] = useState<SignUpProgress>(() => ({
    step: reopened && ABOUT_RULES.isValidSync(reopened) ? 'login' : 'role',
    values: { ...(reopened ?? NEW_APPLICANT), password: '' },
  }));
  useEffect(() => signUpStore.setState({ reopened: undefined }), []);
  return { ...progress, go: (step, values) => setProgress({ step, values }) };
}

export const useAboutForm = ({ values, go }: SignUpFlow): Form<SignUpValues> =>
  useForm({ initialValues: values, schema: ABOUT_RULES, onSubmit: async (typed) => go('login', typed) });

export const useLoginForm = ({ values, go }: SignUpFlow): Form<SignUpValues> =>
  useForm({
    initialValues: values,
    schema: LOGIN_RULES,
    async onSubmit(typed) {
      if (!(await createLogin(typed))) go('claim', typed);
    },
  });

export function useClaimCode(values: SignUpValues): CodeEntry {
  const language = useLanguage();
  return useCodeEntry({
    send: () => call('requestClaim', { email: values.email, language }),
    verify: (code) => claimAndCreateLogin(values, code),
  });
}
