import { useEffect, useState } from 'react';
import { currentTime } from '../services/adapters';
import { onWaking } from '../services/waking';
import type { Instant } from '../types/basics';

/** The time, refreshed at an interval and when the app comes back. Round it to a day before putting it in a query. */
export function useNow(everyMs = 30_000): Instant {
  const [now, setNow] = useState(currentTime);
  useEffect(() => {
    const refresh = (): void => setNow(currentTime());
    const timer = setInterval(refresh, everyMs);
    const stopWaking = onWaking(refresh);
    return () => {
      clearInterval(timer);
      stopWaking();
    };
  }, [everyMs]);
  return now;
}
