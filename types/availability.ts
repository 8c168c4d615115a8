import { object } from 'yup';
import type { Instant, Span, WallTime, Weekday, Zone } from './basics';
import { CLASS_LIMITS, placeChoice, type PlaceChoice } from './classes';
import { callable, noInput } from './contract';
import { field } from './fields';

export const AVAILABILITY_LIMITS = {
  rangesADay: 6,
  blocks: 50,
  blockDays: 366,
  /** How many days, today included, are open to requests and suggestions. */
  daysAhead: 28,
  /** A player's unanswered requests to one coach. */
  openRequests: 10,
  requestsADay: 30,
  note: 300,
};

/** The lengths of class, in minutes, that a player can ask for. */
export const REQUEST_DURATIONS = [30, 60, 90, 120];

/** Part of one weekday. `to` may be `24:00`. */
export interface WeeklyRange {
  weekday: Weekday;
  from: WallTime;
  to: WallTime;
}

/** A coach's working hours, or when a player is usually free. Its id is that account's. */
export interface WeeklyHours {
  id: string;
  zone: Zone;
  /** Such as `1 09:00-13:00`. Rules cannot loop over a list of maps, but they can match a list of texts. */
  ranges: string[];
}

/** A time in which a player cannot come, whatever their usual week says. */
export interface UnavailableBlock extends Span {
  id: string;
  userId: string;
}

export const OPEN_STATUSES = ['pending', 'countered'] as const;
export const CLOSED_STATUSES = ['accepted', 'declined', 'withdrawn'] as const;
export type RequestStatus = (typeof OPEN_STATUSES | typeof CLOSED_STATUSES)[number];

export interface ClassRequest {
  id: string;
  coachId: string;
  coachName: string;
  playerId: string;
  playerName: string;
  kind: 'new_class' | 'spot';
  /** The class that a spot is asked in; once accepted, the class that the player is in. */
  sessionId: string | null;
  /** The title of the class that a spot is asked in, or empty. */
  title: string;
  note: string;
  proposedStart: Instant;
  durationMin: number;
  /** An open request is shown as withdrawn once its start has passed: see `requestStatusOf`. */
  status: RequestStatus;
  counterStart: Instant | null;
  counterPlace: PlaceChoice;
  /** The counter-offer's start if there is one, and otherwise the proposed one. */
  start: Instant;
  updatedAt: Instant;
}

export interface AvailabilityRecords {
  workingHours: WeeklyHours;
  availability: WeeklyHours;
  unavailable: UnavailableBlock;
  classRequests: ClassRequest;
}

/** What a player may know of a class with room. */
export interface OpenClass extends Span {
  id: string;
  title: string;
  place: string;
  freeSeats: number;
  levelName: string;
  /** It is at the player's level, or one of the two has none. */
  suitsMe: boolean;
}

/** A start that is free for the coach, with how it suits some players. */
export interface RankedSlot {
  start: Instant;
  freeIds: string[];
  unavailableIds: string[];
}

const asking = object({ playerId: field.id(), note: field.text(AVAILABILITY_LIMITS.note) });
const oneRequest = object({ requestId: field.id() });
const durationMin = field.whole(CLASS_LIMITS.minMinutes, CLASS_LIMITS.maxMinutes);

export const availabilityCalls = {
  /** `playerId` is the caller's entry on the roster of the coach they ask about. */
  classOpenings: callable('player', object({ playerId: field.id() })).returns<{ free: Span[]; classes: OpenClass[] }>(),
  myFreeTime: callable('coach', noInput).returns<Span[]>(),
  /** Best first. */
  findTimes: callable(
    'coach',
    object({ playerIds: field.list(field.id(), CLASS_LIMITS.capacity), durationMin }),
  ).returns<RankedSlot[]>(),
  requestClass: callable(
    'player',
    asking.shape({ start: field.instant(), durationMin: durationMin.oneOf(REQUEST_DURATIONS) }),
  ).returns<{ requestId: string }>(),
  requestSpot: callable('player', asking.shape({ sessionId: field.id() })).returns<{ requestId: string }>(),
  withdrawRequest: callable('player', oneRequest).returns(),
  /** `place` is for a new class. */
  acceptRequest: callable('coach', oneRequest.shape({ place: placeChoice })).returns<{ sessionId: string }>(),
  declineRequest: callable('coach', oneRequest).returns(),
  /** Offers a class of the player's own at another time, whichever kind they asked for. */
  suggestTime: callable('coach', oneRequest.shape({ start: field.instant(), place: placeChoice })).returns(),
  /** `start` is the time that the player saw, so that they never accept an offer that has since changed. */
  acceptSuggestion: callable('player', oneRequest.shape({ start: field.instant() })).returns<{ sessionId: string }>(),
  declineSuggestion: callable('player', oneRequest).returns(),
};
