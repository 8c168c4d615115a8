import { isDeepStrictEqual } from 'node:util';
import { classEntryOf, keepingPolicy, type Payer } from '../../../domain/billing/entries';
import { byId, grouped, unique, without } from '../../../domain/lists';
import { playerMarksFrom } from '../../../domain/queries/billing';
import { sessionsWithPlayer } from '../../../domain/queries/classes';
import { isOutOfSeries } from '../../../domain/repeats';
import { markId } from '../../../domain/sessions';
import type { Instant } from '../../../types/basics';
import type { BillingSettings, LedgerEntry, Recount } from '../../../types/billing';
import type { Session } from '../../../types/classes';
import type { Context, Listeners, Tx } from '../core/context';
import type { SessionChange } from '../core/events';
import { newId } from '../core/store';
import { trigger } from '../core/subject';
import { post } from './post';
import { billingSettingsOf } from './settings';

type Corrections = Record<'put' | 'drop', LedgerEntry[]>;

/** Ending a series or one of its weekdays cancels months of dates that nobody has paid for, so those earn nothing. */
async function withoutEndedSeries(tx: Tx, sessions: Session[]): Promise<Session[]> {
  const canceled = sessions.filter(({ status }) => status === 'canceled');
  const series = byId(await tx.getAll('series', unique(canceled.flatMap(({ seriesId }) => seriesId ?? []))));
  return sessions.filter((session) => !isOutOfSeries(session, series.get(session.seriesId ?? '')));
}

/** Holds a player's ledger against some sessions and their marks as they stand now, so a repeat finds nothing to do. */
async function correctionsFor(
  tx: Tx,
  payer: Payer,
  policy: BillingSettings,
  sessionIds: string[],
): Promise<Corrections> {
  const ids = sessionIds.map((id) => markId(id, payer.playerId));
  const [sessions, marks, stored] = await Promise.all([
    tx.getAll('sessions', sessionIds).then((found) => withoutEndedSeries(tx, found)),
    tx.getAll('marks', ids).then(byId),
    tx.getAll('ledger', ids).then(byId),
  ]);
  const wanted = byId(
    sessions
      .flatMap((session) => classEntryOf(payer, policy, session, marks.get(markId(session.id, payer.playerId))) ?? [])
      .map((entry) => keepingPolicy(entry, stored.get(entry.id))),
  );
  const differs = ({ id }: LedgerEntry): boolean => !isDeepStrictEqual(wanted.get(id), stored.get(id));
  return { put: [...wanted.values()].filter(differs), drop: [...stored.values()].filter(differs) };
}

/** For terms or a pack dated in the past, which also cover the classes since. */
export async function correctionsFrom(
  tx: Tx,
  payer: Payer,
  policy: BillingSettings,
  from: Instant,
): Promise<Corrections> {
  const [marks, sessions] = await Promise.all([
    tx.find(playerMarksFrom(payer.coachId, payer.playerId, from)),
    tx.find(sessionsWithPlayer(payer.coachId, payer.playerId, from)),
  ]);
  const unusual = sessions.filter(({ status, guestIds }) => status === 'canceled' || guestIds.includes(payer.playerId));
  const sessionIds = unique([...marks.map(({ sessionId }) => sessionId), ...unusual.map(({ id }) => id)]);
  return correctionsFor(tx, payer, policy, sessionIds);
}

async function recount(
  { coachId, playerId, sessionIds }: Omit<Recount, 'id'>,
  { db, transact }: Context,
): Promise<void> {
  const policy = await billingSettingsOf(db, coachId);
  const coach = policy.enabled && (await db.get('users', coachId));
  if (!coach || coach.status === 'closing') return;
  await transact(async (tx) => {
    if (!(await tx.get('balances', playerId))) return;
    const payer = { coachId, playerId, zone: coach.zone };
    const corrections = await correctionsFor(tx, payer, policy, sessionIds);
    if (corrections.put.length + corrections.drop.length > 0) await post(tx, payer, corrections);
  });
}

/** The event only says where to look, since events come late, twice and out of order. */
export const countMark = trigger({
  collection: 'marks',
  on: 'write',
  async run({ before, after }, context) {
    const mark = after ?? before;
    if (mark) await recount({ ...mark, sessionIds: [mark.sessionId] }, context);
  },
});

export const countSessions = trigger({
  collection: 'recounts',
  on: 'create',
  async run({ after }, context) {
    if (!after) return;
    await recount(after, context);
    await context.transact((tx) => tx.delete('recounts', after.id));
  },
});

const seatedGuests = ({ guestIds, playerIds }: Session): string[] => guestIds.filter((id) => playerIds.includes(id));

/** Whose balance may change though no mark does. */
function touchedBy({ before, after }: SessionChange): string[] {
  if (!before) return [];
  if (before.status !== after.status) return unique([...after.playerIds, ...after.droppedIds]);
  const [were, are] = [seatedGuests(before), seatedGuests(after)];
  return before.start === after.start ? [...without(were, are), ...without(are, were)] : unique([...were, ...are]);
}

/** A rainy week touches most of the roster, so each player is counted afterwards, in a transaction of their own. */
export const queueRecounts: Listeners['sessionsChanged'] = async ({ changes }, tx) => {
  const seats = changes.flatMap((change) => touchedBy(change).map((playerId) => ({ playerId, session: change.after })));
  for (const [coachId, own] of grouped(seats, ({ session }) => session.coachId)) {
    if (!(await billingSettingsOf(tx, coachId)).enabled) continue;
    for (const [playerId, held] of grouped(own, (seat) => seat.playerId))
      tx.set('recounts', { id: newId(), coachId, playerId, sessionIds: held.map(({ session }) => session.id) });
  }
};
