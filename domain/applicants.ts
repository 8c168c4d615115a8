import type { PlainDate } from '../types/basics';
import { USERNAME_LENGTH, type Applicant } from '../types/signUp';
import { ageOn, COACH_AGE, needsConsent } from './age';

const PLAUSIBLE_AGE = { least: 3, most: 120 };

/** Plain letters only, so that nobody can take a look-alike of another's name. */
export const isUsername = (text: string): boolean =>
  /^[a-z0-9][a-z0-9._-]*$/.test(text) && text.length >= USERNAME_LENGTH.least && text.length <= USERNAME_LENGTH.most;

/** Mail to ana+mum@example.com reaches ana@example.com. */
export const isSameMailbox = (...addresses: [string, string]): boolean =>
  new Set(addresses.map((address) => address.replace(/\+[^@]*@/, '@'))).size === 1;

function birthDateProblem(
  { role, birthDate }: Applicant,
  today: PlainDate,
): 'unlikelyBirthDate' | 'coachTooYoung' | undefined {
  const age = ageOn(birthDate, today);
  if (age < PLAUSIBLE_AGE.least || age > PLAUSIBLE_AGE.most) return 'unlikelyBirthDate';
  return role === 'coach' && age < COACH_AGE ? 'coachTooYoung' : undefined;
}

export const needsGuardian = (applicant: Applicant, today: PlainDate): boolean =>
  !birthDateProblem(applicant, today) && needsConsent(applicant.birthDate, today);

export interface ApplicantProblem {
  field: keyof Applicant;
  code: 'unlikelyBirthDate' | 'coachTooYoung' | 'guardianNeeded' | 'guardianIsSelf' | 'badUsername';
}

/** What stops a sign-up on a given day. The form and the server both ask. */
export function applicantProblems(applicant: Applicant, today: PlainDate): ApplicantProblem[] {
  const { email, guardianEmail, username } = applicant;
  const problems: ApplicantProblem[] = [];
  const birthDate = birthDateProblem(applicant, today);
  if (birthDate) problems.push({ field: 'birthDate', code: birthDate });
  if (needsGuardian(applicant, today)) {
    if (!guardianEmail) problems.push({ field: 'guardianEmail', code: 'guardianNeeded' });
    else if (isSameMailbox(email, guardianEmail))
      problems.push({ field: 'guardianEmail', code: 'guardianIsSelf' }, { field: 'email', code: 'guardianIsSelf' });
  }
  if (!isUsername(username)) problems.push({ field: 'username', code: 'badUsername' });
  return problems;
}
