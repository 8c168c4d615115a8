import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { lazy, Suspense, useEffect, type ReactNode } from 'react';
import { CrashBoundary } from '../components/accounts/CrashBoundary';
import { Surface } from '../components/shell/Surface';
import { useStartUp } from '../hooks/useStartUp';
import type { AppAdapters } from '../types/adapters';
import { SignedOutNavigator } from './auth/SignedOutNavigator';

// Everything behind sign-in is a download of its own on the web.
const AccountGate = lazy(() => import('./AccountGate'));

void preventAutoHideAsync();

export function App({ adapters }: { adapters: AppAdapters }): ReactNode {
  const userId = useStartUp(adapters);

  useEffect(() => {
    if (userId !== undefined) void hideAsync();
  }, [userId]);

  return (
    <Surface>
      <CrashBoundary>
        {userId === null && <SignedOutNavigator />}
        <Suspense>{userId ? <AccountGate key={userId} userId={userId} /> : null}</Suspense>
      </CrashBoundary>
    </Surface>
  );
}
