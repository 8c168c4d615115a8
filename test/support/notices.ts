import { getFirestore } from 'firebase-admin/firestore';
import { pushLogPath } from '../../dev/standIns/pushLog';
import { devicesOf, latestNotices } from '../../domain/queries/notices';
import { eventually, runJobs } from './server';
import { db, freshId, put } from './world';

/** An account's inbox, oldest first: `{ topic, title, body, link, read }`. */
export const noticesOf = async (account) => (await db.find(latestNotices(account.id, 200))).reverse();

/** Gives an account a device for pushes to go to. A signed-in browser page registers one by itself. */
export const addDevice = (account) =>
  put('pushDevices', { id: freshId('device'), userId: account.id, token: freshId('token'), registeredAt: Date.now() });

/** What was pushed to an account's devices, oldest first: `{ title, body, link }`. It must have a device by then. */
export async function pushesTo(account) {
  const devices = await db.find(devicesOf(account.id));
  const logs = await Promise.all(devices.map(({ token }) => getFirestore().collection(pushLogPath(token)).get()));
  return logs.flatMap(({ docs }) => docs.map((record) => JSON.parse(record.get('json'))).reverse());
}

const awaited =
  (what, listOf) =>
  (account, pattern = /./) =>
    eventually(async () => {
      const all = await listOf(account);
      const found = all.findLast(({ title, body }) => pattern.test(`${title}\n${body}`));
      if (!found) throw new Error(`No ${what} to ${account.name} matches ${pattern}, of ${JSON.stringify(all)}`);
      return found;
    });

/** These wait for the latest one whose title or body matches. */
export const noticeTo = awaited('notice', noticesOf);
export const pushTo = awaited('push', pushesTo);

/** Sends every reminder that is due, also of classes that were put in place after the job last looked. */
export async function sendReminders() {
  await getFirestore().doc('reminderScans/latest').delete();
  await runJobs('sendReminders');
}
