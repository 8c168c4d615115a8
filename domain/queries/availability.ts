import type { Instant } from '../../types/basics';
import { select } from '../select';

/** The blocks of some accounts that have not ended. The rules let the app ask about one account at a time. */
export const unavailableAfter = (userIds: string[], from: Instant) =>
  select('unavailable', {
    where: [
      ['userId', 'in', userIds],
      ['end', '>', from],
    ],
    orderBy: ['end', 'asc'],
  });
