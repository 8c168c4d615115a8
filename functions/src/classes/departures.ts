import { without } from '../../../domain/lists';
import {
  coachSessions,
  seriesAtLevel,
  seriesOf,
  seriesWithPlayer,
  sessionsAtLevel,
  sessionsWithPlayer,
} from '../../../domain/queries/classes';
import type { Account } from '../../../types/accounts';
import type { Context, Listeners } from '../core/context';
import { saveSessions } from './booking';
import { cancelSessions } from './cancel';

export const freeFutureSeats: Listeners['playerLeft'] = async ({ player }, tx) => {
  const [sessions, series] = await Promise.all([
    tx.find(sessionsWithPlayer(player.coachId, player.id, tx.now)),
    tx.find(seriesWithPlayer(player.id)),
  ]);
  for (const { id, playerIds } of series) tx.update('series', id, { playerIds: without(playerIds, [player.id]) });
  const changes = sessions.map((before) => ({
    before,
    after: { ...before, playerIds: without(before.playerIds, [player.id]) },
  }));
  await saveSessions(tx, changes, { announce: false });
};

export const relevelClasses: Listeners['levelDeleted'] = async ({ levelId, replacementId }, tx) => {
  const [sessions, series] = await Promise.all([tx.find(sessionsAtLevel(levelId)), tx.find(seriesAtLevel(levelId))]);
  for (const { id } of series) tx.update('series', id, { levelId: replacementId });
  const changes = sessions.map((before) => ({ before, after: { ...before, levelId: replacementId } }));
  await saveSessions(tx, changes, { announce: false });
};

export async function cancelLeavingCoachsClasses(account: Account, { transact }: Context): Promise<void> {
  if (account.role !== 'coach') return;
  await transact(async (tx) => {
    for (const { id } of await tx.find(seriesOf(account.id))) tx.delete('series', id);
    await cancelSessions(
      tx,
      await tx.find(coachSessions(account.id, { start: tx.now, end: Number.MAX_SAFE_INTEGER })),
      '',
    );
  });
}
