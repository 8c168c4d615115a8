import { randomId } from '../../services/ids';
import { readStored, tryWriteStored } from '../../services/storage';
import type { PushGateway, PushMessage } from '../../types/adapters';
import { listDevRecords } from './backend';
import { LAUNCH_PUSH_KEY, pushLogPath } from './pushLog';

const TOKEN_KEY = 'canasto-dev/pushToken';
const LATEST_KEY = 'canasto-dev/latestPush';
const POLL_MS = 1000;

async function deviceToken(): Promise<string> {
  const token = (await readStored<string>(TOKEN_KEY)) ?? randomId();
  await tryWriteStored(TOKEN_KEY, token);
  return token;
}

/** What has been pushed to this device since it last looked, oldest first. */
async function collectPushes(token: string): Promise<PushMessage[]> {
  const records = await listDevRecords(pushLogPath(token)).catch(() => []);
  const pushes = records.map(({ json }) => JSON.parse(json?.stringValue ?? '') as PushMessage).reverse();
  const latestId = await readStored<string>(LATEST_KEY);
  const fresh = pushes.slice(pushes.findIndex(({ id }) => id === latestId) + 1);
  if (fresh.length > 0) await tryWriteStored(LATEST_KEY, fresh.at(-1)?.id);
  return fresh;
}

/** Emits the pushes that the dev functions really sent to this device. */
export function createLocalPush(): PushGateway {
  const token = deviceToken();
  return {
    register: () => token,
    onReceive(listener) {
      const timer = setInterval(async () => (await collectPushes(await token)).forEach(listener), POLL_MS);
      return () => clearInterval(timer);
    },
    onOpen(listener) {
      let listening = true;
      void readStored<PushMessage>(LAUNCH_PUSH_KEY).then((push) => push && listening && listener(push));
      return () => {
        listening = false;
      };
    },
  };
}
