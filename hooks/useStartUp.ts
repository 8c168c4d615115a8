import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { plugIn } from '../services/adapters';
import { watchNetwork } from '../services/connection';
import { watchIncomingLinks } from '../services/heldLink';
import { watchNotificationTaps } from '../services/notificationTaps';
import { loadPreferences } from '../services/preferences';
import { sessionStore, watchSession } from '../services/session';
import type { AppAdapters } from '../types/adapters';

/** Starts the services. Returns who is signed in: null for nobody, undefined until that is known. */
export function useStartUp(adapters: AppAdapters): string | null | undefined {
  const [started, setStarted] = useState(false);
  const userId = useStore(sessionStore, (session) => session.userId);

  useEffect(() => {
    plugIn(adapters);
    void loadPreferences().then(() => setStarted(true));
    const stops = [watchSession(), watchNetwork(), watchIncomingLinks(), watchNotificationTaps()];
    return () => stops.forEach((stop) => stop());
  }, [adapters]);

  return started ? userId : undefined;
}
