import { createStore } from 'zustand';
import { byId } from '../domain/lists';
import { collectionPath, type CollectionName, type RecordQuery, type Records } from '../types/records';
import { allCached, type CacheEntry } from './cache';
import { liveClient } from './live';

/** Every cached answer, held in memory only while there is no connection. */
export const offlineAnswersStore = createStore<CacheEntry[]>(() => []);

export function holdOfflineAnswers(userId: string): () => void {
  let wanted = true;
  void allCached(userId).then((entries) => wanted && offlineAnswersStore.setState(entries, true));
  return () => {
    wanted = false;
    offlineAnswersStore.setState([], true);
  };
}

/** Every record of a collection that a stored or a live answer holds. The newest copy wins. */
export function recordsAtHand<C extends CollectionName>(
  query: RecordQuery<C>,
  stored: CacheEntry[],
): Map<string, Records[C]> {
  const path = collectionPath(query);
  const answers = [
    ...stored.filter((entry) => entry.path === path).map(({ data }) => data),
    ...liveClient.getQueriesData({ queryKey: [path] }).map(([, data]) => data),
  ];
  return byId(answers.flatMap((data) => (data ?? []) as Records[C][]));
}
