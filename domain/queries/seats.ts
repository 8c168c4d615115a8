import type { Instant } from '../../types/basics';
import type { RecordQuery } from '../../types/records';
import type { SeatCollection } from '../../types/seats';
import { select } from '../select';

/** A coach's drop-outs, invitations or waiting places in some sessions. */
export const seatRecordsIn = <C extends SeatCollection>(
  collection: C,
  coachId: string,
  sessionIds: string[],
): RecordQuery<C> => ({
  collection,
  where: [
    ['coachId', '==', coachId],
    ['sessionId', 'in', sessionIds],
  ],
});

const ofPlayers =
  <C extends SeatCollection>(collection: C) =>
  (playerIds: string[], from: Instant): RecordQuery<C> => ({
    collection,
    where: [
      ['playerId', 'in', playerIds],
      ['start', '>=', from],
    ],
    orderBy: ['start', 'asc'],
  });

export const dropOutsOf = ofPlayers('dropOuts');
export const invitationsOf = ofPlayers('seatInvitations');
export const waitingPlacesOf = ofPlayers('waitingPlaces');

export const invitationsSince = (coachId: string, since: Instant) =>
  select('seatInvitations', {
    where: [
      ['coachId', '==', coachId],
      ['arrivesAt', '>=', since],
    ],
    orderBy: ['arrivesAt', 'asc'],
  });

export const searchesDue = (now: Instant, limit: number) =>
  select('seatSearches', { where: [['dueAt', '<=', now]], orderBy: ['dueAt', 'asc'], limit });

/** Few addresses are stopped, and a query is billed for those it finds, where each missing document would be a read. */
export const stoppedAmong = (addressIds: string[]): RecordQuery<'stoppedAddresses'> => ({
  collection: 'stoppedAddresses',
  where: [['__name__', 'in', addressIds]],
});
