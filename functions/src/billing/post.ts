import { isDeepStrictEqual } from 'node:util';
import type { Payer } from '../../../domain/billing/entries';
import { checkpointBefore, settle } from '../../../domain/billing/replay';
import { byId } from '../../../domain/lists';
import { ledgerOf } from '../../../domain/queries/billing';
import type { Instant } from '../../../types/basics';
import type { LedgerEntry } from '../../../types/billing';
import type { Tx } from '../core/context';

interface Posting {
  put?: LedgerEntry[];
  /** Stored lines that go, or that a line of `put` replaces. */
  drop?: LedgerEntry[];
  /** Left as it is unless given. */
  nextFeeAt?: Instant | null;
}

/** The one way in which a ledger changes: it stores the lines and the balance that follows. Call it once a player. */
export async function post(tx: Tx, { coachId, playerId }: Payer, posting: Posting): Promise<void> {
  const balance = await tx.get('balances', playerId);
  const { put = [], drop = [], nextFeeAt = balance?.nextFeeAt ?? null } = posting;
  const from = checkpointBefore(balance, Math.min(...[...put, ...drop].map(({ at }) => at)));
  const stored = byId(await tx.find(ledgerOf(coachId, playerId, from.at)));

  const lines = new Map(stored);
  for (const { id } of drop) lines.delete(id);
  for (const entry of put) lines.set(entry.id, entry);
  const { standing, checkpoint, entries } = settle(from, [...lines.values()], tx.now);

  for (const { id } of drop) if (!lines.has(id)) tx.delete('ledger', id);
  for (const entry of entries) if (!isDeepStrictEqual(entry, stored.get(entry.id))) tx.set('ledger', entry);
  tx.set('balances', { ...standing, id: playerId, coachId, playerId, checkpoint, nextFeeAt });
}
