import { onAuthStateChanged, signOut } from 'firebase/auth';
import { createStore } from 'zustand';
import { clients } from '../firebase/clients';
import { accountKey, deviceKey, readStored, removeStoredUnder, tryWriteStored } from './storage';

const LAST_USER = deviceKey('lastUser');

/** `userId` is undefined until it is known, and null when nobody is signed in. */
export const sessionStore = createStore<{ userId?: string | null }>(() => ({}));

export function signedInUserId(): string {
  const { userId } = sessionStore.getState();
  if (!userId) throw new Error('Nobody is signed in.');
  return userId;
}

export const rememberedUserId = (): Promise<string | undefined> => readStored<string>(LAST_USER);

/** Auth asks the server before it answers, which takes a minute with no signal. Until then the last user stands. */
export function watchSession(): () => void {
  const remembered = rememberedUserId().then((userId) => {
    if (userId) sessionStore.setState({ userId });
  });
  return onAuthStateChanged(clients().auth, async (user) => {
    await remembered;
    const previous = sessionStore.getState().userId;
    const userId = user?.uid ?? null;
    sessionStore.setState({ userId });
    if (previous && previous !== userId) await removeStoredUnder(accountKey(previous, ''));
    await tryWriteStored(LAST_USER, userId);
  });
}

export const endSession = (): Promise<void> => signOut(clients().auth);
