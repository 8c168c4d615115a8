import { clash, SLOT_FIELDS, takesNewSlot } from '../../../domain/classEdits';
import { unique } from '../../../domain/lists';
import { coachSessionsNear, courtSessionsNear } from '../../../domain/queries/classes';
import { freeSeats, withSeat } from '../../../domain/sessions';
import { classRefusals } from '../../../i18n/classRefusals';
import type { Account } from '../../../types/accounts';
import type { Session } from '../../../types/classes';
import { refusal, type Refusal } from '../../../types/contract';
import { createFormat } from '../../../utils/format';
import type { Tx } from '../core/context';
import type { SessionChange } from '../core/events';
import type { Reader } from '../core/store';

const DATES_NAMED = 3;

export const created = (after: Session): SessionChange => ({ before: null, after });

/** A refusal that names the first dates in the reader's words, and carries them all as `starts`. */
export function refuseDates(code: 'clash' | 'overCapacity', sessions: Session[], reader: Account): Refusal {
  const starts = sessions.map(({ start }) => start);
  const named = starts.slice(0, DATES_NAMED).map(createFormat(reader).dayTime).join('; ');
  const more = starts.length - DATES_NAMED;
  return refusal(classRefusals, code, { starts, dates: more > 0 ? `${named} (+${more})` : named });
}

/** Those of one coach's changes that would put the coach or a court in two classes at once. */
export async function findClashes(db: Reader, changes: SessionChange[]): Promise<SessionChange[]> {
  const moving = changes.filter(({ before, after }) => takesNewSlot(before, after));
  const slots = moving.map(({ after }) => after);
  if (!slots[0]) return [];

  const span = { start: Math.min(...slots.map(({ start }) => start)), end: Math.max(...slots.map(({ end }) => end)) };
  const courtIds = unique(slots.flatMap(({ place }) => place?.courtId ?? []));
  const queries = [coachSessionsNear(slots[0].coachId, span), ...courtIds.map((id) => courtSessionsNear(id, span))];
  const booked = (await Promise.all(queries.map((query) => db.findFields(query, SLOT_FIELDS)))).flat();

  const movingIds = new Set(slots.map(({ id }) => id));
  const clashing: SessionChange[] = [];
  // A session that cannot move stays where it was, and may be in the way of another there.
  let obstacles = [...booked.filter(({ id }) => !movingIds.has(id)), ...slots];
  while (obstacles.length > 0) {
    const blocked = moving.filter(
      (change) => !clashing.includes(change) && obstacles.some((other) => clash(change.after, other)),
    );
    clashing.push(...blocked);
    obstacles = blocked.flatMap(({ before }) => before ?? []);
  }
  return clashing;
}

/** The changes that do not clash. It refuses if some do and may not be skipped, or if all do. */
export async function withoutClashes(
  tx: Tx,
  changes: SessionChange[],
  reader: Account,
  skip = false,
): Promise<SessionChange[]> {
  const clashing = await findClashes(tx, changes);
  if (clashing.length > 0 && (!skip || clashing.length === changes.length)) {
    throw refuseDates(
      'clash',
      clashing.map(({ after }) => after),
      reader,
    );
  }
  return changes.filter((change) => !clashing.includes(change));
}

/** The one way in which sessions change. Call it once an action, so that a person gets one notice. */
export async function saveSessions(tx: Tx, changes: SessionChange[], { announce = true } = {}): Promise<void> {
  if (changes.length === 0) return;
  if (changes.some(({ after }) => freeSeats(after) < 0)) throw refusal(classRefusals, 'classFull');
  const stamped = changes.map(({ before, after }) => ({
    before,
    after: { ...after, revision: before ? before.revision + 1 : 0, updatedAt: tx.now },
  }));
  for (const { after } of stamped) tx.set('sessions', after);
  await tx.emit('sessionsChanged', { changes: stamped, announce });
}

/** Seats a player for one date, or refuses with "Class is full". The caller tells whoever should know. */
export async function takeSeat(tx: Tx, session: Session, playerId: string): Promise<void> {
  if (session.status === 'canceled') throw refusal(classRefusals, 'isCanceled');
  await saveSessions(tx, [{ before: session, after: withSeat(session, playerId) }], { announce: false });
}
