import { connectFirebase } from '../firebase/clients';
import type { AppAdapters } from '../types/adapters';
import type { Instant } from '../types/basics';

let handedIn: AppAdapters | undefined;

export function plugIn(given: AppAdapters): void {
  if (!handedIn) connectFirebase(given.settings.firebase);
  handedIn = given;
}

/** What the entry point handed in. */
export function adapters(): AppAdapters {
  if (!handedIn) throw new Error('An adapter is used before the app has started.');
  return handedIn;
}

export const currentTime = (): Instant => adapters().clock.now();
