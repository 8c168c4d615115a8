import type { ReactNode } from 'react';
import { EntrancePage } from '../../components/accounts/EntrancePage';
import { LeavingRows } from '../../components/accounts/LeavingRows';
import { OperatorLinks } from '../../components/accounts/OperatorLinks';
import { SignOutButton } from '../../components/accounts/SignOutButton';
import { RowPanel } from '../../components/ui/Panel';
import { useMe } from '../../context/account';
import { useReopenedSignUp } from '../../hooks/useSignUp';
import { useT } from '../../hooks/useT';
import { activationWords as words } from '../../i18n/activation';
import { AwaitConsentScreen } from './AwaitConsentScreen';
import { VerifyCodeScreen } from './VerifyCodeScreen';

export function InactiveAccountScreen(): ReactNode {
  const t = useT();
  const { status } = useMe();
  // Correcting an address closes the account for a moment, which is no news to its owner.
  const isCorrecting = useReopenedSignUp() !== undefined;

  if (status === 'pending_verification' || isCorrecting) return <VerifyCodeScreen />;
  if (status === 'pending_consent') return <AwaitConsentScreen />;
  if (status === 'closing')
    return (
      <EntrancePage icon="trash-outline" title={t(words.closingTitle)} body={t(words.closingBody)}>
        <SignOutButton />
      </EntrancePage>
    );
  return (
    <EntrancePage icon="lock-closed-outline" title={t(words.suspendedTitle)} body={t(words.suspendedBody)}>
      <RowPanel>
        <LeavingRows />
      </RowPanel>
      <SignOutButton />
      <OperatorLinks />
    </EntrancePage>
  );
}
