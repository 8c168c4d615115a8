import type { ReactNode } from 'react';
import { PasswordBox } from '../../components/accounts/CredentialBoxes';
import { FormScreen } from '../../components/ui/Forms';
import { Note } from '../../components/ui/Note';
import { usePasswordForm } from '../../hooks/useAccountSettings';
import { useT } from '../../hooks/useT';
import { passwordWords as words } from '../../i18n/accountSettings';

export function ChangePasswordScreen(): ReactNode {
  const t = useT();
  const form = usePasswordForm();
  return (
    <FormScreen title={t(words.title)} form={form}>
      <PasswordBox label={t(words.current)} {...form.bind('password')} />
      <PasswordBox isNew label={t(words.new)} {...form.bind('newPassword')} onSubmitEditing={form.submit} />
      <Note text={t(words.otherDevices)} />
    </FormScreen>
  );
}
