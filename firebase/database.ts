import { connectFirestoreEmulator, initializeFirestore, type Firestore } from 'firebase/firestore';
import { clients } from './clients';

let connected: Firestore | undefined;

/** Apart from the other clients, so that the sign-in screen does not download Firestore. */
export function database(): Firestore {
  if (!connected) {
    const { app, emulators } = clients();
    connected = initializeFirestore(app, { ignoreUndefinedProperties: true });
    if (emulators) connectFirestoreEmulator(connected, emulators.host, emulators.firestore);
  }
  return connected;
}
