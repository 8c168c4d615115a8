import { Platform } from 'react-native';

/** Makes a browser ask before a reload or a closed tab, until the returned function is called. */
export function holdPage(): (() => void) | undefined {
  if (Platform.OS !== 'web') return undefined;
  const hold = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', hold);
  return () => window.removeEventListener('beforeunload', hold);
}
