import { object, type InferType } from 'yup';
import type { Instant, Purged, Span } from './basics';
import { callable, noInput } from './contract';
import { field, problem } from './fields';

export const SEAT_LIMITS = {
  atOnce: 20,
  perClass: 60,
  perPlayerDay: 10,
  excluded: 500,
  /** How many classes one drop-out may cover, and how many a player may undo in a day. */
  dropOuts: 60,
  /** How far ahead a player may wait for a class. */
  waitingDays: 28,
  /** Automatic filling starts no earlier than this before a class. */
  autoFillDays: 7,
  /** How far back the ranking remembers who was asked. */
  askedDays: 30,
  /** How long a seat's records outlive their class. */
  keptDays: 90,
};

export const inviteRulesSchema = object({
  maxAtOnce: field.whole(1, SEAT_LIMITS.atOnce),
  maxPerClass: field.whole(1, SEAT_LIMITS.perClass),
  maxPerPlayerDay: field.whole(1, SEAT_LIMITS.perPlayerDay),
  leastNoticeHours: field.whole(0, 48),
  answerMinutes: field.whole(15, 1440),
  quietFrom: field.time(),
  quietTo: field.time(),
  excludedPlayerIds: field.list(field.id(), SEAT_LIMITS.excluded),
  autoFill: field.flag(),
  /** A drop-out with at least this much notice is excused. */
  cutOffHours: field.whole(0, 168),
});
export type InviteRules = InferType<typeof inviteRulesSchema>;

/** What a player who cannot read a session is shown of it. */
export interface ClassGlimpse extends Span {
  sessionId: string;
  coachId: string;
  title: string;
  place: string;
}

/** Ties a player to a class in which they hold no seat. */
export interface SeatRecord extends ClassGlimpse, Purged {
  id: string;
  playerId: string;
  playerName: string;
  createdAt: Instant;
}

/** Its id is the mark's. */
export interface DropOut extends SeatRecord {
  status: 'excused' | 'absent';
  /** It can be undone while the seat is free. */
  seat: 'free' | 'taken' | 'canceled';
}

export interface SeatInvitation extends SeatRecord {
  coachName: string;
  levelName: string;
  /** `taken`: the class filled first. `withdrawn`: by the coach. `lapsed`: the class or the player has moved on. */
  status: 'open' | 'accepted' | 'declined' | 'taken' | 'withdrawn' | 'lapsed';
  /** Later than `createdAt` if quiet hours hold it. */
  arrivesAt: Instant;
  expiresAt: Instant;
}

/** An open invitation shows as held before it arrives, and as expired after its time to answer. */
export type InvitationState = SeatInvitation['status'] | 'held' | 'expired';

/** Automatic filling at work on a class. Its id is the session's. */
export interface SeatSearch {
  id: string;
  coachId: string;
  dueAt: Instant;
}

export type RankReason =
  'waiting' | 'sameLevel' | 'otherLevel' | 'makeUp' | 'side' | 'free' | 'askedLately' | 'silent' | 'withdrawn';
export type SkipReason =
  'droppedOut' | 'invited' | 'declined' | 'excluded' | 'unreachable' | 'unavailable' | 'dayLimit';

export interface Candidate {
  playerId: string;
  name: string;
  reasons: RankReason[];
}

/** What would happen if a class sent invitations now. */
export interface InvitationPlan {
  /** Why none can be sent. */
  obstacle: 'notUpcoming' | 'classFull' | 'tooLate' | 'classLimit' | null;
  /** How many this batch may hold. */
  room: number;
  arrivesAt: Instant;
  expiresAt: Instant;
  isHeld: boolean;
  /** Best first. */
  candidates: Candidate[];
  skipped: { name: string; reason: SkipReason }[];
}

export interface SeatsRecords {
  /** Its id is the coach's. */
  inviteRules: InviteRules & { id: string };
  dropOuts: DropOut;
  seatInvitations: SeatInvitation;
  /** Their ids are those of the marks that the players would get. */
  waitingPlaces: SeatRecord;
  seatSearches: SeatSearch;
}

export type SeatCollection = 'dropOuts' | 'seatInvitations' | 'waitingPlaces';

/** Only a coach names the player. */
const playerId = field.id().optional();
const leaving = object({
  sessionIds: field.list(field.id(), SEAT_LIMITS.dropOuts).min(1, problem('required')),
  playerId,
});

export const seatsCalls = {
  /** The classes that are past their coach's cut-off, and so would count as absent. */
  previewDropOut: callable('active', leaving).returns<{ late: { start: Instant; cutOffHours: number }[] }>(),
  dropOut: callable(
    'active',
    leaving.shape({
      /** How many the preview called late. If a cut-off has passed since, nothing changes. */
      lateCount: field.whole(0, SEAT_LIMITS.dropOuts).optional(),
      /** A coach may excuse a late drop-out. */
      excuse: field.flag().optional(),
    }),
  ).returns<{ dropOutIds: string[] }>(),
  undoDropOut: callable('active', object({ dropOutId: field.id() })).returns(),
  planInvitations: callable('coach', object({ sessionId: field.id() })).returns<InvitationPlan>(),
  /** Leaves out whoever the restrictions skip. */
  sendInvitations: callable(
    'coach',
    object({
      sessionId: field.id(),
      playerIds: field.list(field.id(), SEAT_LIMITS.atOnce).min(1, problem('required')),
    }),
  ).returns<{ count: number; heldUntil: Instant | null }>(),
  withdrawInvitation: callable('coach', object({ invitationId: field.id() })).returns(),
  answerInvitation: callable('player', object({ invitationId: field.id(), accept: field.flag() })).returns(),
  /** The full classes that the caller may wait for. */
  fullClasses: callable('player', noInput).returns<ClassGlimpse[]>(),
  joinWaitingList: callable('player', object({ sessionId: field.id() })).returns(),
  leaveWaitingList: callable('active', object({ placeId: field.id() })).returns(),
};
