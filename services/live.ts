import { hashKey, QueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { selectsNothing } from '../domain/select';
import { MINUTE } from '../types/basics';
import { collectionPath, type CollectionName, type RecordKey, type RecordQuery, type Records } from '../types/records';
import { readCached, writeCached } from './cache';
import { sessionStore } from './session';
import { watchList, watchRecord, type Watcher } from './store';

export const liveClient = new QueryClient({
  defaultOptions: {
    // A listener outlives its last screen for a while, so coming back costs no reads.
    queries: { staleTime: Infinity, gcTime: 5 * MINUTE, retry: false, networkMode: 'always' },
  },
});

const listeners = new Map<string, () => void>();

function stopListening(hash: string): void {
  listeners.get(hash)?.();
  listeners.delete(hash);
}

liveClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'removed') stopListening(query.queryHash);
});

sessionStore.subscribe(({ userId }, previous) => {
  if (userId !== previous.userId) liveClient.clear();
});

export interface LiveOptions {
  /** Keeps the answer on the device, for the next launch and for no signal. The query must not change by the minute. */
  persist?: boolean;
}

function liveSource<T>(
  path: string,
  identity: unknown,
  watch: (watcher: Watcher<T>) => () => void,
  { persist }: LiveOptions,
): UseQueryOptions<T> {
  const userId = sessionStore.getState().userId ?? '';
  const queryKey = [path, identity];
  const hash = hashKey(queryKey);
  const queryFn = () =>
    new Promise<T>((resolve, reject) => {
      let heard = false;
      const show = (data: T): void => {
        liveClient.setQueryData(queryKey, data);
        // Resolving sets the data once more, so it waits for whichever answer is the latest by then.
        setTimeout(() => resolve(liveClient.getQueryData<T>(queryKey) as T));
      };
      if (persist) {
        void readCached<T>(userId, hash).then((cached) => {
          if (cached && !heard && listeners.has(hash)) show(cached.data);
        });
      }
      stopListening(hash);
      listeners.set(
        hash,
        watch({
          next(data, confirmed) {
            heard ||= confirmed;
            if (!heard) return;
            show(data);
            if (persist && confirmed) setTimeout(() => void writeCached(userId, hash, path, data));
          },
          ended: () => stopListening(hash),
          error(error) {
            reject(error);
            liveClient.getQueryCache().get(hash)?.setState({ status: 'error', error, data: undefined });
          },
        }),
      );
    });
  return { queryKey, queryFn, refetchOnMount: () => !listeners.has(hash) && 'always' };
}

export function listSource<C extends CollectionName>(
  query: RecordQuery<C>,
  options: LiveOptions,
): UseQueryOptions<Records[C][]> {
  const source = liveSource<Records[C][]>(
    collectionPath(query),
    query,
    (watcher) => watchList(query, watcher),
    options,
  );
  return selectsNothing(query) ? { ...source, initialData: [], enabled: false } : source;
}

export const recordSource = <C extends CollectionName>(
  collection: C,
  key: RecordKey,
  options: LiveOptions,
): UseQueryOptions<Records[C] | null> =>
  liveSource(collection, key, (watcher) => watchRecord(collection, key, watcher), options);

/** The name under which a list's answer is cached. */
export const cacheNameOf = (query: RecordQuery): string => hashKey([collectionPath(query), query]);
