import { object, type InferType } from 'yup';
import type { Account } from './accounts';
import type { Instant, Purged } from './basics';
import { callable } from './contract';
import { field } from './fields';
import { credential } from './signUp';

export const MESSAGE_LIMITS = {
  text: 4000,
  /** The part of a message that the list, a push and an email show. */
  preview: 160,
  page: 30,
  /** A thread's badge counts this far. */
  counted: 100,
  searchesAnHour: 30,
  strangersADay: 10,
  reportsADay: 20,
  reportDetails: 500,
};

/** In the `messages` subcollection of its thread. */
export interface Message {
  id: string;
  authorId: string;
  text: string;
  /** By its author's clock, but always after what they had received: see `nextSentAt`. */
  sentAt: Instant;
  /** Set when a coach wrote it to a whole class. */
  classTitle?: string;
}

export type MessageStamp = Pick<Message, 'id' | 'sentAt'>;

/** The conversation of two accounts. Its id is `threadIdOf` them. */
export interface Thread {
  id: string;
  memberIds: string[];
  /** By user id. Strangers do not see each other's photo. */
  members: Record<string, Pick<Account, 'name' | 'username' | 'photoUrl'>>;
  areStrangers: boolean;
  /** Who wrote first. */
  starterId: string | null;
  /** With a member under 16: the coaches who connect the two. It takes messages only while one of them still does. */
  viaCoachIds: string[] | null;
  /** Its text is a preview. */
  last: Message | null;
  /** Null until the first message, which keeps it out of both lists. */
  activeAt: Instant | null;
  /** By user id: what they have yet to read. */
  unread: Record<string, MessageStamp[]>;
}

/** In the `readMarkers` subcollection of a thread. Its id is the reader's. */
interface ReadMarker {
  id: string;
  /** The `sentAt` of the latest message that they have read of the other's. */
  upTo: Instant;
}

/** All of a user's unread counts in one record, so that the tab's badge costs one read. Its id is the user's. */
interface UnreadTally {
  id: string;
  threads: Record<string, { count: number; latestAt: Instant }>;
}

/** Its id is `blockId(userId, blockedId)`. */
export interface Block extends Pick<Account, 'name' | 'username'> {
  id: string;
  userId: string;
  blockedId: string;
}

export const REPORT_REASONS = ['spam', 'harassment', 'inappropriate', 'other'] as const;

export const reportSchema = object({
  threadId: field.id(),
  messageId: field.id(),
  reason: field.choice(REPORT_REASONS),
  details: field.text(MESSAGE_LIMITS.reportDetails),
});

/** It holds a copy of the message, which outlives its author's account. */
export interface MessageReport extends InferType<typeof reportSchema>, Pick<Message, 'text' | 'sentAt'>, Purged {
  id: string;
  reporterId: string;
  reporterUsername: string;
  authorId: string;
  authorUsername: string;
  createdAt: Instant;
}

export interface MessagesRecords {
  threads: Thread;
  messages: Message;
  readMarkers: ReadMarker;
  unreadTallies: UnreadTally;
  blocks: Block;
  messageReports: MessageReport;
}

/** " @Ana " means "ana". */
export const typedUsername = credential.handle();

export const groupMessageSchema = object({ sessionId: field.id(), text: field.name(MESSAGE_LIMITS.text) });

export const messagesCalls = {
  /** Null also for someone whom the caller may not reach. */
  findUser: callable('active', object({ username: typedUsername })).returns<Pick<
    Account,
    'name' | 'username'
  > | null>(),
  /** These two start the thread unless it exists. */
  openThread: callable('active', object({ userId: field.id() })).returns<{ threadId: string }>(),
  openThreadByUsername: callable('active', object({ username: typedUsername })).returns<{ threadId: string }>(),
  /** `missedIds` are the participants whom it did not reach. */
  messageGroup: callable('coach', groupMessageSchema).returns<{ count: number; missedIds: string[] }>(),
  reportMessage: callable('active', reportSchema).returns(),
};
