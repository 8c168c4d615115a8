import {
  collection as collectionAt,
  doc,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  where,
  writeBatch,
  type DocumentData,
  type DocumentSnapshot,
  type Query,
} from 'firebase/firestore';
import { selectsNothing } from '../domain/select';
import { database } from '../firebase/database';
import { refusals } from '../i18n/problems';
import { refusal } from '../types/contract';
import {
  collectionPath,
  recordKey,
  recordPath,
  type CollectionName,
  type Fields,
  type RecordKey,
  type RecordQuery,
  type Records,
} from '../types/records';
import { requireConnection } from './connection';

const WRITE_TIMEOUT_MS = 12_000;

export interface Watcher<T> {
  /** `confirmed` is false while Firestore answers from its memory, which may hold only a part. */
  next(data: T, confirmed: boolean): void;
  error(error: Error): void;
  /** The listener has stopped by itself, and will tell of no more changes. */
  ended(): void;
}

const refOf = (collection: CollectionName, key: RecordKey) => doc(database(), recordPath(collection, key));

const recordOf = <C extends CollectionName>(snapshot: DocumentSnapshot): Records[C] =>
  ({ ...snapshot.data(), id: snapshot.id }) as Records[C];

const toFirestore = (spec: RecordQuery): Query =>
  query(
    collectionAt(database(), collectionPath(spec)),
    ...(spec.where ?? []).map((filter) => where(...filter)),
    ...(spec.orderBy ? [orderBy(...spec.orderBy)] : []),
    ...(spec.limit ? [limit(spec.limit)] : []),
  );

export const watchList = <C extends CollectionName>(
  spec: RecordQuery<C>,
  watcher: Watcher<Records[C][]>,
): (() => void) =>
  onSnapshot(
    toFirestore(spec),
    { includeMetadataChanges: true },
    ({ docs, metadata }) => watcher.next(docs.map(recordOf<C>), !metadata.fromCache),
    watcher.error,
  );

/** A record that the reader may not see is null, like a missing one. */
export const watchRecord = <C extends CollectionName>(
  collection: C,
  key: RecordKey,
  watcher: Watcher<Records[C] | null>,
): (() => void) =>
  onSnapshot(
    refOf(collection, key),
    { includeMetadataChanges: true },
    (snapshot) => watcher.next(snapshot.exists() ? recordOf<C>(snapshot) : null, !snapshot.metadata.fromCache),
    (error) => {
      if (error.code !== 'permission-denied') return watcher.error(error);
      watcher.next(null, true);
      watcher.ended();
    },
  );

/** Reads once, for an action. Screens use the live hooks. */
export async function fetchList<C extends CollectionName>(spec: RecordQuery<C>): Promise<Records[C][]> {
  if (selectsNothing(spec)) return [];
  requireConnection();
  return (await getDocsFromServer(toFirestore(spec))).docs.map(recordOf<C>);
}

export interface Batch {
  /** `parent` is the parent document's path, for a subcollection. */
  set<C extends CollectionName>(collection: C, record: Records[C], parent?: string): void;
  update<C extends CollectionName>(collection: C, key: RecordKey, patch: Partial<Fields<C>>): void;
  delete(collection: CollectionName, key: RecordKey): void;
}

/** Writes the user's own records, all or none. Live queries show it at once, and take it back if it is refused. */
export async function write(changes: (batch: Batch) => void): Promise<void> {
  requireConnection();
  const batch = writeBatch(database());
  changes({
    set: (collection, { id, ...fields }, parent) => batch.set(refOf(collection, recordKey(id, parent)), fields),
    update: (collection, key, patch) => batch.update(refOf(collection, key), patch as DocumentData),
    delete: (collection, key) => batch.delete(refOf(collection, key)),
  });
  await new Promise<void>((resolve, reject) => {
    const timer = setTimeout(() => reject(refusal(refusals, 'slow')), WRITE_TIMEOUT_MS);
    void batch
      .commit()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/**
 * Stores a record unless the server's is to be kept; with no `keep` it does not look first.
 * Unlike `write`, it is never buffered: it lands or it rejects.
 */
export const writeUnless = <C extends CollectionName>(
  collection: C,
  { id, ...fields }: Records[C],
  keep: ((stored: Records[C]) => boolean) | null,
  parent?: string,
): Promise<void> =>
  runTransaction(
    database(),
    async (transaction) => {
      const ref = refOf(collection, recordKey(id, parent));
      const stored = keep && (await transaction.get(ref));
      if (!stored?.exists() || !keep?.(recordOf<C>(stored))) transaction.set(ref, fields);
    },
    { maxAttempts: 2 },
  );
