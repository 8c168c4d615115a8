import { newEvaluation } from '../../domain/evaluations';
import { freshId, inDays, put } from './world';

export const addSkills = (coach, ...names) =>
  Promise.all(
    names.map((name, sortOrder) =>
      put('skills', { id: freshId('skill'), coachId: coach.id, name, active: true, sortOrder }),
    ),
  );

export const addEvaluation = ({ id: playerId, coachId }, given = {}) =>
  put(
    'evaluations',
    newEvaluation({ id: freshId('evaluation'), coachId, playerId, date: inDays(-1), updatedAt: 1, ...given }),
  );
