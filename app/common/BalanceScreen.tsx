import type { ReactNode } from 'react';
import { LedgerActions } from '../../components/billing/LedgerActions';
import { LedgerHistory } from '../../components/billing/LedgerHistory';
import { StandingCard } from '../../components/billing/StandingCard';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { useMe } from '../../context/account';
import { useBillingSettings, useOtherParty, useStanding } from '../../hooks/useBilling';
import { allLive, mapLive } from '../../hooks/useLive';
import { useParams } from '../../hooks/useParams';
import { useT } from '../../hooks/useT';
import { billingWords } from '../../i18n/billing';

export function BalanceScreen(): ReactNode {
  const t = useT();
  const { playerId } = useParams<'Balance'>();
  const other = useOtherParty(playerId);
  return (
    <Screen title={t(billingWords.balance)} subtitle={other.data?.name} width="form">
      <Loaded live={other}>{({ coachId }) => <Statement coachId={coachId} playerId={playerId} />}</Loaded>
    </Screen>
  );
}

function Statement({ coachId, playerId }: { coachId: string; playerId: string }): ReactNode {
  const isCoach = useMe().id === coachId;
  const live = mapLive(
    allLive(useBillingSettings(coachId), useStanding(playerId)),
    ([{ enabled, currency }, standing]) => (enabled ? { currency, standing } : null),
  );
  return (
    <Loaded live={live}>
      {({ currency, standing }) => (
        <>
          <StandingCard coachId={coachId} standing={standing} />
          {isCoach && <LedgerActions playerId={playerId} currency={currency} standing={standing} />}
          <LedgerHistory coachId={coachId} playerId={playerId} />
        </>
      )}
    </Loaded>
  );
}
