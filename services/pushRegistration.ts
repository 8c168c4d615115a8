import type { PushGateway } from '../types/adapters';
import { currentTime } from './adapters';
import { randomId } from './ids';
import { sessionStore } from './session';
import { accountKey, readStored, tryWriteStored } from './storage';
import { write } from './store';

const LONGEST_WAIT_MS = 3000;

const keyOf = (userId: string): string => accountKey(userId, 'pushDevice');

/** Runs at every launch, since a device's token can change. */
export async function registerForPush(gateway: PushGateway, userId: string): Promise<void> {
  const token = await gateway.register();
  const id = (await readStored<string>(keyOf(userId))) ?? randomId();
  if (sessionStore.getState().userId !== userId) return;
  await tryWriteStored(keyOf(userId), id);
  await write((batch) => batch.set('pushDevices', { id, userId, token, registeredAt: currentTime() }));
}

/** Stops push to this device. It runs before signing out, and never rejects or waits long. */
export async function endPushRegistration(): Promise<void> {
  const id = await readStored<string>(keyOf(sessionStore.getState().userId ?? ''));
  if (!id) return;
  const ended = write((batch) => batch.delete('pushDevices', id)).catch(() => undefined);
  await Promise.race([ended, new Promise((resolve) => setTimeout(resolve, LONGEST_WAIT_MS))]);
}
