import type { Instant, Phrase } from './basics';

/** A roster entry, whose coach's switches apply and which may have no account; or an account. */
export type Recipient = { playerId: string } | { userId: string };

/** Times and phrases are worded for each recipient, in their language and zone. */
export type NoticeValue = string | number | { dayTime: Instant } | { day: Instant } | { phrase: Phrase };

export interface NoticeDraft {
  to: Recipient[];
  /** Picks the inbox icon. */
  topic:
    | 'class'
    | 'cancellation'
    | 'reminder'
    | 'player'
    | 'message'
    | 'evaluation'
    | 'request'
    | 'seat'
    | 'club'
    | 'payment';
  title: Phrase;
  body: Phrase;
  values: Record<string, NoticeValue>;
  /** The app path that it opens. */
  link: string;
  /** Set it where the same cause may come twice, as in a trigger: one id is delivered once. */
  id?: string;
  /** The sessions that it is about. Reading a cancellation marks them seen. */
  sessionIds?: string[];
  /** Holds it until then, as quiet hours do. */
  notBefore?: Instant;
  /** Checked at delivery: it is dropped unless this record's field still has this value. */
  onlyIf?: { collection: string; id: string; field: string; equals: string | number };
  /** Points the email's button at a link page, so that it can be answered with no app. */
  mailPage?: { purpose: string; subject: string; label: Phrase; expiresAt: Instant };
}

export interface OutboxEntry {
  id: string;
  draft: NoticeDraft;
  dueAt: Instant;
}

export interface NoticesRecords {
  outbox: OutboxEntry;
}

export const noticesCalls = {};
