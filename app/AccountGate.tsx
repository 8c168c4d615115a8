import type { ReactNode } from 'react';
import { Loaded } from '../components/ui/Loaded';
import { AccountContext } from '../context/account';
import { useAccountRecord } from '../hooks/useAccountRecord';
import { FinishSignUpScreen } from './auth/FinishSignUpScreen';
import { InactiveAccountScreen } from './auth/InactiveAccountScreen';
import { MainNavigator } from './MainNavigator';

/** Picks what a signed-in user sees, from their account's status and role. */
export default function AccountGate({ userId }: { userId: string }): ReactNode {
  const account = useAccountRecord(userId);
  if (account.data === null) return <FinishSignUpScreen />;
  return (
    <Loaded live={account}>
      {(me) => (
        <AccountContext value={me}>
          {me.status === 'active' ? <MainNavigator role={me.role} /> : <InactiveAccountScreen />}
        </AccountContext>
      )}
    </Loaded>
  );
}
