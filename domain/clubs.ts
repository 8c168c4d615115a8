import type { Span } from '../types/basics';
import type { Place, Session } from '../types/classes';
import type { Club, ClubHours, ClubMember, Court, CourtBooking, HoursShare } from '../types/clubs';
import { grouped } from './lists';
import { overlaps } from './time';

export const CLUBS_PATH = '/clubs';
export const clubPath = (clubId: string): string => `${CLUBS_PATH}/${clubId}`;

export const membershipId = (clubId: string, userId: string): string => `${clubId}_${userId}`;

export const newMembership = (
  club: Club,
  { id: userId, name, username, role }: Pick<ClubMember, 'id' | 'name' | 'username' | 'role'>,
  state: Pick<ClubMember, 'status' | 'askedAt'>,
): ClubMember => ({
  id: membershipId(club.id, userId),
  clubId: club.id,
  clubName: club.name,
  ...{ userId, name, username, role },
  ...state,
});

/** Both of the fields that list a club's coaches. */
export const staffOf = (coaches: Club['coaches']): Pick<Club, 'coaches' | 'coachIds'> => ({
  coaches: coaches.map(({ id, name }) => ({ id, name })),
  coachIds: coaches.map(({ id }) => id),
});

export const coachNameIn = (club: Club, coachId: string): string =>
  club.coaches.find(({ id }) => id === coachId)?.name ?? '';

export const courtIn = (club: Club, courtId: string | null): Court | undefined =>
  club.courts.find(({ id }) => id === courtId);

/** The courts that take classes, and any retired ones that must show all the same. */
export const openCourts = (club: Club, keptIds: (string | null | undefined)[] = []): Court[] =>
  club.courts.filter(({ id, retired }) => !retired || keptIds.includes(id));

export const placeAt = (club: Club, court?: Court): Place => ({
  clubId: club.id,
  clubName: club.name,
  courtId: court?.id ?? null,
  courtName: court?.name ?? null,
});

/** Where an upcoming class or a series stands with the club as it is now: nowhere, if its coach has left. */
export const currentPlace = (club: Club, { coachId, place }: Pick<Session, 'coachId' | 'place'>): Place | null =>
  place && club.coachIds.includes(coachId) ? placeAt(club, courtIn(club, place.courtId)) : null;

export const isSamePlace = (a: Place | null, b: Place | null): boolean =>
  a?.clubName === b?.clubName && a?.courtName === b?.courtName;

/** Whether a change to a club leaves the places on its classes out of date. */
export const outdatesPlaces = (before: Club, after: Club): boolean =>
  before.name !== after.name ||
  before.coachIds.some((id) => !after.coachIds.includes(id)) ||
  after.courts.some(({ id, name }) => (courtIn(before, id)?.name ?? name) !== name);

const isScheduled = ({ status }: Session): boolean => status === 'scheduled';

/** All that one coach may know of the club's classes in a span. */
export const bookingsSeenBy = (readerId: string, club: Club, sessions: Session[], span: Span): CourtBooking[] =>
  sessions
    .filter((session) => isScheduled(session) && overlaps(session, span))
    .flatMap(({ id, title, levelId, coachId, place, start, end }) => {
      const own = coachId === readerId ? { id, title, levelId } : null;
      return place?.courtId ? { courtId: place.courtId, start, end, coachName: coachNameIn(club, coachId), own } : [];
    });

export const minutesIn = (sessions: Session[]): number =>
  sessions.reduce((sum, { durationMin }) => sum + durationMin, 0);

/** Hours by coach, busiest first, and by court. Either list adds up to all the scheduled classes. */
export function tallyHours(club: Club, sessions: Session[], formerCoaches: Club['coaches']): ClubHours {
  const scheduled = sessions.filter(isScheduled);
  const byCoach = grouped(scheduled, ({ coachId }): string | null => coachId);
  const byCourt = grouped(scheduled, ({ place }) => place?.courtId ?? null);
  const shareOf = (groups: typeof byCourt, { id, name }: Pick<HoursShare, 'id' | 'name'>): HoursShare => {
    const own = groups.get(id) ?? [];
    return { id, name, classes: own.length, minutes: minutesIn(own) };
  };

  const coaches = [...club.coaches, ...formerCoaches.filter(({ id }) => byCoach.has(id))];
  const courts = [...openCourts(club, [...byCourt.keys()]), ...(byCourt.has(null) ? [{ id: null, name: '' }] : [])];
  return {
    coaches: coaches.map((coach) => shareOf(byCoach, coach)).sort((a, b) => b.minutes - a.minutes),
    courts: courts.map((court) => shareOf(byCourt, court)),
  };
}

export const totalOf = (shares: HoursShare[], name: string): HoursShare =>
  shares.reduce(
    (total, { classes, minutes }) => ({ ...total, classes: total.classes + classes, minutes: total.minutes + minutes }),
    { id: null, name, classes: 0, minutes: 0 },
  );

/** How many requests wait for this coach's answer. */
export const requestsFor = (coachId: string, clubs: Club[]): number =>
  clubs.reduce((sum, { ownerId, requestCount }) => sum + (ownerId === coachId ? requestCount : 0), 0);
