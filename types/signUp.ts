import { object, string, type InferType } from 'yup';
import { ROLES } from './basics';
import { field, problem } from './fields';

export const USERNAME_LENGTH = { least: 3, most: 24 };
export const PASSWORD_LENGTH = { least: 8, most: 128 };
export const CODE_DIGITS = 6;

/** A code as it is pasted or autofilled, such as "123 456". */
export const digitsOf = (typed: string): string => typed.replace(/\D/g, '');

const password = () => string().required(problem('required'));

export const credential = {
  email: () => field.email().required(problem('required')),
  /** A username or an email address. People write a username with or without its @. */
  handle: () =>
    field
      .name(254)
      .lowercase()
      .transform((value: unknown) => (typeof value === 'string' ? value.replace(/^@/, '') : value)),
  password,
  newPassword: () =>
    password()
      .min(PASSWORD_LENGTH.least, problem('tooShort', PASSWORD_LENGTH.least))
      .max(PASSWORD_LENGTH.most, problem('tooLong', PASSWORD_LENGTH.most)),
  code: () =>
    field.name(40).test('digits', problem('tooShort', CODE_DIGITS), (value) => digitsOf(value).length >= CODE_DIGITS),
};

/** What a new account says of itself. `applicantProblems` holds the rules that depend on the day. */
export const applicantSchema = object({
  role: field.choice(ROLES),
  name: field.name(),
  birthDate: field.date(),
  guardianEmail: field.email(),
  username: credential.handle(),
});

export type Applicant = InferType<typeof applicantSchema> & { email: string };

/** In milliseconds from the answer, so that a device's wrong clock does not bend the countdown. */
export interface CodeTimes {
  expiresIn: number;
  lockedFor: number;
}
