import isEqual from 'react-fast-compare';
import { MINUTE, type Instant, type PlainDate, type Span, type Weekday, type Zone } from '../types/basics';
import { calendarDate, type ClassDraft, type NewClassAddress, type RepeatDraft } from '../types/classDraft';
import type { ClassChanges, NewClass, Repeat, Session } from '../types/classes';
import { field } from '../types/fields';
import type { Level, Player } from '../types/roster';
import { proposedStart } from './calendar';
import { without } from './lists';
import { classDates, HORIZON_DAYS, previewSeries, shiftedRepeat, type SeriesPreview } from './recurrence';
import { contentOf, USUAL_CLASS } from './sessions';
import { sortedByName } from './text';
import { addDays, dateOf, daysBetween, instantAt, timeOf, weekdayOf } from './time';

const PLAIN_FIELDS = ['title', 'durationMin', 'levelId', 'capacity', 'exerciseIds', 'place'] as const;

export const startFields = (start: Instant, zone: Zone): Pick<ClassDraft, 'date' | 'time'> => ({
  date: dateOf(start, zone),
  time: timeOf(start, zone),
});

const blankDraft = (start: Instant, zone: Zone): ClassDraft => ({
  ...USUAL_CLASS,
  ...startFields(start, zone),
  title: '',
  repeats: 'none',
  weekdays: [],
  endsBefore: '',
  levelId: null,
  playerIds: [],
  exerciseIds: [],
  place: null,
});

/** A new class with what its address proposes. A start that cannot be read counts as none. */
export function draftFromAddress(
  { start, clubId, courtId, playerId }: NewClassAddress,
  now: Instant,
  zone: Zone,
): ClassDraft {
  return {
    ...blankDraft(
      field.instant().isValidSync(start) ? Number(start) : proposedStart(dateOf(now, zone), now, zone),
      zone,
    ),
    place: clubId ? { clubId, courtId: courtId ?? null } : null,
    playerIds: playerId ? [playerId] : [],
  };
}

export function draftOf(session: Session, zone: Zone): ClassDraft {
  const { place } = session;
  return {
    ...blankDraft(session.start, zone),
    ...contentOf(session),
    place: place && { clubId: place.clubId, courtId: place.courtId },
  };
}

/** Undefined while the date or the time is not filled in. */
export function draftSpan({ date, time, durationMin }: ClassDraft, zone: Zone): Span | undefined {
  if (!time || !calendarDate.isValidSync(date)) return undefined;
  const start = instantAt(date, time, zone);
  return { start, end: start + durationMin * MINUTE };
}

const weekdaysOf = ({ repeats, weekdays, date }: RepeatDraft): Weekday[] =>
  repeats === 'weekdays' ? weekdays : [weekdayOf(date)];

export const repeatOf = (draft: RepeatDraft): Repeat => ({
  weekdays: weekdaysOf(draft),
  endsBefore: draft.endsBefore || null,
});

/** Undefined until it has both a start and an end. */
export const previewDraft = (draft: RepeatDraft): SeriesPreview | undefined =>
  [draft.date, draft.endsBefore].every((date) => calendarDate.isValidSync(date))
    ? previewSeries(weekdaysOf(draft), draft.date, draft.endsBefore)
    : undefined;

/** A series is kept in the coach's zone, where a class that a travelling device puts on Monday may be on Tuesday. */
export function newClassOf(draft: ClassDraft, deviceZone: Zone, coachZone: Zone): Omit<NewClass, 'skipClashes'> {
  const { date, time, repeats, weekdays, endsBefore, ...content } = draft;
  const start = instantAt(date, time, deviceZone);
  const shift = daysBetween(date, dateOf(start, coachZone));
  return { ...content, start, repeat: repeats === 'none' ? null : shiftedRepeat(repeatOf(draft), shift) };
}

/** The dates that saving a new class asks for, up to the horizon. */
export function datesAskedFor(draft: ClassDraft): PlainDate[] {
  if (draft.repeats === 'none') return [draft.date];
  const horizon = addDays(draft.date, HORIZON_DAYS);
  const before = draft.endsBefore && draft.endsBefore < horizon ? draft.endsBefore : horizon;
  return classDates(weekdaysOf(draft), draft.date, before);
}

/** Only what was edited, so that what another device has changed meanwhile stays. */
export function changesBetween(before: ClassDraft, after: ClassDraft, zone: Zone): ClassChanges {
  const edited = PLAIN_FIELDS.filter((name) => !isEqual(before[name], after[name]));
  const hasMoved = before.date !== after.date || before.time !== after.time;
  const addPlayerIds = without(after.playerIds, before.playerIds);
  const removePlayerIds = without(before.playerIds, after.playerIds);
  return {
    ...Object.fromEntries(edited.map((name) => [name, after[name]])),
    ...(hasMoved && { start: instantAt(after.date, after.time, zone) }),
    ...(addPlayerIds.length > 0 && { addPlayerIds }),
    ...(removePlayerIds.length > 0 && { removePlayerIds }),
  };
}

/** Who could join a class: those nearest its level first, then by name. */
export function suggestedPlayers(roster: Player[], levels: Level[], levelId: string | null): Player[] {
  const rungs = new Map<string | null, number>(levels.map(({ id }, rung) => [id, rung]));
  const target = rungs.get(levelId);
  const distance = (player: Player): number => {
    const rung = rungs.get(player.levelId);
    return target === undefined || rung === undefined ? levels.length : Math.abs(rung - target);
  };
  return sortedByName(roster.filter(({ archived }) => !archived)).sort((a, b) => distance(a) - distance(b));
}
