import { useEffect, useEffectEvent } from 'react';
import { listenToShortcuts, type Shortcut } from '../services/shortcuts';

/** Runs actions by key, on a computer. An open dialog silences them, unless they are meant for it too. */
export function useShortcuts(actions: Record<string, (() => void) | undefined>, { inDialogs = false } = {}): void {
  const handle = useEffectEvent(({ name, inDialog }: Shortcut): boolean => {
    const action = inDialog && !inDialogs ? undefined : actions[name];
    action?.();
    return action !== undefined;
  });
  useEffect(() => listenToShortcuts((shortcut) => handle(shortcut)), []);
}
