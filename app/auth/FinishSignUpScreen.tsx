import type { ReactNode } from 'react';
import { ApplicantFields } from '../../components/accounts/ApplicantFields';
import { NewUsernameBox } from '../../components/accounts/CredentialBoxes';
import { EntranceFrame, EntrancePage, LinkLine } from '../../components/accounts/EntrancePage';
import { SignOutButton } from '../../components/accounts/SignOutButton';
import { Spinner } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { PickOne } from '../../components/ui/Choices';
import { FormFooter } from '../../components/ui/Forms';
import { useFinishSignUp, useReopenSignUp } from '../../hooks/useActivation';
import { useT } from '../../hooks/useT';
import { activationWords as words } from '../../i18n/activation';
import { common } from '../../i18n/common';
import { accountRoleNames } from '../../i18n/signUp';
import { ROLES } from '../../types/basics';

/** For a login with no account yet: its sign-up is under way, was cut off, or chose a username that is taken. */
export function FinishSignUpScreen(): ReactNode {
  const t = useT();
  const { form, automatic } = useFinishSignUp();
  const reopen = useReopenSignUp();
  const taken = form.failure?.refusal.code === 'usernameTaken' ? form.failure.message : undefined;

  if (automatic)
    return (
      <EntranceFrame>
        <Spinner />
      </EntranceFrame>
    );
  return (
    <EntrancePage title={t(words.finishTitle)} body={t(words.finishBody)}>
      <PickOne
        label={t(words.role)}
        options={ROLES.map((value) => ({ value, label: t(accountRoleNames[value]) }))}
        {...form.bind('role')}
      />
      <ApplicantFields form={form} />
      <NewUsernameBox
        {...form.bind('username')}
        error={form.errorAt('username') ?? taken}
        onSubmitEditing={form.submit}
      />
      <FormFooter form={taken ? { ...form, failure: undefined } : form} submitLabel={t(common.continue)} />
      <LinkLine>
        <Button kind="link" label={t(words.startAgain)} busy={reopen.busy} onPress={() => reopen.run(form.values)} />
        <SignOutButton kind="link" />
      </LinkLine>
    </EntrancePage>
  );
}
