import { object } from 'yup';
import type { Mail, PushMessage } from './adapters';
import type { Cursor, Instant, Phrase, Purged, Span } from './basics';
import { callable } from './contract';
import { field } from './fields';

export const NOTICE_LIMITS = {
  /** Emails that one coach's actions send in a day to players with no account. */
  guestMailsADay: 200,
  /** Push goes to an account's latest devices. */
  devices: 10,
  keptDays: 180,
  /** How long an email or a push that cannot be sent is tried again. */
  retryDays: 7,
  /** The bell counts this far, so that it costs few reads. */
  counted: 9,
  page: 30,
};

/** The hours before a class at which a coach can have its players reminded. */
export const REMINDER_HOURS = [2, 4, 12, 24, 30, 48];
/** Early enough for a player to answer before the usual drop-out cut-off, a day ahead. */
export const USUAL_REMINDER_HOURS = 30;

/** A roster entry, whose coach's switches apply and which may have no account; or an account. */
export type Recipient = { playerId: string } | { userId: string };

/** Times and phrases are worded for each recipient, in their language and zone. */
export type NoticeValue =
  | string
  | number
  | { dayTime: Instant }
  | { day: Instant }
  | { span: Span }
  | { phrase: Phrase }
  | { lines: NoticeLine[] };

export interface NoticeLine {
  phrase: Phrase;
  values: Record<string, NoticeValue>;
}

export type NoticeTopic =
  'class' | 'cancellation' | 'reminder' | 'player' | 'message' | 'evaluation' | 'request' | 'seat' | 'club' | 'payment';

/** That a record's field, which may be a dotted path, has a value. */
export interface Condition {
  collection: string;
  id: string;
  field: string;
  equals: string | number;
}

export interface NoticeDraft {
  to: Recipient[];
  /** Picks the inbox icon. */
  topic: NoticeTopic;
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
  /** Checked at delivery: it is dropped unless this still holds. */
  onlyIf?: Condition;
  /** Points the email's button at a link page, so that it can be answered with no app. */
  mailPage?: { purpose: string; subject: string; label: Phrase; expiresAt: Instant };
  /** Whose doing it is. It is delivered, or dropped by `onlyIf`, before their account is deleted. */
  senderId?: string;
  /** Chat has a list of its own, so it skips the inbox and goes one way at a time. */
  chat?: { by: 'push' | 'email'; threadId: string; messageId: string };
}

/** Once delivered, an entry is deleted; one with a given id stays for a while, emptied, to stop a repeat. */
interface OutboxEntry extends Partial<Purged> {
  id: string;
  draft: NoticeDraft | null;
  dueAt: Instant | null;
  senderId: string | null;
}

/** One email or push that has not been sent yet. */
export interface Parcel {
  id: string;
  /** An email address or a push token. */
  address: string;
  content: { mail: Mail } | { push: PushMessage };
  userId: string | null;
  /** For a player with no account: the coach whose daily allowance it has yet to be counted against. */
  chargeTo?: string | null;
  onlyIf?: Condition;
  queuedAt: Instant;
  dueAt: Instant;
  /** Whoever is sending it has it until then. */
  leasedUntil: Instant;
}

/** An entry of someone's inbox, already in their language and zone. */
export interface Notice extends Purged {
  id: string;
  userId: string;
  topic: NoticeTopic;
  title: string;
  body: string;
  link: string;
  sessionIds: string[];
  createdAt: Instant;
  read: boolean;
}

interface PushDevice {
  id: string;
  userId: string;
  token: string;
  registeredAt: Instant;
}

/** Its id is the hash of an address that asked for no more mail. */
interface StoppedAddress {
  id: string;
  stoppedAt: Instant;
}

/** Its id is the coach's. */
interface ReminderSettings {
  id: string;
  /** One of `REMINDER_HOURS`, or 0 for no reminders. */
  leadHours: number;
}

/** The reminder of one session at one start time. */
export interface Reminder extends Purged {
  id: string;
  coachId: string;
  sessionId: string;
  start: Instant;
  /** Null once it has been dealt with. */
  dueAt: Instant | null;
}

export interface NoticesRecords {
  outbox: OutboxEntry;
  parcels: Parcel;
  notices: Notice;
  pushDevices: PushDevice;
  stoppedAddresses: StoppedAddress;
  reminderSettings: ReminderSettings;
  reminders: Reminder;
  /** One record: for each of `REMINDER_HOURS`, how far sessions have been looked through for reminders. */
  reminderScans: { id: string; reached?: Record<number, Cursor> };
}

export const noticesCalls = {
  /** Shows the coach that the caller has seen these cancellations. */
  seeCancellations: callable('active', object({ noticeIds: field.list(field.id(), NOTICE_LIMITS.page) })).returns(),
};
