import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { chunked } from '../../domain/lists';
import type { Account } from '../../types/accounts';
import type { Instant } from '../../types/basics';
import { CLOCK_PATH, DEV_PROJECT, LOOPBACK, type Ports } from '../addresses';
import type { Academy } from '../sample/academy';
import { DEV_PASSWORD } from '../sample/people';
import { OFF_CLOUD } from './backend';

const BATCH_SIZE = 500;

/** Points this process's Admin SDK at the emulators. */
export function connectToEmulators(ports: Ports): void {
  Object.assign(process.env, OFF_CLOUD, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
  });
  if (getApps().length === 0) initializeApp({ projectId: DEV_PROJECT });
}

/** Sets the dev clock, which runs on from there. With no time it is the system's again. */
export const setClock = (time?: Instant): Promise<unknown> =>
  getFirestore()
    .doc(CLOCK_PATH)
    .set({ offset: time === undefined ? 0 : time - Date.now() });

export const createLogin = ({ id, email }: Account): Promise<unknown> =>
  getAuth().createUser({ uid: id, email, password: DEV_PASSWORD });

export const isStored = async (academy: Academy): Promise<boolean> =>
  (
    await getFirestore()
      .doc(`users/${academy.id('carla')}`)
      .get()
  ).exists;

/** Writes an academy as it is, with the triggers off so that nobody is notified of its past. */
export async function storeAcademy(academy: Academy, ports: Ports): Promise<void> {
  const switchTriggers = (to: string) =>
    fetch(`http://${LOOPBACK}:${ports.hub}/functions/${to}BackgroundTriggers`, { method: 'PUT' });
  await switchTriggers('disable');
  if (!(await isStored(academy))) await Promise.all(academy.all('users').map(createLogin));
  for (const [path, records] of academy.collections) {
    for (const chunk of chunked(records, BATCH_SIZE)) {
      const batch = getFirestore().batch();
      for (const { id, ...fields } of chunk) batch.set(getFirestore().doc(`${path}/${id}`), fields);
      await batch.commit();
    }
  }
  await switchTriggers('enable');
}
