import type { Instant, Language, Purged } from './basics';

/** The stored result of a call's transaction, which a repeat of that call returns. */
export interface Receipt extends Purged {
  id: string;
  userId: string;
  json: string;
}

export interface Throttle extends Purged {
  id: string;
  count: number;
  windowEnd: Instant;
}

/** What a link in an email may do. Its id is the hash of the link's token. */
export interface PageLink extends Purged {
  id: string;
  purpose: string;
  /** The id of the record that the page is about. */
  subject: string;
  language: Language;
  expiresAt: Instant;
}

export interface CoreRecords {
  receipts: Receipt;
  throttles: Throttle;
  pageLinks: PageLink;
}
