import { refusals } from '../../../i18n/problems';
import type { Account } from '../../../types/accounts';
import { refusal } from '../../../types/contract';
import type { Player } from '../../../types/roster';
import type { Reader } from '../core/store';

/** The roster entries that a caller acts for: a player's own, or the one that a coach names. */
export async function entriesOf(db: Reader, me: Account, playerId?: string): Promise<Player[]> {
  if (me.role === 'player') return (await db.getAll('players', me.playerIds)).filter(({ archived }) => !archived);
  if (!playerId) throw refusal(refusals, 'invalidInput', { path: 'playerId' });
  return [await db.needOwn('players', playerId, me.id)];
}

/** The roster entry behind a link in an email. A link does no more than its account could. */
export async function needLinkedEntry(db: Reader, playerId: string): Promise<Player> {
  const player = await db.need('players', playerId);
  const account = player.userId ? await db.need('users', player.userId) : null;
  if (player.archived || (account && account.status !== 'active')) throw refusal(refusals, 'notAllowed');
  return player;
}
