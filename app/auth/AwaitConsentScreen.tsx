import { useState, type ReactNode } from 'react';
import { CodeForm } from '../../components/accounts/CodeForm';
import { EmailBox } from '../../components/accounts/CredentialBoxes';
import { EntrancePage, LinkLine } from '../../components/accounts/EntrancePage';
import { LeavingRows } from '../../components/accounts/LeavingRows';
import { SignOutButton } from '../../components/accounts/SignOutButton';
import { Button } from '../../components/ui/Button';
import { FormSheet } from '../../components/ui/Forms';
import { RowPanel } from '../../components/ui/Panel';
import { useMe } from '../../context/account';
import { useAccountCode, useGuardianForm } from '../../hooks/useActivation';
import { useT } from '../../hooks/useT';
import { activationWords as words } from '../../i18n/activation';
import { common } from '../../i18n/common';
import { signUpWords } from '../../i18n/signUp';
import { WAITING_DAYS } from '../../types/accounts';

function GuardianCode(): ReactNode {
  return <CodeForm entry={useAccountCode('consent')} />;
}

function GuardianSheet({ address, onClose }: { address: string; onClose(): void }): ReactNode {
  const t = useT();
  const form = useGuardianForm(address, onClose);
  return (
    <FormSheet title={t(words.correctEmail)} form={form} submitLabel={t(common.send)} onClose={onClose}>
      <EmailBox
        label={t(signUpWords.guardianEmail)}
        {...form.bind('guardianEmail')}
        autoComplete="off"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function AwaitConsentScreen(): ReactNode {
  const t = useT();
  const { guardianEmail, guardianAnswer } = useMe();
  const [correcting, setCorrecting] = useState(false);
  const to = guardianEmail ?? '';
  const refusedTitle = guardianAnswer === 'declined' ? words.declinedTitle : words.withdrawnTitle;
  return (
    <EntrancePage
      icon={guardianAnswer ? 'lock-closed-outline' : 'hourglass-outline'}
      title={t(guardianAnswer ? refusedTitle : words.consentTitle)}
      body={t(guardianAnswer ? words.refusedBody : words.consentBody, { to, days: WAITING_DAYS.consent })}
    >
      {/* A new address gets a code of its own, and an answer ends the old one. */}
      <GuardianCode key={`${to} ${guardianAnswer}`} />
      <LinkLine>
        {!guardianAnswer && <Button kind="link" label={t(words.correctEmail)} onPress={() => setCorrecting(true)} />}
        <SignOutButton kind="link" />
      </LinkLine>
      <RowPanel>
        <LeavingRows />
      </RowPanel>
      {correcting && <GuardianSheet address={to} onClose={() => setCorrecting(false)} />}
    </EntrancePage>
  );
}
