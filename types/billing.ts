import { object } from 'yup';
import type { Instant, PlainDate } from './basics';
import { callable } from './contract';
import { field } from './fields';

export const BILLING_LIMITS = {
  /** In minor units. */
  amount: 1_000_000_000,
  note: 200,
  packClasses: 100,
  makeUpDays: 365,
  /** How long ago a line may be dated. */
  backDays: 366,
  /** A pack is running out with this many classes left, or this many days. */
  lowClasses: 2,
  lowDays: 7,
};

/** How many decimals each currency has. Money is always a whole number of its minor unit. */
export const CURRENCY_DECIMALS = {
  EUR: 2,
  GBP: 2,
  USD: 2,
  CHF: 2,
  SEK: 2,
  DKK: 2,
  NOK: 2,
  AED: 2,
  ZAR: 2,
  BRL: 2,
  MXN: 2,
  ARS: 2,
  CLP: 0,
  PYG: 0,
};
export type Currency = keyof typeof CURRENCY_DECIMALS;
export const CURRENCIES = Object.keys(CURRENCY_DECIMALS) as Currency[];

/** Its id is the coach's. Missing means `USUAL_BILLING`. */
export interface BillingSettings {
  id: string;
  enabled: boolean;
  currency: Currency;
  makeUpWhenExcused: boolean;
  makeUpWhenCanceled: boolean;
  makeUpDays: number;
}

export const USUAL_BILLING: Omit<BillingSettings, 'id'> = {
  enabled: false,
  currency: 'EUR',
  makeUpWhenExcused: true,
  makeUpWhenCanceled: true,
  makeUpDays: 30,
};

export const PLANS = ['pack', 'month', 'class'] as const;
export type Plan = (typeof PLANS)[number];

/** How a player pays. With no plan, their classes cost nothing. */
export interface Terms {
  plan: Plan | null;
  monthPrice: number;
  /** By class, the price of each; by month, that of an extra seat with no make-up to cover it. */
  classPrice: number;
}

export interface LedgerLine {
  id: string;
  coachId: string;
  playerId: string;
  /** When it takes effect, which orders the ledger. */
  at: Instant;
  /** In the coach's zone. */
  date: PlainDate;
  /** What was paid, on a payment; what was charged, on any other line. */
  amount: number;
  note: string;
}

/** What became of a seat. `booked` is a guest's seat that has no mark yet. */
export type SeatOutcome = 'present' | 'late' | 'absent' | 'excused' | 'canceled' | 'booked';

/** Follows from a mark and its session, and has the mark's id. Its note is the class's title. */
export interface ClassEntry extends LedgerLine {
  kind: 'class';
  start: Instant;
  outcome: SeatOutcome;
  /** A seat in a class that is not one of the player's own. */
  isGuest: boolean;
  /** Set if the coach's policy gives a make-up for it: when that expires. */
  makeUpUntil: Instant | null;
  effect: 'none' | 'pack' | 'uncovered' | 'month' | 'charged' | 'makeUpEarned' | 'makeUpSpent';
}

export type LedgerEntry =
  | ClassEntry
  | (LedgerLine & { kind: 'payment' | 'charge' | 'fee' })
  | (LedgerLine & { kind: 'pack'; classes: number; expiresAt: Instant | null })
  | (LedgerLine & { kind: 'terms'; terms: Terms });

/** Where a player stands after some part of their ledger. */
export interface Standing extends Terms {
  /** Negative when they have paid ahead. */
  owed: number;
  packs: { left: number; expiresAt: Instant | null }[];
  /** Classes taken with no pack left, which the next pack covers. */
  uncovered: number;
  makeUps: { expiresAt: Instant }[];
}

/** A player's standing after their whole ledger. Its id is the roster entry's. */
export interface Balance extends Standing {
  id: string;
  coachId: string;
  playerId: string;
  /** The standing before `at`, so that a change reads only the recent lines. */
  checkpoint: { at: Instant; standing: Standing };
  nextFeeAt: Instant | null;
}

/** Asks for one player's seats in some changed sessions to be counted again. */
export interface Recount {
  id: string;
  coachId: string;
  playerId: string;
  sessionIds: string[];
}

export interface BillingRecords {
  billingSettings: BillingSettings;
  ledger: LedgerEntry;
  balances: Balance;
  recounts: Recount;
}

export const billingSettingsSchema = object({
  enabled: field.flag(),
  currency: field.choice(CURRENCIES),
  makeUpWhenExcused: field.flag(),
  makeUpWhenCanceled: field.flag(),
  makeUpDays: field.whole(1, BILLING_LIMITS.makeUpDays),
});

const amount = field.whole(0, BILLING_LIMITS.amount);
const dated = object({ playerId: field.id(), date: field.date() });

export const termsSchema = dated.shape({
  plan: field.choice(PLANS).nullable(),
  monthPrice: amount,
  classPrice: amount,
});

export const packSchema = dated.shape({
  classes: field.whole(1, BILLING_LIMITS.packClasses),
  amount,
  /** The last day on which it can be used. */
  lastDay: field.date().nullable(),
  /** Also records its payment. */
  paid: field.flag(),
});

export const moneySchema = dated.shape({
  kind: field.choice(['payment', 'charge']),
  amount: field.whole(1, BILLING_LIMITS.amount),
  note: field.text(BILLING_LIMITS.note),
});

export const REMINDER_TOPICS = ['owed', 'pack'] as const;
export type ReminderTopic = (typeof REMINDER_TOPICS)[number];

export const billingCalls = {
  saveBillingSettings: callable('coach', billingSettingsSchema).returns(),
  /** How a player pays from a date on. It replaces any later terms and monthly fees. */
  setTerms: callable('coach', termsSchema).returns(),
  sellPack: callable('coach', packSchema).returns(),
  recordMoney: callable('coach', moneySchema).returns(),
  /** A payment, charge, fee or pack. A class changes only with its mark. */
  deleteLedgerEntry: callable('coach', object({ entryId: field.id() })).returns(),
  remindOfBalance: callable('coach', object({ playerId: field.id(), topic: field.choice(REMINDER_TOPICS) })).returns<{
    heldUntil: Instant | null;
  }>(),
};
