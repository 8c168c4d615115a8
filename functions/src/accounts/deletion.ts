import { entriesLeftBy } from '../../../domain/queries/roster';
import type { Account, accountsCalls } from '../../../types/accounts';
import { MINUTE } from '../../../types/basics';
import type { CollectionName } from '../../../types/records';
import type { Handler } from '../core/callable';
import type { Context } from '../core/context';
import { deleteEach } from '../core/store';
import { deleteLogin, requireRecentSignIn } from './logins';
import { ownerships, recordsOf } from './ownRecords';

/** A page of the fullest exercises still fits in a function's memory. */
const PAGE_SIZE = 100;
/** Longer than a function may run, so the job takes over only a deletion that has stopped. */
const RESUME_AFTER = 10 * MINUTE;

type Condition = (account: Account) => boolean;

/** Shuts an account and frees its username. Resolves to false if the condition spares it. */
const markClosing = (context: Context, userId: string, onlyIf: Condition = () => true): Promise<boolean> =>
  context.transactAlways(async (tx) => {
    const account = await tx.get('users', userId);
    if (!account || account.status === 'closing') return true;
    if (!onlyIf(account)) return false;
    const left = await tx.find(entriesLeftBy(userId));
    tx.update('users', userId, {
      status: 'closing',
      reviewAt: tx.now + RESUME_AFTER,
      formerPlayerIds: [...account.playerIds, ...left.map(({ id }) => id)],
    });
    tx.delete('usernames', account.username);
    return true;
  });

/** Starts a deletion. Removing the login sets off `eraseAccount`, which may take longer than a caller can wait. */
export async function closeAccount(context: Context, userId: string, onlyIf?: Condition): Promise<boolean> {
  const isClosing = await markClosing(context, userId, onlyIf);
  if (isClosing) await deleteLogin(userId);
  return isClosing;
}

export const closeUnverified = (context: Context, userId: string): Promise<boolean> =>
  closeAccount(context, userId, ({ status }) => status === 'pending_verification');

async function eraseRecords(
  context: Context,
  account: Account,
  collection: CollectionName,
  field: string,
): Promise<void> {
  const page = await recordsOf(context, account, collection, field, PAGE_SIZE);
  if (page.length === 0) return;
  await deleteEach(collection, page);
  if (page.length >= PAGE_SIZE) await eraseRecords(context, account, collection, field);
}

/** The user's record goes last: while it stands, the deletion is unfinished and is run again. */
export async function eraseAccount(userId: string, context: Context): Promise<void> {
  await closeAccount(context, userId);
  const stored = await context.db.get('users', userId);
  if (!stored) return;
  const account = { ...stored, playerIds: stored.formerPlayerIds ?? stored.playerIds };
  for (const part of context.privacy) await part.beforeErase?.(account, context);
  for (const [collection, { eraseBy }] of ownerships(context)) {
    if (collection !== 'users') for (const field of eraseBy) await eraseRecords(context, account, collection, field);
  }
  await context.transactAlways((tx) => tx.delete('users', userId));
}

export const deleteMyAccount: Handler<typeof accountsCalls.deleteMyAccount> = async (_, call) => {
  requireRecentSignIn(call);
  await closeAccount(call, call.me.id);
};
