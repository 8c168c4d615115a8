import type { Instant, Span } from '../../types/basics';
import { select } from '../select';

/** The payments that a coach recorded, by the start of their date in the coach's zone. */
export const paymentsIn = (coachId: string, { start, end }: Span) =>
  select('ledger', {
    where: [
      ['coachId', '==', coachId],
      ['kind', '==', 'payment'],
      ['at', '>=', start],
      ['at', '<', end],
    ],
    orderBy: ['at', 'asc'],
  });

/** A player's lines from an instant on, newest first. */
export const ledgerOf = (coachId: string, playerId: string, from: Instant, limit?: number) =>
  select('ledger', {
    where: [
      ['coachId', '==', coachId],
      ['playerId', '==', playerId],
      ['at', '>=', from],
    ],
    orderBy: ['at', 'desc'],
    limit,
  });

export const anyAmountOf = (coachId: string) =>
  select('ledger', {
    where: [
      ['coachId', '==', coachId],
      ['amount', '>', 0],
    ],
    limit: 1,
  });

export const playerMarksFrom = (coachId: string, playerId: string, from: Instant) =>
  select('marks', {
    where: [
      ['coachId', '==', coachId],
      ['playerId', '==', playerId],
      ['start', '>=', from],
    ],
    orderBy: ['start', 'desc'],
  });

export const balancesOf = (coachId: string) => select('balances', { where: [['coachId', '==', coachId]] });

/** As read by the account that these roster entries belong to. */
export const balancesOfEntries = (playerIds: string[]) =>
  select('balances', { where: [['playerId', 'in', playerIds]] });

export const feesDue = (now: Instant, limit: number) =>
  select('balances', { where: [['nextFeeAt', '<=', now]], orderBy: ['nextFeeAt', 'asc'], limit });
