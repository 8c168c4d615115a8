import { initializeApp, type FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Auth } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, type Functions } from 'firebase/functions';
import type { FirebaseSettings } from '../types/adapters';
import { FUNCTIONS_REGION } from '../types/endpoints';
import { persistence } from './persistence';

interface Clients extends Pick<FirebaseSettings, 'emulators'> {
  app: FirebaseApp;
  auth: Auth;
  functions: Functions;
}

let connected: Clients | undefined;

export function connectFirebase({ emulators, ...options }: FirebaseSettings): void {
  const app = initializeApp(options);
  const auth = initializeAuth(app, { persistence });
  const functions = getFunctions(app, FUNCTIONS_REGION);
  if (emulators) {
    connectAuthEmulator(auth, `http://${emulators.host}:${emulators.auth}`, { disableWarnings: true });
    connectFunctionsEmulator(functions, emulators.host, emulators.functions);
  }
  connected = { app, auth, functions, emulators };
}

export function clients(): Clients {
  if (!connected) throw new Error('Firebase is used before the app has started.');
  return connected;
}
