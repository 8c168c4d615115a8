import { coachLinksOf } from '../../../domain/queries/roster';
import { blockId, inThread, messagePath, partnerIn, previewOf, threadIdOf, withUnread } from '../../../domain/threads';
import { inAnyLanguage } from '../../../i18n/classNotices';
import { unreadMailWords } from '../../../i18n/messageNotices';
import { MINUTE } from '../../../types/basics';
import type { Message, MessageStamp, Thread } from '../../../types/messages';
import type { NoticeDraft, Recipient } from '../../../types/notices';
import type { Context, Tx } from '../core/context';
import { notify } from '../core/notify';
import type { Reader } from '../core/store';
import { trigger } from '../core/subject';
import { deliver } from '../notices/deliver';
import { sendParcels } from '../notices/parcels';

const MAIL_AFTER = 15 * MINUTE;

/** A coach's message goes by the switches on their own roster entry too. */
async function recipientOf(db: Reader, userId: string, authorId: string): Promise<Recipient> {
  const links = await db.find(coachLinksOf(userId));
  const link = links.find(({ coachId }) => coachId === authorId);
  return link ? { playerId: link.id } : { userId };
}

async function noticeOf(db: Reader, thread: Thread, message: Message, by: 'push' | 'email'): Promise<NoticeDraft> {
  const reader = partnerIn(thread, message.authorId);
  return {
    to: [await recipientOf(db, reader.id, message.authorId)],
    topic: 'message',
    title: by === 'email' ? unreadMailWords.title : inAnyLanguage('{{name}}'),
    body: inAnyLanguage('{{text}}'),
    values: { name: partnerIn(thread, reader.id).name, text: previewOf(message.text) },
    link: messagePath(thread.id, message.id),
    chat: { by, threadId: thread.id, messageId: message.id },
  };
}

export async function saveTally(tx: Tx, userId: string, threadId: string, unread: MessageStamp[]): Promise<void> {
  const { [threadId]: _, ...threads } = (await tx.get('unreadTallies', userId))?.threads ?? {};
  if (unread.length > 0)
    threads[threadId] = { count: unread.length, latestAt: Math.max(...unread.map(({ sentAt }) => sentAt)) };
  tx.set('unreadTallies', { id: userId, threads });
}

/** Only the first unread message is emailed about, and only if it is still that when the time comes. */
async function saveUnread(tx: Tx, db: Reader, thread: Thread, userId: string, unread: MessageStamp[]): Promise<void> {
  tx.update('threads', thread.id, { unread: { ...thread.unread, [userId]: unread } });
  await saveTally(tx, userId, thread.id, unread);

  const id = unread[0]?.id;
  if (!id || id === thread.unread[userId]?.[0]?.id) return;
  const first = await db.get('messages', { parent: inThread(thread.id), id });
  if (!first) return;
  await notify(tx, {
    ...(await noticeOf(db, thread, first, 'email')),
    senderId: first.authorId,
    notBefore: tx.now + MAIL_AFTER,
    onlyIf: { collection: 'threads', id: thread.id, field: `unread.${userId}.0.id`, equals: id },
  });
}

async function takeIn(tx: Tx, context: Context, threadId: string, message: Message): Promise<string[]> {
  const thread = await tx.get('threads', threadId);
  if (!thread) return [];
  const readerId = partnerIn(thread, message.authorId).id;
  const [marker, block] = await Promise.all([
    tx.get('readMarkers', { parent: inThread(threadId), id: readerId }),
    tx.get('blocks', blockId(readerId, message.authorId)),
  ]);
  if (message.sentAt > (thread.last?.sentAt ?? 0)) {
    const last = { ...message, text: previewOf(message.text) };
    tx.update('threads', threadId, { last, activeAt: tx.now, starterId: thread.starterId ?? message.authorId });
  }
  const unread = thread.unread[readerId] ?? [];
  if (block || message.sentAt <= (marker?.upTo ?? 0) || unread.some(({ id }) => id === message.id)) return [];
  await saveUnread(tx, context.db, thread, readerId, withUnread(unread, message));
  return deliver(tx, context, await noticeOf(context.db, thread, message, 'push'));
}

const clearUpTo = ({ db, transact }: Context, threadId: string, userId: string, upTo: number): Promise<void> =>
  transact(async (tx) => {
    const thread = await tx.get('threads', threadId);
    const unread = thread?.unread[userId] ?? [];
    const left = unread.filter(({ sentAt }) => sentAt > upTo);
    if (thread && left.length < unread.length) await saveUnread(tx, db, thread, userId, left);
  });

export const messageSent = trigger({
  collection: 'messages',
  parent: 'threads',
  on: 'create',
  async run({ after, parentId }, context) {
    if (after) await sendParcels(context, await context.transact((tx) => takeIn(tx, context, parentId, after)));
  },
});

export const threadRead = trigger({
  collection: 'readMarkers',
  parent: 'threads',
  on: 'write',
  async run({ after, parentId }, context) {
    if (after) await clearUpTo(context, parentId, after.id, after.upTo);
  },
});

export const userBlocked = trigger({
  collection: 'blocks',
  on: 'create',
  async run({ after }, context) {
    if (after) await clearUpTo(context, threadIdOf(after.userId, after.blockedId), after.userId, Infinity);
  },
});
