import type { ReactNode } from 'react';
import type { Form } from '../../hooks/useForm';
import { asksForGuardian } from '../../hooks/useSignUp';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { signUpWords as words } from '../../i18n/signUp';
import type { PlainDate } from '../../types/basics';
import type { Applicant } from '../../types/signUp';
import { TextBox } from '../ui/TextBox';
import { WhenBox } from '../ui/WhenBox';
import { EmailBox } from './CredentialBoxes';

/** Name and birth date, and a guardian's address where the birth date calls for one. */
export function ApplicantFields({ form }: { form: Form<Applicant> }): ReactNode {
  const t = useT();

  function changeBirthDate(birthDate: PlainDate): void {
    // A half-typed address in a field that has gone would block the form.
    form.change({ birthDate, ...(!asksForGuardian({ ...form.values, birthDate }) && { guardianEmail: '' }) });
  }

  return (
    <>
      <TextBox label={t(common.name)} {...form.bind('name')} autoComplete="name" autoCapitalize="words" />
      <WhenBox
        yearFirst
        mode="date"
        label={t(words.birthDate)}
        hint={t(words.birthDateHint)}
        {...form.bind('birthDate')}
        onChange={changeBirthDate}
      />
      {asksForGuardian(form.values) && (
        <EmailBox
          label={t(words.guardianEmail)}
          hint={t(words.guardianHint)}
          {...form.bind('guardianEmail')}
          autoComplete="off"
        />
      )}
    </>
  );
}
