import { membershipsOf } from '../../../domain/queries/clubs';
import { clubRefusals } from '../../../i18n/clubNotices';
import { refusals } from '../../../i18n/problems';
import { CLUB_LIMITS, type Club } from '../../../types/clubs';
import { refusal } from '../../../types/contract';
import type { Reader } from '../core/store';

/** Any other club is refused like a missing one, so that ids cannot be probed. */
export async function needCoachedClub(db: Reader, clubId: string, coachId: string): Promise<Club> {
  const club = await db.need('clubs', clubId);
  if (!club.coachIds.includes(coachId)) throw refusal(refusals, 'notFound');
  return club;
}

export async function needOwnedClub(db: Reader, clubId: string, coachId: string): Promise<Club> {
  const club = await needCoachedClub(db, clubId, coachId);
  if (club.ownerId !== coachId) throw refusal(refusals, 'notAllowed');
  return club;
}

/** Refuses an account that is in too many clubs besides this one. */
export async function checkRoomFor(db: Reader, userId: string, clubId: string): Promise<void> {
  const limit = CLUB_LIMITS.perAccount;
  const others = (await db.find(membershipsOf(userId))).filter((membership) => membership.clubId !== clubId);
  if (others.length >= limit) throw refusal(clubRefusals, 'tooManyClubs', { limit });
}
