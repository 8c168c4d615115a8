import { Academy } from '../../dev/sample/academy';
import { sampleThread } from '../../dev/sample/messages';
import { storeAcademy } from '../../dev/stack/admin';
import { blockId, inThread } from '../../domain/threads';
import { ports } from './ports';
import { put } from './world';

/** A thread with no message in it yet. */
export const addThread = (one, other, given = {}) => put('threads', { ...sampleThread(one, other, []), ...given });

export const addBlock = (blocker, { id, name, username }) =>
  put('blocks', { id: blockId(blocker.id, id), userId: blocker.id, blockedId: id, name, username });

/** A thread with a past of which nobody is notified. */
export async function addOldThread(one, other, messages) {
  const records = new Academy('sample', Date.now(), '');
  const thread = records.add('threads', sampleThread(one, other, messages));
  for (const message of messages) records.add('messages', message, inThread(thread.id));
  await storeAcademy(records, ports);
  return thread;
}
