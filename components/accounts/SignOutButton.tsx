import type { ReactNode } from 'react';
import { useSignOut } from '../../hooks/useAccountSettings';
import { useT } from '../../hooks/useT';
import { leavingWords } from '../../i18n/accountSettings';
import { Button, type ButtonProps } from '../ui/Button';

/** Signs out, after a warning if attendance marks are unsent. */
export function SignOutButton({ kind = 'outline' }: Pick<ButtonProps, 'kind'>): ReactNode {
  const t = useT();
  const { run, busy } = useSignOut();
  return <Button kind={kind} label={t(leavingWords.signOut)} busy={busy} onPress={run} />;
}
