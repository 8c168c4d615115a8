import { addEventListener, getInitialURL } from 'expo-linking';
import { Platform } from 'react-native';
import { createStore } from 'zustand';
import { appPathOf, leadsSomewhere } from '../domain/appPaths';
import { rememberedUserId } from './session';
import { deviceKey, readStored, removeStored, tryWriteStored } from './storage';

const KEY = deviceKey('heldLink');

export const heldLinkStore = createStore<{ path?: string }>(() => ({}));

/** Opens an app path as soon as an active account's screens are ready, also after a restart. */
export function openPath(path: string): void {
  if (!leadsSomewhere(path)) return;
  void tryWriteStored(KEY, path);
  heldLinkStore.setState({ path });
}

export function releaseHeldLink(): void {
  void removeStored(KEY);
  heldLinkStore.setState({ path: undefined });
}

async function holdLaunchLink(): Promise<void> {
  const [url, stored, userId] = await Promise.all([getInitialURL(), readStored<string>(KEY), rememberedUserId()]);
  const launchPath = appPathOf(url ?? '');
  if (!leadsSomewhere(launchPath)) return openPath(heldLinkStore.getState().path ?? stored ?? '/');
  // In a signed-in browser the navigator reads the address bar itself.
  if (Platform.OS === 'web' && userId) await removeStored(KEY);
  else openPath(launchPath);
}

export function watchIncomingLinks(): () => void {
  void holdLaunchLink();
  if (Platform.OS === 'web') return () => undefined;
  const subscription = addEventListener('url', ({ url }) => openPath(appPathOf(url)));
  return () => subscription.remove();
}
