import type { Instant, PlainDate } from './basics';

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

interface LedgerLine {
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
  remindedAt: Instant | null;
}

export interface BillingRecords {
  billingSettings: BillingSettings;
  ledger: LedgerEntry;
  balances: Balance;
}

export const billingCalls = {};
