import { getAuth, type UserRecord } from 'firebase-admin/auth';
import { byId } from '../../../domain/lists';
import { WAITING_DAYS } from '../../../types/accounts';
import { DAY, HOUR } from '../../../types/basics';
import type { Context } from '../core/context';
import { closeAccount } from './deletion';

const SCAN = 'latest';
/** The most that Auth lists at once. */
const LOGINS_A_RUN = 1000;
const REST = 12 * HOUR;

/**
 * A sign-up that was cut off before its account was stored leaves only a login, which no query can find.
 * Each run looks at the next page of logins, and after the last it rests until the next night.
 */
export async function removeStrayLogins(context: Context): Promise<void> {
  const { db, now, transact } = context;
  const scan = await db.get('loginScans', SCAN);
  if (scan && scan.dueAt > now) return;

  const { users, pageToken = null } = await getAuth().listUsers(LOGINS_A_RUN, scan?.pageToken ?? undefined);
  const hasWaited = ({ emailVerified, metadata }: UserRecord): boolean =>
    !emailVerified && Date.parse(metadata.creationTime) <= now - WAITING_DAYS.verification * DAY;
  const userIds = users.filter(hasWaited).map(({ uid }) => uid);
  const accounts = byId(await db.getAll('users', userIds));
  // The condition spares a sign-up that has been finished since.
  for (const userId of userIds) if (!accounts.has(userId)) await closeAccount(context, userId, () => false);
  await transact((tx) => tx.set('loginScans', { id: SCAN, pageToken, dueAt: pageToken ? now : now + REST }));
}
