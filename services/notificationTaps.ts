import { createStore } from 'zustand';
import type { PushMessage } from '../types/adapters';
import { adapters } from './adapters';
import { onDeviceTap } from './deviceNotifications';
import { openPath } from './heldLink';
import { deviceKey, readStored, tryWriteStored } from './storage';

const LAST_TAPPED = deviceKey('lastTappedPush');

/** A push has the id of its inbox entry, which counts as read once the push is tapped. */
export const tappedPushStore = createStore<{ id?: string }>(() => ({}));

/** Android reports the tap that launched an app again when it is reopened from its recent apps. */
export async function openPush({ id, link }: PushMessage): Promise<void> {
  if ((await readStored(LAST_TAPPED)) === id) return;
  tappedPushStore.setState({ id });
  openPath(link);
  await tryWriteStored(LAST_TAPPED, id);
}

/** Runs from launch, since a tap can come before anyone is signed in. */
export function watchNotificationTaps(): () => void {
  const { push } = adapters();
  const stops = push ? [push.onOpen(openPush), onDeviceTap(openPush)] : [];
  return () => stops.forEach((stop) => stop());
}
