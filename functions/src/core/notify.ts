import type { NoticeDraft } from '../../../types/notices';
import type { Tx } from './context';
import { newId } from './store';

/** Tells people something. It is written with the change that caused it, and sent afterwards. */
export async function notify(tx: Tx, draft: NoticeDraft): Promise<void> {
  if (draft.to.length === 0 || (draft.id && (await tx.get('outbox', draft.id)))) return;
  tx.set('outbox', {
    id: draft.id ?? newId(),
    draft,
    dueAt: draft.notBefore ?? tx.now,
    senderId: draft.senderId ?? null,
  });
}
