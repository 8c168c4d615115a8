import { takesNewSlot } from '../../../domain/classEdits';
import { courtIn, currentPlace, isSamePlace, outdatesPlaces, placeAt } from '../../../domain/clubs';
import { grouped, unique } from '../../../domain/lists';
import { clubSessions } from '../../../domain/queries/classes';
import { seriesAtClub } from '../../../domain/queries/clubs';
import { clubRefusals } from '../../../i18n/clubNotices';
import { refusals } from '../../../i18n/problems';
import type { Instant } from '../../../types/basics';
import type { Place, PlaceChoice } from '../../../types/classes';
import { refusal } from '../../../types/contract';
import { saveSessions } from '../classes/booking';
import type { Listeners, Tx } from '../core/context';
import type { Reader } from '../core/store';
import { trigger } from '../core/subject';
import { needCoachedClub } from './access';

const SESSIONS_AT_ONCE = 200;

/** Checks that the coach may book there, and adds the names. */
export async function resolvePlace(db: Reader, coachId: string, choice: PlaceChoice): Promise<Place | null> {
  if (!choice) return null;
  const club = await needCoachedClub(db, choice.clubId, coachId);
  const court = courtIn(club, choice.courtId);
  if (choice.courtId && !court) throw refusal(refusals, 'notFound');
  if (court?.retired) throw refusal(clubRefusals, 'courtRetired', { name: court.name });
  return placeAt(club, court);
}

/** What is left of a choice made earlier: no court if that has gone, and no place if the club or its coach has. */
export async function standingChoice(db: Reader, coachId: string, choice: PlaceChoice): Promise<PlaceChoice> {
  if (!choice) return null;
  const club = await db.get('clubs', choice.clubId);
  if (!club?.coachIds.includes(coachId)) return null;
  return courtIn(club, choice.courtId)?.retired === false ? choice : { ...choice, courtId: null };
}

/** A past class keeps its place when its coach leaves the club. Moving it must not book a court there again. */
export const refuseFormerCoaches: Listeners['sessionsChanged'] = async ({ changes }, tx) => {
  const moved = changes
    .filter(({ before, after }) => before && takesNewSlot(before, after))
    .map(({ after }) => after)
    .filter(({ status, end }) => status === 'scheduled' && end > tx.now);
  for (const club of await tx.getAll('clubs', unique(moved.flatMap(({ place }) => place?.clubId ?? [])))) {
    if (moved.some(({ place, coachId }) => place?.clubId === club.id && !club.coachIds.includes(coachId)))
      throw refusal(clubRefusals, 'notClubCoach');
  }
};

async function refreshSeries(tx: Tx, clubId: string): Promise<void> {
  const [club, series] = await Promise.all([tx.get('clubs', clubId), tx.find(seriesAtClub(clubId))]);
  for (const one of series) {
    const place = club && currentPlace(club, one);
    if (!isSamePlace(one.place, place)) tx.update('series', one.id, { place });
  }
}

/** Resolves to where the next page starts, or to null after the last. */
async function refreshSessionsFrom(tx: Tx, clubId: string, start: Instant): Promise<Instant | null> {
  const club = await tx.get('clubs', clubId);
  if (!club) return null;
  const page = await tx.find(clubSessions(clubId, { start, end: Number.MAX_SAFE_INTEGER }, SESSIONS_AT_ONCE));
  const changes = page
    .map((before) => ({ before, after: { ...before, place: currentPlace(club, before) } }))
    .filter(({ before, after }) => !isSamePlace(before.place, after.place));
  for (const own of grouped(changes, ({ after }) => after.coachId).values())
    await saveSessions(tx, own, { announce: false });
  // Pages overlap by an instant, because classes on several courts start together.
  const last = page[SESSIONS_AT_ONCE - 1];
  return last ? Math.max(last.start, start + 1) : null;
}

/**
 * Carries new names to a club's series and upcoming classes, and frees the courts of coaches who have left.
 * A large club has too many for one transaction. Each page reads the club afresh, so order and repeats do not matter.
 */
export const keepPlacesInStep = trigger({
  collection: 'clubs',
  on: 'write',
  async run({ before, after }, { transact, now }) {
    if (!before || (after && !outdatesPlaces(before, after))) return;
    await transact((tx) => refreshSeries(tx, before.id));
    let next: Instant | null = now;
    while (next !== null) {
      const start: Instant = next;
      next = await transact((tx) => refreshSessionsFrom(tx, before.id, start));
    }
  },
});
