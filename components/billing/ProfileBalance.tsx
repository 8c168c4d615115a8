import type { ReactNode } from 'react';
import { useBillingSettings } from '../../hooks/useBilling';
import { useT } from '../../hooks/useT';
import { billingWords } from '../../i18n/billing';
import type { Player } from '../../types/roster';
import { BalanceSection } from './BalanceSection';

/** A profile's section on packs, payments and make-ups. Nothing while they are switched off. */
export function ProfileBalance({ player }: { player: Player }): ReactNode {
  const t = useT();
  if (!useBillingSettings(player.coachId).data?.enabled) return null;
  return <BalanceSection title={t(billingWords.balance)} coachId={player.coachId} playerId={player.id} />;
}
