import { useState, type ReactNode } from 'react';
import { useMe } from '../../context/account';
import { toast } from '../../context/feedback';
import { useNewEmailForm } from '../../hooks/useAccountSettings';
import { useT } from '../../hooks/useT';
import { newEmailWords as words } from '../../i18n/accountSettings';
import { signInWords } from '../../i18n/signIn';
import { FormSheet } from '../ui/Forms';
import { Row } from '../ui/Row';
import { CodeSheet } from './CodeSheet';
import { EmailBox, PasswordBox } from './CredentialBoxes';

function NewEmailSheets({ onClose }: { onClose(): void }): ReactNode {
  const t = useT();
  const [sentTo, setSentTo] = useState<string>();
  const form = useNewEmailForm(setSentTo);
  const sheet = { title: t(words.title), onClose };

  function finish(): void {
    toast(t(words.changed));
    onClose();
  }

  if (sentTo) return <CodeSheet {...sheet} purpose="newEmail" to={sentTo} onVerified={finish} />;
  return (
    <FormSheet {...sheet} form={form} submitLabel={t(words.send)}>
      <EmailBox label={t(words.address)} hint={t(words.hint)} {...form.bind('email')} />
      <PasswordBox {...form.bind('password')} onSubmitEditing={form.submit} />
    </FormSheet>
  );
}

/** The account's address, with the sheets that change it. */
export function EmailRow(): ReactNode {
  const t = useT();
  const { email } = useMe();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row icon="mail-outline" title={t(signInWords.email)} subtitle={email} onPress={() => setOpen(true)} />
      {open && <NewEmailSheets onClose={() => setOpen(false)} />}
    </>
  );
}
