import { MINUTE, type Instant, type PlainDate, type Span } from '../../types/basics';
import { CLASS_LIMITS } from '../../types/classes';
import type { QueryClauses } from '../../types/records';
import { select } from '../select';

type SessionFilter = NonNullable<QueryClauses<'sessions'>['where']>[number];

const startingIn = (filter: SessionFilter, { start, end }: Span, limit?: number) =>
  select('sessions', {
    where: [filter, ['start', '>=', start], ['start', '<', end]],
    orderBy: ['start', 'asc'],
    limit,
  });

const withLongestClass = ({ start, end }: Span): Span => ({ start: start - CLASS_LIMITS.maxMinutes * MINUTE, end });

export const coachSessions = (coachId: string, span: Span, limit?: number) =>
  startingIn(['coachId', '==', coachId], span, limit);

/** As read by the account that these roster entries belong to. */
export const playerSessions = (playerIds: string[], span: Span, limit?: number) =>
  startingIn(['playerIds', 'array-contains-any', playerIds], span, limit);

/** Every session of a coach that could reach into the span. */
export const coachSessionsNear = (coachId: string, span: Span) => coachSessions(coachId, withLongestClass(span));

export const courtSessionsNear = (courtId: string, span: Span) =>
  startingIn(['place.courtId', '==', courtId], withLongestClass(span));

export const clubSessions = (clubId: string, span: Span, limit?: number) =>
  startingIn(['place.clubId', '==', clubId], span, limit);

export const clubSessionsNear = (clubId: string, span: Span) => clubSessions(clubId, withLongestClass(span));

/** One player's sessions, as read by their coach. */
export const sessionsWithPlayer = (coachId: string, playerId: string, from: Instant, limit?: number) =>
  select('sessions', {
    where: [
      ['coachId', '==', coachId],
      ['playerIds', 'array-contains', playerId],
      ['start', '>=', from],
    ],
    orderBy: ['start', 'asc'],
    limit,
  });

export const seriesSessionsFrom = (seriesId: string, date: PlainDate) =>
  select('sessions', {
    where: [
      ['seriesId', '==', seriesId],
      ['seriesDate', '>=', date],
    ],
    orderBy: ['seriesDate', 'asc'],
  });

export const seriesOf = (coachId: string) => select('series', { where: [['coachId', '==', coachId]] });

export const seriesWithPlayer = (playerId: string) =>
  select('series', { where: [['playerIds', 'array-contains', playerId]] });

export const seriesToExtend = (now: Instant, limit: number) =>
  select('series', { where: [['extendAt', '<=', now]], orderBy: ['extendAt', 'asc'], limit });

export const closuresAfter = (coachId: string, from: Instant) =>
  select('closures', {
    where: [
      ['coachId', '==', coachId],
      ['end', '>', from],
    ],
    orderBy: ['end', 'asc'],
  });

export const sessionMarks = (coachId: string, sessionId: string) =>
  select('marks', {
    where: [
      ['coachId', '==', coachId],
      ['sessionId', '==', sessionId],
    ],
  });

export const coachMarks = (coachId: string, { start, end }: Span) =>
  select('marks', {
    where: [
      ['coachId', '==', coachId],
      ['start', '>=', start],
      ['start', '<', end],
    ],
    orderBy: ['start', 'asc'],
  });

/** The latest marks of some players, newest first. */
export const marksBefore = (coachId: string, playerIds: string[], before: Instant, limit: number) =>
  select('marks', {
    where: [
      ['coachId', '==', coachId],
      ['playerId', 'in', playerIds],
      ['start', '<', before],
    ],
    orderBy: ['start', 'desc'],
    limit,
  });

export const marksOfSessions = (sessionIds: string[]) => select('marks', { where: [['sessionId', 'in', sessionIds]] });

export const sessionsAtLevel = (levelId: string) => select('sessions', { where: [['levelId', '==', levelId]] });

export const seriesAtLevel = (levelId: string) => select('series', { where: [['levelId', '==', levelId]] });

export const coachSessionsChanged = (coachId: string, since: Instant) =>
  select('sessions', {
    where: [
      ['coachId', '==', coachId],
      ['updatedAt', '>', since],
    ],
  });

export const coachMarksChanged = (coachId: string, since: Instant) =>
  select('marks', {
    where: [
      ['coachId', '==', coachId],
      ['markedAt', '>', since],
    ],
  });
