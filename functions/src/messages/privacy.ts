import { getFirestore } from 'firebase-admin/firestore';
import { threadsOf, wholeThread } from '../../../domain/queries/messages';
import { inThread, partnerIn } from '../../../domain/threads';
import type { MessagesRecords } from '../../../types/messages';
import { collectionPath } from '../../../types/records';
import type { Context } from '../core/context';
import { ownedBy, type Privacy } from '../core/privacy';
import { saveTally } from './unread';

const UNDER_A_THREAD = ['messages', 'readMarkers'] as const;

export const privacy: Privacy<Context, MessagesRecords> = {
  collections: {
    // These three are exported and erased below, a conversation at a time.
    threads: ownedBy(),
    messages: ownedBy(),
    readMarkers: ownedBy(),
    unreadTallies: ownedBy('id'),
    blocks: { exportBy: ['userId'], eraseBy: ['userId', 'blockedId'] },
    messageReports: { ...ownedBy('reporterId'), expires: true },
  },

  async exportMore(account, { db }) {
    const conversations = (await db.find(threadsOf(account.id))).map(async (thread) => {
      const { name, username } = partnerIn(thread, account.id);
      return { with: { name, username }, messages: await db.find(wholeThread(thread.id)) };
    });
    return { conversations: (await Promise.all(conversations)).filter(({ messages }) => messages.length > 0) };
  },

  /** The thread goes last, so that an interrupted deletion finds what is left of it. */
  async beforeErase(account, { db, transact }) {
    for (const thread of await db.find(threadsOf(account.id))) {
      for (const collection of UNDER_A_THREAD) {
        const path = collectionPath({ collection, parent: inThread(thread.id) });
        await getFirestore().recursiveDelete(getFirestore().collection(path));
      }
      await transact(async (tx) => {
        await saveTally(tx, partnerIn(thread, account.id).id, thread.id, []);
        tx.delete('threads', thread.id);
      });
    }
  },
};
