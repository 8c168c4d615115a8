import { useStore } from 'zustand';
import { useMe } from '../context/account';
import { readingStore } from '../context/reading';
import { useLiveRecord } from './useLive';

/** How many messages wait in each thread that has some, by its id. */
export function useUnreadByThread(): Record<string, number> {
  const tally = useLiveRecord('unreadTallies', useMe().id, { persist: true });
  const readUpTo = useStore(readingStore, (reading) => reading.readUpTo);
  const waiting = Object.entries(tally.data?.threads ?? {}).filter(
    ([threadId, { latestAt }]) => latestAt > (readUpTo[threadId] ?? 0),
  );
  return Object.fromEntries(waiting.map(([threadId, { count }]) => [threadId, count]));
}

export const useUnreadMessageCount = (): number =>
  Object.values(useUnreadByThread()).reduce((sum, count) => sum + count, 0);
