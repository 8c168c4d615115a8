import type { ReactNode } from 'react';
import { useBillingSettings, useMyBalances } from '../../hooks/useBilling';
import { useMyCoaches } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { billingWords } from '../../i18n/billing';
import type { CoachLink } from '../../types/roster';
import { BalanceSection } from './BalanceSection';

/** On a player's Home: their balance with each coach who keeps one. */
export function MyBalances(): ReactNode {
  const { data: balances = [] } = useMyBalances();
  const { data: links = [] } = useMyCoaches();
  return links
    .filter((link) => balances.some(({ id }) => id === link.id))
    .map((link) => <MyBalance key={link.id} link={link} />);
}

function MyBalance({ link: { id, coachId, coachName } }: { link: CoachLink }): ReactNode {
  const t = useT();
  if (!useBillingSettings(coachId).data?.enabled) return null;
  return <BalanceSection title={t(billingWords.balanceWith, { name: coachName })} coachId={coachId} playerId={id} />;
}
