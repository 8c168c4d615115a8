import { MINUTE, type Instant } from '../types/basics';
import type { Attendance, ClassContent, Closure, Mark, Place, Session } from '../types/classes';
import { unique, without } from './lists';

export const USUAL_CLASS = { durationMin: 60, capacity: 4 };

/** A scheduled session with nothing filled in but what is given. */
export function newSession(given: Pick<Session, 'id' | 'coachId' | 'title' | 'start'> & Partial<Session>): Session {
  const session = {
    ...USUAL_CLASS,
    levelId: null,
    playerIds: [],
    exerciseIds: [],
    place: null,
    seriesId: null,
    seriesDate: null,
    status: 'scheduled' as const,
    cancelReason: '',
    cancelSeenBy: [],
    guestIds: [],
    droppedIds: [],
    revision: 0,
    updatedAt: 0,
    ...given,
  };
  return { ...session, end: session.start + session.durationMin * MINUTE };
}

export function contentOf(source: ClassContent): ClassContent {
  const { title, durationMin, levelId, capacity, playerIds, exerciseIds, place } = source;
  return { title, durationMin, levelId, capacity, playerIds, exerciseIds, place };
}

export const asCanceled = (session: Session, cancelReason: string): Session => ({
  ...session,
  status: 'canceled',
  cancelReason,
  cancelSeenBy: [],
});

export const statusOf = (session: Session, now: Instant): Session['status'] | 'done' =>
  session.status === 'scheduled' && session.end <= now ? 'done' : session.status;

export const isUpcoming = (session: Session, now: Instant): boolean =>
  session.status === 'scheduled' && session.start > now;

export const isClosedBy = ({ start, place }: Session, closure: Pick<Closure, 'start' | 'end' | 'clubId'>): boolean =>
  start >= closure.start && start < closure.end && (!closure.clubId || closure.clubId === place?.clubId);

export const freeSeats = (session: Session): number => session.capacity - session.playerIds.length;

/** Seats a player for this one date: a regular who had dropped out returns, and anyone else is a guest. */
export function withSeat(session: Session, playerId: string): Session {
  if (session.playerIds.includes(playerId)) return session;
  return {
    ...session,
    playerIds: [...session.playerIds, playerId],
    guestIds: session.droppedIds.includes(playerId) ? session.guestIds : unique([...session.guestIds, playerId]),
    droppedIds: without(session.droppedIds, [playerId]),
  };
}

/** Frees a player's seat for this one date. */
export const withoutSeat = (session: Session, playerId: string): Session => ({
  ...session,
  playerIds: without(session.playerIds, [playerId]),
  droppedIds: unique([...session.droppedIds, playerId]),
});

export const placeLabel = (place: Place | null): string =>
  [place?.clubName, place?.courtName].filter(Boolean).join(', ');

export const markId = (sessionId: string, playerId: string): string => `${sessionId}_${playerId}`;

export const newMark = (session: Session, playerId: string, status: Attendance, markedAt: Instant): Mark => ({
  id: markId(session.id, playerId),
  coachId: session.coachId,
  sessionId: session.id,
  playerId,
  status,
  start: session.start,
  title: session.title,
  markedAt,
});

export const came = (status: Attendance): boolean => status === 'present' || status === 'late';
