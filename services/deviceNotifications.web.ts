import type { PushMessage } from '../types/adapters';
import type { Permission } from './deviceNotifications';

// In a browser, expo-notifications can neither show a notification nor hear its tap.
const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'undetermined' } as const;

const tapListeners = new Set<(push: PushMessage) => void>();

/** Safari on a phone has no notifications at all. */
export const notificationPermission = async (): Promise<Permission> =>
  'Notification' in window ? PERMISSIONS[Notification.permission] : 'denied';

export const askNotificationPermission = async (): Promise<Permission> =>
  PERMISSIONS[await Notification.requestPermission()];

export async function showOnDevice(push: PushMessage): Promise<void> {
  const shown = new Notification(push.title, { body: push.body, tag: push.id });
  shown.addEventListener('click', () => {
    window.focus();
    shown.close();
    tapListeners.forEach((listener) => listener(push));
  });
}

export function onDeviceTap(listener: (push: PushMessage) => void): () => void {
  tapListeners.add(listener);
  return () => tapListeners.delete(listener);
}
