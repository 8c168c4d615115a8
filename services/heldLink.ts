import { addEventListener, getInitialURL } from 'expo-linking';
import { Platform } from 'react-native';
import { createStore } from 'zustand';
import { appPathOf, isSignedOutPath } from '../domain/appPaths';
import { rememberedUserId } from './session';
import { deviceKey, readStored, removeStored, tryWriteStored } from './storage';

const KEY = deviceKey('heldLink');

export const heldLinkStore = createStore<{ path?: string }>(() => ({}));

/** Opens an app path as soon as an active account's screens are ready, also after a restart. */
export function openPath(path: string): void {
  if (path === '/' || isSignedOutPath(path)) return;
  void tryWriteStored(KEY, path);
  heldLinkStore.setState({ path });
}

export function releaseHeldLink(): void {
  void removeStored(KEY);
  heldLinkStore.setState({ path: undefined });
}

async function holdLaunchLink(): Promise<void> {
  const [url, stored, userId] = await Promise.all([getInitialURL(), readStored<string>(KEY), rememberedUserId()]);
  if (stored && !heldLinkStore.getState().path) openPath(stored);
  // In a signed-in browser the navigator reads the address bar itself.
  if (url && !(Platform.OS === 'web' && userId)) openPath(appPathOf(url));
}

export function watchIncomingLinks(): () => void {
  void holdLaunchLink();
  if (Platform.OS === 'web') return () => undefined;
  const subscription = addEventListener('url', ({ url }) => openPath(appPathOf(url)));
  return () => subscription.remove();
}
