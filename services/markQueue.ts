import { createStore } from 'zustand';
import { latestMarks } from '../domain/attendance';
import { unique } from '../domain/lists';
import type { Mark } from '../types/classes';
import { clearCache } from './cache';
import { connectionStore, isOnline } from './connection';
import { sessionStore } from './session';
import { accountKey, readStored, removeStored, removeStoredUnder, storedKeys, writeStored } from './storage';
import { writeUnless } from './store';

const RETRY_MS = 5000;

interface MarkQueue {
  /** The latest tap on each seat from this device. It shows until the server's copy is as new. */
  tapped: Mark[];
  waiting: Mark[];
  refused: Mark[];
}

const EMPTY: MarkQueue = { tapped: [], waiting: [], refused: [] };

export const markQueueStore = createStore<MarkQueue>(() => EMPTY);

type Shelf = 'waiting' | 'refused';

const shelfKey = (coachId: string, shelf: Shelf): string => accountKey(coachId, `marks/${shelf}/`);

/** Each tap has a key of its own, so two tabs never overwrite each other's. Keys sort by the time of the tap. */
const keyOf = (shelf: Shelf, mark: Mark): string => `${shelfKey(mark.coachId, shelf)}${mark.markedAt}-${mark.id}`;

async function readShelf(coachId: string, shelf: Shelf): Promise<Mark[]> {
  const keys = (await storedKeys(shelfKey(coachId, shelf))).sort();
  return (await Promise.all(keys.map(readStored<Mark>))).flatMap((mark) => (mark?.id ? mark : []));
}

/** On a full device the cache gives way to the queue. */
const shelve = (shelf: Shelf, mark: Mark): Promise<void> =>
  writeStored(keyOf(shelf, mark), mark).catch(async () => {
    await clearCache(mark.coachId);
    await writeStored(keyOf(shelf, mark), mark);
  });

const isSignedIn = (coachId: string): boolean => sessionStore.getState().userId === coachId;

/** Shows what is on the device, and resolves to the marks that wait. */
async function publish(coachId: string): Promise<Mark[]> {
  const [waiting, refused] = await Promise.all([readShelf(coachId, 'waiting'), readShelf(coachId, 'refused')]);
  if (!isSignedIn(coachId)) return [];
  const stands = (mark: Mark): boolean =>
    !refused.some(({ id, markedAt }) => id === mark.id && markedAt === mark.markedAt);
  markQueueStore.setState(({ tapped }) => ({
    waiting,
    refused,
    tapped: latestMarks([...tapped, ...waiting]).filter(stands),
  }));
  connectionStore.setState({ waitingMarks: unique(waiting.map(({ id }) => id)).length });
  return waiting;
}

async function send(mark: Mark): Promise<void> {
  await writeUnless('marks', mark, (stored) => stored.markedAt >= mark.markedAt).catch((error: { code?: string }) => {
    if (error.code !== 'permission-denied' || !isSignedIn(mark.coachId)) throw error;
    return shelve('refused', mark);
  });
  await removeStored(keyOf('waiting', mark));
}

let replaying = false;

async function replay(coachId: string): Promise<void> {
  if (replaying) return;
  replaying = true;
  try {
    for (let [next] = await publish(coachId); next && isOnline(); [next] = await publish(coachId)) await send(next);
  } catch {
    // The mark stays first in the queue, and is tried again shortly.
  } finally {
    replaying = false;
  }
}

/** Resolves once the marks are on the device. Sending follows by itself. */
export async function queueMarks(coachId: string, marks: Mark[]): Promise<void> {
  await Promise.all(marks.map((mark) => shelve('waiting', mark)));
  await publish(coachId);
  setTimeout(replay, 0, coachId);
}

export async function dismissRefusedMarks(coachId: string): Promise<void> {
  await removeStoredUnder(shelfKey(coachId, 'refused'));
  await publish(coachId);
}

export function watchMarkQueue(coachId: string): () => void {
  void replay(coachId);
  const timer = setInterval(() => markQueueStore.getState().waiting.length > 0 && replay(coachId), RETRY_MS);
  const unsubscribe = connectionStore.subscribe((now, before) => isOnline(now) && !isOnline(before) && replay(coachId));
  return () => {
    clearInterval(timer);
    unsubscribe();
    markQueueStore.setState(EMPTY);
    connectionStore.setState({ waitingMarks: 0 });
  };
}
