import { LIBRARY_LIMITS } from '../../types/library';
import { select } from '../select';

/** Two devices can each add the last exercise that fits, and neither should go missing. */
const SPARE = 50;

export const exercisesOf = (coachId: string) =>
  select('exercises', { where: [['coachId', '==', coachId]], limit: LIBRARY_LIMITS.exercises + SPARE });

export const exercisesAtLevel = (coachId: string, levelId: string) =>
  select('exercises', {
    where: [
      ['coachId', '==', coachId],
      ['levelIds', 'array-contains', levelId],
    ],
  });
