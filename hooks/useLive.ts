import { skipToken, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { selectFrom } from '../domain/select';
import { offlineAnswersStore, recordsAtHand } from '../services/atHand';
import { listSource, liveClient, recordSource, type LiveOptions } from '../services/live';
import type { CollectionName, RecordKey, RecordQuery, Records } from '../types/records';
import { useOnline } from './useOnline';

export interface Live<T> {
  /** Undefined until the status is `ready`. */
  data: T | undefined;
  status: 'loading' | 'ready' | 'offline' | 'failed';
  retry(): void;
}

const IDLE = { queryKey: ['idle'], queryFn: skipToken } as const;

export function liveStatus(data: unknown, isError: boolean, online: boolean): Live<unknown>['status'] {
  if (data !== undefined) return 'ready';
  if (isError) return 'failed';
  return online ? 'loading' : 'offline';
}

/** A query from `domain/queries`, live. With no connection it is answered from what is on the device. */
export function useLiveList<C extends CollectionName>(
  query: RecordQuery<C> | null,
  options: LiveOptions = {},
): Live<Records[C][]> {
  const online = useOnline();
  const {
    data: answer,
    isError,
    refetch,
  } = useQuery<Records[C][]>(query ? listSource(query, options) : IDLE, liveClient);
  const stored = useStore(offlineAnswersStore);
  const atHand = query && !answer && !online ? selectFrom([...recordsAtHand(query, stored).values()], query) : [];
  const data = answer ?? (atHand.length > 0 ? atHand : undefined);
  return { data, status: liveStatus(data, isError, online), retry: () => void refetch() };
}

const joined = <T>(results: UseQueryResult<T[]>[]) => ({
  data: results.every(({ data }) => data) ? results.flatMap(({ data }) => data ?? []) : undefined,
  failed: results.filter(({ isError }) => isError).map(({ refetch }) => refetch),
});

/** Several queries as one list, such as the weeks of a month. Each is shared and cached by itself. */
export function useLiveLists<C extends CollectionName>(
  queries: RecordQuery<C>[],
  options: LiveOptions = {},
): Live<Records[C][]> {
  const online = useOnline();
  const sources = queries.map((query) => listSource(query, options));
  const { data, failed } = useQueries({ queries: sources, combine: joined<Records[C]> }, liveClient);
  return {
    data,
    status: liveStatus(data, failed.length > 0, online),
    retry: () => failed.forEach((refetch) => void refetch()),
  };
}

/** One record, live; null if it is missing. It shows at once if a list already holds it. */
export function useLiveRecord<C extends CollectionName>(
  collection: C,
  key: RecordKey | null | undefined,
  options: LiveOptions = {},
): Live<Records[C] | null> {
  const online = useOnline();
  const stored = useStore(offlineAnswersStore);
  const source = key ? recordSource(collection, key, options) : IDLE;
  const { data: answer, isError, refetch } = useQuery<Records[C] | null>(source, liveClient);
  const data =
    answer === undefined && typeof key === 'string' ? recordsAtHand({ collection }, stored).get(key) : answer;
  return { data, status: liveStatus(data, isError, online), retry: () => void refetch() };
}

/** Derives from live data, keeping its status. */
export const mapLive = <T, U>(live: Live<T>, derive: (data: T) => U): Live<U> => ({
  ...live,
  data: live.data === undefined ? undefined : derive(live.data),
});

/** Ready when all are: `allLive(players, levels)` holds `[players, levels]`. */
export function allLive<T extends unknown[]>(...parts: { [K in keyof T]: Live<T[K]> }): Live<T> {
  const waiting = parts.find(({ status }) => status === 'failed') ?? parts.find(({ status }) => status !== 'ready');
  return {
    data: waiting ? undefined : (parts.map(({ data }) => data) as T),
    status: waiting?.status ?? 'ready',
    retry: () => parts.filter(({ status }) => status === 'failed').forEach((part) => part.retry()),
  };
}
