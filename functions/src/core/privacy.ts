import type { Account } from '../../../types/accounts';

/**
 * Which of a collection's records are a user's. Each entry is a field that holds their id; `id` is the document's
 * own name, `playerId` and `playerIds` hold one of their roster entries, and a name ending in `Ids` is a list.
 */
export interface Ownership<Field = string> {
  /** Included in "download my data". */
  exportBy: Field[];
  /** Deleted with the account. */
  eraseBy: Field[];
  /** A TTL policy on `purgeAt` removes these records. */
  expires?: true;
}

export interface Privacy<Context, Owned = Record<string, Record<string, unknown>>> {
  collections: { [C in keyof Owned]: Ownership<keyof Owned[C] & string> };
  /** Adds to the export what `exportBy` cannot reach, such as a subcollection. */
  exportMore?(account: Account, context: Context): Promise<Record<string, unknown>>;
  /** Runs before any subject's records are erased, and again if the deletion was interrupted. */
  beforeErase?(account: Account, context: Context): Promise<void>;
}

export const ownedBy = <const Field extends string>(...fields: Field[]): Ownership<Field> => ({
  exportBy: fields,
  eraseBy: fields,
});
