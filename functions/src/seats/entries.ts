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
