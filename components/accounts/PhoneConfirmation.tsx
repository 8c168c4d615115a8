import { useState, type ReactNode } from 'react';
import { useMe } from '../../context/account';
import { useAnswer } from '../../hooks/useCall';
import { useT } from '../../hooks/useT';
import { ownProfileWords as words } from '../../i18n/accountSettings';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { CodeSheet } from './CodeSheet';

/** Says that the saved number is confirmed, or offers to confirm it where the server can send texts. */
export function PhoneConfirmation(): ReactNode {
  const t = useT();
  const { phone, confirmedPhone } = useMe();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const isConfirmed = phone === confirmedPhone;
  const { data: canConfirm } = useAnswer('canConfirmPhone', phone && !isConfirmed ? {} : null);
  if (isConfirmed) return <Badge tone="success" label={t(words.phoneConfirmed)} />;
  return (
    <>
      {canConfirm && <Button kind="link" label={t(words.confirmPhone)} onPress={() => setOpen(true)} />}
      {open && (
        <CodeSheet title={t(words.confirmPhoneTitle)} purpose="phone" to={phone} onVerified={close} onClose={close} />
      )}
    </>
  );
}
