import type { Instant } from '../types/basics';
import { MESSAGE_LIMITS, type MessageStamp, type Thread } from '../types/messages';
import { recordPath } from '../types/records';

export const threadIdOf = (userId: string, otherId: string): string => [userId, otherId].sort().join('_');

export const blockId = (userId: string, blockedId: string): string => `${userId}_${blockedId}`;

/** The parent of a thread's messages and read markers. */
export const inThread = (threadId: string): string => recordPath('threads', threadId);

export const messagePath = (threadId: string, messageId: string): string =>
  `/messages/${threadId}?messageId=${messageId}`;

export type Partner = Thread['members'][string] & { id: string };

/** The member who is not this user. */
export function partnerIn({ memberIds, members }: Thread, userId: string): Partner {
  const id = memberIds.find((memberId) => memberId !== userId) ?? userId;
  return { id, name: '', username: '', photoUrl: null, ...members[id] };
}

/** One line, cut between characters and not inside an emoji's pair of code units. */
export function previewOf(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ').trim()];
  const { preview } = MESSAGE_LIMITS;
  return characters.length > preview ? `${characters.slice(0, preview - 1).join('')}…` : characters.join('');
}

/** A reply follows what it answers, even from a phone whose clock is behind. */
export const nextSentAt = (now: Instant, known: MessageStamp[]): Instant =>
  Math.max(now, ...known.map(({ sentAt }) => sentAt + 1));

/** Past the limit it drops the second, since the email about unread messages hangs on the first. */
export const withUnread = (unread: MessageStamp[], { id, sentAt }: MessageStamp): MessageStamp[] =>
  [...unread, { id, sentAt }].filter((_, index, all) => all.length <= MESSAGE_LIMITS.counted || index !== 1);
