import type { PlainDate, Zone } from '../../types/basics';
import type { BillingSettings, ClassEntry, LedgerEntry, LedgerLine, SeatOutcome } from '../../types/billing';
import type { Mark, Session } from '../../types/classes';
import { isMarked } from '../attendance';
import { markId } from '../sessions';
import { addMonths, dateOf, daySpan, instantAt, monthStartOf } from '../time';

/** Whose ledger it is. */
export interface Payer {
  coachId: string;
  playerId: string;
  /** The coach's. */
  zone: Zone;
}

export const balancePath = (playerId: string): string => `/balances/${playerId}`;

/** A line that takes effect as its day begins, so that it covers that day's classes. */
export const lineOn = ({ coachId, playerId, zone }: Payer, id: string, date: PlainDate, amount = 0): LedgerLine => ({
  ...{ id, coachId, playerId, date, amount },
  at: instantAt(date, '00:00', zone),
  note: '',
});

/** A fee for each month from one date to another. Its id is its month's, so that no month is charged twice. */
export function feesBetween(payer: Payer, first: PlainDate, last: PlainDate, price: number): LedgerEntry[] {
  const fees: LedgerEntry[] = [];
  for (let date = first; date <= last; date = addMonths(monthStartOf(date), 1))
    fees.push({ ...lineOn(payer, `fee-${date.slice(0, 7)}-${payer.playerId}`, date, price), kind: 'fee' });
  return fees;
}

function outcomeOf(session: Session, playerId: string, mark?: Mark): SeatOutcome | null {
  const isSeated = session.playerIds.includes(playerId);
  // Someone who was excused first keeps what that earned, whatever the policy on cancellations.
  if (session.status === 'canceled' && mark?.status !== 'excused')
    return isSeated || isMarked(mark) ? 'canceled' : null;
  if (isMarked(mark)) return mark.status;
  return isSeated && session.guestIds.includes(playerId) ? 'booked' : null;
}

/** The line that a seat earns as its session and mark stand now, if any. `settle` works out what it costs. */
export function classEntryOf(payer: Payer, policy: BillingSettings, session: Session, mark?: Mark): ClassEntry | null {
  const { playerId, zone } = payer;
  const { start } = session;
  const outcome = outcomeOf(session, playerId, mark);
  if (!outcome) return null;
  const date = dateOf(start, zone);
  const earns =
    (outcome === 'excused' && policy.makeUpWhenExcused) || (outcome === 'canceled' && policy.makeUpWhenCanceled);
  // A make-up can be spent from the moment it is earned, which may be before the missed class.
  const knownAt = outcome === 'excused' ? mark?.markedAt : outcome === 'canceled' ? session.updatedAt : start;
  return {
    ...lineOn(payer, markId(session.id, playerId), date),
    ...{ kind: 'class', start, outcome, effect: 'none' },
    at: Math.min(start, knownAt || start),
    note: session.title,
    isGuest: session.guestIds.includes(playerId),
    makeUpUntil: earns ? daySpan(date, policy.makeUpDays + 1, zone).end : null,
  };
}

/** A line that says the same as before keeps the make-up that the policy gave at the time. */
export function keepingPolicy(entry: ClassEntry, stored: LedgerEntry | undefined): ClassEntry {
  if (stored?.kind !== 'class' || stored.outcome !== entry.outcome || stored.start !== entry.start) return entry;
  const { makeUpUntil, effect, amount } = stored;
  return { ...entry, makeUpUntil, effect, amount, at: entry.outcome === 'canceled' ? stored.at : entry.at };
}

export const isDeletable = ({ kind }: LedgerEntry): boolean => kind !== 'class' && kind !== 'terms';
