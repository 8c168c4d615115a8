import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { useStore } from 'zustand';
import { useMe } from '../context/account';
import { readingStore } from '../context/reading';
import { adapters } from '../services/adapters';
import {
  askNotificationPermission,
  notificationPermission,
  showOnDevice,
  type Permission,
} from '../services/deviceNotifications';
import { explain } from '../services/failures';
import { openPush } from '../services/notificationTaps';
import { registerForPush } from '../services/pushRegistration';
import type { PushMessage } from '../types/adapters';
import { useInForeground } from './useInForeground';
import { useOnline } from './useOnline';

export function usePushRegistration(): void {
  const userId = useMe().id;
  const online = useOnline();
  useEffect(() => {
    const { push } = adapters();
    if (push && online) void registerForPush(push, userId).catch(explain);
  }, [userId, online]);
  useEffect(() => {
    // A browser asks only after a tap, which the More tab offers.
    if (!adapters().push || Platform.OS === 'web') return;
    void notificationPermission()
      .then((permission) => (permission === 'undetermined' ? askNotificationPermission() : permission))
      .catch(explain);
  }, []);
}

export interface ArrivedPush extends PushMessage {
  open(): void;
  dismiss(): void;
}

/** The latest push that came while the app was in use. One that comes in the background goes to the device. */
export function useArrivedPush(): ArrivedPush | undefined {
  const [arrived, setArrived] = useState<ArrivedPush>();
  useEffect(
    () =>
      adapters().push?.onReceive((push) => {
        // A device that may not show it has lost nothing: the bell or the tab counts it.
        if (AppState.currentState === 'background') return void showOnDevice(push).catch(() => undefined);
        if (push.threadId && push.threadId === readingStore.getState().openThreadId) return;
        const dismiss = (): void => setArrived(undefined);
        setArrived({ ...push, dismiss, open: () => void openPush(push).then(dismiss) });
      }),
    [],
  );
  const openThreadId = useStore(readingStore, (reading) => reading.openThreadId);
  if (openThreadId && openThreadId === arrived?.threadId) setArrived(undefined);
  return arrived;
}

/** Undefined where the app has no push. It is read again on coming back from the device's settings. */
export function useNotificationPermission(): { permission?: Permission; ask(): Promise<void> } {
  const inForeground = useInForeground();
  const [permission, setPermission] = useState<Permission>();
  useEffect(() => {
    if (adapters().push && inForeground) void notificationPermission().then(setPermission);
  }, [inForeground]);
  return { permission, ask: () => askNotificationPermission().then(setPermission) };
}
