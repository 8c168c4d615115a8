import { Platform } from 'react-native';

export interface Shortcut {
  /** Such as `arrowup`, `delete` or `mod+shift+z`, where `mod` is Control or Command. */
  name: string;
  inDialog: boolean;
}

/** Hears a browser's keys outside text fields, until the returned function is called. `handle` says if it used one. */
export function listenToShortcuts(handle: (shortcut: Shortcut) => boolean): (() => void) | undefined {
  if (Platform.OS !== 'web') return undefined;
  function hear(event: KeyboardEvent): void {
    const target = event.target as Element;
    if (event.defaultPrevented || event.altKey || target.closest('input, textarea')) return;
    const keys = [(event.ctrlKey || event.metaKey) && 'mod', event.shiftKey && 'shift', event.key.toLowerCase()];
    const inDialog = target.closest('[aria-modal]') !== null;
    if (handle({ name: keys.filter(Boolean).join('+'), inDialog })) event.preventDefault();
  }
  window.addEventListener('keydown', hear);
  return () => window.removeEventListener('keydown', hear);
}
