import { refusals } from '../../../i18n/problems';
import type { Account } from '../../../types/accounts';
import { refusal } from '../../../types/contract';
import type { Records } from '../../../types/records';
import type { CollectionWith, Reader } from './store';

/** A record of the caller's own, as its coach or its player. Anyone else's is refused like a missing one. */
export async function needMine<C extends CollectionWith<{ coachId: string; playerId: string }>>(
  db: Reader,
  collection: C,
  id: string,
  me: Account,
): Promise<Records[C]> {
  const record = await db.need(collection, id);
  if (record.coachId !== me.id && !me.playerIds.includes(record.playerId)) throw refusal(refusals, 'notFound');
  return record;
}
