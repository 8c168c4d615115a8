import type { CollectionName, Operator, QueryClauses, RecordQuery } from '../types/records';

/** Builds a query. Only `domain/queries/` calls it, so that every shape is held against the indexes. */
export const select = <C extends CollectionName>(collection: C, clauses: QueryClauses<C>): RecordQuery<C> => ({
  collection,
  ...clauses,
});

export const valueAt = (record: unknown, path: string): unknown =>
  path.split('.').reduce((value, key) => (value as Record<string, unknown> | null)?.[key], record);

/** As in Firestore, a range never matches a value of another type. */
function compare(a: unknown, b: unknown): number {
  if (typeof a !== typeof b) return NaN;
  return a === b ? 0 : (a as number) < (b as number) ? -1 : 1;
}

const TESTS: Record<Operator, (actual: unknown, wanted: unknown) => boolean> = {
  '==': (actual, wanted) => actual === wanted,
  '<': (actual, wanted) => compare(actual, wanted) < 0,
  '<=': (actual, wanted) => compare(actual, wanted) <= 0,
  '>': (actual, wanted) => compare(actual, wanted) > 0,
  '>=': (actual, wanted) => compare(actual, wanted) >= 0,
  in: (actual, wanted) => (wanted as unknown[]).includes(actual),
  'array-contains': (actual, wanted) => (actual as unknown[]).includes(wanted),
  'array-contains-any': (actual, wanted) => (wanted as unknown[]).some((one) => (actual as unknown[]).includes(one)),
};

/** Answers a query from records already on the device. */
export function selectFrom<T>(records: T[], { where = [], orderBy, limit }: RecordQuery): T[] {
  const found = records.filter((record) =>
    where.every(([path, operator, wanted]) => TESTS[operator](valueAt(record, path), wanted)),
  );
  if (orderBy) {
    const [path, direction] = orderBy;
    found.sort((a, b) => compare(valueAt(a, path), valueAt(b, path)) * (direction === 'asc' ? 1 : -1));
  }
  return found.slice(0, limit);
}

/** Firestore refuses `in` with no values, where the answer is simply empty. */
export const selectsNothing = ({ where = [] }: RecordQuery): boolean =>
  where.some(([, operator, value]) => operator !== '==' && Array.isArray(value) && value.length === 0);

/** The most values that Firestore takes for `in`. */
export const IN_LIMIT = 30;
