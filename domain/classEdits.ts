import type { Instant, WallTime, Zone } from '../types/basics';
import type { ClassContent, Series, Session } from '../types/classes';
import { unique, without } from './lists';
import { newSession, withoutSeat, withSeat } from './sessions';
import { addDays, dateOf, daysBetween, instantAt, overlaps, timeOf } from './time';

/** Only what the coach changed. */
export interface ClassEdit {
  fields: Partial<Omit<ClassContent, 'playerIds'>>;
  start?: Instant;
  added: string[];
  removed: string[];
}

/** "This one". */
export function editOne(session: Session, { fields, start = session.start, added, removed }: ClassEdit): Session {
  const seated = added.reduce(withSeat, removed.reduce(withoutSeat, session));
  return newSession({ ...seated, ...fields, start });
}

/** A move in wall-clock terms, so that it means the same on both sides of a clock change. */
function moveOf(from: Instant, to: Instant, zone: Zone): { days: number; time?: WallTime } {
  const time = timeOf(to, zone);
  return {
    days: daysBetween(dateOf(from, zone), dateOf(to, zone)),
    time: time === timeOf(from, zone) ? undefined : time,
  };
}

/** "All future", as applied to one session. Other dates keep their own drop-outs and guests. */
export function editFuture(session: Session, edited: Session, edit: ClassEdit, zone: Zone): Session {
  const isEdited = session.id === edited.id;
  const added = isEdited ? edit.added : without(edit.added, session.droppedIds);
  const removed = isEdited ? edit.removed : without(edit.removed, session.guestIds);
  const { days, time } = moveOf(edited.start, edit.start ?? edited.start, zone);
  const start =
    days || time
      ? instantAt(addDays(dateOf(session.start, zone), days), time ?? timeOf(session.start, zone), zone)
      : session.start;
  return newSession({
    ...session,
    ...edit.fields,
    start,
    playerIds: unique([...without(session.playerIds, removed), ...added]),
    guestIds: without(session.guestIds, [...added, ...removed]),
    droppedIds: without(session.droppedIds, [...added, ...removed]),
  });
}

/** "All future", as applied to the dates that have no session yet. */
export function editSeries(series: Series, edited: Session, edit: ClassEdit): Series {
  const { days, time = series.time } = moveOf(edited.start, edit.start ?? edited.start, series.zone);
  const playerIds = unique([...without(series.playerIds, edit.removed), ...edit.added]);
  return { ...series, ...edit.fields, playerIds, time, shiftDays: series.shiftDays + days };
}

export const SLOT_FIELDS = ['coachId', 'status', 'start', 'end', 'place'] as const;
type Slot = Pick<Session, 'id' | (typeof SLOT_FIELDS)[number]>;

/** Whether two sessions need one coach or one court at once. */
export function clash(a: Slot, b: Slot): boolean {
  const courtId = a.place?.courtId;
  const shareSomething = a.coachId === b.coachId || (Boolean(courtId) && courtId === b.place?.courtId);
  return a.id !== b.id && a.status === 'scheduled' && b.status === 'scheduled' && shareSomething && overlaps(a, b);
}

export const takesNewSlot = (before: Session | null, after: Session): boolean =>
  before?.status !== after.status ||
  before.start !== after.start ||
  before.end !== after.end ||
  before.place?.courtId !== after.place?.courtId;
