import { useState, type ReactNode } from 'react';
import { useMe } from '../../context/account';
import { useLeavingForm, type Leaving } from '../../hooks/useAccountSettings';
import { useT } from '../../hooks/useT';
import { leavingWords as words } from '../../i18n/accountSettings';
import { FormFooter } from '../ui/Forms';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';
import { PasswordBox } from './CredentialBoxes';

function LeavingSheet({ leaving, onClose }: { leaving: Leaving; onClose(): void }): ReactNode {
  const t = useT();
  const { role } = useMe();
  const form = useLeavingForm(leaving, onClose);
  const deletes = leaving === 'delete';
  return (
    <Sheet
      title={t(words[leaving])}
      onClose={onClose}
      footer={<FormFooter form={form} destructive={deletes} submitLabel={t(words[`${leaving}Now`])} />}
    >
      <Txt tone="muted">{t(deletes ? words[`${role}DeleteBody`] : words.downloadBody)}</Txt>
      <PasswordBox {...form.bind('password')} onSubmitEditing={deletes ? undefined : form.submit} />
    </Sheet>
  );
}

/** "Download my data" or "Delete account", with the sheet that asks for the password. */
function LeavingRow({ leaving }: { leaving: Leaving }): ReactNode {
  const t = useT();
  const [open, setOpen] = useState(false);
  const look =
    leaving === 'delete'
      ? ({ icon: 'trash-outline', tone: 'danger' } as const)
      : ({ icon: 'archive-outline' } as const);
  return (
    <>
      <Row {...look} title={t(words[leaving])} onPress={() => setOpen(true)} />
      {open && <LeavingSheet leaving={leaving} onClose={() => setOpen(false)} />}
    </>
  );
}

export function LeavingRows(): ReactNode {
  return (
    <>
      <LeavingRow leaving="download" />
      <LeavingRow leaving="delete" />
    </>
  );
}
