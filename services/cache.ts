import { without } from '../domain/lists';
import type { Instant } from '../types/basics';
import { currentTime } from './adapters';
import { sessionStore } from './session';
import { accountKey, readStored, removeStored, removeStoredUnder, storedKeys, writeStored } from './storage';

/** Keeps the cache well under the 5 MB that browsers and Android allow. */
const MOST_CHARACTERS = 1_500_000;
/** Drawings have a share of their own, so that they never push out classes or the roster. */
const DRAWING_CHARACTERS = 400_000;

/** A query's last answer. */
export interface CacheEntry<T = unknown> {
  /** The collection's path. */
  path: string;
  savedAt: Instant;
  data: T;
}

const keyOf = (userId: string, name: string): string => accountKey(userId, `cache/${name}`);

const isRecord = (value: unknown): boolean => typeof (value as { id?: unknown } | null)?.id === 'string';

/** Anything that does not look like an answer reads as missing. */
async function readEntry<T>(key: string): Promise<CacheEntry<T> | undefined> {
  const entry = await readStored<CacheEntry<T>>(key);
  return entry?.data === null || [entry?.data].flat().every(isRecord) ? entry : undefined;
}

export const readCached = <T>(userId: string, name: string): Promise<CacheEntry<T> | undefined> =>
  readEntry(keyOf(userId, name));

export async function writeCached(userId: string, name: string, path: string, data: unknown): Promise<void> {
  if (sessionStore.getState().userId !== userId) return;
  const key = keyOf(userId, name);
  // On a full device, no answer is better than an outdated one.
  await writeStored(key, { path, savedAt: currentTime(), data } satisfies CacheEntry).catch(() => removeStored(key));
}

/** Oldest first. */
export async function allCached(userId: string): Promise<(CacheEntry & { key: string })[]> {
  const keys = await storedKeys(keyOf(userId, ''));
  const entries = await Promise.all(
    keys.map(async (key) => ({ key, path: '', savedAt: 0, data: null, ...(await readEntry(key)) })),
  );
  return entries.sort((a, b) => a.savedAt - b.savedAt);
}

export const clearCache = (userId: string): Promise<void> => removeStoredUnder(keyOf(userId, ''));

/** The entries that were used longest ago, beyond what fits. */
function beyond<T>(entries: T[], characters: number): T[] {
  let size = 0;
  return [...entries].reverse().filter((entry) => (size += JSON.stringify(entry).length) > characters);
}

export async function trimCache(userId: string): Promise<void> {
  const entries = await allCached(userId);
  const drawings = entries.filter(({ path }) => path === 'exercises');
  const surplus = [...beyond(drawings, DRAWING_CHARACTERS), ...beyond(without(entries, drawings), MOST_CHARACTERS)];
  await removeStored(...surplus.map(({ key }) => key));
}
