import { unique } from '../../../domain/lists';
import { seriesWithPlayer } from '../../../domain/queries/classes';
import { recordsNaming } from '../../../domain/queries/core';
import { refusals } from '../../../i18n/problems';
import { rosterRefusals } from '../../../i18n/rosterRefusals';
import type { Account } from '../../../types/accounts';
import { refusal } from '../../../types/contract';
import type { CollectionName } from '../../../types/records';
import type { Player, rosterCalls } from '../../../types/roster';
import type { AccountCall, Handler } from '../core/callable';
import type { Context, Tx } from '../core/context';
import { attach, closeToClaims, detach, entryWith } from './attachment';

/** History is whatever a subject declares, for export or deletion, as being about a roster entry. */
async function requireNoHistory(tx: Tx, player: Player, { privacy }: Context): Promise<void> {
  const queries = privacy
    .flatMap(({ collections }) => Object.entries(collections))
    .flatMap(([collection, { exportBy, eraseBy }]) =>
      unique([...exportBy, ...eraseBy])
        .filter((field) => field === 'playerId' || field === 'playerIds')
        .map((field) => recordsNaming(collection as CollectionName, field, player.id, 1)),
    );
  const found = await Promise.all([...queries, seriesWithPlayer(player.id)].map((query) => tx.find(query)));
  if (player.lastEvaluatedAt !== null || found.flat().length > 0)
    throw refusal(rosterRefusals, 'hasHistory', { name: player.name });
}

/** Attaches an account to one of the caller's entries, in place of an empty one that it may have with them. */
export async function attachToExisting(tx: Tx, account: Account, entry: Player, call: AccountCall): Promise<void> {
  if (entry.userId) throw refusal(rosterRefusals, 'hasAccount', { name: entry.name });
  if (account.status !== 'active') throw refusal(refusals, 'notFound');
  const replaced = await entryWith(tx, account, call.me.id);
  if (replaced) await requireNoHistory(tx, replaced, call);
  await attach(tx, account, replaced ? withNotesOf(entry, replaced) : entry, call.me, replaced);
}

/** The coach may have filled in the new entry before noticing the old one. */
const withNotesOf = (entry: Player, other: Player): Player => ({
  ...entry,
  ...(!entry.levelId && { levelId: other.levelId }),
  strengths: entry.strengths || other.strengths,
  weaknesses: entry.weaknesses || other.weaknesses,
});

async function attachedEntry(tx: Tx, playerId: string, coachId: string): Promise<[Account, Player]> {
  const player = await tx.needOwn('players', playerId, coachId);
  if (!player.userId) throw refusal(refusals, 'notFound');
  return [await tx.need('users', player.userId), player];
}

export const moveAccount: Handler<typeof rosterCalls.moveAccount> = ({ playerId, ontoId }, call) =>
  call.transact(async (tx) => {
    const [account] = await attachedEntry(tx, playerId, call.me.id);
    await attachToExisting(tx, account, await tx.needOwn('players', ontoId, call.me.id), call);
  });

export const detachAccount: Handler<typeof rosterCalls.detachAccount> = ({ playerId }, { me, transact }) =>
  transact(async (tx) => detach(tx, ...(await attachedEntry(tx, playerId, me.id))));

export const archivePlayer: Handler<typeof rosterCalls.archivePlayer> = ({ playerId, archived }, { me, transact }) =>
  transact(async (tx) => {
    const player = { ...(await tx.needOwn('players', playerId, me.id)), archived };
    tx.update('players', playerId, { archived });
    if (!archived) return;
    await closeToClaims(tx, player);
    await tx.emit('playerLeft', { player });
  });

export const deletePlayer: Handler<typeof rosterCalls.deletePlayer> = ({ playerId }, call) =>
  call.transact(async (tx) => {
    const player = await tx.needOwn('players', playerId, call.me.id);
    if (player.userId) throw refusal(rosterRefusals, 'hasAccount', { name: player.name });
    await requireNoHistory(tx, player, call);
    await closeToClaims(tx, player);
    await tx.emit('playerLeft', { player });
    tx.delete('players', playerId);
  });
