import { select } from '../select';

export const levelsOf = (coachId: string) =>
  select('levels', { where: [['coachId', '==', coachId]], orderBy: ['rank', 'asc'] });

export const playersOf = (coachId: string) => select('players', { where: [['coachId', '==', coachId]] });

export const coachLinksOf = (userId: string) => select('coachLinks', { where: [['userId', '==', userId]] });

export const playersAtLevel = (coachId: string, levelId: string) =>
  select('players', {
    where: [
      ['coachId', '==', coachId],
      ['levelId', '==', levelId],
    ],
  });
