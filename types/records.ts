import type { AccountsRecords } from './accounts';
import type { AvailabilityRecords } from './availability';
import type { BillingRecords } from './billing';
import type { ClassesRecords } from './classes';
import type { ClubsRecords } from './clubs';
import type { CoreRecords } from './core';
import type { EvaluationsRecords } from './evaluations';
import type { LibraryRecords } from './library';
import type { MessagesRecords } from './messages';
import type { NoticesRecords } from './notices';
import type { ReportsRecords } from './reports';
import type { RosterRecords } from './roster';
import type { SeatsRecords } from './seats';
import type { TransferRecords } from './transfer';

/** Every Firestore collection, with the record that it holds. */
export type Records = CoreRecords &
  AccountsRecords &
  RosterRecords &
  ClassesRecords &
  NoticesRecords &
  MessagesRecords &
  EvaluationsRecords &
  AvailabilityRecords &
  SeatsRecords &
  LibraryRecords &
  ClubsRecords &
  BillingRecords &
  TransferRecords &
  ReportsRecords;

export type CollectionName = keyof Records;

/** A record's id; in a subcollection, the parent document's path too. */
export type RecordKey = string | { parent: string; id: string };

/** A record as it is stored: its id is its document's name. */
export type Fields<C extends CollectionName> = Omit<Records[C], 'id'>;

export const recordKey = (id: string, parent?: string): RecordKey => (parent ? { parent, id } : id);

export const recordPath = (collection: CollectionName, key: RecordKey): string =>
  typeof key === 'string' ? `${collection}/${key}` : `${key.parent}/${collection}/${key.id}`;

export type Operator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains' | 'array-contains-any';
type FieldPath<C extends CollectionName> = `${keyof Fields<C> & string}${'' | `.${string}`}`;

interface Clauses<Field> {
  where?: [field: Field, operator: Operator, value: unknown][];
  orderBy?: [field: Field, direction: 'asc' | 'desc'];
  limit?: number;
  /** For a subcollection: the parent document's path. */
  parent?: string;
}

export type QueryClauses<C extends CollectionName> = Clauses<FieldPath<C>>;

/** A query as plain data, so that the app, the functions, the cache and the index check share it. */
export interface RecordQuery<C extends CollectionName = CollectionName> extends Clauses<string> {
  collection: C;
}

export const collectionPath = ({ parent, collection }: RecordQuery): string =>
  parent ? `${parent}/${collection}` : collection;
