import type { CollectionName, RecordQuery } from '../../types/records';

/** One page of the records whose field names a user, or lists them if its name ends in `Ids`. */
export const recordsNaming = (
  collection: CollectionName,
  field: string,
  userId: string,
  limit?: number,
): RecordQuery => ({
  collection,
  where: [[field, field.endsWith('Ids') ? 'array-contains' : '==', userId]],
  limit,
});
