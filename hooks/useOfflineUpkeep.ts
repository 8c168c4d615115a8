import { useEffect } from 'react';
import { useMe } from '../context/account';
import { holdOfflineAnswers } from '../services/atHand';
import { explain } from '../services/failures';
import { watchMarkQueue } from '../services/markQueue';
import { refreshOfflineCopy } from '../services/offlineCopy';
import { MINUTE } from '../types/basics';
import { useOnline } from './useOnline';

/** The first screen loads undisturbed. */
const FIRST_REFRESH_MS = 3000;
const REFRESH_EVERY = 15 * MINUTE;

/** Prepares the device for losing its signal, and catches up when it is back. */
export function useOfflineUpkeep(): void {
  const { id, role, playerIds } = useMe();
  const online = useOnline();

  useEffect(() => watchMarkQueue(id), [id]);
  useEffect(() => {
    if (!online) return holdOfflineAnswers(id);
    const refresh = (): void => void refreshOfflineCopy({ id, role, playerIds }).catch(explain);
    const first = setTimeout(refresh, FIRST_REFRESH_MS);
    const later = setInterval(refresh, REFRESH_EVERY);
    return () => {
      clearTimeout(first);
      clearInterval(later);
    };
  }, [online, id, role, playerIds]);
}
