import { useMe } from '../context/account';
import { inLedgerOrder } from '../domain/billing/replay';
import { CLEAN_SLATE } from '../domain/billing/standing';
import { byId } from '../domain/lists';
import { balancesOf, balancesOfEntries, ledgerOf } from '../domain/queries/billing';
import { sortedByName } from '../domain/text';
import { USUAL_BILLING, type Balance, type BillingSettings, type LedgerEntry, type Standing } from '../types/billing';
import type { Player } from '../types/roster';
import { formatMoney } from '../utils/money';
import { allLive, mapLive, useLiveList, useLiveRecord, type Live } from './useLive';
import { usePlayers } from './useRoster';
import { useLanguage } from './useT';

export type PlayerStanding = Player & { standing: Standing };

export const useBillingSettings = (coachId: string): Live<BillingSettings> =>
  mapLive(
    useLiveRecord('billingSettings', coachId, { persist: true }),
    (stored) => stored ?? { ...USUAL_BILLING, id: coachId },
  );

/** Words an amount in a coach's currency. */
export function useMoney(coachId: string): (amount: number) => string {
  const language = useLanguage();
  const { currency } = useBillingSettings(coachId).data ?? USUAL_BILLING;
  return (amount) => formatMoney(amount, currency, language);
}

export const useStanding = (playerId: string): Live<Standing> =>
  mapLive(useLiveRecord('balances', playerId, { persist: true }), (balance) => balance ?? CLEAN_SLATE);

/** A player's balance with each coach who keeps one. */
export const useMyBalances = (): Live<Balance[]> =>
  useLiveList(balancesOfEntries(useMe().playerIds), { persist: true });

/** The coach's roster by name. An archived player stays on it until their money is settled. */
export const useRosterStandings = (): Live<PlayerStanding[]> =>
  mapLive(allLive(usePlayers(), useLiveList(balancesOf(useMe().id))), ([players, balances]) => {
    const balanceOf = byId(balances);
    return sortedByName(players)
      .map((player) => ({ ...player, standing: balanceOf.get(player.id) ?? CLEAN_SLATE }))
      .filter(({ archived, standing }) => !archived || standing.owed !== 0);
  });

/** A player's latest lines, newest first. */
export const useLedger = (coachId: string, playerId: string, limit: number): Live<LedgerEntry[]> =>
  mapLive(useLiveList(ledgerOf(coachId, playerId, 0, limit)), (entries) => inLedgerOrder(entries).reverse());

/** Whom a balance is with: the player for their coach, and the coach for the player. */
export const useOtherParty = (playerId: string): Live<{ coachId: string; name: string } | null> =>
  mapLive(
    useLiveRecord(useMe().role === 'coach' ? 'players' : 'coachLinks', playerId),
    (record) => record && { coachId: record.coachId, name: 'name' in record ? record.name : record.coachName },
  );
