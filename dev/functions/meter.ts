import { Firestore, Query, Transaction, type DocumentSnapshot, type QuerySnapshot } from 'firebase-admin/firestore';
import { appendFileSync } from 'node:fs';
import { CLOCK_PATH } from '../addresses';

type Method = (...args: never[]) => unknown;

function spyOn<K extends string>(prototype: Record<K, Method>, name: K, see: (result: never) => void): void {
  const original = prototype[name];
  prototype[name] = function (this: unknown, ...args) {
    const result = original.apply(this, args);
    see(result as never);
    return result;
  };
}

/** A query costs a read even if it finds nothing. The dev clock is no part of production. */
const readsOf = (answer: QuerySnapshot | DocumentSnapshot[]): number =>
  Array.isArray(answer) ? answer.filter(({ ref }) => ref.path !== CLOCK_PATH).length : Math.max(1, answer.size);

/** Adds an `r` to a file for each document that this process reads, and a `w` for each that it writes or deletes. */
export function meterInto(file: string): void {
  const countReads = (answer: Promise<QuerySnapshot | DocumentSnapshot[]>): void =>
    void answer.then(readsOf, () => 0).then((reads) => appendFileSync(file, 'r'.repeat(reads)));
  spyOn(Query.prototype, 'get', countReads);
  spyOn(Firestore.prototype, 'getAll', countReads);
  for (const name of ['get', 'getAll'] as const) spyOn(Transaction.prototype, name, countReads);
  for (const name of ['set', 'update', 'delete'] as const)
    spyOn(Transaction.prototype, name, () => appendFileSync(file, 'w'));
}
