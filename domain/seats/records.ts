import { DAY, type Instant, type Purged } from '../../types/basics';
import type { Session } from '../../types/classes';
import type { Player } from '../../types/roster';
import { SEAT_LIMITS, type ClassGlimpse, type SeatRecord } from '../../types/seats';
import { markId, placeLabel } from '../sessions';

export const glimpseOf = ({ id, coachId, title, start, end, place }: Session): ClassGlimpse => ({
  sessionId: id,
  coachId,
  title,
  start,
  end,
  place: placeLabel(place),
});

/** The part of a seat's record that follows its session. */
export const copiedFrom = (session: Session): ClassGlimpse & Purged => ({
  ...glimpseOf(session),
  purgeAt: new Date(session.end + SEAT_LIMITS.keptDays * DAY),
});

export const newSeatRecord = (session: Session, player: Player, createdAt: Instant): SeatRecord => ({
  ...copiedFrom(session),
  id: markId(session.id, player.id),
  playerId: player.id,
  playerName: player.name,
  createdAt,
});

export const invitationPath = (invitationId: string): string => `/invitations/${invitationId}`;
