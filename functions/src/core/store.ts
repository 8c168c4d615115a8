import {
  FieldPath,
  FieldValue,
  getFirestore,
  type DocumentSnapshot,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import { selectsNothing } from '../../../domain/select';
import { refusals } from '../../../i18n/problems';
import type { Cursor } from '../../../types/basics';
import { refusal } from '../../../types/contract';
import {
  collectionPath,
  recordKey,
  recordPath,
  type CollectionName,
  type Fields,
  type RecordKey,
  type RecordQuery,
  type Records,
} from '../../../types/records';

export type Patch<C extends CollectionName> = { [K in keyof Fields<C>]?: Fields<C>[K] | FieldValue };
export type CollectionWith<Shape> = { [C in CollectionName]: Records[C] extends Shape ? C : never }[CollectionName];
type CoachOwned = CollectionWith<{ coachId: string }>;

export interface Reader {
  get<C extends CollectionName>(collection: C, key: RecordKey): Promise<Records[C] | null>;
  /** Those that exist, in one round trip. */
  getAll<C extends CollectionName>(collection: C, keys: RecordKey[]): Promise<Records[C][]>;
  find<C extends CollectionName>(query: RecordQuery<C>): Promise<Records[C][]>;
  /** Goes on with a query in ascending order from a place in it. */
  findAfter<C extends CollectionName>(query: RecordQuery<C>, cursor: Cursor): Promise<Records[C][]>;
  /** Like `find`, for a long answer of which a few fields are enough. */
  findFields<C extends CollectionName, K extends keyof Records[C] & string>(
    query: RecordQuery<C>,
    fields: readonly K[],
  ): Promise<Pick<Records[C], K | 'id'>[]>;
  /** Refuses with `notFound` if it is missing. */
  need<C extends CollectionName>(collection: C, key: RecordKey): Promise<Records[C]>;
  /** Another coach's record is refused like a missing one, so that ids cannot be probed. */
  needOwn<C extends CoachOwned>(collection: C, id: string, coachId: string): Promise<Records[C]>;
}

export interface Writer {
  /** `parent` is the parent document's path, for a subcollection. */
  set<C extends CollectionName>(collection: C, record: Records[C], parent?: string): void;
  update<C extends CollectionName>(collection: C, key: RecordKey, patch: Patch<C>): void;
  delete(collection: CollectionName, key: RecordKey): void;
}

export const { arrayUnion, arrayRemove } = FieldValue;

export const newId = (): string => getFirestore().collection('ids').doc().id;

const refOf = (collection: CollectionName, key: RecordKey) => getFirestore().doc(recordPath(collection, key));

export const recordOf = <C extends CollectionName>(snapshot: DocumentSnapshot): Records[C] | null =>
  snapshot.exists ? ({ ...snapshot.data(), id: snapshot.id } as Records[C]) : null;

function toFirestore(spec: RecordQuery): Query {
  let query: Query = getFirestore().collection(collectionPath(spec));
  for (const filter of spec.where ?? []) query = query.where(...filter);
  if (spec.orderBy) query = query.orderBy(...spec.orderBy);
  return spec.limit ? query.limit(spec.limit) : query;
}

/** Typed reads, inside a transaction or outside one. */
export function createReader(transaction?: Transaction): Reader {
  const existing = <C extends CollectionName>(snapshots: DocumentSnapshot[]): Records[C][] =>
    snapshots.map(recordOf<C>).filter((record) => record !== null);

  const run = async <C extends CollectionName>(query: Query): Promise<Records[C][]> =>
    existing<C>((await (transaction ? transaction.get(query) : query.get())).docs);

  const reader: Reader = {
    async getAll(collection, keys) {
      if (keys.length === 0) return [];
      const refs = keys.map((key) => refOf(collection, key));
      return existing(await (transaction ? transaction.getAll(...refs) : getFirestore().getAll(...refs)));
    },
    get: async (collection, key) => (await reader.getAll(collection, [key]))[0] ?? null,
    find: async (spec) => (selectsNothing(spec) ? [] : run(toFirestore(spec))),
    findFields: <C extends CollectionName>(spec: RecordQuery<C>, fields: readonly string[]) =>
      run<C>(toFirestore(spec).select(...fields)),
    findAfter(spec, { value, id }) {
      const query = toFirestore(spec).orderBy(FieldPath.documentId());
      return run(id ? query.startAfter(value, id) : query.startAfter(value));
    },
    async need(collection, key) {
      const record = await reader.get(collection, key);
      if (!record) throw refusal(refusals, 'notFound');
      return record;
    },
    async needOwn(collection, id, coachId) {
      const record = await reader.need(collection, id);
      if (record.coachId !== coachId) throw refusal(refusals, 'notFound');
      return record;
    },
  };
  return reader;
}

/** Not in a transaction, whose 10 MiB count each deleted record in full, with its index entries. */
export async function deleteEach(collection: CollectionName, records: { id: string }[]): Promise<void> {
  const writer = getFirestore().bulkWriter();
  await Promise.all([...records.map(({ id }) => writer.delete(refOf(collection, id))), writer.close()]);
}

export type Write = (transaction: Transaction) => void;

/** Collects writes for the end of a transaction, since Firestore allows no read after one. */
export const createWriter = (writes: Write[]): Writer => ({
  set(collection, { id, ...fields }, parent) {
    writes.push((transaction) => transaction.set(refOf(collection, recordKey(id, parent)), fields));
  },
  update(collection, key, patch) {
    writes.push((transaction) => transaction.update(refOf(collection, key), patch as Record<string, unknown>));
  },
  delete(collection, key) {
    writes.push((transaction) => transaction.delete(refOf(collection, key)));
  },
});
