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

export const coachLinksTo = (coachId: string) => select('coachLinks', { where: [['coachId', '==', coachId]] });

export const entriesLeftBy = (userId: string) => select('players', { where: [['formerUserId', '==', userId]] });

export const joinLinksFor = (coachId: string, clubId: string | null, playerId: string | null) =>
  select('joinLinks', {
    where: [
      ['coachId', '==', coachId],
      ['clubId', '==', clubId],
      ['playerId', '==', playerId],
    ],
  });

export const claimsTo = (coachId: string) => select('entryClaims', { where: [['coachId', '==', coachId]] });

export const claimsBy = (userId: string) => select('entryClaims', { where: [['userId', '==', userId]] });
