import { CLOSED_STATUSES, OPEN_STATUSES } from '../../types/availability';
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

/** Soonest first. */
export const openRequestsTo = (coachId: string, limit?: number) =>
  select('classRequests', {
    where: [
      ['coachId', '==', coachId],
      ['status', 'in', OPEN_STATUSES],
    ],
    orderBy: ['start', 'asc'],
    limit,
  });

export const closedRequestsTo = (coachId: string, limit: number) =>
  select('classRequests', {
    where: [
      ['coachId', '==', coachId],
      ['status', 'in', CLOSED_STATUSES],
    ],
    orderBy: ['updatedAt', 'desc'],
    limit,
  });

export const openRequestsFrom = (playerId: string) =>
  select('classRequests', {
    where: [
      ['playerId', '==', playerId],
      ['status', 'in', OPEN_STATUSES],
    ],
  });

export const pendingSpotRequests = (sessionIds: string[]) =>
  select('classRequests', {
    where: [
      ['sessionId', 'in', sessionIds],
      ['status', '==', 'pending'],
    ],
  });

/** As read by the account that these roster entries belong to. */
export const requestsStartingAfter = (playerIds: string[], from: Instant) =>
  select('classRequests', {
    where: [
      ['playerId', 'in', playerIds],
      ['start', '>=', from],
    ],
    orderBy: ['start', 'asc'],
  });

export const lapsedRequests = (now: Instant, limit: number) =>
  select('classRequests', {
    where: [
      ['status', 'in', OPEN_STATUSES],
      ['start', '<=', now],
    ],
    orderBy: ['start', 'asc'],
    limit,
  });
