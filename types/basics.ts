/** Milliseconds since 1970, UTC. */
export type Instant = number;
/** A day with no zone, as `YYYY-MM-DD`. */
export type PlainDate = string;
/** A wall-clock time, as `HH:mm`. */
export type WallTime = string;
/** 1 is Monday and 7 is Sunday. */
export type Weekday = number;
/** An IANA name such as `Europe/Madrid`. */
export type Zone = string;

/** From `start` up to, and not including, `end`. */
export interface Span {
  start: Instant;
  end: Instant;
}

export const LANGUAGES = ['en', 'es', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];

export const ROLES = ['coach', 'player'] as const;
export type Role = (typeof ROLES)[number];

export const SIDES = ['left', 'right', 'both'] as const;
export type Side = (typeof SIDES)[number];

/** One text in every language. `{{name}}` marks a value, and `count` picks between plural forms. */
export type Phrase = Record<Language, string | { zero?: string; one: string; other: string }>;

/** A server-only record that a TTL policy removes. Removal can lag a day, so code checks expiry itself. */
export interface Purged {
  purgeAt: Date;
}

/** A place in a query's order: after one record, or with no id after all that have the value. */
export interface Cursor {
  value: number;
  id?: string;
}

/** A file as it travels through a callable. */
export interface EncodedFile {
  name: string;
  mimeType: string;
  base64: string;
}

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
