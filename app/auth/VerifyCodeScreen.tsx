import type { ReactNode } from 'react';
import { CodeForm } from '../../components/accounts/CodeForm';
import { EntrancePage, LinkLine } from '../../components/accounts/EntrancePage';
import { SignOutButton } from '../../components/accounts/SignOutButton';
import { Button } from '../../components/ui/Button';
import { useMe } from '../../context/account';
import { useAccountCode, useReopenSignUp } from '../../hooks/useActivation';
import { useT } from '../../hooks/useT';
import { activationWords as words } from '../../i18n/activation';
import { signInWords } from '../../i18n/signIn';

export function VerifyCodeScreen(): ReactNode {
  const t = useT();
  const { role, name, birthDate, guardianEmail, username, email } = useMe();
  const entry = useAccountCode('email');
  const reopen = useReopenSignUp();
  const correct = (): unknown =>
    reopen.run({ role, name, birthDate, username, email, guardianEmail: guardianEmail ?? '' });
  return (
    <EntrancePage icon="mail-unread-outline" title={t(signInWords.checkMail)} body={t(words.verifyBody, { to: email })}>
      <CodeForm entry={entry} />
      <LinkLine>
        <Button kind="link" label={t(words.correctEmail)} busy={reopen.busy} onPress={correct} />
        <SignOutButton kind="link" />
      </LinkLine>
    </EntrancePage>
  );
}
