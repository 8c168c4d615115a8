import { AppState } from 'react-native';

/** Hears the app, or its browser tab, come back into use, until the returned function is called. */
export function onWaking(listener: () => unknown): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}
