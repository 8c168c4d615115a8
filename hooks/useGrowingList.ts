import { useState } from 'react';
import type { CollectionName, RecordQuery, Records } from '../types/records';
import { useLiveList, type Live } from './useLive';

export interface GrowingList<T> extends Live<T[]> {
  /** Set while there may be more. */
  showMore?(): void;
}

/** A live list that starts with one page, kept on the device, and stays on screen while it grows by another. */
export function useGrowingList<C extends CollectionName>(
  queryOf: (limit: number) => RecordQuery<C>,
  pageSize: number,
): GrowingList<Records[C]> {
  const [{ limit, shorter }, setSize] = useState<{ limit: number; shorter?: Live<Records[C][]> }>({ limit: pageSize });
  const wanted = useLiveList(queryOf(limit), { persist: !shorter });
  const live = wanted.data || !shorter ? wanted : shorter;
  const showMore = (): void => setSize({ limit: limit + pageSize, shorter: live });
  return { ...live, showMore: live.data?.length === limit ? showMore : undefined };
}
