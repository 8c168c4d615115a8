import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmailBox } from '../../components/accounts/CredentialBoxes';
import { EntrancePage } from '../../components/accounts/EntrancePage';
import { OperatorLinks } from '../../components/accounts/OperatorLinks';
import { Button } from '../../components/ui/Button';
import { FormFooter } from '../../components/ui/Forms';
import { useRecoveryForm, type Forgotten } from '../../hooks/useSignInForm';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { signInWords as words } from '../../i18n/signIn';

const TEXTS = {
  password: { title: words.forgotPassword, help: words.passwordHelp },
  username: { title: words.forgotUsername, help: words.usernameHelp },
};

export function RecoveryScreen({ forgotten }: { forgotten: Forgotten }): ReactNode {
  const t = useT();
  const { goBack } = useNavigation();
  const { form, sentTo } = useRecoveryForm(forgotten);
  const { title, help } = TEXTS[forgotten];

  if (sentTo)
    return (
      <EntrancePage
        icon="mail-unread-outline"
        title={t(words.checkMail)}
        body={t(words.recoverySent, { email: sentTo })}
      >
        <Button kind="lime" label={t(words.backToSignIn)} onPress={goBack} />
        <OperatorLinks pages={['supportUrl']} />
      </EntrancePage>
    );
  return (
    <EntrancePage title={t(title)} body={t(help)} onBack={goBack}>
      <EmailBox {...form.bind('email')} enterKeyHint="send" onSubmitEditing={form.submit} />
      <FormFooter form={form} submitLabel={t(common.send)} />
    </EntrancePage>
  );
}
