import type { Instant } from '../../types/basics';
import { select } from '../select';

export const clubsCoachedBy = (coachId: string) =>
  select('clubs', { where: [['coachIds', 'array-contains', coachId]] });

export const membershipsOf = (userId: string) => select('clubMembers', { where: [['userId', '==', userId]] });

export const membershipsAt = (clubId: string) => select('clubMembers', { where: [['clubId', '==', clubId]] });

export const clubRequests = (clubId: string) =>
  select('clubMembers', {
    where: [
      ['clubId', '==', clubId],
      ['status', '==', 'requested'],
    ],
  });

export const clubPlayers = (clubId: string) =>
  select('clubMembers', {
    where: [
      ['clubId', '==', clubId],
      ['status', '==', 'member'],
      ['role', '==', 'player'],
    ],
  });

export const seriesAtClub = (clubId: string) => select('series', { where: [['place.clubId', '==', clubId]] });

export const seriesOnCourt = (courtId: string) => select('series', { where: [['place.courtId', '==', courtId]] });

export const courtSessionsFrom = (courtId: string, from: Instant, limit?: number) =>
  select('sessions', {
    where: [
      ['place.courtId', '==', courtId],
      ['start', '>=', from],
    ],
    orderBy: ['start', 'asc'],
    limit,
  });
