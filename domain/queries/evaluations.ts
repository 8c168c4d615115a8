import type { Instant } from '../../types/basics';
import { select } from '../select';

export const skillsOf = (coachId: string) =>
  select('skills', { where: [['coachId', '==', coachId]], orderBy: ['sortOrder', 'asc'] });

/** A player's latest evaluations, newest first. */
export const evaluationsBefore = (coachId: string, playerId: string, before: Instant, limit: number) =>
  select('evaluations', {
    where: [
      ['coachId', '==', coachId],
      ['playerId', '==', playerId],
      ['date', '<', before],
    ],
    orderBy: ['date', 'desc'],
    limit,
  });

export const evaluationsOfSessions = (coachId: string, sessionIds: string[]) =>
  select('evaluations', {
    where: [
      ['coachId', '==', coachId],
      ['sessionId', 'in', sessionIds],
    ],
  });

export const sessionEvaluations = (coachId: string, sessionId: string) => evaluationsOfSessions(coachId, [sessionId]);

export const evaluationsSharedWith = (playerId: string, limit: number) =>
  select('sharedEvaluations', { where: [['playerId', '==', playerId]], orderBy: ['sharedAt', 'desc'], limit });

/** A query, since a rule that let a missing copy be read would tell classmates whose copies exist. */
export const sharedCopyOf = (playerIds: string[], evaluationId: string) =>
  select('sharedEvaluations', {
    where: [
      ['playerId', 'in', playerIds],
      ['evaluationId', '==', evaluationId],
    ],
  });
