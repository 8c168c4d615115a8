import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushMessage } from '../types/adapters';

export type Permission = 'granted' | 'denied' | 'undetermined';

const CHANNEL = 'notices';
const isAndroid = Platform.OS === 'android';

/** Android reports "denied" until it has asked, so the status alone does not tell. */
export async function notificationPermission(): Promise<Permission> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android neither asks nor shows anything until the app has a channel. */
async function prepareChannel(): Promise<void> {
  if (isAndroid) await setNotificationChannelAsync(CHANNEL, { name: 'Canasto', importance: AndroidImportance.HIGH });
}

export async function askNotificationPermission(): Promise<Permission> {
  await prepareChannel();
  await requestPermissionsAsync();
  return notificationPermission();
}

export async function showOnDevice(push: PushMessage): Promise<void> {
  await prepareChannel();
  await scheduleNotificationAsync({
    identifier: push.id,
    content: { title: push.title, body: push.body, sound: true, data: { push } },
    trigger: isAndroid ? { channelId: CHANNEL } : null,
  });
}

/** Hears taps on what `showOnDevice` showed, also the one that launched the app. */
export function onDeviceTap(listener: (push: PushMessage) => void): () => void {
  function report(response: NotificationResponse | null): void {
    const push = response?.notification.request.content.data?.push as PushMessage | undefined;
    if (!push) return;
    clearLastNotificationResponse();
    listener(push);
  }
  report(getLastNotificationResponse());
  const subscription = addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}
