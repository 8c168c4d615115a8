import { valueAt } from '../../../domain/select';
import type { Condition } from '../../../types/notices';
import type { CollectionName } from '../../../types/records';
import type { Reader } from '../core/store';

export const stillHolds = async (db: Reader, condition?: Condition): Promise<boolean> =>
  !condition ||
  valueAt(await db.get(condition.collection as CollectionName, condition.id), condition.field) === condition.equals;
