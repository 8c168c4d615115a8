import { recordsNaming } from '../../../domain/queries/core';
import type { Account } from '../../../types/accounts';
import type { CollectionName } from '../../../types/records';
import type { Context } from '../core/context';
import type { Ownership } from '../core/privacy';

export const ownerships = ({ privacy }: Context): [CollectionName, Ownership][] =>
  privacy.flatMap(({ collections }) => Object.entries(collections) as [CollectionName, Ownership][]);

/** The records that one field of an `Ownership` ties to an account. */
export async function recordsOf(
  { db }: Context,
  account: Account,
  collection: CollectionName,
  field: string,
  limit?: number,
): Promise<{ id: string }[]> {
  if (field === 'id') return db.getAll(collection, [account.id]);
  const ids = field === 'playerId' || field === 'playerIds' ? account.playerIds : [account.id];
  return (await Promise.all(ids.map((id) => db.find(recordsNaming(collection, field, id, limit))))).flat();
}
