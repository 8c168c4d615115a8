import type { Span } from '../../types/basics';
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
