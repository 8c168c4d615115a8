import { refusals } from '../../../i18n/problems';
import type { Account } from '../../../types/accounts';
import { refusal } from '../../../types/contract';
import type { Records } from '../../../types/records';
import type { Player } from '../../../types/roster';
import type { SeatCollection } from '../../../types/seats';
import type { Reader } from '../core/store';

/** The roster entries that a caller acts for: a player's own, or the one that a coach names. */
export async function entriesOf(db: Reader, me: Account, playerId?: string): Promise<Player[]> {
  if (me.role === 'player') return (await db.getAll('players', me.playerIds)).filter(({ archived }) => !archived);
  if (!playerId) throw refusal(refusals, 'invalidInput', { path: 'playerId' });
  return [await db.needOwn('players', playerId, me.id)];
}

/** A record of the caller's own, as its coach or its player. Anyone else's is refused like a missing one. */
export async function needMine<C extends SeatCollection>(
  db: Reader,
  collection: C,
  id: string,
  me: Account,
): Promise<Records[C]> {
  const record = await db.need(collection, id);
  if (record.coachId !== me.id && !me.playerIds.includes(record.playerId)) throw refusal(refusals, 'notFound');
  return record;
}

/** The roster entry behind a link in an email. A link does no more than its account could. */
export async function needLinkedEntry(db: Reader, playerId: string): Promise<Player> {
  const player = await db.need('players', playerId);
  const account = player.userId ? await db.need('users', player.userId) : null;
  if (player.archived || (account && account.status !== 'active')) throw refusal(refusals, 'notAllowed');
  return player;
}
