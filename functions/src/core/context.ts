import { getFirestore } from 'firebase-admin/firestore';
import type { ServerAdapters } from '../../../types/adapters';
import type { Instant } from '../../../types/basics';
import type { Events } from './events';
import type { Privacy } from './privacy';
import { createReader, createWriter, type Reader, type Write, type Writer } from './store';

/** Reads and writes may come in any order, but reads do not see this transaction's own writes. */
export interface Tx extends Reader, Writer {
  now: Instant;
  emit<E extends keyof Events>(event: E, payload: Events[E]): Promise<void>;
}

/** `work` runs again on contention, so it sends nothing itself. */
export type Transact = <T>(work: (tx: Tx) => Promise<T> | T) => Promise<T>;

export type Listeners = { [E in keyof Events]?: (payload: Events[E], tx: Tx) => Promise<void> | void };

/** What every callable, job, trigger and page works with. */
export interface Context extends Omit<ServerAdapters, 'clock'> {
  now: Instant;
  db: Reader;
  /** In a callable, a repeat of the same call returns the first result and writes nothing. */
  transact: Transact;
  /** Also runs on a repeated call, as counting tries must. */
  transactAlways: Transact;
  /** Every subject's part in exporting and deleting an account. */
  privacy: Privacy<Context>[];
}

const MAX_ATTEMPTS = 12;

export async function createContext(
  { clock, ...adapters }: ServerAdapters,
  subjects: { on?: Listeners; privacy: Privacy<Context> }[],
): Promise<Context> {
  const now = await clock.now();
  const transact: Transact = (work) =>
    getFirestore().runTransaction(
      async (transaction) => {
        const writes: Write[] = [];
        const tx: Tx = {
          ...createReader(transaction),
          ...createWriter(writes),
          now,
          async emit(event, payload) {
            await Promise.all(subjects.map((subject) => subject.on?.[event]?.(payload, tx)));
          },
        };
        const result = await work(tx);
        writes.forEach((write) => write(transaction));
        return result;
      },
      { maxAttempts: MAX_ATTEMPTS },
    );
  const privacy = subjects.map((subject) => subject.privacy);
  return { ...adapters, now, db: createReader(), privacy, transact, transactAlways: transact };
}
