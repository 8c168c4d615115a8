import type { Instant } from '../../types/basics';
import { MESSAGE_LIMITS } from '../../types/messages';
import { select } from '../select';
import { inThread } from '../threads';

const limit = MESSAGE_LIMITS.page;

/** A user's conversations that have a message, latest first. */
export const latestThreads = (userId: string, most: number) =>
  select('threads', {
    where: [
      ['memberIds', 'array-contains', userId],
      ['activeAt', '>', 0],
    ],
    orderBy: ['activeAt', 'desc'],
    limit: most,
  });

export const threadsOf = (userId: string) => select('threads', { where: [['memberIds', 'array-contains', userId]] });

export const latestMessages = (threadId: string) =>
  select('messages', { parent: inThread(threadId), orderBy: ['sentAt', 'desc'], limit });

export const messagesUpTo = (threadId: string, sentAt: Instant) =>
  select('messages', {
    parent: inThread(threadId),
    where: [['sentAt', '<=', sentAt]],
    orderBy: ['sentAt', 'desc'],
    limit,
  });

export const messagesFrom = (threadId: string, sentAt: Instant) =>
  select('messages', {
    parent: inThread(threadId),
    where: [['sentAt', '>=', sentAt]],
    orderBy: ['sentAt', 'asc'],
    limit,
  });

/** Only for a download of someone's data. */
export const wholeThread = (threadId: string) =>
  select('messages', { parent: inThread(threadId), orderBy: ['sentAt', 'asc'] });

export const blocksBy = (userId: string) => select('blocks', { where: [['userId', '==', userId]] });

export const latestMessageReports = (most: number) =>
  select('messageReports', { orderBy: ['createdAt', 'desc'], limit: most });
