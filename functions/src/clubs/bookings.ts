import { bookingsSeenBy, tallyHours } from '../../../domain/clubs';
import { unique, without } from '../../../domain/lists';
import { clubSessions, clubSessionsNear } from '../../../domain/queries/classes';
import { monthSpan } from '../../../domain/time';
import { refusals } from '../../../i18n/problems';
import { DAY, type Span } from '../../../types/basics';
import type { Club, ClubHours, clubsCalls } from '../../../types/clubs';
import { refusal } from '../../../types/contract';
import type { Handler } from '../core/callable';
import type { Reader } from '../core/store';
import { needCoachedClub, needOwnedClub } from './access';

/** Room for a day and for a class that runs past its midnight. */
const LONGEST_SPAN = 2 * DAY;

export const courtBookings: Handler<typeof clubsCalls.courtBookings> = async ({ clubId, ...span }, { me, db }) => {
  if (span.end - span.start > LONGEST_SPAN) throw refusal(refusals, 'invalidInput', { path: 'end' });
  const club = await needCoachedClub(db, clubId, me.id);
  return bookingsSeenBy(me.id, club, await db.find(clubSessionsNear(clubId, span)), span);
};

export async function hoursAt(db: Reader, club: Club, span: Span): Promise<ClubHours> {
  const sessions = await db.find(clubSessions(club.id, span));
  const formerIds = without(unique(sessions.map(({ coachId }) => coachId)), club.coachIds);
  return tallyHours(club, sessions, await db.getAll('users', formerIds));
}

export const clubHours: Handler<typeof clubsCalls.clubHours> = async ({ clubId, month, zone }, { me, db }) =>
  hoursAt(db, await needOwnedClub(db, clubId, me.id), monthSpan(month, zone));
