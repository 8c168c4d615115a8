import { outboxDue, outboxFrom } from '../../../domain/queries/notices';
import type { Account } from '../../../types/accounts';
import { DAY } from '../../../types/basics';
import type { NoticeDraft } from '../../../types/notices';
import type { Context } from '../core/context';
import { drain } from '../core/drain';
import type { Reader } from '../core/store';
import { trigger } from '../core/subject';
import { deliver } from './deliver';
import { sendParcels } from './parcels';

const IDS_KEPT = 60 * DAY;

/** What was held for later, such as an invitation or the email about a message, stops with its sender's suspension. */
const isSilenced = async (db: Reader, { notBefore, senderId }: NoticeDraft): Promise<boolean> =>
  notBefore !== undefined && senderId !== undefined && (await db.get('users', senderId))?.status === 'suspended';

/** The entry is taken in the transaction that delivers it, so the trigger and the sweep never both do. */
async function release(context: Context, id: string): Promise<void> {
  const addresses = await context.transactAlways(async (tx) => {
    const draft = (await tx.get('outbox', id))?.draft;
    if (!draft) return [];
    if (draft.id)
      tx.set('outbox', { id, draft: null, dueAt: null, senderId: null, purgeAt: new Date(tx.now + IDS_KEPT) });
    else tx.delete('outbox', id);
    return (await isSilenced(context.db, draft)) ? [] : deliver(tx, context, draft);
  });
  await sendParcels(context, addresses);
}

export const releaseNewEntry = trigger({
  collection: 'outbox',
  on: 'create',
  async run({ after }, context) {
    if (after && (after.draft?.notBefore ?? 0) <= context.now) await release(context, after.id);
  },
});

export const releaseDueEntries = (context: Context): Promise<void> =>
  drain(
    (limit) => context.db.find(outboxDue(context.now, limit)),
    ({ id }) => release(context, id),
  );

/** A leaving coach's last cancellations go out while there is still a roster to find their players in. */
export async function releaseEntriesFrom(account: Account, context: Context): Promise<void> {
  for (const { id } of await context.db.find(outboxFrom(account.id))) await release(context, id);
}
