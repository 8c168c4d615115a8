import { object, type InferType } from 'yup';
import type { Instant, PlainDate, Span, WallTime, Weekday, Zone } from './basics';
import { callable } from './contract';
import { field, problem } from './fields';

export const CLASS_LIMITS = {
  title: 100,
  reason: 300,
  minMinutes: 15,
  maxMinutes: 480,
  capacity: 24,
  exercises: 20,
  /** How far ahead a series has sessions. */
  horizonWeeks: 26,
  /** The longest range that can be canceled at once. */
  rangeDays: 92,
};

/** Where a class is. The names are copies, so that a class stays readable when its club has gone. */
export interface Place {
  clubId: string;
  clubName: string;
  courtId: string | null;
  courtName: string | null;
}

/** What a series gives each of its sessions. */
export interface ClassContent {
  title: string;
  durationMin: number;
  levelId: string | null;
  capacity: number;
  playerIds: string[];
  exerciseIds: string[];
  place: Place | null;
}

export interface Series extends ClassContent {
  id: string;
  coachId: string;
  /** The days of the original dates, which give sessions their ids. */
  weekdays: Weekday[];
  /** How many days "all future" moves have carried classes from their original dates. */
  shiftDays: number;
  time: WallTime;
  zone: Zone;
  /** Not included. */
  endsBefore: PlainDate | null;
  /** The first original date that has no session yet. */
  nextDate: PlainDate;
  /** When the nightly job should add sessions; null once there are no more to add. */
  extendAt: Instant | null;
}

/** One class. Its participants read it, so it holds no name and no private note. */
export interface Session extends ClassContent, Span {
  id: string;
  coachId: string;
  seriesId: string | null;
  /** The date that the series gave it, wherever it has moved since. */
  seriesDate: PlainDate | null;
  /** A session is shown as done once it has ended: see `statusOf`. */
  status: 'scheduled' | 'canceled';
  cancelReason: string;
  /** Participants who have seen the cancellation. */
  cancelSeenBy: string[];
  /** Participants of this one date, whom "all future" leaves alone. */
  guestIds: string[];
  /** Players who gave up this one date, whom "all future" does not add back. */
  droppedIds: string[];
  /** It was canceled because its series stopped giving this date. See `isOutOfSeries`. */
  outOfSeries?: boolean;
  /** Rises with every change. */
  revision: number;
  updatedAt: Instant;
}

/** A time in which a coach gives no classes, anywhere or at one club. */
export interface Closure extends Span {
  id: string;
  coachId: string;
  clubId: string | null;
  reason: string;
}

export const ATTENDANCE = ['present', 'late', 'absent', 'excused'] as const;
export type Attendance = (typeof ATTENDANCE)[number] | 'unmarked';

/** Its id is `markId(sessionId, playerId)`. */
export interface Mark {
  id: string;
  coachId: string;
  sessionId: string;
  playerId: string;
  status: Attendance;
  /** The session's, copied so that a history needs no other read. */
  start: Instant;
  title: string;
  /** The time of the tap. An older mark never replaces a newer one. */
  markedAt: Instant;
}

export interface ClassesRecords {
  series: Series;
  sessions: Session;
  closures: Closure;
  marks: Mark;
}

export const placeChoice = object({ clubId: field.id(), courtId: field.id().nullable() }).nullable().default(null);
export type PlaceChoice = InferType<typeof placeChoice>;

const title = field.name(CLASS_LIMITS.title);
const durationMin = field.whole(CLASS_LIMITS.minMinutes, CLASS_LIMITS.maxMinutes);
const capacity = field.whole(1, CLASS_LIMITS.capacity);
const playerIds = field.list(field.id(), CLASS_LIMITS.capacity);
const exerciseIds = field.list(field.id(), CLASS_LIMITS.exercises);
const reason = field.text(CLASS_LIMITS.reason);
const scope = field.choice(['one', 'future']);
export type Scope = InferType<typeof scope>;

/** Weekdays and the end date are in the series' zone, which starts as the coach's. */
const repeat = object({
  weekdays: field.list(field.weekday(), 7).min(1, problem('required')),
  endsBefore: field.date().nullable(),
});
export type Repeat = Pick<Series, 'weekdays' | 'endsBefore'>;

export const newClassSchema = object({
  title,
  start: field.instant(),
  durationMin,
  levelId: field.id().nullable(),
  capacity,
  playerIds,
  exerciseIds,
  place: placeChoice,
  repeat: repeat.nullable().default(null),
  skipClashes: field.flag(),
});
export type NewClass = InferType<typeof newClassSchema>;

/** Only what the coach changed. */
const classChanges = object({
  title: title.optional().default(undefined),
  start: field.instant().optional(),
  durationMin: durationMin.optional(),
  levelId: field.id().nullable().optional(),
  capacity: capacity.optional(),
  exerciseIds: exerciseIds.optional(),
  place: placeChoice.optional().default(undefined),
  addPlayerIds: playerIds.optional(),
  removePlayerIds: playerIds.optional(),
});
export type ClassChanges = InferType<typeof classChanges>;

const range = object({ start: field.instant(), end: field.instant(), clubId: field.id().nullable(), reason });

export const classesCalls = {
  /** A `clash` refusal carries `values.starts`, the clashing instants. */
  createClass: callable('coach', newClassSchema).returns<{ sessionId: string; count: number }>(),
  /** With `skipClashes`, sessions that would clash stay as they are. */
  updateClass: callable(
    'coach',
    object({ sessionId: field.id(), scope, changes: classChanges, skipClashes: field.flag() }),
  ).returns<{ count: number }>(),
  /** Changes the days or the end of a class's series from that class on, or makes a single class repeat. */
  changeRepeat: callable(
    'coach',
    object({ sessionId: field.id(), repeat: repeat.required(), skipClashes: field.flag() }),
  ).returns<{ added: number; canceled: number }>(),
  cancelClass: callable('coach', object({ sessionId: field.id(), scope, reason })).returns<{ count: number }>(),
  restoreClass: callable('coach', object({ sessionId: field.id() })).returns(),
  /** Cancels every class that starts in the range, and closes it to series and requests. */
  cancelRange: callable('coach', range).returns<{ count: number }>(),
  /** Opens a closed range again. Its classes stay canceled. */
  reopenRange: callable('coach', object({ closureId: field.id() })).returns(),
};
