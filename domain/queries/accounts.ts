import type { Instant } from '../../types/basics';
import { select } from '../select';

export const accountsToReview = (now: Instant, limit: number) =>
  select('users', { where: [['reviewAt', '<=', now]], orderBy: ['reviewAt', 'asc'], limit });

export const anyPlayerOf = (coachId: string) => select('players', { where: [['coachId', '==', coachId]], limit: 1 });
