import { useState, type ReactNode } from 'react';
import { useMe } from '../../context/account';
import { useAccountCode } from '../../hooks/useActivation';
import { useAnswer } from '../../hooks/useCall';
import { useT } from '../../hooks/useT';
import { ownProfileWords as words } from '../../i18n/accountSettings';
import { activationWords } from '../../i18n/activation';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';
import { CodeForm } from './CodeForm';

function PhoneCodeSheet({ phone, onClose }: { phone: string; onClose(): void }): ReactNode {
  const t = useT();
  const entry = useAccountCode('phone', onClose);
  return (
    <Sheet title={t(words.confirmPhoneTitle)} onClose={onClose}>
      <Txt tone="muted">{t(activationWords.verifyBody, { to: phone })}</Txt>
      <CodeForm entry={entry} />
    </Sheet>
  );
}

/** Says that the saved number is confirmed, or offers to confirm it where the server can send texts. */
export function PhoneConfirmation(): ReactNode {
  const t = useT();
  const { phone, confirmedPhone } = useMe();
  const [open, setOpen] = useState(false);
  const isConfirmed = phone === confirmedPhone;
  const { data: canConfirm } = useAnswer('canConfirmPhone', phone && !isConfirmed ? {} : null);
  if (isConfirmed) return <Badge tone="success" label={t(words.phoneConfirmed)} />;
  return (
    <>
      {canConfirm && <Button kind="link" label={t(words.confirmPhone)} onPress={() => setOpen(true)} />}
      {open && <PhoneCodeSheet phone={phone} onClose={() => setOpen(false)} />}
    </>
  );
}
