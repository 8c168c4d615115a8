import { DAY, HOUR, type Instant } from '../../types/basics';
import type { Session } from '../../types/classes';
import type { Player } from '../../types/roster';
import { SEAT_LIMITS, type InvitationState, type InviteRules, type SeatInvitation } from '../../types/seats';
import { USUAL_QUIET_HOURS } from '../quietHours';
import { freeSeats, isUpcoming } from '../sessions';

export const USUAL_INVITE_RULES: InviteRules = {
  ...USUAL_QUIET_HOURS,
  maxAtOnce: 3,
  maxPerClass: 12,
  maxPerPlayerDay: 2,
  leastNoticeHours: 2,
  answerMinutes: 120,
  excludedPlayerIds: [],
  autoFill: false,
  cutOffHours: 24,
};

export const isPastCutOff = (start: Instant, cutOffHours: number, now: Instant): boolean =>
  start - now < cutOffHours * HOUR;

export function invitationState(invitation: SeatInvitation, now: Instant): InvitationState {
  const { status, createdAt, arrivesAt, expiresAt } = invitation;
  if (status !== 'open') return status;
  // A screen's clock may be a little behind the one that created it.
  if (Math.max(now, createdAt) < arrivesAt) return 'held';
  return now < expiresAt ? 'open' : 'expired';
}

export const awaitsAnswer = ({ status, expiresAt }: SeatInvitation, now: Instant): boolean =>
  status === 'open' && now < expiresAt;

/** Of each class's latest invitation, those to answer, and then those whose seat went within the time to answer. */
export function currentInvitations(invitations: SeatInvitation[], now: Instant): SeatInvitation[] {
  const latest = invitations.filter(
    ({ sessionId, createdAt }) =>
      !invitations.some((other) => other.sessionId === sessionId && other.createdAt > createdAt),
  );
  return [
    ...latest.filter((invitation) => invitationState(invitation, now) === 'open'),
    ...latest.filter(({ status, expiresAt }) => status === 'taken' && now < expiresAt),
  ];
}

export const suitsLevel = (session: Session, player: Player): boolean =>
  session.levelId === null || session.levelId === player.levelId;

/** A private lesson is one person's business, so nobody waits for it. */
export const mayWaitFor = (session: Session, player: Player, now: Instant): boolean =>
  session.coachId === player.coachId &&
  isUpcoming(session, now) &&
  session.start < now + SEAT_LIMITS.waitingDays * DAY &&
  session.capacity > 1 &&
  freeSeats(session) <= 0 &&
  !session.playerIds.includes(player.id) &&
  suitsLevel(session, player);

/** Whether a notice to a roster entry reaches anyone. */
export const isReachable = ({ userId, email, notifyEmail }: Player): boolean =>
  userId !== null || (email !== '' && notifyEmail);
