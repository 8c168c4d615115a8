import { error as logError, warn as logWarning } from 'firebase-functions/logger';
import { unique } from '../../../domain/lists';
import { parcelsDue, parcelsTo } from '../../../domain/queries/notices';
import { DAY, MINUTE } from '../../../types/basics';
import { NOTICE_LIMITS, type Parcel } from '../../../types/notices';
import type { Context, Tx } from '../core/context';
import { drain } from '../core/drain';
import { newId } from '../core/store';
import { stillHolds } from './condition';
import { admitGuestMail } from './guestMail';

/** Longer than any function runs, so a parcel is taken over only from a sender that has died. */
const LEASE = 10 * MINUTE;
const MOST_AT_ONCE = 20;

/** Stores an email or a push, and returns the address to give `sendParcels` once the transaction is over. */
export function queueParcel(tx: Tx, parcel: Omit<Parcel, 'id' | 'queuedAt' | 'dueAt' | 'leasedUntil'>): string {
  tx.set('parcels', { ...parcel, id: newId(), queuedAt: tx.now, dueAt: tx.now, leasedUntil: 0 });
  return parcel.address;
}

async function lease(tx: Tx, id: string): Promise<boolean> {
  const parcel = await tx.get('parcels', id);
  if (!parcel || parcel.leasedUntil > tx.now) return false;
  const isWanted =
    (await stillHolds(tx, parcel.onlyIf)) &&
    (!parcel.chargeTo || (await admitGuestMail(tx, parcel.chargeTo, parcel.address)));
  if (isWanted) tx.update('parcels', id, { chargeTo: null, leasedUntil: tx.now + LEASE, dueAt: tx.now + LEASE });
  else tx.delete('parcels', id);
  return isWanted;
}

/** The wait grows with the parcel's age: a short outage delays little, and a dead address is tried some forty times. */
function putOff(tx: Tx, { id, queuedAt }: Parcel): void {
  const age = tx.now - queuedAt;
  if (age < NOTICE_LIMITS.retryDays * DAY)
    return tx.update('parcels', id, { leasedUntil: 0, dueAt: tx.now + Math.max(MINUTE, Math.round(age / 4)) });
  logError(`Gave up on parcel ${id}`);
  tx.delete('parcels', id);
}

async function sendOne({ mail, push, transactAlways }: Context, parcel: Parcel): Promise<void> {
  const { id, address, content } = parcel;
  if (!(await transactAlways((tx) => lease(tx, id)))) return;
  try {
    await ('mail' in content ? mail.send(content.mail) : push?.send(address, content.push));
  } catch (error) {
    logWarning(`Could not send parcel ${id}: ${String(error)}`);
    return transactAlways((tx) => putOff(tx, parcel));
  }
  await transactAlways((tx) => tx.delete('parcels', id));
}

/** Sends all that waits for each address, oldest first, so that "back on" never overtakes "canceled". */
export async function sendParcels(context: Context, addresses: string[]): Promise<void> {
  for (const address of unique(addresses)) {
    for (const parcel of await context.db.find(parcelsTo(address, MOST_AT_ONCE))) await sendOne(context, parcel);
  }
}

export function retryParcels(context: Context): Promise<void> {
  const tried = new Set<string>();
  return drain(
    (limit) => context.db.find(parcelsDue(context.now, limit)),
    async ({ address }) => {
      if (tried.has(address)) return;
      tried.add(address);
      await sendParcels(context, [address]);
    },
  );
}
